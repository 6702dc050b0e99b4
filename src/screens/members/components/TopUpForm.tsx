import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Chip,
  ChipRow,
  FormNumberField,
  FormTextField,
  RowGroup,
  Screen,
  useFieldSchemas,
} from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { LedgerDocument } from '../../../domain/documents';
import { createId } from '../../../domain/ids';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { postDocument } from '../../../services/documents/postDocument';
import type { MemberCard } from '../../../services/members/memberQueries';
import { useCashAccountId } from '../../checkout/useCashAccountId';
import { FundAccountField } from '../../funds/components/FundAccountPicker';
import { MemberRow } from './MemberRow';

interface TopUpFormProps {
  member: MemberCard;
  /** The top-up that this one corrects. */
  replaced: LedgerDocument | null;
}

export function TopUpForm({ member, replaced }: TopUpFormProps) {
  const { t } = useTranslation(['members', 'common']);
  const { formatMoney, formatMoneyInput } = useFormatters();
  const navigation = useRootNavigation();
  const fields = useFieldSchemas();
  const cashAccountId = useCashAccountId();
  const [documentId] = useState(createId);
  const [fundAccountId, setFundAccountId] = useState(
    replaced?.payments[0]?.fundAccountId ?? cashAccountId,
  );
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(z.object({ amount: fields.positiveMoney, note: fields.note })),
    defaultValues: {
      amount: formatMoneyInput(replaced?.total ?? null),
      note: replaced?.note ?? '',
    },
  });
  const allowLeave = useUnsavedChangesGuard(formState.isDirty);
  const posting = useLedgerMutation(postDocument, {
    onSuccess() {
      allowLeave();
      navigation.replace('DocumentDetail', { documentId, isJustSaved: true });
    },
  });
  const submitForm = handleSubmit(values =>
    posting.mutate({
      ...values,
      id: documentId,
      type: 'topUp',
      memberId: member.id,
      fundAccountId,
      replacedDocumentId: replaced?.id,
    }),
  );

  return (
    <Screen
      title={t('topUp.title')}
      subtitle={replaced ? t('topUp.replaces', { number: replaced.number }) : undefined}
      onClose={navigation.goBack}
      footer={<Button label={t('topUp.save')} isLoading={posting.isPending} onPress={submitForm} />}
    >
      <RowGroup>
        <MemberRow member={member} />
      </RowGroup>
      <FormNumberField
        control={control}
        name="amount"
        label={t('common:fields.amount')}
        hint={t('topUp.hint')}
        placeholder={formatMoneyInput(0)}
        isProminent
        autoFocus
      />
      {member.storedValue < 0 && (
        <ChipRow>
          <Chip
            label={t('topUp.clearOverdraft', { amount: formatMoney(-member.storedValue) })}
            onPress={() =>
              setValue('amount', formatMoneyInput(-member.storedValue), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        </ChipRow>
      )}
      <FundAccountField
        label={t('topUp.account')}
        value={fundAccountId}
        onChange={setFundAccountId}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('common:fields.note')}
        placeholder={t('common:optional')}
      />
    </Screen>
  );
}

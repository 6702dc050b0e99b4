import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  ConfirmSheet,
  FormNumberField,
  FormSelectField,
  FormTextField,
  useFieldSchemas,
} from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { getCashDifference } from '../../../domain/cashDifference';
import type { Money } from '../../../domain/units';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { postCashCount } from '../../../services/cashCount/postCashCount';
import type { FundAccountSummary } from '../../../services/funds/listFundAccounts';

interface PostCountSheetProps {
  documentId: string;
  fundAccountId: string;
  counted: Money;
  expected: Money;
  /** The accounts that can take the cash above the next float. */
  otherAccounts: FundAccountSummary[];
  onPosted: () => void;
  onClose: () => void;
}

export function PostCountSheet({
  documentId,
  fundAccountId,
  counted,
  expected,
  otherAccounts,
  onPosted,
  onClose,
}: PostCountSheetProps) {
  const { t } = useTranslation(['checkout', 'common']);
  const { formatMoney, formatSignedMoney } = useFormatters();
  const fields = useFieldSchemas();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ nextFloat: fields.optionalMoney, destinationId: z.string(), note: fields.note }),
    ),
    defaultValues: { nextFloat: '', destinationId: otherAccounts[0]?.id ?? '', note: '' },
  });
  const hasNextFloat = useWatch({ control, name: 'nextFloat' }).trim() !== '';
  const posting = useLedgerMutation(postCashCount, { onSuccess: onPosted });
  const submitForm = handleSubmit(({ nextFloat, destinationId, note }) => {
    const deposit = nextFloat === null ? null : { nextFloat, destinationId };
    posting.mutate({ id: documentId, fundAccountId, counted, note, deposit });
  });
  const difference = getCashDifference(counted, expected);

  return (
    <ConfirmSheet
      title={t('cashCount.confirmTitle', { amount: formatMoney(counted) })}
      effects={[
        difference === 0
          ? t('cashCount.noDifferenceEffect')
          : t('cashCount.differenceEffect', { amount: formatSignedMoney(difference) }),
      ]}
      confirmLabel={t('cashCount.post')}
      isLoading={posting.isPending}
      onConfirm={submitForm}
      onClose={onClose}
    >
      {otherAccounts.length > 0 && (
        <FormNumberField
          control={control}
          name="nextFloat"
          label={t('cashCount.nextFloat')}
          hint={t('cashCount.nextFloatHint')}
          placeholder={t('common:optional')}
        />
      )}
      {hasNextFloat && (
        <FormSelectField
          control={control}
          name="destinationId"
          label={t('cashCount.destination')}
          options={otherAccounts.map(account => ({ value: account.id, label: account.name }))}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('common:fields.note')}
        placeholder={t('common:optional')}
      />
    </ConfirmSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  FormBarcodeField,
  FormNumberField,
  FormTextField,
  Screen,
  useFieldSchemas,
} from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { DomainError } from '../../../domain/errors';
import { toDiscountRate, toRateOff } from '../../../domain/memberDiscount';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useShowError } from '../../../hooks/useShowError';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { Ledger } from '../../../services/ledger';
import type { MemberFields } from '../../../services/members/saveMember';
import { MemberCustomerField } from './MemberCustomerField';

interface MemberFormProps {
  title: string;
  initialFields: MemberFields;
  /** Receives every field, and separately those that the user changed. */
  saveMember: (
    ledger: Ledger,
    fields: MemberFields,
    changes: Partial<MemberFields>,
  ) => Promise<void>;
  onSaved: () => void;
  onClose: () => void;
}

export function MemberForm({
  title,
  initialFields,
  saveMember,
  onSaved,
  onClose,
}: MemberFormProps) {
  const { t } = useTranslation(['members', 'common']);
  const formatters = useFormatters();
  const showError = useShowError();
  const fields = useFieldSchemas();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(
      z.object({
        name: fields.name,
        phone: fields.phone,
        partyId: z.string().nullable(),
        cardNumber: fields.barcode.pipe(z.string('members.cardNumberRequired')),
        discountRate: fields.optionalRate.transform(rateOff => toDiscountRate(rateOff ?? 0)),
      }),
    ),
    defaultValues: {
      name: initialFields.name,
      phone: initialFields.phone ?? '',
      cardNumber: initialFields.cardNumber,
      partyId: initialFields.partyId,
      discountRate: formatters.formatRateInput(toRateOff(initialFields.discountRate) || null),
    },
  });
  const { isDirty, dirtyFields } = formState;
  const allowLeave = useUnsavedChangesGuard(isDirty);
  const saving = useLedgerMutation(
    (ledger, values: MemberFields) => {
      const changes = Object.entries(values).filter(([name]) => name in dirtyFields);
      return saveMember(ledger, values, Object.fromEntries(changes));
    },
    {
      onSuccess() {
        allowLeave();
        onSaved();
      },
      onError(error) {
        if (!(error instanceof DomainError && error.code.startsWith('members.cardNumber')))
          return showError(error);
        setError('cardNumber', { type: 'translated', message: getErrorMessage(error, formatters) });
      },
    },
  );

  return (
    <Screen
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('form.save')}
          isLoading={saving.isPending}
          onPress={handleSubmit(values => saving.mutate(values))}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common:fields.name')}
        autoCapitalize="words"
        autoFocus={initialFields.name === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('common:fields.phone')}
        hint={t('form.phoneHint')}
        keyboardType="phone-pad"
      />
      <FormBarcodeField
        control={control}
        name="cardNumber"
        label={t('form.cardNumber')}
        hint={t('form.cardNumberHint')}
        scanLabel={t('form.scanCard')}
      />
      <FormNumberField
        control={control}
        name="discountRate"
        label={t('common:fields.discount')}
        hint={t('form.discountHint')}
        placeholder="0"
        suffix={t('form.discountSuffix')}
      />
      <Controller
        control={control}
        name="partyId"
        render={({ field }) => (
          <MemberCustomerField partyId={field.value} onChange={field.onChange} />
        )}
      />
    </Screen>
  );
}

import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormNumberField, FormTextField, Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { LedgerDocument } from '../../../domain/documents';
import { useLedger } from '../../../hooks/useLedger';
import { getToday } from '../../../services/ledger';

export function CorrectionNotice({ replaced }: { replaced: LedgerDocument }) {
  const { t } = useTranslation('funds');
  return <Notice tone="warning" message={t('correctionNotice', { number: replaced.number })} />;
}

interface AmountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function AmountField<Values extends FieldValues, Output>(
  props: AmountFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const { formatMoneyInput } = useFormatters();
  return (
    <FormNumberField
      {...props}
      autoFocus
      isProminent
      label={t('fields.amount')}
      placeholder={formatMoneyInput(0)}
    />
  );
}

interface DateAndNoteFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  dateName: FieldPath<Values>;
  noteName: FieldPath<Values>;
}

export function DateAndNoteFields<Values extends FieldValues, Output>({
  control,
  dateName,
  noteName,
}: DateAndNoteFieldsProps<Values, Output>) {
  const { t } = useTranslation();
  const today = getToday(useLedger());
  return (
    <>
      <FormDateField
        control={control}
        name={dateName}
        label={t('fields.date')}
        maximumDate={today}
      />
      <FormTextField
        control={control}
        name={noteName}
        label={t('fields.note')}
        placeholder={t('optional')}
        returnKeyType="done"
      />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormDateField, FormTextField, Sheet, useFieldSchemas } from '../../../components';
import type { Draft } from '../../../domain/draft';
import type { BusinessDate } from '../../../domain/units';
import { useLedger } from '../../../hooks/useLedger';
import { getToday } from '../../../services/ledger';

export type DocumentDetails = Pick<Draft, 'businessDate' | 'note'>;

interface DetailsSheetProps {
  details: DocumentDetails;
  /** A correction with no date takes its original's, so it always states one. */
  isCorrection: boolean;
  minimumDate?: BusinessDate;
  onSubmit: (details: DocumentDetails) => void;
  onClose: () => void;
}

export function DetailsSheet({
  details,
  isCorrection,
  minimumDate,
  onSubmit,
  onClose,
}: DetailsSheetProps) {
  const { t } = useTranslation(['editor', 'common']);
  const today = getToday(useLedger());
  const fields = useFieldSchemas();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ date: z.string(), note: fields.note })),
    defaultValues: { date: details.businessDate ?? today, note: details.note },
  });
  const submitForm = handleSubmit(({ date, note }) =>
    onSubmit({ businessDate: date === today && !isCorrection ? null : date, note }),
  );
  return (
    <Sheet
      title={t('details.title')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={submitForm} />}
    >
      <FormDateField
        control={control}
        name="date"
        label={t('common:fields.date')}
        minimumDate={minimumDate}
        maximumDate={today}
      />
      <FormTextField control={control} name="note" label={t('common:fields.note')} multiline />
    </Sheet>
  );
}

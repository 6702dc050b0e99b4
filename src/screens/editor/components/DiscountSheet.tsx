import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  FormNumberField,
  SegmentedControl,
  Sheet,
  useFieldSchemas,
} from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { NO_DISCOUNT, type Discount } from '../../../domain/totals';
import type { Money } from '../../../domain/units';

interface DiscountSheetProps {
  discount: Discount;
  subtotal: Money;
  onSubmit: (discount: Discount) => void;
  onClose: () => void;
}

export function DiscountSheet({ discount, subtotal, onSubmit, onClose }: DiscountSheetProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatMoney, formatMoneyInput, formatRateInput } = useFormatters();
  const fields = useFieldSchemas();
  const schema = z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('amount'),
      value: fields.optionalMoney.refine(
        amount => (amount ?? 0) <= subtotal,
        'editor.discountTooLarge',
      ),
    }),
    z.object({ kind: z.literal('percentage'), value: fields.optionalRate }),
  ]);
  const { control, handleSubmit, reset, watch } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      kind: discount.kind,
      value:
        discount.kind === 'amount'
          ? formatMoneyInput(discount.amount || null)
          : formatRateInput(discount.rateOff),
    },
  });
  const submitForm = handleSubmit(({ kind, value }) => {
    if (!value) onSubmit(NO_DISCOUNT);
    else onSubmit(kind === 'amount' ? { kind, amount: value } : { kind, rateOff: value });
  });

  const kind = watch('kind');
  return (
    <Sheet
      title={t('common:fields.discount')}
      subtitle={`${t('common:fields.subtotal')} ${formatMoney(subtotal)}`}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={submitForm} />}
    >
      <SegmentedControl<Discount['kind']>
        options={[
          { value: 'amount', label: t('common:fields.amount') },
          { value: 'percentage', label: t('discount.percentage') },
        ]}
        value={kind}
        onChange={selectedKind => reset({ kind: selectedKind, value: watch('value') })}
      />
      <FormNumberField
        control={control}
        name="value"
        label={t(kind === 'amount' ? 'discount.amountOff' : 'discount.percentOff')}
        hint={t('discount.hint')}
        suffix={kind === 'percentage' ? '%' : undefined}
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

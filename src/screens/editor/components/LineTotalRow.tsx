import { useTranslation } from 'react-i18next';
import { Card, SummaryRow, useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { multiplyPrice } from '../../../domain/arithmetic';
import type { Rate } from '../../../domain/units';

interface LineTotalRowProps {
  quantityText: string;
  priceText: string;
  taxRate: Rate;
}

/** Follows the typed text. A field that does not parse yet counts as 0. */
export function LineTotalRow({ quantityText, priceText, taxRate }: LineTotalRowProps) {
  const { t } = useTranslation('editor');
  const { formatMoney, formatRate } = useFormatters();
  const fields = useFieldSchemas();
  const { data: quantity = 0 } = fields.quantity.safeParse(quantityText);
  const { data: price = 0 } = fields.money.safeParse(priceText);
  return (
    <Card>
      <SummaryRow
        label={t('line.total')}
        value={formatMoney(multiplyPrice(price, quantity))}
        isTotal
      />
      {taxRate > 0 && <SummaryRow label={t('line.taxRate')} value={formatRate(taxRate)} />}
    </Card>
  );
}

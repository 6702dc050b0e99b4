import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/FormatContext';
import { DEFAULT_UNIT } from '../../domain/recordDefaults';
import type { Money } from '../../domain/units';

/** Returns `$14.50 / bag`, or `$8.90 each` for a piece. */
export function useUnitPriceText({ unit, unitPrice }: { unit: string; unitPrice: Money }): string {
  const { t } = useTranslation('editor');
  const { formatMoney, formatUnit } = useFormatters();
  const price = formatMoney(unitPrice);
  return unit === DEFAULT_UNIT
    ? t('line.priceEach', { price })
    : t('line.pricePerUnit', { price, unit: formatUnit(unit) });
}

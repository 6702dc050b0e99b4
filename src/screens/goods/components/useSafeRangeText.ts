import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../context/FormatContext';
import type { Product } from '../../../domain/masterRecords';

export function useSafeRangeText({
  safeMin,
  safeMax,
}: Pick<Product, 'safeMin' | 'safeMax'>): string | undefined {
  const { t } = useTranslation('goods');
  const { formatQuantity } = useFormatters();
  const minimum = safeMin !== null && formatQuantity(safeMin);
  const maximum = safeMax !== null && formatQuantity(safeMax);
  if (minimum && maximum) return t('detail.safeRange', { minimum, maximum });
  if (minimum) return t('detail.safeMin', { minimum });
  return maximum ? t('detail.safeMax', { maximum }) : undefined;
}

import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/FormatContext';
import type { ReportScope } from '../../services/reports/reportScope';
import { useStoreOptions } from '../stock/components/useStoreOptions';

/** Such as `8 Mar – 14 Mar · All stores`. A shop with one store sees only the dates. */
export function useScopeLabel({ range, storeId }: ReportScope): string {
  const { t } = useTranslation('reports');
  const { formatDateRange } = useFormatters();
  const stores = useStoreOptions();
  if (stores.length <= 1) return formatDateRange(range);
  const storeName = stores.find(store => store.value === storeId)?.label ?? t('allStores');
  return `${formatDateRange(range)} · ${storeName}`;
}

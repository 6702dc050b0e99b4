import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../../components';
import type { StockedProduct } from '../../../services/products/productQueries';

export function useStockBadge({
  quantity,
  alertKind,
}: Pick<StockedProduct, 'quantity' | 'alertKind'>): BadgeProps | undefined {
  const { t } = useTranslation();
  if (quantity < 0) return { label: t('stockStatuses.negative'), tone: 'danger' };
  if (alertKind === null) return undefined;
  return { label: t(`stockStatuses.${alertKind}`), tone: alertKind === 'low' ? 'warning' : 'info' };
}

import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { Money } from '../../../domain/units';

export function UncostedSalesNotice({ amount }: { amount: Money }) {
  const { t } = useTranslation('reports');
  const { formatMoney } = useFormatters();
  if (amount <= 0) return null;
  return (
    <Notice tone="warning" message={t('notices.uncostedSales', { amount: formatMoney(amount) })} />
  );
}

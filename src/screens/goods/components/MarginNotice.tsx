import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { calculateMargin } from '../../../domain/margin';
import type { Product } from '../../../domain/masterRecords';
import { resolveTaxRate } from '../../../domain/pricing';
import { useShopSettings } from '../../../hooks/useShopSettings';

export function MarginNotice({
  retailPrice,
  purchasePrice,
  taxRate,
}: Pick<Product, 'retailPrice' | 'purchasePrice' | 'taxRate'>) {
  const { t } = useTranslation('goods');
  const { formatMoney, formatRate } = useFormatters();
  const settings = useShopSettings();
  if (retailPrice === null || purchasePrice === null) return null;

  const includedTaxRate = settings.isTaxInclusive ? resolveTaxRate(settings, taxRate) : 0;
  const { profit, rate } = calculateMargin(retailPrice, purchasePrice, includedTaxRate);
  if (profit < 0)
    return (
      <Notice
        tone="warning"
        icon="trending-down"
        message={t('form.loss', { loss: formatMoney(-profit) })}
      />
    );
  return (
    <Notice
      tone="success"
      icon="trending-up"
      message={t('form.profit', { profit: formatMoney(profit), margin: formatRate(rate) })}
    />
  );
}

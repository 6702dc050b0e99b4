import { useTranslation } from 'react-i18next';
import { Card, ListRow, RowGroup, SectionTitle, SummaryRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { getPackPrices, resolveTaxRate } from '../../../domain/pricing';
import type { Money } from '../../../domain/units';
import { usePermission } from '../../../hooks/usePermission';
import { useShopSettings } from '../../../hooks/useShopSettings';
import type { ProductDetail } from '../../../services/products/getProductDetail';
import { MarginNotice } from '../components/MarginNotice';

function FactRow({ label, value }: { label: string; value: string | null }) {
  const { t } = useTranslation('goods');
  return (
    <SummaryRow
      label={label}
      value={value ?? t('detail.notSet')}
      valueColor={value === null ? 'textMuted' : 'text'}
    />
  );
}

export function ProductFacts({ detail: { product, priceLevels } }: { detail: ProductDetail }) {
  const { t } = useTranslation(['goods', 'common']);
  const { formatMoney, formatQuantity, formatRate, formatUnit } = useFormatters();
  const settings = useShopSettings();
  const isCostVisible = usePermission('reports');
  const formatPrice = (price: Money | null) => (price === null ? null : formatMoney(price));

  return (
    <>
      <SectionTitle title={t('form.prices')} />
      <Card>
        <FactRow label={t('form.retailPrice')} value={formatPrice(product.retailPrice)} />
        <FactRow label={t('form.wholesalePrice')} value={formatPrice(product.wholesalePrice)} />
        {priceLevels.map(({ id, name }) => {
          const price = product.levelPrices[id];
          return (
            price !== undefined && (
              <FactRow key={id} label={t('form.levelPrice', { name })} value={formatMoney(price)} />
            )
          );
        })}
        {isCostVisible && (
          <FactRow label={t('form.purchasePrice')} value={formatPrice(product.purchasePrice)} />
        )}
        {settings.isTaxEnabled && (
          <FactRow
            label={t('form.taxRate')}
            value={formatRate(resolveTaxRate(settings, product.taxRate))}
          />
        )}
        {isCostVisible && <MarginNotice {...product} />}
      </Card>
      {settings.isPacksEnabled && product.packs.length > 0 && (
        <>
          <SectionTitle title={t('packs.title')} />
          <RowGroup>
            {product.packs.map(pack => (
              <ListRow
                key={pack.id}
                title={formatUnit(pack.name)}
                subtitle={[formatQuantity(pack.factor, product.unit), pack.barcode]
                  .filter(Boolean)
                  .join(' · ')}
                value={formatPrice(getPackPrices(product, pack).retailPrice) ?? t('noPrice')}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionTitle title={t('detail.details')} />
      <Card>
        <FactRow label={t('common:fields.name')} value={product.name} />
        <FactRow label={t('common:fields.barcode')} value={product.barcode} />
        {product.sku !== null && <FactRow label={t('form.sku')} value={product.sku} />}
        <FactRow label={t('common:fields.unit')} value={formatUnit(product.unit)} />
      </Card>
    </>
  );
}

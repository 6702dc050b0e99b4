import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  Icon,
  ListRow,
  Row,
  RowGroup,
  StatCard,
} from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { usePermission } from '../../../hooks/usePermission';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { ProductDetail } from '../../../services/products/getProductDetail';
import { ProductImage } from '../components/ProductImage';
import { useSafeRangeText } from '../components/useSafeRangeText';
import { useStockBadge } from '../components/useStockBadge';

export function StockCard({ detail }: { detail: ProductDetail }) {
  const { product, storeStocks, averageCost, stockValue } = detail;
  const { t } = useTranslation('goods');
  const { formatMoney, formatQuantity } = useFormatters();
  const navigation = useRootNavigation();
  const isCostVisible = usePermission('reports');
  const badge = useStockBadge(product);
  const safeRange = useSafeRangeText(product);
  const stockText = formatQuantity(product.quantity, product.unit);
  const openHistory = (storeId?: string) =>
    navigation.navigate('StockHistory', { productId: product.id, storeId });

  return (
    <>
      <Card onPress={openHistory}>
        <Row gap="lg">
          <ProductImage product={product} size={80} />
          <Column gap="none" isFlexible>
            <Row justify="space-between" gap="sm">
              <AppText variant="label" color="textMuted">
                {t('detail.inStock')}
              </AppText>
              {badge && <Badge {...badge} />}
            </Row>
            <AppText variant="figure" color={product.quantity < 0 ? 'danger' : 'text'}>
              {stockText}
            </AppText>
            {safeRange !== undefined && (
              <AppText variant="caption" color="textMuted">
                {safeRange}
              </AppText>
            )}
            <Row gap="none">
              <AppText variant="captionStrong" color="primary">
                {t('detail.history')}
              </AppText>
              <Icon name="chevron-forward" size={14} color="primary" />
            </Row>
          </Column>
        </Row>
      </Card>
      {storeStocks.length > 1 && (
        <RowGroup>
          {storeStocks.map(({ store, quantity }) => (
            <ListRow
              key={store.id}
              hasChevron
              title={store.name}
              value={formatQuantity(quantity, product.unit)}
              valueColor={quantity < 0 ? 'danger' : 'text'}
              onPress={() => openHistory(store.id)}
            />
          ))}
        </RowGroup>
      )}
      {isCostVisible && (
        <Row align="stretch">
          <StatCard
            label={t('detail.averageCost')}
            value={averageCost === null ? t('detail.unknownCost') : formatMoney(averageCost)}
          />
          <StatCard
            label={t('detail.stockValue')}
            value={averageCost === null ? t('detail.unknownCost') : formatMoney(stockValue)}
          />
        </Row>
      )}
    </>
  );
}

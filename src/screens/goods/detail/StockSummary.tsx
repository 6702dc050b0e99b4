import { useTranslation } from 'react-i18next';
import { ListRow, Row, RowGroup, StatCard } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { usePermission } from '../../../hooks/usePermission';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { ProductDetail } from '../../../services/products/getProductDetail';
import { StockLevelCard } from '../components/StockLevelCard';

export function StockSummary({ detail }: { detail: ProductDetail }) {
  const { product, storeStocks, averageCost, stockValue } = detail;
  const { t } = useTranslation('goods');
  const { formatMoney, formatQuantity } = useFormatters();
  const navigation = useRootNavigation();
  const isCostVisible = usePermission('reports');
  const openHistory = (storeId?: string) =>
    navigation.navigate('StockHistory', { productId: product.id, storeId });

  return (
    <>
      <StockLevelCard product={product} onHistoryPress={() => openHistory()} />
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

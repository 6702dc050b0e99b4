import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { indexBy } from '../../../domain/collections';
import type { CountedLine } from '../../../domain/stocktake';
import { useLedgerList } from '../../../hooks/useLedgerList';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { getProducts } from '../../../services/products/getProducts';
import { listProducts } from '../../../services/products/listProducts';
import type { StockedProduct } from '../../../services/products/productQueries';
import { ProductImage } from '../../goods/components/ProductImage';

interface CountListProps {
  storeId: string;
  lines: readonly CountedLine[];
  searchText: string;
  /** Lists the counted products, the latest first. A search still covers every product. */
  isCountedOnly: boolean;
  header: ReactNode;
  onProductPress: (product: StockedProduct) => void;
}

export function CountList({
  storeId,
  lines,
  searchText,
  isCountedOnly,
  header,
  onProductPress,
}: CountListProps) {
  const { t } = useTranslation(['stock', 'goods']);
  const { formatQuantity } = useFormatters();
  const navigation = useRootNavigation();
  const linesByProduct = indexBy(lines, line => line.productId);
  const countedIds = isCountedOnly && searchText === '' ? [...linesByProduct.keys()] : null;
  const list = useLedgerList<StockedProduct>(
    ['countList', storeId, searchText, countedIds],
    (ledger, offset, limit) =>
      countedIds
        ? getProducts(ledger, countedIds.slice(offset, offset + limit), storeId)
        : listProducts(ledger, { query: searchText, storeId }, offset, limit),
  );

  function renderProduct(product: StockedProduct) {
    const line = linesByProduct.get(product.id);
    return (
      <ListRow
        leading={<ProductImage product={product} />}
        title={product.name}
        subtitle={t('stocktake.inBooks', { stock: formatQuantity(product.quantity, product.unit) })}
        value={line && formatQuantity(line.quantity)}
        badge={line && { label: t('stocktake.counted'), tone: 'success' }}
        hasChevron={!line}
        onPress={() => onProductPress(product)}
      />
    );
  }

  const emptyState = countedIds
    ? { title: t('stocktake.nothingCountedTitle'), message: t('stocktake.nothingCountedMessage') }
    : {
        title: t('goods:list.emptyTitle'),
        message: t('stocktake.noProductsMessage'),
        action: { label: t('goods:addProduct'), onPress: () => navigation.navigate('ProductForm') },
      };
  return (
    <CardList
      {...list}
      getKey={product => product.id}
      renderItem={renderProduct}
      header={header}
      isFiltered={searchText !== ''}
      empty={{ icon: 'clipboard-outline', ...emptyState }}
    />
  );
}

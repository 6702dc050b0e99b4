import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ChipGroup, IconTile, ListRow, RowGroup, Screen } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { useLedger } from '../../hooks/useLedger';
import { useLedgerList } from '../../hooks/useLedgerList';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import { getProduct } from '../../services/products/getProducts';
import { listStockHistory } from '../../services/stock/listStockHistory';
import { StockLevelCard } from '../goods/components/StockLevelCard';
import { StockHistoryRow } from './components/StockHistoryRow';
import { useStoreOptions } from './components/useStoreOptions';

export function StockHistoryScreen({ route, navigation }: RootScreenProps<'StockHistory'>) {
  const { productId } = route.params;
  const { t } = useTranslation('goods');
  const { formatQuantity, formatRelativeDate } = useFormatters();
  const { actor } = useLedger();
  const stores = useStoreOptions();
  const [storeId, setStoreId] = useState(route.params.storeId ?? actor.storeId);
  const { data: product } = useLedgerQuery(
    ['product', productId, storeId],
    ledger => getProduct(ledger, productId, storeId),
    { shouldKeepPreviousData: true },
  );
  const list = useLedgerList(['stockHistory', productId, storeId], (ledger, offset, limit) =>
    listStockHistory(ledger, { productId, storeId }, offset, limit),
  );
  const isComplete = list.items !== undefined && !list.query.hasNextPage;

  return (
    <Screen
      layout="fill"
      title={product?.name ?? t('detail.title')}
      subtitle={t('detail.history')}
      onBack={navigation.goBack}
    >
      <CardList
        {...list}
        getKey={entry => `${entry.documentId} ${entry.lineIndex}`}
        getSection={entry => ({ title: formatRelativeDate(entry.businessDate) })}
        renderItem={entry => <StockHistoryRow entry={entry} />}
        header={
          <>
            {stores.length > 1 && (
              <ChipGroup options={stores} value={storeId} onChange={setStoreId} />
            )}
            {product && <StockLevelCard product={product} />}
          </>
        }
        footer={
          product &&
          isComplete && (
            <RowGroup>
              <ListRow
                leading={<IconTile icon="flag-outline" tone="neutral" />}
                title={t('form.openingQuantity')}
                subtitle={list.items?.length === 0 && t('detail.noMovements')}
                value={formatQuantity(
                  product.openingStoreId === storeId ? product.openingQuantity : 0,
                )}
              />
            </RowGroup>
          )
        }
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { CardList, Notice, Screen } from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import { listDuplicateBarcodes } from '../../services/stock/duplicateBarcodes';
import { ProductRow } from '../goods/components/ProductRow';

export function DuplicateBarcodesScreen({ navigation }: RootScreenProps<'DuplicateBarcodes'>) {
  const { t } = useTranslation('stock');
  const query = useLedgerQuery(['duplicateBarcodes'], listDuplicateBarcodes);
  return (
    <Screen layout="fill" title={t('duplicates.title')} onBack={navigation.goBack}>
      <CardList
        items={query.data}
        query={query}
        getKey={({ product, pack }) => (pack ?? product).id}
        getSection={({ barcode }) => ({ title: barcode })}
        renderItem={({ product, pack }) => (
          <ProductRow
            product={product}
            subtitle={pack?.name}
            onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
          />
        )}
        header={
          Boolean(query.data?.length) && (
            <Notice tone="warning" message={t('duplicates.explanation')} />
          )
        }
        empty={{
          icon: 'checkmark',
          tone: 'success',
          title: t('duplicates.emptyTitle'),
          message: t('duplicates.emptyMessage'),
        }}
      />
    </Screen>
  );
}

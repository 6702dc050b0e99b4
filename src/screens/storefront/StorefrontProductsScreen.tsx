import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ChipGroup, Screen } from '../../components';
import { useLedgerList } from '../../hooks/useLedgerList';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { listCategories } from '../../services/products/categories';
import { getPublishingCounts, listPublishableProducts } from '../../services/storefront/publishing';
import { BulkPublishingBar } from './components/BulkPublishingBar';
import { PublishingRow } from './components/PublishingRow';

const ALL_CATEGORIES = '';

export function StorefrontProductsScreen() {
  const { t } = useTranslation(['storefront', 'common']);
  const navigation = useRootNavigation();
  const [query, setQuery] = useState('');
  const [categoryId, setCategoryId] = useState(ALL_CATEGORIES);
  const filter = { query, categoryId };

  const products = useLedgerList(['publishableProducts', filter], (ledger, offset, limit) =>
    listPublishableProducts(ledger, filter, offset, limit),
  );
  const { data: counts } = useLedgerQuery(
    ['publishingCounts', filter],
    ledger => getPublishingCounts(ledger, filter),
    { shouldKeepPreviousData: true },
  );
  const { data: categories = [] } = useLedgerQuery(['categories'], listCategories);
  const categoryOptions = categories
    .filter(category => category.productCount > 0)
    .map(({ id, name }) => ({ value: id, label: name }));
  const categoryName = categories.find(category => category.id === categoryId)?.name;

  return (
    <Screen
      title={t('products.title')}
      onBack={navigation.goBack}
      layout="fill"
      search={{ value: query, onChangeText: setQuery, placeholder: t('products.search') }}
      footer={
        counts?.productCount ? (
          <BulkPublishingBar filter={filter} counts={counts} categoryName={categoryName} />
        ) : undefined
      }
    >
      <CardList
        {...products}
        getKey={product => product.id}
        renderItem={product => <PublishingRow product={product} />}
        isFiltered={query !== '' || categoryId !== ALL_CATEGORIES}
        header={
          categoryOptions.length > 0 && (
            <ChipGroup
              options={[{ value: ALL_CATEGORIES, label: t('common:all') }, ...categoryOptions]}
              value={categoryId}
              onChange={setCategoryId}
            />
          )
        }
        empty={{
          icon: 'cube-outline',
          title: t('products.empty.title'),
          message: t('products.empty.message'),
          action: {
            label: t('products.empty.action'),
            onPress: () => navigation.navigate('ProductForm', {}),
          },
        }}
      />
    </Screen>
  );
}

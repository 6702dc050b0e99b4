import { useTranslation } from 'react-i18next';
import { AppText, CardList, IconTile, ListRow, RowGroup } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { getListPrice, type PricingContext } from '../../../domain/draftLines';
import { cleanName } from '../../../domain/text';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { findLineCandidates } from '../../../services/documentQueries/lineQueries';
import type { BarcodeMatch } from '../../../services/products/findProductsByBarcode';
import type { SellableProduct } from '../../../services/products/productQueries';
import { ProductRow } from '../../goods/components/ProductRow';

interface ProductResultsProps {
  searchText: string;
  storeId: string;
  pricing: PricingContext;
  onSelect: (match: BarcodeMatch) => void;
  onCreate: (name: string) => void;
}

export function ProductResults({
  searchText,
  storeId,
  pricing,
  onSelect,
  onCreate,
}: ProductResultsProps) {
  const { t } = useTranslation('editor');
  const { formatMoney } = useFormatters();
  const name = cleanName(searchText);
  const query = useLedgerQuery(
    ['lineCandidates', name, storeId],
    ledger => findLineCandidates(ledger, name, storeId),
    { shouldKeepPreviousData: true },
  );

  function renderProduct(product: SellableProduct) {
    const price = getListPrice(product, null, pricing);
    return (
      <ProductRow
        product={product}
        subtitle={price === null ? t('line.noPrice') : formatMoney(price)}
        onPress={() => onSelect({ product, pack: null })}
      />
    );
  }

  const createRow = name !== '' && !query.data?.exactMatchCount && (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="add" tone="success" />}
        title={t('search.addNamed', { name })}
        subtitle={t('search.addHint')}
        onPress={() => onCreate(name)}
      />
    </RowGroup>
  );
  return (
    <CardList
      items={query.data?.products}
      query={query}
      getKey={product => product.id}
      renderItem={renderProduct}
      getSection={() => ({ title: t('search.goods') })}
      header={createRow}
      footer={
        query.data?.isTruncated && (
          <AppText variant="caption" color="textMuted" align="center">
            {t('search.typeForMore')}
          </AppText>
        )
      }
      empty={
        name === ''
          ? {
              icon: 'create-outline',
              title: t('search.emptyTitle'),
              message: t('search.emptyMessage'),
            }
          : undefined
      }
    />
  );
}

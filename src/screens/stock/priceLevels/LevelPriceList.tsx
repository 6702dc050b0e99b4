import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ListRow, NumberSheet, useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { RETAIL_LEVEL_ID } from '../../../domain/masterRecords';
import type { Money } from '../../../domain/units';
import { useLedgerList } from '../../../hooks/useLedgerList';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { setLevelPrice } from '../../../services/products/priceLevels';
import { listLevelPrices, type LevelPrice } from '../../../services/stock/listLevelPrices';
import { ProductImage } from '../../goods/components/ProductImage';

export function LevelPriceList({ priceLevelId, query }: { priceLevelId: string; query: string }) {
  const { t } = useTranslation(['stock', 'goods', 'common']);
  const { formatMoney, formatMoneyInput } = useFormatters();
  const { optionalMoney } = useFieldSchemas();
  const navigation = useRootNavigation();
  const [openRow, setOpenRow] = useState<LevelPrice | null>(null);
  const list = useLedgerList(['levelPrices', priceLevelId, query], (ledger, offset, limit) =>
    listLevelPrices(ledger, { priceLevelId, query }, offset, limit),
  );
  const save = useLedgerMutation(setLevelPrice, { onSuccess: () => setOpenRow(null) });
  const isRetail = priceLevelId === RETAIL_LEVEL_ID;
  const formatPrice = (price: Money | null) =>
    price === null ? t('goods:noPrice') : formatMoney(price);
  const describeProduct = ({ product }: LevelPrice) =>
    isRetail
      ? (product.categoryName ?? undefined)
      : t('levels.retailPrice', { price: formatPrice(product.retailPrice) });

  return (
    <>
      <CardList
        {...list}
        getKey={row => row.product.id}
        renderItem={row => (
          <ListRow
            leading={<ProductImage product={row.product} />}
            title={row.product.name}
            subtitle={describeProduct(row)}
            value={formatPrice(row.price)}
            valueColor={row.ownPrice === null ? 'textMuted' : 'primary'}
            valueCaption={
              row.ownPrice === null && row.price !== null ? t('levels.defaultPrice') : undefined
            }
            onPress={() => setOpenRow(row)}
          />
        )}
        isFiltered={query !== ''}
        empty={{
          icon: 'cube-outline',
          title: t('goods:list.emptyTitle'),
          message: t('levels.noProductsMessage'),
          action: {
            label: t('goods:addProduct'),
            onPress: () => navigation.navigate('ProductForm'),
          },
        }}
      />
      {openRow && (
        <NumberSheet
          title={openRow.product.name}
          subtitle={describeProduct(openRow)}
          label={t('common:fields.price')}
          hint={isRetail ? undefined : t('goods:form.levelPriceHint')}
          initialText={formatMoneyInput(openRow.ownPrice)}
          schema={optionalMoney}
          submitLabel={t('common:save')}
          isLoading={save.isPending}
          onSubmit={price => save.mutate({ productId: openRow.product.id, priceLevelId, price })}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
}

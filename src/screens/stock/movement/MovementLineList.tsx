import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, CardList, ListRow, Stepper, SwipeableRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { getProducts } from '../../../services/products/getProducts';
import { useIsNarrow } from '../../editor/useIsNarrow';
import { ProductImage } from '../../goods/components/ProductImage';
import type { MovementLine, MovementLines } from './useMovementLines';

interface MovementLineListProps extends Pick<MovementLines, 'lines' | 'setQuantity'> {
  storeId: string;
  header: ReactNode;
  onLinePress: (line: MovementLine) => void;
  onAddPress: () => void;
}

export function MovementLineList({
  storeId,
  lines,
  setQuantity,
  header,
  onLinePress,
  onAddPress,
}: MovementLineListProps) {
  const { t } = useTranslation(['stock', 'common']);
  const { formatQuantity } = useFormatters();
  const isNarrow = useIsNarrow();
  const productIds = lines.map(line => line.product.id);
  const { data: products } = useLedgerQuery(
    ['movementStock', storeId, productIds],
    ledger => getProducts(ledger, productIds, storeId),
    { shouldKeepPreviousData: true },
  );

  function renderStock({ product, quantity }: MovementLine) {
    const stock = products?.find(({ id }) => id === product.id)?.quantity;
    if (stock === undefined) return null;
    if (stock <= 0)
      return (
        <AppText variant="caption" color="danger">
          {t('movement.noneInStock')}
        </AppText>
      );
    const isShort = quantity > stock;
    return (
      <AppText variant="caption" color={isShort ? 'danger' : 'textMuted'}>
        {t(isShort ? 'movement.onlyInStock' : 'movement.inStock', {
          stock: formatQuantity(stock, product.unit),
        })}
      </AppText>
    );
  }

  return (
    <CardList
      items={lines}
      getKey={line => line.product.id}
      renderItem={line => (
        <SwipeableRow
          key={line.product.id}
          action={{
            label: t('common:remove'),
            icon: 'trash-outline',
            onPress: () => setQuantity(line, 0),
          }}
        >
          <ListRow
            leading={!isNarrow && <ProductImage product={line.product} />}
            title={line.product.name}
            subtitle={renderStock(line)}
            trailing={
              <Stepper
                name={line.product.name}
                value={line.quantity}
                onChange={quantity => setQuantity(line, quantity)}
                onValuePress={() => onLinePress(line)}
              />
            }
          />
        </SwipeableRow>
      )}
      header={header}
      empty={{
        icon: 'cube-outline',
        title: t('movement.emptyTitle'),
        message: t('movement.emptyMessage'),
        action: { label: t('movement.search'), variant: 'secondary', onPress: onAddPress },
      }}
    />
  );
}

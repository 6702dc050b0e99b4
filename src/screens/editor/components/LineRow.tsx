import { useTranslation } from 'react-i18next';
import { AppText, ListRow, Stepper, SwipeableRow, type BadgeProps } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { multiplyPrice } from '../../../domain/arithmetic';
import type { DraftLine } from '../../../domain/draftLines';
import type { Quantity } from '../../../domain/units';
import { ProductImage } from '../../goods/components/ProductImage';
import { useIsNarrow } from '../useIsNarrow';
import { useUnitPriceText } from '../useUnitPriceText';

interface LineRowProps {
  line: DraftLine;
  /** Opens the line for editing. */
  onPress: () => void;
  onQuantityChange: (quantity: Quantity) => void;
  /** Called on a swipe, and on a step down to zero. */
  onRemove: () => void;
}

export function LineRow({ line, onPress, onQuantityChange, onRemove }: LineRowProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatMoney } = useFormatters();
  const isNarrow = useIsNarrow();
  const priceText = useUnitPriceText(line);

  function getBadge(): BadgeProps | undefined {
    if (line.productId === null) return { label: t('line.new'), tone: 'info' };
    if (line.priceSource === 'missing') return { label: t('line.noPrice'), tone: 'warning' };
    return undefined;
  }

  // The key resets the swipe position when a virtualized list reuses the row for another line.
  return (
    <SwipeableRow
      key={line.id}
      action={{ label: t('common:remove'), icon: 'trash-outline', onPress: onRemove }}
    >
      <ListRow
        leading={!isNarrow && <ProductImage product={line} />}
        title={line.name}
        titleBadge={getBadge()}
        subtitle={
          <>
            {`${priceText} · `}
            <AppText variant="captionStrong">
              {formatMoney(multiplyPrice(line.unitPrice, line.quantity))}
            </AppText>
          </>
        }
        onPress={onPress}
        trailing={
          <Stepper
            name={line.name}
            value={line.quantity}
            onChange={quantity => (quantity === 0 ? onRemove() : onQuantityChange(quantity))}
            onValuePress={onPress}
          />
        }
      />
    </SwipeableRow>
  );
}

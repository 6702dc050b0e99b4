import { useTranslation } from 'react-i18next';
import { AppText, ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { Quantity } from '../../../domain/units';
import type { ReorderItem } from '../../../services/planning/getReorderList';
import { ProductImage } from '../../goods/components/ProductImage';

const URGENT_DAY_COUNT = 3;

interface ReorderItemRowProps {
  item: ReorderItem;
  orderQuantity: Quantity;
  onPress: () => void;
}

export function ReorderItemRow({ item, orderQuantity, onPress }: ReorderItemRowProps) {
  const { name, unit, quantity, remainingDayCount } = item;
  const { t } = useTranslation('planning');
  const { formatQuantity, formatUnit } = useFormatters();
  const isUrgent = remainingDayCount !== null && remainingDayCount <= URGENT_DAY_COUNT;
  const isSkipped = orderQuantity === 0;

  function getForecast(): string {
    if (quantity <= 0) return t('reorder.outOfStock');
    if (remainingDayCount === null) return t('reorder.belowMinimum');
    if (remainingDayCount === 0) return t('reorder.runsOutToday');
    return t('reorder.runsOutIn', { count: remainingDayCount });
  }

  return (
    <ListRow
      leading={<ProductImage product={item} />}
      title={name}
      titleColor={isSkipped ? 'textMuted' : 'text'}
      subtitle={
        <>
          <AppText variant="captionStrong" color={isUrgent ? 'danger' : 'warning'}>
            {getForecast()}
          </AppText>
          {quantity > 0 && ` · ${t('reorder.inStock', { quantity: formatQuantity(quantity) })}`}
        </>
      }
      value={isSkipped ? undefined : formatQuantity(orderQuantity)}
      valueColor="primary"
      valueCaption={isSkipped ? t('reorder.skipped') : formatUnit(unit, orderQuantity)}
      onPress={onPress}
    />
  );
}

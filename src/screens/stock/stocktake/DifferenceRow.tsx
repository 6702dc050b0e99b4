import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { usePermission } from '../../../hooks/usePermission';
import type { ReviewedLine } from '../../../services/stock/reviewStocktake';
import { ProductImage } from '../../goods/components/ProductImage';

export function DifferenceRow({ line, onPress }: { line: ReviewedLine; onPress: () => void }) {
  const { t } = useTranslation('stock');
  const { formatQuantity, formatSignedQuantity, formatSignedMoney } = useFormatters();
  const isCostVisible = usePermission('reports');
  const valueText =
    line.valueChange === null ? t('review.noCost') : formatSignedMoney(line.valueChange);
  return (
    <ListRow
      leading={<ProductImage product={line.product} />}
      title={line.product.name}
      subtitle={t('review.expectedAndCounted', {
        expected: formatQuantity(line.expectedQuantity),
        counted: formatQuantity(line.quantity),
      })}
      value={formatSignedQuantity(line.difference)}
      valueColor={line.difference < 0 ? 'danger' : 'info'}
      valueCaption={isCostVisible ? valueText : undefined}
      onPress={onPress}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Card, NumberSheet, SummaryRow, useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { Quantity } from '../../../domain/units';
import type { ReorderItem } from '../../../services/planning/getReorderList';

interface ReorderQuantitySheetProps {
  item: ReorderItem;
  orderQuantity: Quantity;
  salesDayCount: number;
  onSubmit: (quantity: Quantity) => void;
  onClose: () => void;
}

/** Edits the quantity to order, beside the figures that the suggestion comes from. */
export function ReorderQuantitySheet({
  item,
  orderQuantity,
  salesDayCount,
  onSubmit,
  onClose,
}: ReorderQuantitySheetProps) {
  const { t } = useTranslation('planning');
  const { formatQuantity, formatQuantityInput, formatUnit } = useFormatters();
  const fields = useFieldSchemas();
  const figures = [
    { label: t('reorder.figures.stock'), quantity: item.quantity },
    { label: t('reorder.figures.sold', { dayCount: salesDayCount }), quantity: item.soldQuantity },
    { label: t('reorder.figures.safeMin'), quantity: item.safeMin },
    { label: t('reorder.figures.safeMax'), quantity: item.safeMax },
    { label: t('reorder.figures.suggested'), quantity: item.suggestedQuantity },
  ];
  return (
    <NumberSheet
      title={item.name}
      label={t('reorder.orderQuantity')}
      hint={t('reorder.orderQuantityHint')}
      suffix={formatUnit(item.unit, orderQuantity)}
      initialText={formatQuantityInput(orderQuantity)}
      schema={fields.countedQuantity}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <Card>
        {figures.map(
          ({ label, quantity }) =>
            quantity !== null && (
              <SummaryRow key={label} label={label} value={formatQuantity(quantity)} />
            ),
        )}
      </Card>
    </NumberSheet>
  );
}

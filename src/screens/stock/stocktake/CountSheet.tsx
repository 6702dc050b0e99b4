import { useTranslation } from 'react-i18next';
import { Button, NumberSheet, useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { StockedProduct } from '../../../services/products/productQueries';
import { useStocktakeDraft } from './useStocktakeDraft';

interface CountSheetProps {
  storeId: string;
  product: StockedProduct;
  onClose: () => void;
}

export function CountSheet({ storeId, product, onClose }: CountSheetProps) {
  const { t } = useTranslation('stock');
  const { formatQuantity, formatQuantityInput, formatUnit } = useFormatters();
  const { countedQuantity } = useFieldSchemas();
  const { lines, countProduct, removeCount } = useStocktakeDraft(storeId);
  const line = lines.find(({ productId }) => productId === product.id);
  return (
    <NumberSheet
      title={product.name}
      subtitle={t('stocktake.inBooks', { stock: formatQuantity(product.quantity, product.unit) })}
      label={t('stocktake.countedQuantity')}
      suffix={formatUnit(product.unit, 0)}
      initialText={formatQuantityInput(line?.quantity ?? null)}
      schema={countedQuantity}
      onSubmit={quantity => {
        // Confirming an unchanged count keeps its time, or sales made since would be undone.
        if (quantity !== line?.quantity) countProduct(product.id, quantity, 'set');
        onClose();
      }}
      onClose={onClose}
    >
      {line && (
        <Button
          label={t('stocktake.removeCount')}
          variant="dangerSecondary"
          size="small"
          onPress={() => {
            removeCount(product.id);
            onClose();
          }}
        />
      )}
    </NumberSheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import type { Product } from '../../../domain/masterRecords';
import type { Quantity } from '../../../domain/units';

export interface MovementLine {
  product: Product;
  quantity: Quantity;
}

export interface MovementLines {
  lines: MovementLine[];
  /** Puts the product first, adding to its quantity if it is already listed. */
  addQuantity: (product: Product, quantity: Quantity) => void;
  /** Zero removes the line and offers Undo. */
  setQuantity: (line: MovementLine, quantity: Quantity) => void;
}

export function useMovementLines(): MovementLines {
  const { t } = useTranslation(['stock', 'common']);
  const { showToast } = useToast();
  const [lines, setLines] = useState<MovementLine[]>([]);

  function addQuantity(product: Product, quantity: Quantity) {
    setLines(currentLines => {
      const listedLine = currentLines.find(line => line.product.id === product.id);
      const otherLines = currentLines.filter(line => line !== listedLine);
      return [{ product, quantity: quantity + (listedLine?.quantity ?? 0) }, ...otherLines];
    });
  }

  function setQuantity({ product, quantity: previousQuantity }: MovementLine, quantity: Quantity) {
    setLines(currentLines =>
      currentLines
        .map(line => (line.product.id === product.id ? { product, quantity } : line))
        .filter(line => line.quantity > 0),
    );
    if (quantity > 0) return;
    const action = {
      label: t('common:undo'),
      onPress: () => addQuantity(product, previousQuantity),
    };
    showToast({ message: t('movement.removed', { name: product.name }), tone: 'info', action });
  }

  return { lines, addQuantity, setQuantity };
}

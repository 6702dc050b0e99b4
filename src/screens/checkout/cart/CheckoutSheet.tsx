import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components';
import type { CartInput } from '../../../domain/cart';
import {
  createFreeTextLine,
  type DraftLine,
  type PricingContext,
} from '../../../domain/draftLines';
import { inputQueued } from '../../../features/cartSlice';
import { useAppDispatch } from '../../../features/store';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { LineSheet } from '../../editor/components/LineSheet';
import { BestSellerGrid } from './BestSellerGrid';
import { CartMemberSheet } from './CartMemberSheet';
import { ProductSearchSheet } from './ProductSearchSheet';
import { SuspendedCartsSheet } from './SuspendedCartsSheet';
import { useCartLineActions } from './useCartLineActions';

export type OpenSheet =
  { kind: 'search' | 'bestSellers' | 'suspended' | 'member' } | { kind: 'line'; line: DraftLine };

export function CheckoutSheet({ sheet, onClose }: { sheet: OpenSheet; onClose: () => void }) {
  const { t } = useTranslation('checkout');
  const dispatch = useAppDispatch();
  const settings = useShopSettings();
  const { addLine, changeLine, removeLineWithUndo } = useCartLineActions();
  const [newLine, setNewLine] = useState<DraftLine | null>(null);
  const pricing: PricingContext = { side: 'sale', priceLevelId: null, settings };

  function queueInput(input: CartInput) {
    dispatch(inputQueued(input));
    onClose();
  }

  if (newLine) {
    return (
      <LineSheet
        line={newLine}
        context={pricing}
        onSubmit={line => {
          addLine(line);
          onClose();
        }}
        onClose={onClose}
      />
    );
  }

  switch (sheet.kind) {
    case 'search':
      return (
        <ProductSearchSheet
          onSelect={queueInput}
          onCreate={name => setNewLine(createFreeTextLine({ name }, settings))}
          onClose={onClose}
        />
      );
    case 'bestSellers':
      return (
        <Sheet title={t('products.bestSellers')} onClose={onClose}>
          <BestSellerGrid onSelect={productId => queueInput({ kind: 'product', productId })} />
        </Sheet>
      );
    case 'suspended':
      return <SuspendedCartsSheet onClose={onClose} />;
    case 'member':
      return <CartMemberSheet onClose={onClose} />;
    case 'line':
      return (
        <LineSheet
          line={sheet.line}
          context={pricing}
          onSubmit={line => {
            changeLine(line);
            onClose();
          }}
          onRemove={() => {
            removeLineWithUndo(sheet.line);
            onClose();
          }}
          onClose={onClose}
        />
      );
  }
}

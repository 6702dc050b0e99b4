import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import { addCartLine } from '../../../domain/cart';
import { insertLine, removeLine, replaceLine, type DraftLine } from '../../../domain/draftLines';
import { linesChanged } from '../../../features/cartSlice';
import { useAppStore } from '../../../features/store';
import { useShowError } from '../../../hooks/useShowError';

export interface CartLineActions {
  addLine: (line: DraftLine) => void;
  changeLine: (line: DraftLine) => void;
  removeLineWithUndo: (line: DraftLine) => void;
}

/** The result keeps its identity as the cart changes, so that it does not render the rows again. */
export function useCartLineActions(): CartLineActions {
  const { t } = useTranslation(['checkout', 'common']);
  const { showToast } = useToast();
  const showError = useShowError();
  const store = useAppStore();

  return useMemo(() => {
    const getCart = () => store.getState().cart.current;

    function restoreLine(cartId: string, line: DraftLine, index: number) {
      if (getCart().id !== cartId) return;
      try {
        store.dispatch(linesChanged(insertLine(getCart().lines, line, index)));
      } catch (error) {
        showError(error);
      }
    }

    return {
      addLine(line) {
        try {
          store.dispatch(linesChanged(addCartLine(getCart().lines, { line, isWeighed: false })));
        } catch (error) {
          showError(error);
        }
      },
      changeLine: line => store.dispatch(linesChanged(replaceLine(getCart().lines, line))),
      removeLineWithUndo(line) {
        const { id: cartId, lines } = getCart();
        const index = lines.findIndex(({ id }) => id === line.id);
        store.dispatch(linesChanged(removeLine(lines, line.id)));
        showToast({
          tone: 'info',
          message: t('cart.removed', { name: line.name }),
          action: { label: t('common:undo'), onPress: () => restoreLine(cartId, line, index) },
        });
      },
    };
  }, [store, showToast, showError, t]);
}

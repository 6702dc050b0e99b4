import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, ListRow, RowGroup, Sheet } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { isCartEmpty, type Cart } from '../../../domain/cart';
import { calculateTotals, NO_DISCOUNT } from '../../../domain/totals';
import { cartDiscarded, cartResumed, cartSuspended } from '../../../features/cartSlice';
import { useAppDispatch, useAppSelector } from '../../../features/store';
import { useLedger } from '../../../hooks/useLedger';

/** Mount only while open. */
export function SuspendedCartsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['checkout', 'common']);
  const { formatMoney, formatDateTime } = useFormatters();
  const { showToast } = useToast();
  const { getCurrentTime } = useLedger();
  const dispatch = useAppDispatch();
  const currentCart = useAppSelector(state => state.cart.current);
  const suspendedCarts = useAppSelector(state => state.cart.suspended);

  function suspendCart() {
    dispatch(cartSuspended(getCurrentTime()));
    onClose();
  }

  function resumeCart(cart: Cart) {
    dispatch(cartResumed({ cart, time: getCurrentTime() }));
    onClose();
  }

  function discardCart(cart: Cart) {
    dispatch(cartDiscarded(cart.id));
    if (cart === currentCart) onClose();
    const action = { label: t('common:undo'), onPress: () => resumeCart(cart) };
    showToast({ tone: 'info', message: t('suspended.discarded'), action });
  }

  const footer = !isCartEmpty(currentCart) && (
    <>
      <Button icon="pause" label={t('suspended.suspend')} onPress={suspendCart} />
      <Button
        variant="dangerSecondary"
        label={t('suspended.discardCurrent')}
        onPress={() => discardCart(currentCart)}
      />
    </>
  );
  return (
    <Sheet
      title={t('suspended.title')}
      subtitle={suspendedCarts.length > 0 ? t('suspended.resumeHint') : undefined}
      onClose={onClose}
      footer={footer}
    >
      {suspendedCarts.length === 0 && (
        <EmptyState
          icon="pause-outline"
          title={t('suspended.emptyTitle')}
          message={t('suspended.emptyMessage')}
        />
      )}
      <RowGroup>
        {suspendedCarts.map(cart => {
          const itemCount = t('cart.itemCount', { count: cart.lines.length });
          const time = formatDateTime(cart.suspendedAt);
          return (
            <ListRow
              key={cart.id}
              title={cart.lines.map(line => line.name).join(', ') || itemCount}
              subtitle={`${itemCount} · ${time}`}
              value={formatMoney(calculateTotals(cart.lines, NO_DISCOUNT, true).subtotal)}
              onPress={() => resumeCart(cart)}
              trailing={
                <IconButton
                  icon="trash-outline"
                  label={t('suspended.discard', { time })}
                  onPress={() => discardCart(cart)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

import { useEffect } from 'react';
import { saleCompleted } from '../../../features/cartSlice';
import { useAppDispatch, useAppSelector } from '../../../features/store';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { findPostedSale } from '../../../services/checkout/postCartSale';

/**
 * The stored cart can outlive its sale when the app stops just after posting. Such a cart is
 * replaced here, and nothing may be added to a cart until this returns true.
 */
export function useIsCartUnposted(): boolean {
  const dispatch = useAppDispatch();
  const cartId = useAppSelector(state => state.cart.current.id);
  const { data: sale } = useLedgerQuery(['postedSale', cartId], ledger =>
    findPostedSale(ledger, cartId),
  );

  useEffect(() => {
    if (sale) dispatch(saleCompleted({ documentId: sale.id, total: sale.total, change: 0 }));
  }, [sale, dispatch]);

  return sale === null;
}

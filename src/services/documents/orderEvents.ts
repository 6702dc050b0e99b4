import type { OrderStatus } from '../../domain/documents';
import { DomainError } from '../../domain/errors';
import { runInTransaction, type Ledger } from '../ledger';
import { recordEvent } from './documentEvents';

export async function getOrderStatus({ database }: Ledger, orderId: string): Promise<OrderStatus> {
  const state = await database
    .selectFrom('orderStates')
    .select('status')
    .where('documentId', '=', orderId)
    .executeTakeFirst();
  if (!state) throw new DomainError('ledger.documentNotFound');
  return state.status;
}

export async function requireOpenOrder(ledger: Ledger, orderId: string): Promise<void> {
  const status = await getOrderStatus(ledger, orderId);
  if (status === 'fulfilled') throw new DomainError('ledger.orderFulfilled');
  if (status === 'cancelled') throw new DomainError('ledger.orderCancelled');
}

export function acceptOrder(ledger: Ledger, orderId: string): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    if ((await getOrderStatus(transaction, orderId)) === 'accepted') return;
    await requireOpenOrder(transaction, orderId);
    await recordEvent(transaction, orderId, 'accept');
  });
}

export function cancelOrder(ledger: Ledger, orderId: string): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    if ((await getOrderStatus(transaction, orderId)) === 'cancelled') return;
    await requireOpenOrder(transaction, orderId);
    await recordEvent(transaction, orderId, 'cancel');
  });
}

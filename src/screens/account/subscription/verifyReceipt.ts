import type { ApiClient } from '../../../api/createApiClient';
import type { Schemas } from '../../../api/operationTypes';
import { DomainError } from '../../../domain/errors';
import type { BillingService, PurchaseReceipt } from '../../../platform/billingService';

export type ReceiptStatus = Schemas['ReceiptState']['status'];

const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 60;

export interface BillingContext {
  api: ApiClient;
  billing: BillingService;
  refreshAccount: () => Promise<unknown>;
}

/** An app store that is unreachable or declines is an expected failure, not a crash. */
export function convertBillingError<Result>(
  operation: Promise<Result>,
  code: 'account.appStoreUnreachable' | 'account.purchaseFailed',
): Promise<Result> {
  return operation.catch(() => Promise.reject(new DomainError(code)));
}

/**
 * Has the server check `receipt`, and finishes the purchase only once the grant is stored. Resolves
 * `checking` if no verdict arrives in time. It is safe to repeat.
 */
export async function verifyReceipt(
  { api, billing, refreshAccount }: BillingContext,
  receipt: PurchaseReceipt,
): Promise<ReceiptStatus> {
  const body = { store: receipt.store, token: receipt.token };
  let state = await api.post('/billing/receipts', { body });
  for (let pollCount = 0; state.status === 'checking' && pollCount < MAX_POLL_COUNT; pollCount++) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    state = await api.get('/billing/receipts/{receipt_id}', { path: { receipt_id: state.id } });
  }
  if (state.status === 'active') {
    await refreshAccount();
    await convertBillingError(billing.finishPurchase(receipt), 'account.appStoreUnreachable');
  }
  return state.status;
}

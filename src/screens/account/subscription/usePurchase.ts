import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { DomainError } from '../../../domain/errors';
import { useSession } from '../../../hooks/useSession';
import type { PurchaseReceipt } from '../../../platform/billingService';
import { useBillingContext } from './useBillingContext';
import { PLAN_CATALOG_KEY } from './usePlanCatalog';
import { PURCHASE_RECOVERY_KEY } from './usePurchaseRecovery';
import { convertBillingError, type ReceiptStatus, verifyReceipt } from './verifyReceipt';

export type PurchaseRequest = { type: 'purchase'; planId: string } | { type: 'restore' };
export type PurchaseOutcome = ReceiptStatus | 'cancelled' | 'notFound';
export type PurchaseMutation = UseMutationResult<PurchaseOutcome, Error, PurchaseRequest>;

/** Buys or restores a plan. It rejects only when nothing was bought. */
export function usePurchase(): PurchaseMutation {
  const context = useBillingContext();
  const queryClient = useQueryClient();
  const shopId = useSession().shop.id;

  async function verifyPaidReceipt(receipt: PurchaseReceipt): Promise<ReceiptStatus> {
    try {
      return await verifyReceipt(context, receipt);
    } catch (error) {
      // The buyer has paid, so an interrupted check must not read as a failed purchase.
      if (error instanceof DomainError) return 'checking';
      throw error;
    }
  }

  async function purchasePlan(planId: string): Promise<PurchaseOutcome> {
    const purchase = context.billing.purchase(planId, shopId);
    const result = await convertBillingError(purchase, 'account.purchaseFailed');
    return result.status === 'purchased' ? verifyPaidReceipt(result.receipt) : result.status;
  }

  async function restorePurchase(): Promise<PurchaseOutcome> {
    const restoration = context.billing.restore();
    const receipt = await convertBillingError(restoration, 'account.appStoreUnreachable');
    return receipt ? verifyPaidReceipt(receipt) : 'notFound';
  }

  return useMutation({
    mutationFn: (request: PurchaseRequest) =>
      request.type === 'purchase' ? purchasePlan(request.planId) : restorePurchase(),
    async onSuccess(outcome) {
      if (outcome === 'checking')
        void queryClient.invalidateQueries({ queryKey: PURCHASE_RECOVERY_KEY });
      await queryClient.invalidateQueries({ queryKey: PLAN_CATALOG_KEY });
    },
  });
}

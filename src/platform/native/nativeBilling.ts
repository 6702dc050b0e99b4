import { Platform } from 'react-native';
import type { BillingService, PurchaseReceipt } from '../billingService';
import { NativeTillbookBilling, type StorePurchase } from './specs/NativeTillbookBilling';

function createReceipt({ planId, token }: StorePurchase): PurchaseReceipt {
  return { store: Platform.OS === 'ios' ? 'apple' : 'google', planId, token };
}

async function findActiveReceipt(shouldRefresh: boolean): Promise<PurchaseReceipt | null> {
  const [purchase] = await NativeTillbookBilling.getActivePurchases(shouldRefresh);
  return purchase ? createReceipt(purchase) : null;
}

export const nativeBilling: BillingService = {
  getPlans: planIds => NativeTillbookBilling.getProducts([...planIds]),
  async purchase(planId, shopId) {
    const purchase = await NativeTillbookBilling.purchase(planId, shopId);
    if (purchase.status === 'purchased') {
      return { status: 'purchased', receipt: createReceipt(purchase) };
    }
    return { status: purchase.status === 'pending' ? 'pending' : 'cancelled' };
  },
  restore: () => findActiveReceipt(true),
  currentEntitlement: () => findActiveReceipt(false),
  finishPurchase: receipt => NativeTillbookBilling.finishPurchases(receipt.planId),
};

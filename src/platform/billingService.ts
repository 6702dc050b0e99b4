export interface BillingPlan {
  /** The product id in both stores. */
  planId: string;
  /** The monthly price, formatted by the store in the buyer's currency. */
  formattedPrice: string;
}

export interface PurchaseReceipt {
  store: 'apple' | 'google';
  planId: string;
  /** StoreKit's signed transaction (JWS), or Google Play's purchase token. */
  token: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: PurchaseReceipt }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app stores' billing. Every method rejects when the store is unreachable or refuses. */
export interface BillingService {
  /** Resolves those of `planIds` that the store sells. */
  getPlans(planIds: readonly string[]): Promise<BillingPlan[]>;
  /** Binds the purchase to `shopId`. A subscriber's purchase replaces the current plan. */
  purchase(planId: string, shopId: string): Promise<PurchaseResult>;
  /** Like `currentEntitlement`, but refreshes from the store first, which may ask for a password. */
  restore(): Promise<PurchaseReceipt | null>;
  /** The active subscription, including a pending purchase that has since been approved. */
  currentEntitlement(): Promise<PurchaseReceipt | null>;
  /** Call only after the server has stored the grant. */
  finishPurchase(receipt: PurchaseReceipt): Promise<void>;
}

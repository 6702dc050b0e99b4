import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type StoreProduct = {
  planId: string;
  formattedPrice: string;
};

export type StorePurchase = {
  /** `purchased`, `pending` or `cancelled`. The other fields are empty unless it is `purchased`. */
  status: string;
  planId: string;
  token: string;
};

export interface Spec extends TurboModule {
  getProducts(planIds: string[]): Promise<StoreProduct[]>;
  purchase(planId: string, shopId: string): Promise<StorePurchase>;
  getActivePurchases(shouldRefresh: boolean): Promise<StorePurchase[]>;
  finishPurchases(planId: string): Promise<void>;
}

export const NativeTillbookBilling = TurboModuleRegistry.getEnforcing<Spec>('TillbookBilling');

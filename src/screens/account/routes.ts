import { DeleteAccountScreen } from './DeleteAccountScreen';
import type { LimitedResource } from './plans';
import type { StaffFormTarget } from './staff/useStaffForm';
import { StaffAndStoresScreen, type StaffAndStoresTab } from './StaffAndStoresScreen';
import { StaffFormScreen } from './StaffFormScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

export type AccountParamList = {
  /** `resource` is what the user tried to add beyond the plan's limit. */
  Subscription: { resource: LimitedResource } | undefined;
  StaffAndStores: { tab: StaffAndStoresTab } | undefined;
  StaffForm: StaffFormTarget | undefined;
  DeleteAccount: undefined;
};

export const accountRoutes = {
  Subscription: SubscriptionScreen,
  StaffAndStores: StaffAndStoresScreen,
  StaffForm: StaffFormScreen,
  DeleteAccount: DeleteAccountScreen,
};

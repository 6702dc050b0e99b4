import { usePlatform } from '../../../context/PlatformContext';
import { useApi } from '../../../hooks/useApi';
import { useSessionActions } from '../../../hooks/useSessionActions';
import type { BillingContext } from './verifyReceipt';

export function useBillingContext(): BillingContext {
  const { billing } = usePlatform();
  const { refreshAccount } = useSessionActions();
  return { api: useApi(), billing, refreshAccount };
}

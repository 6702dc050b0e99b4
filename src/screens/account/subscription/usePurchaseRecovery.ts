import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useResumeEffect } from '../../../hooks/useResumeEffect';
import { useSession } from '../../../hooks/useSession';
import { useBillingContext } from './useBillingContext';
import { convertBillingError, verifyReceipt } from './verifyReceipt';

export const PURCHASE_RECOVERY_KEY = ['purchaseRecovery'];
const RETRY_INTERVAL_MS = 2 * 60_000;

/**
 * Delivers a purchase that the server has not seen: one approved while the app was closed, a
 * renewal, or one whose check was interrupted. A receipt with a verdict is sent once per launch.
 */
export function usePurchaseRecovery(): void {
  const context = useBillingContext();
  const isOwner = useSession().membership.role === 'owner';
  const settledToken = useRef<string>(null);
  const unsettledToken = useRef<string>(null);

  async function deliverEntitlement(): Promise<null> {
    const receipt = await convertBillingError(
      context.billing.currentEntitlement(),
      'account.appStoreUnreachable',
    );
    unsettledToken.current = null;
    if (receipt === null || receipt.token === settledToken.current) return null;

    unsettledToken.current = receipt.token;
    const status = await verifyReceipt(context, receipt);
    if (status !== 'checking' && status !== 'pending') {
      settledToken.current = receipt.token;
      unsettledToken.current = null;
    }
    return null;
  }

  const { refetch } = useQuery({
    queryKey: PURCHASE_RECOVERY_KEY,
    queryFn: deliverEntitlement,
    enabled: isOwner,
    refetchInterval: () => unsettledToken.current !== null && RETRY_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
  useResumeEffect(() => {
    if (isOwner) void refetch({ cancelRefetch: false });
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { DomainError } from '../../../domain/errors';
import { useResumeEffect } from '../../../hooks/useResumeEffect';
import type { PlanOffer } from '../plans';
import { useBillingContext } from './useBillingContext';
import { type BillingContext, convertBillingError } from './verifyReceipt';

export const PLAN_CATALOG_KEY = ['planCatalog'];

export interface PlanCatalog {
  /** Smallest first. */
  offers: PlanOffer[];
  /** Whether this device's app store account holds a subscription. */
  hasEntitlement: boolean;
}

async function fetchPlanCatalog({ api, billing }: BillingContext): Promise<PlanCatalog> {
  const plans = await api.get('/billing/plans');
  const [prices, entitlement] = await convertBillingError(
    Promise.all([billing.getPlans(plans.map(plan => plan.id)), billing.currentEntitlement()]),
    'account.appStoreUnreachable',
  );
  const offers = plans.flatMap(plan => {
    const price = prices.find(({ planId }) => planId === plan.id);
    return price ? [{ ...plan, formattedPrice: price.formattedPrice }] : [];
  });
  if (offers.length === 0) throw new DomainError('account.appStoreUnreachable');
  return { offers, hasEntitlement: entitlement !== null };
}

/** Joins the server's limits with the app store's prices. */
export function usePlanCatalog(): UseQueryResult<PlanCatalog> {
  const context = useBillingContext();
  const query = useQuery({ queryKey: PLAN_CATALOG_KEY, queryFn: () => fetchPlanCatalog(context) });
  useResumeEffect(() => void query.refetch());
  return query;
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../../../hooks/useSession';
import { useStoreOptions } from '../../stock/components/useStoreOptions';
import {
  countStaff,
  findSmallestOffer,
  isWithinLimits,
  type LimitedResource,
  type PlanOffer,
  type PlanUsage,
} from '../plans';
import { useStaffList } from '../useAccountQueries';
import { type PlanCatalog, usePlanCatalog } from './usePlanCatalog';

export interface PlanSelection {
  catalogQuery: UseQueryResult<PlanCatalog>;
  /** `staffCount` is undefined until the server has answered. */
  usage: Partial<PlanUsage>;
  selectedOffer: PlanOffer | undefined;
  /** `selectedOffer`, unless it is the current plan or buying it would add a second subscription. */
  purchasableOffer: PlanOffer | undefined;
  isBoughtElsewhere: boolean;
  isSelectionTooSmall: boolean;
  /** The shop is at its limit of `resource`, and no plan has a higher one. */
  isLargestPlanFull: boolean;
  selectPlan: (planId: string) => void;
}

/** Starts on the current plan, or on the smallest that fits the shop and one more of `resource`. */
export function usePlanSelection(resource: LimitedResource | undefined): PlanSelection {
  const { planId, planTier } = useSession().shop;
  const catalogQuery = usePlanCatalog();
  const storeCount = useStoreOptions().length;
  const staffList = useStaffList().data;
  const [selectedPlanId, selectPlan] = useState<string>();

  const offers = catalogQuery.data?.offers ?? [];
  const staffCount = staffList && countStaff(staffList);
  const knownUsage = { storeCount, staffCount: staffCount ?? 0 };
  const currentOffer = offers.find(offer => offer.id === planId);
  const hasRoom = currentOffer && findSmallestOffer([currentOffer], knownUsage, resource);
  const suggestedOffer = hasRoom ? currentOffer : findSmallestOffer(offers, knownUsage, resource);
  const selectedOffer =
    offers.find(offer => offer.id === selectedPlanId) ?? suggestedOffer ?? offers.at(-1);
  const isBoughtElsewhere = planTier === 'pro' && catalogQuery.data?.hasEntitlement === false;

  return {
    catalogQuery,
    usage: { storeCount, staffCount },
    selectedOffer,
    purchasableOffer:
      isBoughtElsewhere || selectedOffer === currentOffer ? undefined : selectedOffer,
    isBoughtElsewhere,
    isSelectionTooSmall: selectedOffer !== undefined && !isWithinLimits(knownUsage, selectedOffer),
    isLargestPlanFull: currentOffer !== undefined && suggestedOffer === undefined,
    selectPlan,
  };
}

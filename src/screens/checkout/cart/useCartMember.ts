import type { UseQueryResult } from '@tanstack/react-query';
import { useAppSelector } from '../../../features/store';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { getMemberCard, type MemberCard } from '../../../services/members/memberQueries';

/** Read from the ledger and not kept in the cart, so that a top-up or a new discount applies at once. */
export function useCartMember(): UseQueryResult<MemberCard | null> {
  const memberId = useAppSelector(state => state.cart.current.memberId);
  return useLedgerQuery(['cartMember', memberId], async ledger =>
    memberId === null ? null : getMemberCard(ledger, memberId),
  );
}

import { useLedgerList, type LedgerList } from '../../hooks/useLedgerList';
import {
  listMembers,
  type MemberCard,
  type MemberStatus,
} from '../../services/members/memberQueries';

export function useMemberList(query: string, status: MemberStatus): LedgerList<MemberCard> {
  return useLedgerList(['members', query, status], (ledger, offset, limit) =>
    listMembers(ledger, { query, status }, offset, limit),
  );
}

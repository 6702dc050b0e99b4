import { useLedgerList, type LedgerList } from '../../hooks/useLedgerList';
import {
  listParties,
  type PartyFilter,
  type PartySummary,
} from '../../services/parties/partyQueries';

export function usePartyList(filter: PartyFilter): LedgerList<PartySummary> {
  return useLedgerList(['parties', filter], (ledger, offset, limit) =>
    listParties(ledger, filter, offset, limit),
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { listFundAccounts, type FundAccountSummary } from '../../services/funds/listFundAccounts';

export function useFundAccounts({ isArchivedIncluded = false } = {}): UseQueryResult<
  FundAccountSummary[]
> {
  return useLedgerQuery(['fundAccounts', isArchivedIncluded], ledger =>
    listFundAccounts(ledger, { isArchivedIncluded }),
  );
}

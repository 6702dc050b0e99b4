import { useState } from 'react';
import { useFormatters } from '../../../context/FormatContext';
import { parseDecimal } from '../../../domain/numberInput';
import type { PaymentMethod, Tender } from '../../../domain/tenders';
import type { Money } from '../../../domain/units';
import { cashAccountSelected } from '../../../features/cartSlice';
import { useAppDispatch } from '../../../features/store';
import type { FundAccountSummary } from '../../../services/funds/listFundAccounts';
import { useFundAccounts } from '../../funds/useFundAccounts';
import { useCashAccountId } from '../useCashAccountId';

/** An amount from a suggestion is replaced by the next key, not extended. */
type AmountEntry =
  { kind: 'exact' } | { kind: 'suggested'; amount: Money } | { kind: 'typed'; text: string };

export interface TenderEntry {
  /** Null while the method has no account to pay into. */
  tender: Tender | null;
  method: PaymentMethod;
  amount: Money;
  keypadText: string;
  /** The accounts that `method` can pay into. */
  accounts: FundAccountSummary[];
  selectMethod: (method: PaymentMethod) => void;
  selectAccount: (fundAccountId: string) => void;
  /** Null is the exact amount due. */
  selectAmount: (amount: Money | null) => void;
  typeAmount: (text: string) => void;
}

/** The payment that the cashier is entering. It starts as the exact amount due, in cash. */
export function useTenderEntry(amountDue: Money): TenderEntry {
  const { decimalSeparator } = useFormatters();
  const dispatch = useAppDispatch();
  const cashAccountId = useCashAccountId();
  const { data: allAccounts = [] } = useFundAccounts();
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [entry, setEntry] = useState<AmountEntry>({ kind: 'exact' });
  const [otherAccountId, setOtherAccountId] = useState<string | null>(null);

  function getAmount(): Money {
    if (entry.kind === 'exact') return amountDue;
    if (entry.kind === 'suggested') return entry.amount;
    const parsed = parseDecimal(entry.text, 2, decimalSeparator);
    return parsed.kind === 'value' ? parsed.value : amountDue;
  }

  const otherAccounts = allAccounts.filter(account => account.kind !== 'cash');
  const { accounts, fundAccountId } = {
    cash: {
      accounts: allAccounts.filter(account => account.kind === 'cash'),
      fundAccountId: cashAccountId,
    },
    storedValue: { accounts: [], fundAccountId: null },
    other: { accounts: otherAccounts, fundAccountId: otherAccountId ?? otherAccounts[0]?.id },
  }[method];
  const amount = getAmount();

  return {
    tender: fundAccountId === undefined ? null : { method, fundAccountId, amount },
    method,
    amount,
    keypadText: entry.kind === 'typed' ? entry.text : '',
    accounts,
    selectMethod(nextMethod) {
      setMethod(nextMethod);
      setEntry({ kind: 'exact' });
    },
    selectAccount: id =>
      method === 'cash' ? dispatch(cashAccountSelected(id)) : setOtherAccountId(id),
    selectAmount: value =>
      setEntry(value === null ? { kind: 'exact' } : { kind: 'suggested', amount: value }),
    typeAmount: text => setEntry({ kind: 'typed', text }),
  };
}

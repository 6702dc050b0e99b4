import { DomainError } from '../../domain/errors';
import type { Money } from '../../domain/units';
import { getMemberBalance, getPartyBalance } from '../balances';
import type { Ledger } from '../ledger';
import { getRecord } from '../records/getRecords';
import type { TradeInput } from './documentInput';

interface SaleBalances {
  partyBalance: Money;
  storedValue: Money;
}

export async function getSaleBalances(
  ledger: Ledger,
  { partyId, memberId }: TradeInput,
): Promise<SaleBalances> {
  return {
    partyBalance: partyId ? await getPartyBalance(ledger, partyId) : 0,
    storedValue: memberId ? (await getMemberBalance(ledger, memberId)).storedValue : 0,
  };
}

/**
 * Throws if the stored `sale` took the card below zero or the customer past their credit limit.
 * Only a change for the worse since `before` counts, so an old sale can always be corrected down.
 */
export async function checkSaleLimits(
  ledger: Ledger,
  sale: TradeInput,
  before: SaleBalances,
): Promise<void> {
  const { partyBalance, storedValue } = await getSaleBalances(ledger, sale);
  if (storedValue < 0 && storedValue < before.storedValue) {
    throw new DomainError('ledger.insufficientBalance');
  }

  const isOverridden = sale.isCreditLimitOverridden && ledger.actor.role === 'owner';
  if (!sale.partyId || isOverridden || partyBalance <= before.partyBalance) return;
  const { name, creditLimit } = await getRecord(ledger, 'parties', sale.partyId);
  if (creditLimit !== null && partyBalance > creditLimit) {
    const amount = partyBalance - creditLimit;
    throw new DomainError('ledger.creditLimitExceeded', { name, amount });
  }
}

import type { PartyKind } from '../../domain/masterRecords';
import type { Money } from '../../domain/units';

export type BalanceStatus = 'owesYou' | 'youOwe' | 'inCredit' | 'yourCredit' | 'settled';

/** The result is a key of the `contacts:balanceStatuses` translations. */
export function getBalanceStatus(party: { kind: PartyKind; balance: Money }): BalanceStatus {
  if (party.balance === 0) return 'settled';
  if (party.kind === 'customer') return party.balance > 0 ? 'owesYou' : 'inCredit';
  return party.balance > 0 ? 'youOwe' : 'yourCredit';
}

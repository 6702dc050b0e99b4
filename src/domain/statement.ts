import { allocateBalance } from './allocation';
import { sumBy } from './arithmetic';
import type { DateRange } from './businessDate';
import { groupBy } from './collections';
import { getPartyBalanceChange } from './documentEffects';
import { getPresetRange } from './dateRange';
import type { PartyKind } from './masterRecords';
import type { BusinessDate, Money } from './units';

export type PartyPaymentType = 'receipt' | 'payment';

/** The document type that lowers each kind's balance, and the one that refunds it. */
export const PARTY_PAYMENT_TYPES = {
  customer: { settlement: 'receipt', refund: 'payment' },
  supplier: { settlement: 'payment', refund: 'receipt' },
} as const satisfies Record<PartyKind, Record<string, PartyPaymentType>>;

export interface PartyEntry {
  documentId: string;
  businessDate: BusinessDate;
  /** The change in the party's balance. */
  amount: Money;
  referenceDocumentId: string | null;
}

export function getBalanceAfterPayment(
  party: { kind: PartyKind; balance: Money },
  type: PartyPaymentType,
  amount: Money,
): Money {
  const payment = { type, partyKind: party.kind, total: amount, paid: amount };
  return party.balance + getPartyBalanceChange(payment);
}

/** Returns the month so far, widened back to `earliestDate` and forward to `latestDate`. */
export function getStatementRange(
  today: BusinessDate,
  earliestDate: BusinessDate = today,
  latestDate: BusinessDate = today,
): DateRange {
  const { from, to } = getPresetRange('thisMonth', today);
  return { from: earliestDate < from ? earliestDate : from, to: latestDate > to ? latestDate : to };
}

function findOpenCharges<Entry extends PartyEntry>(
  openingBalance: Money,
  oldestFirstEntries: readonly Entry[],
): Entry[] {
  const credits = oldestFirstEntries.filter(entry => entry.amount < 0);
  const creditsByReference = groupBy(credits, credit => credit.referenceDocumentId);
  const charges = oldestFirstEntries
    .filter(entry => entry.amount > 0)
    .map(entry => ({
      entry,
      amount: entry.amount,
      namedCredit: sumBy(creditsByReference.get(entry.documentId) ?? [], credit => -credit.amount),
    }));
  const balance = openingBalance + sumBy(oldestFirstEntries, entry => entry.amount);
  const { openCharges } = allocateBalance(balance, charges.reverse());
  return openCharges.map(({ charge }) => charge.entry).reverse();
}

/** Returns the charges that were open when `range` began and were settled in full by its end. */
export function findChargesSettledInRange<Entry extends PartyEntry>(
  openingBalance: Money,
  oldestFirstEntries: readonly Entry[],
  range: DateRange,
): Entry[] {
  const entriesBefore = oldestFirstEntries.filter(entry => entry.businessDate < range.from);
  const entriesToEnd = oldestFirstEntries.filter(entry => entry.businessDate <= range.to);
  const openAtEnd = new Set(findOpenCharges(openingBalance, entriesToEnd));
  return findOpenCharges(openingBalance, entriesBefore).filter(entry => !openAtEnd.has(entry));
}

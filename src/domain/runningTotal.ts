import type { Money } from './units';

/** Where the next page of a ledger starts. */
export interface LedgerCursor {
  offset: number;
  /** The running total at the boundary between the previous page and this one. */
  runningTotal: Money;
}

export type WithRunningTotal<Entry> = Entry & { runningTotal: Money };

export interface LedgerPage<Entry> {
  entries: WithRunningTotal<Entry>[];
  nextCursor: LedgerCursor | null;
}

export const LEDGER_PAGE_SIZE = 40;

/** Gives each entry the total after it. A full page is followed by another. */
export function buildLedgerPage<Entry extends { amount: Money }>(
  pageEntries: readonly Entry[],
  cursor: LedgerCursor,
  order: 'oldestFirst' | 'newestFirst',
): LedgerPage<Entry> {
  let { runningTotal } = cursor;
  const entries = pageEntries.map(entry => {
    const previousTotal = runningTotal;
    runningTotal += order === 'oldestFirst' ? entry.amount : -entry.amount;
    return { ...entry, runningTotal: order === 'oldestFirst' ? runningTotal : previousTotal };
  });
  const offset = cursor.offset + entries.length;
  const nextCursor = entries.length < LEDGER_PAGE_SIZE ? null : { offset, runningTotal };
  return { entries, nextCursor };
}

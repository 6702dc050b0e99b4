import { sql } from 'kysely';
import type { DateRange } from '../../domain/businessDate';
import type { DocumentType } from '../../domain/documents';
import {
  buildLedgerPage,
  LEDGER_PAGE_SIZE,
  type LedgerCursor,
  type LedgerPage,
  type WithRunningTotal,
} from '../../domain/runningTotal';
import { findChargesSettledInRange, type PartyEntry } from '../../domain/statement';
import type { BusinessDate, Money } from '../../domain/units';
import { runInTransaction, type Ledger } from '../ledger';
import { getStatement, type Statement, type StatementPeriod } from './getStatement';

export interface StatementEntry extends PartyEntry {
  type: DocumentType;
  number: string;
  total: Money;
  /** Paid when the document was posted. */
  paid: Money;
}

export interface UnpaidItem {
  /** The document's id, or the party's own id for its opening balance. */
  id: string;
  /** Null for the opening balance. */
  number: string | null;
  businessDate: BusinessDate;
  total: Money;
  /** Paid at posting, or settled since. */
  settled: Money;
  /** What is still outstanding. */
  amount: Money;
}

export interface FullStatement extends Statement {
  entries: WithRunningTotal<StatementEntry>[];
  /** Documents from before the range that were settled within it. */
  settledEntries: StatementEntry[];
}

function selectEntries({ database }: Ledger, partyId: string, lastDate: BusinessDate) {
  return database
    .selectFrom('partyEntries as entry')
    .innerJoin('documents', 'documents.id', 'entry.documentId')
    .select(['documentId', 'entry.businessDate', 'amount', 'entry.referenceDocumentId'])
    .select(['type', 'number', 'total', 'paid'])
    .where('entry.partyId', '=', partyId)
    .where('entry.businessDate', '<=', lastDate)
    .orderBy('entry.businessDate')
    .orderBy('entry.ledgerTime')
    .orderBy('entry.documentId');
}

/** Pages the statement's documents, oldest first, each with the balance after it. */
export async function listStatementEntries(
  ledger: Ledger,
  { party, range, broughtForward }: Statement,
  cursor: LedgerCursor | null = null,
): Promise<LedgerPage<StatementEntry>> {
  const start = cursor ?? { offset: 0, runningTotal: broughtForward };
  const entries = await selectEntries(ledger, party.id, range.to)
    .where('entry.businessDate', '>=', range.from)
    .limit(LEDGER_PAGE_SIZE)
    .offset(start.offset)
    .execute();
  return buildLedgerPage(entries, start, 'oldestFirst');
}

/** Pages what is still unpaid, oldest first, with a running total. A null `range` is all dates. */
export async function listUnpaidItems(
  { database }: Ledger,
  partyId: string,
  range: DateRange | null = null,
  cursor: LedgerCursor | null = null,
): Promise<LedgerPage<UnpaidItem>> {
  const start = cursor ?? { offset: 0, runningTotal: 0 };
  const total = sql<Money>`coalesce(documents.total, parties.openingBalance, outstanding)`;
  let items = database
    .selectFrom('openItems')
    .leftJoin('documents', 'documents.id', 'openItems.id')
    .leftJoin('parties', 'parties.id', 'openItems.id')
    .select(['openItems.id', 'number', 'openItems.businessDate', 'outstanding as amount'])
    .select([total.as('total'), sql<Money>`${total} - outstanding`.as('settled')])
    .where('openItems.partyId', '=', partyId);
  if (range) {
    items = items
      .where('openItems.businessDate', '>=', range.from)
      .where('openItems.businessDate', '<=', range.to);
  }
  const pageItems = await items
    .orderBy('openItems.businessDate')
    .orderBy('documents.ledgerTime')
    .orderBy('openItems.id')
    .limit(LEDGER_PAGE_SIZE)
    .offset(start.offset)
    .execute();
  return buildLedgerPage(pageItems, start, 'oldestFirst');
}

/** Reads a statement with all of its documents, for sharing or printing. */
export function getFullStatement(
  ledger: Ledger,
  partyId: string,
  period: StatementPeriod = 'default',
): Promise<FullStatement> {
  return runInTransaction(ledger, async transaction => {
    const statement = await getStatement(transaction, partyId, period);
    const { party, range, broughtForward } = statement;
    const history = await selectEntries(transaction, partyId, range.to).execute();
    const { entries } = buildLedgerPage(
      history.filter(entry => entry.businessDate >= range.from),
      { offset: 0, runningTotal: broughtForward },
      'oldestFirst',
    );
    const openingBalance = party.isDeleted ? 0 : party.openingBalance;
    const settledEntries = findChargesSettledInRange(openingBalance, history, range);
    return { ...statement, entries, settledEntries };
  });
}

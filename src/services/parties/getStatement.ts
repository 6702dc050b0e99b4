import { sql } from 'kysely';
import { calculateAgeing, type AgeingBuckets } from '../../domain/ageing';
import { countDaysBetween, type DateRange } from '../../domain/businessDate';
import { getStatementRange, PARTY_PAYMENT_TYPES } from '../../domain/statement';
import type { BusinessDate, Money } from '../../domain/units';
import { getToday, type Ledger } from '../ledger';
import { getParty, type PartySummary } from './partyQueries';

/** `default` covers this month and every open document; `all` covers the whole history. */
export type StatementPeriod = DateRange | 'default' | 'all';

export interface LastPayment {
  documentId: string;
  number: string;
  businessDate: BusinessDate;
  total: Money;
  accountName: string | null;
}

export interface Statement {
  party: PartySummary;
  range: DateRange;
  /** The opening balance plus every document before `range`. */
  broughtForward: Money;
  /** The balance at the end of `range`. */
  closingBalance: Money;
  /** What is outstanding today, whatever the range. */
  ageing: AgeingBuckets;
  oldestAgeInDays: number | null;
  lastPayment: LastPayment | null;
}

async function getEdgeDate(
  { database }: Ledger,
  partyId: string,
  direction: 'asc' | 'desc',
): Promise<BusinessDate | undefined> {
  const entry = await database
    .selectFrom('partyEntries')
    .select('businessDate')
    .where('partyId', '=', partyId)
    .orderBy('businessDate', direction)
    .limit(1)
    .executeTakeFirst();
  return entry?.businessDate;
}

async function resolveRange(
  ledger: Ledger,
  partyId: string,
  period: StatementPeriod,
  oldestOpenDate: BusinessDate | undefined,
): Promise<DateRange> {
  if (typeof period !== 'string') return period;
  const earliestDate =
    period === 'all' ? await getEdgeDate(ledger, partyId, 'asc') : oldestOpenDate;
  const latestDate = await getEdgeDate(ledger, partyId, 'desc');
  return getStatementRange(getToday(ledger), earliestDate, latestDate);
}

/** Works back from the stored balance, so that the history before `range` is not read. */
async function getRangeBalances({ database }: Ledger, party: PartySummary, range: DateRange) {
  const { sinceStart, afterEnd } = await database
    .selectFrom('partyEntries')
    .select([
      sql<Money>`coalesce(sum(amount), 0)`.as('sinceStart'),
      sql<Money>`coalesce(sum(amount) FILTER (WHERE businessDate > ${range.to}), 0)`.as('afterEnd'),
    ])
    .where('partyId', '=', party.id)
    .where('businessDate', '>=', range.from)
    .executeTakeFirstOrThrow();
  return { broughtForward: party.balance - sinceStart, closingBalance: party.balance - afterEnd };
}

async function findLastPayment(
  { database }: Ledger,
  party: PartySummary,
): Promise<LastPayment | null> {
  const payment = await database
    .selectFrom('partyEntries as entry')
    .innerJoin('documents', 'documents.id', 'entry.documentId')
    .leftJoin('documentPayments', 'documentPayments.documentId', 'documents.id')
    .leftJoin('fundAccounts', 'fundAccounts.id', 'documentPayments.fundAccountId')
    .select(['entry.documentId', 'number', 'entry.businessDate', 'total', 'name as accountName'])
    .where('entry.partyId', '=', party.id)
    .where('entry.amount', '<', 0)
    .where('documents.type', '=', PARTY_PAYMENT_TYPES[party.kind].settlement)
    .orderBy('entry.businessDate', 'desc')
    .orderBy('entry.ledgerTime', 'desc')
    .limit(1)
    .executeTakeFirst();
  return payment ?? null;
}

/** Returns a statement's figures. Its documents are paged by `statementEntries.ts`. */
export async function getStatement(
  ledger: Ledger,
  partyId: string,
  period: StatementPeriod = 'default',
): Promise<Statement> {
  const today = getToday(ledger);
  const party = await getParty(ledger, partyId);
  const outstandingByDate = await ledger.database
    .selectFrom('openItems')
    .select(['businessDate', sql<Money>`sum(outstanding)`.as('outstanding')])
    .where('partyId', '=', partyId)
    .groupBy('businessDate')
    .orderBy('businessDate')
    .execute();
  const oldestOpenDate = outstandingByDate[0]?.businessDate;
  const range = await resolveRange(ledger, partyId, period, oldestOpenDate);
  return {
    party,
    range,
    ...(await getRangeBalances(ledger, party, range)),
    ageing: calculateAgeing(outstandingByDate, today),
    oldestAgeInDays: oldestOpenDate ? Math.max(0, countDaysBetween(oldestOpenDate, today)) : null,
    lastPayment: await findLastPayment(ledger, party),
  };
}

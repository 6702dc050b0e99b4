import { sql } from 'kysely';
import type { DateRange } from '../../domain/businessDate';
import type { DocumentType } from '../../domain/documents';
import type { FundAccount } from '../../domain/masterRecords';
import {
  buildLedgerPage,
  LEDGER_PAGE_SIZE,
  type LedgerCursor,
  type LedgerPage,
} from '../../domain/runningTotal';
import type { BusinessDate, Money } from '../../domain/units';
import { getFundBalance } from '../balances';
import { requirePermission, type Ledger } from '../ledger';
import { getRecord } from '../records/getRecords';

export interface FundLedger {
  account: FundAccount;
  balance: Money;
  /** Null is all dates. */
  range: DateRange | null;
  broughtForward: Money;
  closingBalance: Money;
  /** Null for all dates, where summing would read the whole history. */
  flow: { moneyIn: Money; moneyOut: Money } | null;
}

export interface FundEntry {
  documentId: string;
  businessDate: BusinessDate;
  /** The change in the account's balance. */
  amount: Money;
  type: DocumentType;
  number: string;
  /** The category, party or member, or the other account of a transfer. */
  description: string | null;
}

/** Returns an account's figures over `range`. Its documents are paged by `listFundEntries`. */
export async function getFundLedger(
  ledger: Ledger,
  fundAccountId: string,
  range: DateRange | null = null,
): Promise<FundLedger> {
  requirePermission(ledger, 'funds');
  const account = await getRecord(ledger, 'fundAccounts', fundAccountId);
  const balance = await getFundBalance(ledger, fundAccountId);
  if (range === null) {
    const broughtForward = account.openingBalance;
    return { account, balance, range, broughtForward, closingBalance: balance, flow: null };
  }

  const isInRange = sql`businessDate <= ${range.to}`;
  const { sinceStart, ...flow } = await ledger.database
    .selectFrom('fundEntries')
    .select([
      sql<Money>`coalesce(sum(amount), 0)`.as('sinceStart'),
      sql<Money>`coalesce(sum(max(amount, 0)) FILTER (WHERE ${isInRange}), 0)`.as('moneyIn'),
      sql<Money>`coalesce(sum(max(-amount, 0)) FILTER (WHERE ${isInRange}), 0)`.as('moneyOut'),
    ])
    .where('fundAccountId', '=', fundAccountId)
    .where('businessDate', '>=', range.from)
    .executeTakeFirstOrThrow();
  const broughtForward = balance - sinceStart;
  const closingBalance = broughtForward + flow.moneyIn - flow.moneyOut;
  return { account, balance, range, broughtForward, closingBalance, flow };
}

const DESCRIPTION = sql<string | null>`CASE
  WHEN documents.type <> 'transfer' THEN coalesce(
    documents.category,
    (SELECT name FROM parties WHERE id = documents.partyId),
    (SELECT name FROM members WHERE id = documents.memberId)
  )
  WHEN entry.amount < 0 THEN (SELECT name FROM fundAccounts WHERE id = documents.destinationId)
  ELSE (
    SELECT name FROM documentPayments JOIN fundAccounts ON fundAccounts.id = fundAccountId
    WHERE documentId = documents.id
  )
END`;

/** Pages the account's documents, newest first, each with the balance after it. */
export async function listFundEntries(
  { database }: Ledger,
  { account, range, closingBalance }: FundLedger,
  cursor: LedgerCursor | null = null,
): Promise<LedgerPage<FundEntry>> {
  const start = cursor ?? { offset: 0, runningTotal: closingBalance };
  let entries = database
    .selectFrom('fundEntries as entry')
    .innerJoin('documents', 'documents.id', 'entry.documentId')
    .select(['documentId', 'entry.businessDate', 'amount', 'type', 'number'])
    .select(DESCRIPTION.as('description'))
    .where('fundAccountId', '=', account.id);
  if (range) {
    entries = entries
      .where('entry.businessDate', '>=', range.from)
      .where('entry.businessDate', '<=', range.to);
  }
  const pageEntries = await entries
    .orderBy('entry.businessDate', 'desc')
    .orderBy('entry.ledgerTime', 'desc')
    .orderBy('entry.documentId', 'desc')
    .limit(LEDGER_PAGE_SIZE)
    .offset(start.offset)
    .execute();
  return buildLedgerPage(pageEntries, start, 'newestFirst');
}

import { sql } from 'kysely';
import { isNotVoid } from '../../database/expressions';
import { sumBy } from '../../domain/arithmetic';
import type { DocumentType, LedgerDocument } from '../../domain/documents';
import { DomainError } from '../../domain/errors';
import type { BusinessDate, Money, Timestamp } from '../../domain/units';
import { getFundBalance } from '../balances';
import { getDocument, isDocumentVoid } from '../documents/getDocuments';
import { getToday, requirePermission, type Ledger } from '../ledger';
import { getRecord } from '../records/getRecords';

export interface CashMovement {
  type: DocumentType;
  documentCount: number;
  amount: Money;
}

/** Invariant: `float` plus the movements is `expected`. */
export interface CashSummary {
  /** What the drawer held at the start of the day. */
  float: Money;
  /** The day's money in and out, by document type, largest inflow first. */
  movements: CashMovement[];
  expected: Money;
}

export interface CashCountReport extends CashSummary {
  document: LedgerDocument;
  isVoid: boolean;
  accountName: string;
  counted: Money;
  difference: Money;
  /** The cash that was taken out after the count, and the float that this left. */
  deposit: { accountName: string; amount: Money; nextFloat: Money } | null;
}

async function summarizeDay(
  { database }: Ledger,
  fundAccountId: string,
  day: { businessDate: BusinessDate; endTime: Timestamp; expected: Money },
): Promise<CashSummary> {
  const movements = await database
    .selectFrom('fundEntries')
    .innerJoin('documents', 'documents.id', 'fundEntries.documentId')
    .select([
      'documents.type',
      sql<number>`count(*)`.as('documentCount'),
      sql<Money>`sum(fundEntries.amount)`.as('amount'),
    ])
    .where('fundAccountId', '=', fundAccountId)
    .where('fundEntries.businessDate', '=', day.businessDate)
    .where('fundEntries.ledgerTime', '<', day.endTime)
    .where('fundEntries.amount', '!=', 0)
    .groupBy('documents.type')
    .orderBy(sql`sum(fundEntries.amount)`, 'desc')
    .execute();
  const { expected } = day;
  return { float: expected - sumBy(movements, movement => movement.amount), movements, expected };
}

/** What the drawer should hold now. */
export async function getCashSummary(ledger: Ledger, fundAccountId: string): Promise<CashSummary> {
  requirePermission(ledger, 'funds');
  return summarizeDay(ledger, fundAccountId, {
    businessDate: getToday(ledger),
    endTime: Number.MAX_SAFE_INTEGER,
    expected: await getFundBalance(ledger, fundAccountId),
  });
}

/** `postCashCount` writes the count's number in the note of the transfer that follows it. */
async function findDeposit(
  { database }: Ledger,
  count: LedgerDocument,
  counted: Money,
): Promise<CashCountReport['deposit']> {
  const transfer = await database
    .selectFrom('documents')
    .innerJoin('fundAccounts', 'fundAccounts.id', 'documents.destinationId')
    .select(['fundAccounts.name as accountName', 'total as amount'])
    .where('type', '=', 'transfer')
    .where('businessDate', '=', count.businessDate)
    .where('note', '=', count.number)
    .where(isNotVoid('documents.id'))
    .executeTakeFirst();
  return transfer ? { ...transfer, nextFloat: counted - transfer.amount } : null;
}

/** The day as it stood when the cash count `documentId` was posted. */
export async function getCashCountReport(
  ledger: Ledger,
  documentId: string,
): Promise<CashCountReport> {
  requirePermission(ledger, 'funds');
  const document = await getDocument(ledger, documentId);
  const { businessDate, ledgerTime, cashAmount: counted, total: difference } = document;
  const fundAccountId = document.payments[0]?.fundAccountId;
  if (!fundAccountId || counted === null) throw new DomainError('notFound');

  const account = await getRecord(ledger, 'fundAccounts', fundAccountId);
  const day = { businessDate, endTime: ledgerTime, expected: counted - difference };
  const summary = await summarizeDay(ledger, fundAccountId, day);
  const isVoid = await isDocumentVoid(ledger, documentId);
  const deposit = await findDeposit(ledger, document, counted);
  return { ...summary, document, deposit, isVoid, accountName: account.name, counted, difference };
}

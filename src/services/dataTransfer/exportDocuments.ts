import { lightFormat } from 'date-fns';
import { sql } from 'kysely';
import { indexBy } from '../../domain/collections';
import { toMoneyCell, toQuantityCell } from '../../domain/csv';
import type { DocumentLine, DocumentPayment } from '../../domain/documents';
import type { Money } from '../../domain/units';
import {
  isVisibleToActor,
  selectDocumentSummaries,
  type DocumentSummary,
} from '../documentQueries/documentSummaries';
import { getDocuments } from '../documents/getDocuments';
import { requirePermission, type Ledger } from '../ledger';
import { writeHeader, writeRows, type ExportColumn, type ExportTarget } from './csvExport';
import { yieldToEventLoop } from './mapInChunks';

const PAGE_SIZE = 200;

/** One line of a document, or a document that has no lines. */
interface DocumentRow {
  document: DocumentSummary;
  payments: DocumentPayment[];
  line?: DocumentLine;
  isFirst: boolean;
}

/** Returns the next documents after `cursor`, oldest first. */
async function readPage(ledger: Ledger, cursor?: DocumentSummary): Promise<DocumentSummary[]> {
  const { businessDate = '', ledgerTime = 0, rowId = 0 } = cursor ?? {};
  const condition = sql<boolean>`documents.rowid IN (
    SELECT rowid FROM documents
    WHERE (businessDate, ledgerTime, rowid) > (${businessDate}, ${ledgerTime}, ${rowId})
      AND ${isVisibleToActor(ledger)}
    ORDER BY businessDate, ledgerTime, rowid LIMIT ${PAGE_SIZE}
  )`;
  return (await selectDocumentSummaries(ledger, condition)).reverse();
}

async function listRows(ledger: Ledger, page: DocumentSummary[]): Promise<DocumentRow[]> {
  const documentIds = page.map(({ id }) => id);
  const contents = indexBy(await getDocuments(ledger, documentIds), ({ id }) => id);
  return page.flatMap((document): DocumentRow[] => {
    const { lines = [], payments = [] } = contents.get(document.id) ?? {};
    if (lines.length === 0) return [{ document, payments, isFirst: true }];
    return lines.map((line, index) => ({ document, payments, line, isFirst: index === 0 }));
  });
}

async function listColumns(
  { database }: Ledger,
  { t }: ExportTarget,
): Promise<ExportColumn<DocumentRow>[]> {
  const stores = await database.selectFrom('stores').select(['id', 'name']).execute();
  const accounts = await database.selectFrom('fundAccounts').select(['id', 'name']).execute();
  const names = new Map([...stores, ...accounts].map(({ id, name }) => [id, name]));
  const getName = (id: string | null) => names.get(id ?? '') ?? null;
  const describePayments = (payments: DocumentPayment[]) =>
    payments
      .map(({ fundAccountId, amount }) => {
        const name = fundAccountId ? getName(fundAccountId) : t('export.columns.storedValue');
        return payments.length > 1 ? `${name} ${toMoneyCell(amount)}` : name;
      })
      .join('; ');
  const getStatus = ({ isVoid, orderStatus }: DocumentSummary) =>
    isVoid ? 'void' : (orderStatus ?? 'posted');
  // A document's amounts are on its first row only, so that a spreadsheet can sum the column.
  const toDocumentAmount = (row: DocumentRow, amount: Money) =>
    toMoneyCell(row.isFirst ? amount : null);

  return [
    [t('export.columns.number'), row => row.document.number],
    [t('export.columns.type'), row => t(`common:documentTypes.${row.document.type}`)],
    [t('export.columns.status'), row => t(`common:statuses.${getStatus(row.document)}`)],
    [t('common:fields.date'), row => row.document.businessDate],
    [t('export.columns.createdAt'), row => lightFormat(row.document.createdAt, 'yyyy-MM-dd HH:mm')],
    [t('export.columns.createdBy'), row => row.document.createdByName],
    [t('export.columns.store'), row => getName(row.document.storeId)],
    [t('export.columns.party'), row => row.document.partyName ?? row.document.contactName],
    [t('export.columns.member'), row => row.document.memberName],
    [t('export.columns.product'), row => row.line?.name ?? null],
    [t('common:fields.quantity'), row => toQuantityCell(row.line?.quantity ?? null)],
    [t('common:fields.unit'), row => row.line?.unit ?? null],
    [t('common:fields.price'), row => toMoneyCell(row.line?.unitPrice ?? null)],
    [t('export.columns.lineTotal'), row => toMoneyCell(row.line?.lineTotal ?? null)],
    [t('common:fields.discount'), row => toMoneyCell(row.line?.discountShare ?? null)],
    [t('common:fields.tax'), row => toMoneyCell(row.line?.taxAmount ?? null)],
    [t('export.columns.total'), row => toDocumentAmount(row, row.document.total)],
    [t('export.columns.paid'), row => toDocumentAmount(row, row.document.paid)],
    [t('export.columns.outstanding'), row => toDocumentAmount(row, row.document.outstanding)],
    [t('export.columns.accounts'), row => (row.isFirst ? describePayments(row.payments) : null)],
    [t('export.columns.destination'), row => getName(row.document.destinationId)],
    [t('fields.category'), row => row.document.category],
    [t('common:fields.note'), row => (row.isFirst ? row.document.note : null)],
  ];
}

export async function countDocuments(ledger: Ledger): Promise<number> {
  const { documentCount } = await ledger.database
    .selectFrom('documents')
    .select(({ fn }) => fn.countAll<number>().as('documentCount'))
    .where(isVisibleToActor(ledger))
    .executeTakeFirstOrThrow();
  return documentCount;
}

/** Writes every document that the actor may see, void ones included, with one row for each line. */
export async function exportDocuments(ledger: Ledger, target: ExportTarget): Promise<void> {
  requirePermission(ledger, 'reports');
  const columns = await listColumns(ledger, target);
  const documentCount = await countDocuments(ledger);
  await writeHeader(target, columns);

  let writtenCount = 0;
  let page = await readPage(ledger);
  while (page.length > 0) {
    await writeRows(target, columns, await listRows(ledger, page));
    writtenCount += page.length;
    target.onProgress?.(writtenCount / documentCount);
    await yieldToEventLoop();
    page = await readPage(ledger, page.at(-1));
  }
}

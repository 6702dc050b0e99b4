import { toSqlList } from '../../database/expressions';
import { indexBy } from '../../domain/collections';
import type { LedgerDocument } from '../../domain/documents';
import { DomainError } from '../../domain/errors';
import type { Ledger } from '../ledger';

/** Returns the stored documents among `ids`, whole, in no particular order. */
export async function getDocuments(
  { database }: Ledger,
  ids: readonly string[],
): Promise<LedgerDocument[]> {
  const idList = toSqlList(ids);
  const headers = await database
    .selectFrom('documents')
    .selectAll()
    .where('id', 'in', idList)
    .execute();
  if (headers.length === 0) return [];

  const lines = await database
    .selectFrom('documentLines')
    .selectAll()
    .where('documentId', 'in', idList)
    .execute();
  const payments = await database
    .selectFrom('documentPayments')
    .selectAll()
    .where('documentId', 'in', idList)
    .execute();

  const documents = headers.map((header): LedgerDocument => ({
    ...header,
    lines: [],
    payments: [],
  }));
  const documentsById = indexBy(documents, document => document.id);
  for (const { documentId, lineIndex, ...line } of lines) {
    const document = documentsById.get(documentId);
    if (document) document.lines[lineIndex] = line;
  }
  for (const { documentId, paymentIndex, ...payment } of payments) {
    const document = documentsById.get(documentId);
    if (document) document.payments[paymentIndex] = payment;
  }
  return documents;
}

export async function getDocument(ledger: Ledger, id: string): Promise<LedgerDocument> {
  const [document] = await getDocuments(ledger, [id]);
  if (!document) throw new DomainError('ledger.documentNotFound');
  return document;
}

export async function isDocumentVoid({ database }: Ledger, id: string): Promise<boolean> {
  const mark = await database
    .selectFrom('voidDocuments')
    .select('documentId')
    .where('documentId', '=', id)
    .executeTakeFirst();
  return mark !== undefined;
}

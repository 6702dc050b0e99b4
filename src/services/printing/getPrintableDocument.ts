import { indexBy, listDistinct } from '../../domain/collections';
import type { LedgerDocument } from '../../domain/documents';
import type { MasterTableName } from '../../domain/masterRecords';
import type { Quantity } from '../../domain/units';
import type { PrintableDocument } from '../../printing/buildDocumentContent';
import { getDocument, isDocumentVoid } from '../documents/getDocuments';
import type { Ledger } from '../ledger';
import { getRecords } from '../records/getRecords';
import { listStores } from '../shop/shopSettings';

/** A document can arrive by sync before the records that it names. */
async function findRecord<Table extends MasterTableName>(
  ledger: Ledger,
  table: Table,
  id: string | null,
) {
  return id === null ? undefined : (await getRecords(ledger, table, [id]))[0];
}

async function findDocumentNumber({ database }: Ledger, id: string | null): Promise<string | null> {
  if (id === null) return null;
  const row = await database
    .selectFrom('documents')
    .select('number')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.number ?? null;
}

async function getCountDifferences(
  { database }: Ledger,
  document: LedgerDocument,
): Promise<Map<number, Quantity>> {
  if (document.type !== 'stocktake') return new Map();
  const entries = await database
    .selectFrom('stockEntries')
    .select(['lineIndex', 'quantityChange'])
    .where('documentId', '=', document.id)
    .execute();
  return new Map(entries.map(entry => [entry.lineIndex, entry.quantityChange]));
}

export async function getPrintableDocument(
  ledger: Ledger,
  documentId: string,
): Promise<PrintableDocument> {
  const document = await getDocument(ledger, documentId);
  const hasSeveralStores = (await listStores(ledger)).length > 1;
  const store = await findRecord(ledger, 'stores', hasSeveralStores ? document.storeId : null);
  const destinationTable = document.type === 'transfer' ? 'fundAccounts' : 'stores';
  const accountIds = listDistinct(document.payments.map(payment => payment.fundAccountId));
  return {
    document,
    isVoid: await isDocumentVoid(ledger, documentId),
    partyName: (await findRecord(ledger, 'parties', document.partyId))?.name ?? null,
    memberCardNumber: (await findRecord(ledger, 'members', document.memberId))?.cardNumber ?? null,
    storeName: store?.name ?? null,
    destinationName:
      (await findRecord(ledger, destinationTable, document.destinationId))?.name ?? null,
    referenceNumber: await findDocumentNumber(ledger, document.referenceDocumentId),
    accountsById: indexBy(
      await getRecords(ledger, 'fundAccounts', accountIds),
      account => account.id,
    ),
    differencesByLineIndex: await getCountDifferences(ledger, document),
  };
}

import { appendToOutbox, type OutboxChange } from '../../database/outbox';
import { listDistinct } from '../../domain/collections';
import type { LedgerDocument } from '../../domain/documents';
import { FUNDS_DOCUMENT_TYPES } from '../../domain/documentTypes';
import { validateDocument } from '../../domain/documentValidation';
import { DomainError } from '../../domain/errors';
import { createId } from '../../domain/ids';
import { planReissuedReturn } from '../../domain/returnReissue';
import { requirePermission, runInTransaction, type Ledger } from '../ledger';
import { getRecord } from '../records/getRecords';
import { buildDocument } from './buildDocument';
import { getReturnBasis } from './buildReturnContent';
import { storeEvent } from './documentEvents';
import type { DocumentInput } from './documentInput';
import { getDocuments, isDocumentVoid } from './getDocuments';
import { isPostedFrom } from './isPostedFrom';
import { requireOpenOrder } from './orderEvents';
import { checkSaleLimits, getSaleBalances } from './saleLimits';
import { storeDocuments } from './storeDocuments';

/** Stores and queues one document. `replaced` is voided first, so that it limits nothing. */
async function writeDocument(
  transaction: Ledger,
  input: DocumentInput,
  replaced: LedgerDocument | null,
): Promise<LedgerDocument> {
  const eventId = replaced && (await storeEvent(transaction, replaced.id, 'void'));
  const document = await buildDocument(transaction, input, replaced);
  validateDocument(document);
  const accountIds = listDistinct(document.payments.map(payment => payment.fundAccountId));
  for (const accountId of accountIds) await getRecord(transaction, 'fundAccounts', accountId);

  await storeDocuments(transaction, { documents: [document], events: [] });
  const change: OutboxChange = eventId
    ? { kind: 'correction', documentId: document.id, eventId }
    : { kind: 'document', documentId: document.id };
  await appendToOutbox(transaction.database, [change], document.createdAt);
  return document;
}

/** Voiding the original voids its returns, but those goods did come back, so each is reissued. */
async function writeCorrection(
  transaction: Ledger,
  input: DocumentInput,
  replacedId: string,
): Promise<LedgerDocument> {
  requirePermission(transaction, 'void');
  const { original, earlierReturns } = await getReturnBasis(transaction, replacedId);
  if (await isDocumentVoid(transaction, replacedId)) throw new DomainError('ledger.documentVoid');
  if (original.type === 'order') await requireOpenOrder(transaction, replacedId);

  const document = await writeDocument(transaction, input, original);
  for (const oldReturn of earlierReturns) {
    const basis = await getReturnBasis(transaction, document.id);
    const returnInput: DocumentInput = {
      ...planReissuedReturn(basis, oldReturn),
      id: createId(),
      type: document.type === 'sale' ? 'saleReturn' : 'purchaseReturn',
      referenceDocumentId: document.id,
      note: oldReturn.note,
    };
    await writeDocument(transaction, returnInput, oldReturn);
  }
  return document;
}

/**
 * Validates, numbers and stores a document, updates the projections and queues it, all in one
 * transaction. If `input` is already posted, that document is returned and nothing changes.
 */
export function postDocument(ledger: Ledger, input: DocumentInput): Promise<LedgerDocument> {
  return runInTransaction(ledger, async transaction => {
    const [posted] = await getDocuments(transaction, [input.id]);
    if (posted && isPostedFrom(posted, input)) return posted;
    if (posted) throw new DomainError('ledger.alreadyPosted', { number: posted.number });
    if (FUNDS_DOCUMENT_TYPES.includes(input.type)) requirePermission(transaction, 'funds');

    const balances = input.type === 'sale' ? await getSaleBalances(transaction, input) : null;
    const document = input.replacedDocumentId
      ? await writeCorrection(transaction, input, input.replacedDocumentId)
      : await writeDocument(transaction, input, null);
    if (input.type === 'sale' && balances) await checkSaleLimits(transaction, input, balances);
    return document;
  });
}

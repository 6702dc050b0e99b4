import { appendToOutbox, type OutboxChange } from '../../database/outbox';
import { listDistinct } from '../../domain/collections';
import { getPartyBalanceChange, getStoredValueChange } from '../../domain/documentEffects';
import type { LedgerDocument } from '../../domain/documents';
import { FUNDS_DOCUMENT_TYPES } from '../../domain/documentTypes';
import { validateDocument } from '../../domain/documentValidation';
import { DomainError } from '../../domain/errors';
import { getMemberBalance, getPartyBalance } from '../balances';
import { requirePermission, runInTransaction, type Ledger } from '../ledger';
import { getRecord } from '../records/getRecords';
import { buildDocument } from './buildDocument';
import { storeEvent } from './documentEvents';
import type { DocumentInput } from './documentInput';
import { getDocument, getDocuments, isDocumentVoid } from './getDocuments';
import { storeDocuments } from './storeDocuments';

async function checkPaymentSources(ledger: Ledger, document: LedgerDocument): Promise<void> {
  const accountIds = listDistinct(document.payments.map(payment => payment.fundAccountId));
  for (const accountId of accountIds) await getRecord(ledger, 'fundAccounts', accountId);

  const spentValue = -getStoredValueChange(document);
  if (document.memberId === null || spentValue <= 0) return;
  const { storedValue } = await getMemberBalance(ledger, document.memberId);
  if (spentValue > storedValue) throw new DomainError('ledger.insufficientBalance');
}

async function checkCreditLimit(ledger: Ledger, document: LedgerDocument): Promise<void> {
  const balanceChange = getPartyBalanceChange(document);
  if (document.type !== 'sale' || document.partyId === null || balanceChange <= 0) return;

  const { name, creditLimit } = await getRecord(ledger, 'parties', document.partyId);
  if (creditLimit === null) return;
  const excess = (await getPartyBalance(ledger, document.partyId)) + balanceChange - creditLimit;
  if (excess > 0) throw new DomainError('ledger.creditLimitExceeded', { name, amount: excess });
}

/** Voids the document that a correction replaces, before the replacement is checked. */
async function voidReplacedDocument(
  ledger: Ledger,
  documentId: string,
): Promise<{ replaced: LedgerDocument; eventId: string }> {
  requirePermission(ledger, 'void');
  const replaced = await getDocument(ledger, documentId);
  if (await isDocumentVoid(ledger, documentId)) throw new DomainError('ledger.documentVoid');
  return { replaced, eventId: await storeEvent(ledger, documentId, 'void') };
}

/**
 * Validates, numbers and stores a document, updates the projections and queues it, all in one
 * transaction. If `input.id` is already posted, that document is returned and nothing changes.
 */
export function postDocument(ledger: Ledger, input: DocumentInput): Promise<LedgerDocument> {
  return runInTransaction(ledger, async transaction => {
    const [postedDocument] = await getDocuments(transaction, [input.id]);
    if (postedDocument) return postedDocument;
    if (FUNDS_DOCUMENT_TYPES.includes(input.type)) requirePermission(transaction, 'funds');

    const correction = input.replacedDocumentId
      ? await voidReplacedDocument(transaction, input.replacedDocumentId)
      : null;
    const document = await buildDocument(transaction, input, correction?.replaced ?? null);
    validateDocument(document);
    await checkPaymentSources(transaction, document);
    const isOverrideRequested = 'isCreditLimitOverridden' in input && input.isCreditLimitOverridden;
    if (!isOverrideRequested || ledger.actor.role !== 'owner') {
      await checkCreditLimit(transaction, document);
    }

    await storeDocuments(transaction, { documents: [document], events: [] });
    const change: OutboxChange = correction
      ? { kind: 'correction', documentId: document.id, eventId: correction.eventId }
      : { kind: 'document', documentId: document.id };
    await appendToOutbox(transaction.database, [change], document.createdAt);
    return document;
  });
}

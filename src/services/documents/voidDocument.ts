import { requirePermission, runInTransaction, type Ledger } from '../ledger';
import { recordEvent } from './documentEvents';
import { getDocument, isDocumentVoid } from './getDocuments';

/** Makes the books as if the document had not been posted. Voiding it again changes nothing. */
export function voidDocument(
  ledger: Ledger,
  { documentId, reason }: { documentId: string; reason?: string },
): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    requirePermission(transaction, 'void');
    const document = await getDocument(transaction, documentId);
    if (await isDocumentVoid(transaction, document.id)) return;
    await recordEvent(transaction, document.id, 'void', reason);
  });
}

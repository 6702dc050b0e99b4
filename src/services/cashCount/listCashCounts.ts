import { isNotVoid } from '../../database/expressions';
import type { DocumentHeader } from '../../domain/documents';
import { requirePermission, type Ledger } from '../ledger';

/** Returns the account's latest counts that are not void, newest first. */
export function listCashCounts(
  ledger: Ledger,
  fundAccountId: string,
  limit: number,
): Promise<DocumentHeader[]> {
  requirePermission(ledger, 'funds');
  return ledger.database
    .selectFrom('documents')
    .innerJoin('documentPayments', 'documentPayments.documentId', 'documents.id')
    .selectAll('documents')
    .where('type', '=', 'cashCount')
    .where('fundAccountId', '=', fundAccountId)
    .where(isNotVoid('documents.id'))
    .orderBy('businessDate', 'desc')
    .orderBy('ledgerTime', 'desc')
    .limit(limit)
    .execute();
}

import type { LedgerDocument } from '../../domain/documents';
import type { ReturnBasis } from '../../domain/returns';
import { getReturnBasis } from '../documents/buildReturnContent';
import { getDocument } from '../documents/getDocuments';
import type { Ledger } from '../ledger';

export interface PreparedReturn {
  basis: ReturnBasis;
  /** The return that is being corrected. */
  replaced: LedgerDocument | null;
  /** The store whose stock changes: the original's for the owner, and their own for staff. */
  defaultStoreId: string;
}

/** When a return is corrected, the basis is as if that return had not been posted. */
export async function prepareReturn(
  ledger: Ledger,
  originalId: string,
  replacedDocumentId?: string,
): Promise<PreparedReturn> {
  const basis = await getReturnBasis(ledger, originalId);
  const { original } = basis;
  if (!replacedDocumentId) {
    const { role, storeId } = ledger.actor;
    return { basis, replaced: null, defaultStoreId: role === 'owner' ? original.storeId : storeId };
  }

  const replaced = await getDocument(ledger, replacedDocumentId);
  const earlierReturns = basis.earlierReturns.filter(({ id }) => id !== replaced.id);
  const outstanding = Math.min(
    basis.outstanding + replaced.total - replaced.paid,
    original.total - original.paid,
  );
  return {
    basis: { original, earlierReturns, outstanding },
    replaced,
    defaultStoreId: replaced.storeId,
  };
}

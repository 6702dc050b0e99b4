import { DomainError } from '../../domain/errors';
import { runInTransaction, type Ledger } from '../ledger';
import { updateRecord } from '../records/saveRecords';
import { getProduct } from './getProducts';
import { findBarcodeOwnerName, hasDocuments, listBarcodes } from './productRules';

export function deleteProduct(ledger: Ledger, productId: string): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    if (await hasDocuments(transaction, productId)) throw new DomainError('goods.hasDocuments');
    await updateRecord(transaction, 'products', productId, { isDeleted: true });
  });
}

export function archiveProduct(ledger: Ledger, productId: string): Promise<void> {
  return updateRecord(ledger, 'products', productId, { isArchived: true });
}

/** An archived product's barcodes are free for reuse, so restoring checks them again. */
export function restoreProduct(ledger: Ledger, productId: string): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    const product = await getProduct(transaction, productId);
    for (const barcode of listBarcodes({ product, packs: product.packs })) {
      const name = await findBarcodeOwnerName(transaction, barcode, productId);
      if (name !== null) throw new DomainError('goods.restoreConflict', { name });
    }
    await updateRecord(transaction, 'products', productId, { isArchived: false });
  });
}

import { DomainError } from '../../domain/errors';
import { normalizeText } from '../../domain/text';
import { requirePermission, runInTransaction, type Ledger } from '../ledger';
import { saveRecords } from '../records/saveRecords';
import { listStores } from '../shop/shopSettings';

interface StoreInput {
  id: string;
  name: string;
  /** The plan's limit. It never prevents a rename. */
  storeLimit: number;
}

/** Adds the store, or renames it if `id` exists. */
export function saveStore(ledger: Ledger, { id, name, storeLimit }: StoreInput): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    requirePermission(transaction, 'settings');
    const stores = await listStores(transaction);
    const storedRecord = stores.find(store => store.id === id);
    if (!storedRecord && stores.length >= storeLimit) throw new DomainError('account.storeLimit');
    if (stores.some(store => store.id !== id && normalizeText(store.name) === normalizeText(name)))
      throw new DomainError('account.duplicateStore');
    await saveRecords(transaction, 'stores', [
      { id, name, isDefault: storedRecord?.isDefault ?? false, isDeleted: false },
    ]);
  });
}

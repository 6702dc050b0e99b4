import { useEffect } from 'react';
import { DEFAULT_STORE_ID } from '../domain/masterRecords';
import { storeSelected } from '../features/activeStoreSlice';
import { useAppDispatch, useAppSelector } from '../features/store';
import { listStores } from '../services/shop/shopSettings';
import { useLedgerQuery } from './useLedgerQuery';

/** Leaves a selected store that has been deleted or discarded, so that nothing is posted to it. */
export function useActiveStoreFallback(): void {
  const dispatch = useAppDispatch();
  const storeId = useAppSelector(state => state.activeStore.storeId);
  const { data: isStoreMissing } = useLedgerQuery(
    ['isStoreMissing', storeId],
    async ledger => (await listStores(ledger)).every(store => store.id !== storeId),
    { isEnabled: storeId !== null && storeId !== DEFAULT_STORE_ID },
  );

  useEffect(() => {
    if (isStoreMissing) dispatch(storeSelected(DEFAULT_STORE_ID));
  }, [isStoreMissing, dispatch]);
}

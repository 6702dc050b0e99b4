import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { activeStoreSlice } from './activeStoreSlice';
import { cartSlice } from './cartSlice';
import { draftsSlice } from './draftsSlice';
import { MIDDLEWARE_OPTIONS, type PersistenceOptions, persistSlice } from './persistence';
import { printersSlice } from './printersSlice';
import { printQueueSlice } from './printQueueSlice';
import { stocktakeSlice } from './stocktakeSlice';
import { syncStatusSlice } from './syncStatusSlice';

/**
 * Creates the store of one shop's working state. Each shop has its own store and storage keys, so
 * neither stored state nor a late dispatch can reach another shop that signs in on this device.
 */
export async function createShopStore(shopId: string, options: PersistenceOptions) {
  const scope = `shop:${shopId}`;
  return configureStore({
    reducer: {
      activeStore: await persistSlice(activeStoreSlice, scope, options),
      cart: await persistSlice(cartSlice, scope, options),
      drafts: await persistSlice(draftsSlice, scope, options),
      printers: await persistSlice(printersSlice, scope, options),
      printQueue: await persistSlice(printQueueSlice, scope, options),
      stocktake: await persistSlice(stocktakeSlice, scope, options),
      syncStatus: await persistSlice(syncStatusSlice, scope, options),
    },
    middleware: getDefaultMiddleware => getDefaultMiddleware(MIDDLEWARE_OPTIONS),
  });
}

export type AppStore = Awaited<ReturnType<typeof createShopStore>>;
type RootState = ReturnType<AppStore['getState']>;
type AppDispatch = AppStore['dispatch'];

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore.withTypes<AppStore>();

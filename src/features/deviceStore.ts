import { configureStore } from '@reduxjs/toolkit';
import { createContext } from 'react';
import { createDispatchHook, createSelectorHook, type ReactReduxContextValue } from 'react-redux';
import { MIDDLEWARE_OPTIONS, type PersistenceOptions, persistSlice } from './persistence';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

/** Creates the store of the state that belongs to this device, whichever shop is open. */
export async function createDeviceStore(options: PersistenceOptions) {
  return configureStore({
    reducer: {
      session: await persistSlice(sessionSlice, 'device', options),
      settings: await persistSlice(settingsSlice, 'device', options),
    },
    middleware: getDefaultMiddleware => getDefaultMiddleware(MIDDLEWARE_OPTIONS),
  });
}

export type DeviceStore = Awaited<ReturnType<typeof createDeviceStore>>;
type DeviceState = ReturnType<DeviceStore['getState']>;

// React Redux's default context holds the open shop's store.
export const DeviceStoreContext = createContext<ReactReduxContextValue | null>(null);

export const useDeviceSelector = createSelectorHook(DeviceStoreContext).withTypes<DeviceState>();
export const useDeviceDispatch =
  createDispatchHook(DeviceStoreContext).withTypes<DeviceStore['dispatch']>();

import type { Reducer, Store } from '@reduxjs/toolkit';
import {
  FLUSH,
  getStoredState,
  PAUSE,
  PERSIST,
  type PersistedState,
  type Persistor,
  persistReducer,
  persistStore,
  PURGE,
  REGISTER,
  REHYDRATE,
  type Storage,
} from 'redux-persist';

export interface PersistenceOptions {
  storage: Storage;
  /** Starts a slice from its initial state when its stored state cannot be read. */
  shouldDiscardUnreadableState: boolean;
  onWriteError: (error: Error) => void;
}

export class StoredStateError extends Error {
  constructor(
    sliceName: string,
    readonly cause: unknown,
  ) {
    super(`The stored state of slice "${sliceName}" could not be read`);
    this.name = 'StoredStateError';
  }
}

export const MIDDLEWARE_OPTIONS = {
  serializableCheck: {
    ignoredActions: [FLUSH, REHYDRATE, PAUSE, PERSIST, PURGE, REGISTER],
    warnAfter: Infinity,
  },
  // Immer already freezes the state.
  immutableCheck: false,
};

/**
 * Persists one slice under its own storage key. The stored state is read here, before the store
 * exists, because redux-persist overwrites it with the initial state after a failed read.
 */
export async function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  scope: string,
  options: PersistenceOptions,
): Promise<Reducer<State>> {
  const config = {
    key: `${scope}:${slice.name}`,
    storage: options.storage,
    timeout: 0,
    writeFailHandler: options.onWriteError,
  };
  const storedState = await getStoredState(config).catch((error: unknown) => {
    if (options.shouldDiscardUnreadableState) return undefined;
    throw new StoredStateError(slice.name, error);
  });
  const reducer = persistReducer(
    { ...config, getStoredState: async () => storedState as PersistedState },
    slice.reducer,
  );
  // Hides redux-persist's `_persist` field, which no selector reads.
  return reducer as unknown as Reducer<State>;
}

/** Writes the state for the last time, and with `shouldPurge` then removes it from storage. */
type StopPersistence = (options?: { shouldPurge: boolean }) => Promise<void>;

/** Resolves once `store` holds its stored state. */
export async function startPersistence(store: Store): Promise<StopPersistence> {
  const persistor = await new Promise<Persistor>(resolve => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });
  return async options => {
    persistor.pause();
    await persistor.flush();
    if (options?.shouldPurge) await persistor.purge();
  };
}

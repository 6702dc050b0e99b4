import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { KeyValueStorage } from '../../../src/platform/storageServices';
import { FakeApiServer } from '../../api/FakeApiServer';
import type { SentCode } from '../phoneHandle';

const SERVER_STATE_KEY = 'fakeApiServer';

export interface ServerConnection {
  apiServer: FakeApiServer | null;
  adapter: AxiosAdapter;
  /** Newest first. */
  getSentCodes(): Promise<SentCode[]>;
}

export function connectRealServer(apiUrl: string): ServerConnection {
  return {
    apiServer: null,
    adapter: axios.getAdapter('xhr'),
    getSentCodes: async () => (await axios.get<SentCode[]>(`${apiUrl}/dev/messages`)).data,
  };
}

export function saveServerState(apiServer: FakeApiServer, storage: KeyValueStorage): Promise<void> {
  return storage.setItem(SERVER_STATE_KEY, JSON.stringify(apiServer.state));
}

/** The server's state is stored with the phone's, so that a reload keeps the session valid. */
export async function connectFakeServer(storage: KeyValueStorage): Promise<ServerConnection> {
  const storedState = await storage.getItem(SERVER_STATE_KEY);
  const apiServer = new FakeApiServer(
    storedState === null ? {} : { state: JSON.parse(storedState) },
  );
  apiServer.onChange(() => void saveServerState(apiServer, storage));
  return {
    apiServer,
    adapter: apiServer.adapter,
    getSentCodes: async () => [...apiServer.sentCodes].reverse(),
  };
}

/** Fails requests as a phone without a connection does. */
export function createSwitchedAdapter(
  adapter: AxiosAdapter,
  isOnline: () => boolean,
): AxiosAdapter {
  return config =>
    isOnline()
      ? adapter(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
}

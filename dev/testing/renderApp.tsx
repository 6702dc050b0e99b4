import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FakeApiServer } from '../api/FakeApiServer';
import { seedSignedInShop, type ShopSeedOptions } from '../api/seedSignedInShop';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeDeviceState } from '../fakes/fakeDevice';
import { App } from '../../src/App';
import { openDatabase } from '../../src/database/openDatabase';
import { createActor } from '../../src/features/createActor';
import { getDatabaseFileName } from '../../src/features/openShop';
import type { RootStackParamList } from '../../src/navigation/types';
import type { Ledger } from '../../src/services/ledger';
import { createSharedDatabaseService } from './createSharedDatabaseService';
import { readViewText } from './readViewText';

interface DeviceOptions {
  /** The initial state of the fake device, such as `{ isOnline: false }`. */
  device?: Partial<FakeDeviceState>;
}

/** A device and a server with no account. Nothing is rendered until `start` is called. */
export function createTestApp(options: DeviceOptions = {}) {
  const databases = createSharedDatabaseService();
  const { services, controls } = createFakeServices({
    databases,
    initialState: options.device,
    renderView: readViewText,
  });
  const apiServer = new FakeApiServer({ network: services.network });
  const navigationRef = createNavigationContainerRef<RootStackParamList>();

  async function start(): Promise<void> {
    render(
      <App
        platformServices={services}
        httpAdapter={apiServer.adapter}
        navigationRef={navigationRef}
      />,
    );
    await screen.findAllByRole('heading');
  }

  return {
    services,
    controls,
    apiServer,
    navigationRef,
    user: userEvent.setup(),
    start,
    /** Closes the app and opens it again with what it stored. */
    async restart(): Promise<void> {
      await screen.unmountAsync();
      await start();
    },
    /** Opens a route directly. */
    async navigate<RouteName extends keyof RootStackParamList>(
      name: RouteName,
      params?: RootStackParamList[RouteName],
    ): Promise<void> {
      await waitFor(() => expect(navigationRef.isReady()).toBe(true));
      await act(async () =>
        navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }),
      );
    },
  };
}

export async function renderSignedOutApp(options: DeviceOptions = {}) {
  const app = createTestApp(options);
  await app.start();
  return app;
}

/** A device that is signed in to a shop. Nothing is rendered until `start` is called. */
export async function createSignedInApp(options: DeviceOptions & ShopSeedOptions = {}) {
  const app = createTestApp(options);
  const session = await seedSignedInShop({
    ...options,
    platformServices: app.services,
    apiServer: app.apiServer,
  });
  const connection = await app.services.databases.open(getDatabaseFileName(session.shop.id));
  const ledger: Ledger = {
    database: await openDatabase(connection),
    actor: { ...createActor(session, null), role: 'owner' },
    getCurrentTime: Date.now,
  };
  return { ...app, session, ledger };
}

/** Renders the whole app on Home, signed in as the owner of an empty shop on the free plan. */
export async function renderApp(options: DeviceOptions & ShopSeedOptions = {}) {
  const app = await createSignedInApp(options);
  await app.start();
  return app;
}

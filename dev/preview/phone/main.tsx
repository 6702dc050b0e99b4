import { createNavigationContainerRef } from '@react-navigation/native';
import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App';
import { i18n } from '../../../src/i18n';
import type { RootStackParamList } from '../../../src/navigation/types';
import { createPushSocket } from '../../../src/platform/createPushSocket';
import { createFakeServices } from '../../fakes/createFakeServices';
import { getPhonePath, parseLaunchOptions } from '../launchOptions';
import { PHONE_STARTED_MESSAGE } from '../phoneHandle';
import { createBrowserDatabases } from './browserDatabases';
import {
  clearBrowserStorage,
  createKeyValueStorage,
  loadFileStore,
  openBrowserStorage,
} from './browserStorage';
import { connectFakeServer, connectRealServer, createSwitchedAdapter } from './connectServer';
import { instrumentDatabases } from './instrumentDatabases';
import { renderView } from './renderView';
import { seedShop } from './seedShop';

async function startPhone(container: HTMLElement): Promise<void> {
  const { apiUrl, shouldReset, seededShop, deviceState } = parseLaunchOptions(location.search);
  // A reload must neither erase nor seed again.
  history.replaceState(null, '', getPhonePath({ apiUrl, deviceState }));

  const storage = openBrowserStorage(apiUrl ?? 'standalone');
  if (shouldReset) await clearBrowserStorage(storage);

  const keyValueStorage = createKeyValueStorage(storage.values);
  const server = apiUrl ? connectRealServer(apiUrl) : await connectFakeServer(keyValueStorage);
  const { databases, controls: databaseControls } = instrumentDatabases(
    createBrowserDatabases(storage.databases, { saveOn: 'commit' }),
  );
  const { services, controls } = createFakeServices({
    apiUrl,
    databases,
    keyValueStorage,
    fileStore: await loadFileStore(storage.files),
    renderView,
    initialState: deviceState,
    pushSocket: apiUrl ? createPushSocket(apiUrl) : undefined,
  });

  if (seededShop && server.apiServer) {
    container.dataset.status = 'Filling the shop’s books…';
    await seedShop(seededShop, server.apiServer, {
      ...services,
      databases: createBrowserDatabases(storage.databases, { saveOn: 'close' }),
    });
  }

  const navigation = createNavigationContainerRef<RootStackParamList>();
  createRoot(container).render(
    <App
      platformServices={services}
      httpAdapter={createSwitchedAdapter(server.adapter, () => controls.getState().isOnline)}
      navigationRef={navigation}
    />,
  );

  window.phone = {
    ...databaseControls,
    controls,
    navigation,
    apiServer: server.apiServer,
    getSentCodes: server.getSentCodes,
    changeLanguage: async language => void (await i18n.changeLanguage(language)),
  };
  window.parent.postMessage(PHONE_STARTED_MESSAGE);
}

const container = document.getElementById('app');
if (container === null) throw new Error('phone.html has no element with id="app"');
await startPhone(container);

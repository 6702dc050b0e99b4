import { screen } from '@testing-library/react-native';
import { FREE_PLAN } from '../../../dev/api/fakeAccounts';
import { getSyncSwitches } from '../../../dev/api/routes/syncRoutes';
import { SEEDED_EMAIL } from '../../../dev/api/seedSignedInShop';
import { updateShopSettings } from '../../services/shop/shopSettings';
import { getOutboxSummary } from '../../sync/outboxSummary';
import {
  connectDevice,
  createPaidShop,
  SYNC_EMAIL,
} from '../../../dev/testing/createSyncedDevices';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { postMoney } from '../../../dev/testing/factories';
import { createSignedInApp, renderApp, renderSignedOutApp } from '../../../dev/testing/renderApp';
import { signInByEmail } from '../../../dev/testing/signInSteps';

type AppOptions = Parameters<typeof renderApp>[0];

async function openSyncScreen(options: AppOptions = {}) {
  const app = await renderApp({ plan: 'pro', ...options });
  await app.navigate('Sync');
  return app;
}

async function openWithRejectedExpense() {
  const app = await createSignedInApp({ plan: 'pro' });
  await (await connectDevice(app.apiServer, app.ledger, SEEDED_EMAIL)).push();
  const expense = await postMoney(app.ledger, { type: 'expense', amount: 500, category: 'Rent' });
  getSyncSwitches(app.apiServer).rejectionCode = 'permission_denied';
  await app.start();
  await app.navigate('Sync');
  await screen.findByText("You don't have access to this. Ask the owner, then retry.");
  return { ...app, expense };
}

afterEach(() => jest.restoreAllMocks());

test('the free plan sends no books', async () => {
  const { apiServer } = await openSyncScreen({ plan: 'free' });

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  expect(apiServer.requests.filter(({ url }) => url.startsWith('/sync'))).toEqual([]);
});

test('changes wait while offline and are sent on reconnection', async () => {
  const { controls } = await openSyncScreen({ device: { isOnline: false } });
  await screen.findByText('Offline · 5 waiting');

  controls.setState({ isOnline: true });

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test("another device's edit appears after the server's signal", async () => {
  const { apiServer, controls, user } = await openSyncScreen();
  await screen.findByText('Synced');
  await user.press(screen.getByRole('button', { name: 'Back' }));
  const otherDevice = await connectDevice(apiServer, await createTestLedger(), SEEDED_EMAIL);
  await updateShopSettings(otherDevice.ledger, { name: 'Quay Stores' });
  await otherDevice.push();

  controls.sendPushMessage({ type: 'changes' });

  expect(await screen.findByRole('heading', { name: 'Quay Stores' })).toBeOnTheScreen();
});

test('a save is pushed without being asked', async () => {
  const { apiServer, navigate, user } = await openSyncScreen();
  await screen.findByText('Synced');
  await navigate('ShopDetails');
  apiServer.failRequests('/sync/push', 503, 'service_unavailable');

  await user.paste(screen.getByLabelText('Shop name'), 'Quay Stores');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Offline · 1 waiting')).toBeOnTheScreen();
});

test('a rejected change is sent again with Retry', async () => {
  const { apiServer, user, expense } = await openWithRejectedExpense();
  getSyncSwitches(apiServer).rejectionCode = null;

  await user.press(screen.getByRole('button', { name: `Retry ${expense.number}` }));

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('a rejected document is removed with Discard, after a confirmation', async () => {
  const { ledger, user, expense } = await openWithRejectedExpense();

  await user.press(screen.getByRole('button', { name: `Discard ${expense.number}` }));
  await screen.findByText('Discard this change?');
  await user.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

  await screen.findByText('Synced');
  expect(await ledger.database.selectFrom('documents').selectAll().execute()).toEqual([]);
});

test('a lapsed plan pauses sync and keeps the queue', async () => {
  const { session, controls, ledger } = await openSyncScreen({ device: { isOnline: false } });
  Object.assign(session.shop, FREE_PLAN, { planExpiresAt: Date.now() });

  controls.setState({ isOnline: true });

  await screen.findByText('Sync paused');
  expect(await getOutboxSummary(ledger)).toMatchObject({ pendingCount: 5 });
});

test("tokens of another shop never carry this shop's books", async () => {
  const app = await createSignedInApp({ plan: 'pro' });
  createPaidShop(app.apiServer);
  const { addressesByToken } = app.apiServer.state;
  for (const token of Object.keys(addressesByToken)) addressesByToken[token] = SYNC_EMAIL;

  await app.start();
  await app.navigate('Sync');

  await screen.findByText('Sign out and in again to sync this shop.');
  expect(app.apiServer.requests.filter(({ url }) => url.startsWith('/sync'))).toEqual([]);
});

test("a clock that is far from the server's is pointed out", async () => {
  const app = await createSignedInApp();
  const sendRequest = app.apiServer.adapter;
  jest.spyOn(app.apiServer, 'adapter').mockImplementation(async config => {
    const response = await sendRequest(config);
    return {
      ...response,
      data: { ...JSON.parse(response.data), serverTime: Date.now() + 600_000 },
    };
  });

  await app.start();
  await app.navigate('Sync');

  expect(await screen.findByText("This phone's clock is behind")).toBeOnTheScreen();
});

test('a new phone on a paid plan gets the books after an interrupted first sync', async () => {
  const app = await renderSignedOutApp();
  createPaidShop(app.apiServer);
  await (await connectDevice(app.apiServer, await createTestLedger())).push();
  const stopFailing = app.apiServer.failRequests('/sync/pull', 503, 'service_unavailable');
  await signInByEmail(app, SYNC_EMAIL);
  await screen.findByText('Interrupted');

  stopFailing();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

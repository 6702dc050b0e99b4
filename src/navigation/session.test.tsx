import { act, screen, waitFor } from '@testing-library/react-native';
import { SEEDED_EMAIL } from '../../dev/api/seedSignedInShop';
import { DEFAULT_STORE_ID } from '../domain/masterRecords';
import { updateShopSettings } from '../services/shop/shopSettings';
import { createSignedInApp, renderApp } from '../../dev/testing/renderApp';
import { signInByEmail } from '../../dev/testing/signInSteps';

/** The ledger's shop name differs from the account's, so it shows which ledger is open. */
async function renderExpiredSession() {
  const app = await renderApp({
    device: { isOnline: false },
    seed: ledger => updateShopSettings(ledger, { name: 'Quay Stores' }),
  });
  app.apiServer.state.addressesByToken = {};
  await act(async () => app.controls.setState({ isOnline: true }));
  await screen.findByText('Please sign in again. Your books are safe on this phone.');
  return app;
}

test('the app opens with no network', async () => {
  await renderApp({ device: { isOnline: false } });

  expect(screen.getByRole('heading', { name: 'Harbour Street Stores' })).toBeOnTheScreen();
});

test('an expired session locks the books until the same shop signs in', async () => {
  const app = await renderExpiredSession();
  expect(screen.queryByText('Quay Stores')).toBeNull();

  await signInByEmail(app, SEEDED_EMAIL);

  expect(await screen.findByRole('heading', { name: 'Quay Stores' })).toBeOnTheScreen();
});

test('another shop that signs in gets books of its own', async () => {
  const app = await renderExpiredSession();

  await signInByEmail(app, 'sam@example.com');
  await app.user.paste(await screen.findByLabelText('Shop name'), 'Corner Hardware');
  await app.user.press(screen.getByRole('button', { name: 'Open my shop' }));

  expect(await screen.findByRole('heading', { name: 'Corner Hardware' })).toBeOnTheScreen();
});

test('a permission that the owner grants applies without a restart', async () => {
  const { session, controls, navigate } = await renderApp({ role: 'staff' });
  await navigate('ShopDetails');

  session.membership.permissions = ['settings'];
  await act(async () => controls.sendPushMessage({ type: 'account' }));

  expect(await screen.findByLabelText('Shop name')).toBeOnTheScreen();
});

test('signing out works offline and leaves no token', async () => {
  const { user, services } = await renderApp({ device: { isOnline: false } });
  await user.press(screen.getByRole('tab', { name: 'More' }));
  await user.press(await screen.findByRole('button', { name: /Sign out/ }));
  await screen.findByText('Sign out?');

  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await screen.findByText('Sign in or open your shop');
  expect(await services.tokenStorage.getTokens()).toBeNull();
});

test('a selected store that no longer exists gives way to the default store', async () => {
  const { services, session, start } = await createSignedInApp();
  const storageKey = `persist:shop:${session.shop.id}:activeStore`;
  await services.keyValueStorage.setItem(storageKey, JSON.stringify({ storeId: '"deleted"' }));

  await start();

  await waitFor(async () =>
    expect(await services.keyValueStorage.getItem(storageKey)).toContain(DEFAULT_STORE_ID),
  );
});

import { screen } from '@testing-library/react-native';
import type { ShopSeedOptions } from '../../../dev/api/seedSignedInShop';
import { fillField, pressButton } from '../../../dev/testing/editorSteps';
import { createSignedInApp } from '../../../dev/testing/renderApp';

async function createAppWithImage(options: ShopSeedOptions = {}) {
  const app = await createSignedInApp(options);
  const { files, databases } = app.services;
  const imagePath = files.getImagePath(app.session.shop.id, 'picture.jpg');
  await files.writeText(imagePath, 'picture');
  const removeDatabase = jest.spyOn(databases, 'remove');
  const getStoredData = async () => ({
    hasAccount: Object.keys(app.apiServer.state.accountsByAddress).length > 0,
    hasDatabase: removeDatabase.mock.calls.length === 0,
    hasImage: await files.exists(imagePath),
  });
  return { ...app, getStoredData };
}

describe("the owner's deletion", () => {
  async function typeShopName(name: string) {
    const app = await createAppWithImage();
    await app.start();
    await app.navigate('DeleteAccount');
    await pressButton(app.user, 'Delete account and shop');
    await fillField(app.user, "Type the shop's name to confirm", name);
    return app;
  }

  test('removes the account and the local copy, and ends on sign-in', async () => {
    const { user, getStoredData } = await typeShopName('harbour street stores');

    await pressButton(user, 'Delete for good');

    await screen.findByText('Your account was deleted');
    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
    expect(await getStoredData()).toEqual({
      hasAccount: false,
      hasDatabase: false,
      hasImage: false,
    });
  });

  test('removes the files that were shared', async () => {
    const { user, services } = await typeShopName('Harbour Street Stores');
    const path = services.files.getCachePath('statement.pdf');
    await services.files.writeText(path, 'statement');

    await pressButton(user, 'Delete for good');

    await screen.findByText('Your account was deleted');
    expect(await services.files.exists(path)).toBe(false);
  });

  test('offers a backup first', async () => {
    const { user, start, navigate, controls } = await createSignedInApp();
    await start();
    await navigate('DeleteAccount');

    await pressButton(user, /Save a backup first/);
    await pressButton(user, 'Save a backup');

    await screen.findByText('Backup saved');
    expect(controls.getState().shares).toHaveLength(1);
  });

  test("is disabled until the shop's name matches", async () => {
    await typeShopName('Harbour');

    expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  });

  test('removes nothing when the server is unreachable', async () => {
    const { user, apiServer, getStoredData } = await typeShopName('Harbour Street Stores');
    apiServer.failRequests('/account', 503, 'service_unavailable');

    await pressButton(user, 'Delete for good');

    await screen.findByText(/^Can't reach Tillbook's server/);
    expect(await getStoredData()).toEqual({ hasAccount: true, hasDatabase: true, hasImage: true });
  });
});

describe("a staff member's deletion", () => {
  test('erases a local copy that is fully synced', async () => {
    const { user, start, navigate, getStoredData } = await createAppWithImage({ role: 'staff' });
    await start();
    await screen.findByText(/Synced$/);
    await navigate('DeleteAccount');

    await pressButton(user, 'Delete my account');
    await pressButton(user, 'Delete for good');

    await screen.findByText('Your account was deleted');
    expect(await getStoredData()).toMatchObject({ hasAccount: false, hasDatabase: false });
  });

  test('keeps a local copy that holds unsent changes', async () => {
    const app = await createAppWithImage({ role: 'staff' });
    app.apiServer.failRequests('/sync/push', 503, 'service_unavailable');
    await app.start();
    await app.navigate('DeleteAccount');
    await screen.findByText(/^5 changes have not reached the shop/);

    await pressButton(app.user, 'Delete my account');
    await pressButton(app.user, 'Delete for good');

    await screen.findByText('Your account was deleted');
    expect(await app.getStoredData()).toMatchObject({ hasAccount: false, hasDatabase: true });
  });
});

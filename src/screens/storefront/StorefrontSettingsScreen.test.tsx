import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_STOREFRONT_URL, getFakeStorefront } from '../../../dev/api/routes/storefrontRoutes';
import { createId } from '../../domain/ids';
import { saveCategory } from '../../services/products/categories';
import { createProduct } from '../../../dev/testing/factories';
import { createSignedInApp } from '../../../dev/testing/renderApp';
import { createListedProduct } from '../../../dev/testing/storefrontFactories';

const OTHER_PHONE_ENTRY = {
  id: createId(),
  name: 'Anvil',
  unit: 'piece',
  price: 9900,
  taxRate: 0,
  categoryName: null,
  imageFileName: null,
  isSoldOut: false,
};

async function createApp(options: Parameters<typeof createSignedInApp>[0] = {}) {
  const app = await createSignedInApp(options);
  const storefront = getFakeStorefront(app.apiServer, app.session.shop.id);
  return {
    ...app,
    storefront,
    listNames: () => Object.values(storefront.entriesById).map(entry => entry.name),
    async open(route: 'StorefrontSettings' | 'StorefrontProducts') {
      await app.start();
      await app.navigate(route);
    },
  };
}

async function turnOn(name: string): Promise<void> {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', true);
}

describe('Mini-shop settings', () => {
  test('opens the shop', async () => {
    const { open, storefront } = await createApp();
    await open('StorefrontSettings');

    await turnOn('Open for orders');

    await waitFor(() => expect(storefront.isOpen).toBe(true));
  });

  test('shows the shop closed when opening fails', async () => {
    const { open, apiServer } = await createApp();
    await open('StorefrontSettings');
    await screen.findByText(FAKE_STOREFRONT_URL);
    apiServer.failRequests('/storefront', 503, 'service_unavailable');

    await turnOn('Open for orders');

    await screen.findByRole('alert');
    expect(screen.getByRole('switch', { name: 'Open for orders' })).not.toBeChecked();
  });

  test('shares the link', async () => {
    const { open, user, controls } = await createApp();
    await open('StorefrontSettings');

    await user.press(await screen.findByRole('button', { name: 'Share link' }));

    await waitFor(() => expect(controls.getState().shares).toHaveLength(1));
    expect(controls.getState().shares[0]?.message).toContain(FAKE_STOREFRONT_URL);
  });

  test('shares the QR code as an image', async () => {
    const { open, user, controls } = await createApp();
    await open('StorefrontSettings');

    await user.press(await screen.findByRole('button', { name: 'Share QR' }));

    await waitFor(() =>
      expect(controls.getState().shares).toMatchObject([{ mimeType: 'image/png' }]),
    );
    expect(controls.getState().capturedTexts[0]).toContain('Scan to order online');
  });

  test('keeps changes made offline, and uploads them on reconnecting', async () => {
    const { open, ledger, controls, listNames } = await createApp({ device: { isOnline: false } });
    await createListedProduct(ledger);
    await open('StorefrontSettings');
    await screen.findByText("Can't reach your mini-shop");
    await screen.findByText('Not sent yet');

    await act(async () => controls.setState({ isOnline: true }));

    await waitFor(() => expect(listNames()).toEqual(['Hex bolt M8']));
  });

  test("replaces another phone's listing after a confirmation", async () => {
    const { open, user, ledger, storefront, listNames } = await createApp();
    storefront.entriesById[OTHER_PHONE_ENTRY.id] = OTHER_PHONE_ENTRY;
    await createListedProduct(ledger);
    await open('StorefrontSettings');
    await screen.findByText('Your mini-shop shows 2 products, but this phone publishes 1.');

    await user.press(screen.getByRole('button', { name: 'Replace' }));
    await user.press(await screen.findByRole('button', { name: 'Replace products' }));

    await waitFor(() => expect(listNames()).toEqual(['Hex bolt M8']));
  });

  test('is locked for staff without the settings permission', async () => {
    const { open } = await createApp({ plan: 'pro', role: 'staff', permissions: [] });

    await open('StorefrontSettings');

    expect(await screen.findByText('Ask the owner')).toBeOnTheScreen();
  });
});

describe('Mini-shop products', () => {
  test('publishes one product', async () => {
    const { open, ledger, listNames } = await createApp();
    await createProduct(ledger, { name: 'Saw' });
    await createProduct(ledger, { name: 'Washer' });
    await open('StorefrontProducts');

    await turnOn('Washer');

    await waitFor(() => expect(listNames()).toEqual(['Washer']));
  });

  test('publishes the priced products of a category', async () => {
    const { open, user, ledger, listNames } = await createApp();
    const categoryId = createId();
    await saveCategory(ledger, { id: categoryId, name: 'Tools' });
    await createProduct(ledger, { name: 'Saw', categoryId });
    await createProduct(ledger, { name: 'Drill', categoryId, retailPrice: null });
    await createProduct(ledger, { name: 'Washer' });
    await open('StorefrontProducts');

    await user.press(await screen.findByRole('button', { name: 'Tools' }));
    await screen.findByText('Tools · 0 of 2 published');
    await user.press(screen.getByRole('button', { name: 'Publish all' }));

    await waitFor(() => expect(listNames()).toEqual(['Saw']));
  });

  test('Undo restores the selection that Unpublish all cleared', async () => {
    const { open, user, ledger } = await createApp();
    await createListedProduct(ledger);
    await createProduct(ledger, { name: 'Washer' });
    await open('StorefrontProducts');
    await user.press(await screen.findByRole('button', { name: 'Unpublish all' }));
    await screen.findByText('0 of 2 published');

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('1 of 2 published')).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { createId } from '../../domain/ids';
import type { Ledger } from '../../services/ledger';
import { saveCategory } from '../../services/products/categories';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

async function seedGoods(ledger: Ledger) {
  const categoryId = createId();
  await saveCategory(ledger, { id: categoryId, name: 'Drinks' });
  await createProduct(ledger, {
    name: 'Cola',
    barcode: '5550001',
    categoryId,
    safeMin: 5000,
    openingQuantity: 1000,
    purchasePrice: 400,
  });
  const bolt = await createProduct(ledger, { name: 'Hex bolt M8', unit: 'box' });
  await postTrade(ledger, [buildLine(bolt, 2000, 1500)]);
}

async function renderGoods(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ seed: seedGoods, ...options });
  await app.navigate('Tabs', { screen: 'Goods' });
  await screen.findByRole('button', { name: /Cola/ });
  const press = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  return { ...app, press };
}

test('negative stock is flagged in words', async () => {
  await renderGoods();

  expect(screen.getByRole('button', { name: /Hex bolt M8/ })).toHaveTextContent(
    /−2 boxes.*Negative/,
  );
});

test.each(['Drinks', 'Alerts 1'])('the %s chip narrows the list', async chipLabel => {
  const { user } = await renderGoods();

  await user.press(await screen.findByText(chipLabel));

  await waitFor(() => expect(screen.queryByText('Hex bolt M8')).not.toBeOnTheScreen());
  expect(screen.getByText('Cola')).toBeOnTheScreen();
});

test('a search with no match says so', async () => {
  const { user } = await renderGoods();

  await user.paste(screen.getByRole('searchbox'), 'zzz');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('with the camera denied, a typed barcode opens its product', async () => {
  const { user, controls, press } = await renderGoods();
  controls.setPermission('camera', 'blocked');

  await press('Scan barcode');
  await screen.findByRole('button', { name: 'Open settings' });
  await user.paste(screen.getByLabelText('Type the barcode'), '5550001');
  await press('Use this code');

  expect(await screen.findByRole('heading', { name: 'Cola' })).toBeOnTheScreen();
});

test('an unknown barcode opens a new product with it filled in', async () => {
  const { user, press } = await renderGoods();

  await press('Scan barcode');
  await user.paste(await screen.findByLabelText('Type the barcode'), '0099');
  await press('Use this code');

  expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('0099');
});

test('a product without documents can be deleted', async () => {
  const { press } = await renderGoods();

  await press(/Cola/);
  await press('More actions');
  await press('Delete');
  await screen.findByText('Delete Cola?');
  await press('Delete');

  expect(await screen.findByText('All 1')).toBeOnTheScreen();
});

test('a product with documents can only be archived', async () => {
  const { press } = await renderGoods();

  await press(/Hex bolt/);
  await screen.findByRole('button', { name: 'Edit product' });
  await press('More actions');
  await screen.findByRole('button', { name: 'Archive' });
  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  await press('Archive');
  await screen.findByText('Archive Hex bolt M8?');
  await press('Archive');

  expect(await screen.findByText('Archived 1')).toBeOnTheScreen();
});

test('staff without the reports permission see no cost', async () => {
  const { press } = await renderGoods({ role: 'staff' });

  await press(/Cola/);
  await screen.findByText('Retail price');

  expect(screen.queryByText(/\$4\.00|profit/)).not.toBeOnTheScreen();
});

test("a product's stock opens the documents behind it, with a running total", async () => {
  const { press } = await renderGoods();

  await press(/Hex bolt/);
  await press(/Stock history/);

  expect(await screen.findByRole('button', { name: /SO-/ })).toHaveTextContent(/−2Stock −2/);
});

test('an empty shop offers to import products', async () => {
  const { user, navigate } = await renderApp();
  await navigate('Tabs', { screen: 'Goods' });

  await user.press(await screen.findByRole('button', { name: 'Import from a file' }));

  expect(await screen.findByText('Bring your products in')).toBeOnTheScreen();
});

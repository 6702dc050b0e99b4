import { screen } from '@testing-library/react-native';
import { getStockQuantity } from '../../../services/balances';
import { createProduct, createStore } from '../../../../dev/testing/factories';
import { createSignedInApp, renderApp } from '../../../../dev/testing/renderApp';

/** Opens the route with one of 12 in stock on a line. */
async function renderMovement(route: 'WriteOff' | 'StockTransfer') {
  const app = await createSignedInApp({ plan: 'pro' });
  const product = await createProduct(app.ledger, { name: 'Milk', openingQuantity: 12_000 });
  const secondStore = await createStore(app.ledger);
  await app.start();
  await app.navigate(route);
  const press = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  await app.user.paste(await screen.findByRole('searchbox'), 'milk');
  await press(/Milk/);
  await screen.findByRole('button', { name: 'More Milk' });
  return { ...app, product, secondStore, press };
}

test('a write-off lowers the stock', async () => {
  const { ledger, product, press } = await renderMovement('WriteOff');

  await press('More Milk');
  await press('Expired');
  await press('Write off');
  await screen.findByRole('heading', { name: /^WO-/ });

  expect(await getStockQuantity(ledger, product.id)).toBe(10_000);
});

test('a write-off needs a reason', async () => {
  const { ledger, product, press } = await renderMovement('WriteOff');

  await press('Write off');

  await screen.findAllByText('Give a reason.');
  expect(await getStockQuantity(ledger, product.id)).toBe(12_000);
});

test('Undo brings back a removed line', async () => {
  const { press } = await renderMovement('WriteOff');

  await press('Fewer Milk');
  await press('Undo');

  expect(await screen.findByRole('button', { name: 'Quantity of Milk: 1' })).toBeOnTheScreen();
});

test('a transfer moves stock to the other store', async () => {
  const { ledger, product, secondStore, press } = await renderMovement('StockTransfer');

  await press('Transfer stock');
  await screen.findByRole('heading', { name: /^TS-/ });

  expect(await getStockQuantity(ledger, product.id)).toBe(11_000);
  expect(await getStockQuantity(ledger, product.id, secondStore.id)).toBe(1000);
});

test('a shop with one store is told that a transfer needs two', async () => {
  const { navigate } = await renderApp();

  await navigate('StockTransfer');

  expect(await screen.findByText('You have one store')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import type { ShopSeedOptions } from '../../../dev/api/seedSignedInShop';
import { shiftBusinessDate } from '../../domain/businessDate';
import { getToday, type Ledger } from '../../services/ledger';
import { updateShopSettings } from '../../services/shop/shopSettings';
import { pressButton } from '../../../dev/testing/editorSteps';
import {
  buildLine,
  createParty,
  createProduct,
  createStore,
  postReturn,
  postTrade,
} from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

async function openReports(options: ShopSeedOptions = {}) {
  const app = await renderApp(options);
  await app.navigate('Reports');
  return app;
}

function createBolt(ledger: Ledger, name = 'Bolt') {
  return createProduct(ledger, { name, openingQuantity: 100_000, openingUnitCost: 600 });
}

/** Sells 30.00 today and 50.00 two days ago. */
async function seedSales(ledger: Ledger) {
  const bolt = await createBolt(ledger);
  const businessDate = shiftBusinessDate(getToday(ledger), -2);
  await postTrade(ledger, [buildLine(bolt, 5000, 1000)], { businessDate });
  await postTrade(ledger, [buildLine(bolt, 3000, 1000)]);
}

function findNetSales() {
  return screen.findByRole('button', { name: 'Net sales' });
}

test("opens on the week's sales", async () => {
  await openReports({ seed: seedSales });

  expect(await findNetSales()).toHaveTextContent('$80.00', { exact: false });
});

test('a preset changes the dates', async () => {
  const { user } = await openReports({ seed: seedSales });

  await user.press(await screen.findByRole('tab', { name: 'Day' }));

  expect(await findNetSales()).toHaveTextContent('$30.00', { exact: false });
});

test('dates without sales say what to do next', async () => {
  const { user } = await openReports({ seed: seedSales });

  await pressButton(user, 'Choose dates');
  await pressButton(user, 'Yesterday');

  expect(await screen.findByText('Nothing in these dates')).toBeOnTheScreen();
});

test('a product opens the documents behind it with a running total', async () => {
  const { user } = await openReports({ seed: seedSales });

  await pressButton(user, /Bolt/);

  expect(await screen.findByText('Total $80.00')).toBeOnTheScreen();
  expect(screen.getByText('Total $50.00')).toBeOnTheScreen();
});

test('a debtor opens the statement', async () => {
  const { user, navigationRef } = await openReports({
    seed: ledger => createParty(ledger, { name: 'Ada', openingBalance: 4000 }),
  });

  await pressButton(user, 'Ageing');
  await pressButton(user, /Ada/);

  expect(navigationRef.getCurrentRoute()?.name).toBe('Statement');
});

test('a store narrows the figures', async () => {
  const { user } = await openReports({
    async seed(ledger) {
      await seedSales(ledger);
      const { id: storeId } = await createStore(ledger, 'Stall');
      await postTrade(ledger, [buildLine(await createBolt(ledger), 1000, 1200)], { storeId });
    },
  });

  await pressButton(user, 'Stall');

  expect(await findNetSales()).toHaveTextContent('$12.00', { exact: false });
});

test('the export keeps a formula as text and a negative amount as a number', async () => {
  const { user, controls } = await openReports({
    async seed(ledger) {
      const lines = [buildLine(await createBolt(ledger, '=1+1'), 1000, 1250)];
      const businessDate = shiftBusinessDate(getToday(ledger), -30);
      await postReturn(ledger, await postTrade(ledger, lines, { businessDate }), 1000);
    },
  });

  await pressButton(user, 'Export CSV');
  await pressButton(user, 'Sales by product');

  await waitFor(() => expect(controls.getState().shares).toHaveLength(1));
  const bytes = controls.getState().shares[0]?.files[0]?.bytes;
  expect(new TextDecoder().decode(bytes)).toBe(
    `Product,Unit,Quantity,Net sales\r\n"'=1+1",piece,-1,-12.5`,
  );
});

test('warns when sales have no cost', async () => {
  await openReports({
    seed: async ledger => postTrade(ledger, [buildLine(await createProduct(ledger), 2000, 1500)]),
  });

  expect(await screen.findByText(/^\$30\.00 of these sales has no cost/)).toBeOnTheScreen();
});

test('hides Tax from a shop that does not use it', async () => {
  await openReports();
  await screen.findByText('Nothing in these dates');

  expect(screen.queryByRole('button', { name: 'Tax' })).toBeNull();
});

test('shows Tax once the shop turns it on', async () => {
  await openReports({ seed: ledger => updateShopSettings(ledger, { isTaxEnabled: true }) });

  expect(await screen.findByRole('button', { name: 'Tax' })).toBeOnTheScreen();
});

test('is locked for staff without the reports permission', async () => {
  await openReports({ role: 'staff' });

  expect(await screen.findByText('Ask the owner')).toBeOnTheScreen();
});

test('hides Cash from staff without the funds permission', async () => {
  await openReports({ role: 'staff', permissions: ['reports'] });
  await screen.findByRole('button', { name: 'Ageing' });

  expect(screen.queryByRole('button', { name: 'Cash' })).toBeNull();
});

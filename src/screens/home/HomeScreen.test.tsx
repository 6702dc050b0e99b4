import { act, screen } from '@testing-library/react-native';
import type { Ledger } from '../../services/ledger';
import {
  buildLine,
  createParty,
  createProduct,
  createStore,
  postTrade,
} from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

async function sellOnCredit(ledger: Ledger) {
  const product = await createProduct(ledger, { name: 'Tea', purchasePrice: 600, safeMin: 0 });
  const partyId = (await createParty(ledger, { name: 'Corner Café' })).id;
  await postTrade(ledger, [buildLine(product, 3000, 1000)], { partyId });
}

test('a new shop is invited to add a product or start a sale', async () => {
  await renderApp();

  expect(await screen.findByText('Add your first product or just start a sale.')).toBeOnTheScreen();
});

test("Home shows today's sales and profit", async () => {
  await renderApp({ seed: sellOnCredit });

  expect(await screen.findByText('1 sale · $12.00 profit')).toBeOnTheScreen();
});

test('the sales card names its store in a shop with several', async () => {
  await renderApp({
    plan: 'pro',
    async seed(ledger) {
      await createStore(ledger);
      await sellOnCredit(ledger);
    },
  });

  expect(await screen.findByText('Main store · 1 sale · $12.00 profit')).toBeOnTheScreen();
});

test('Home shows what customers owe', async () => {
  await renderApp({ seed: sellOnCredit });

  expect(await screen.findByRole('button', { name: /To collect/ })).toHaveTextContent(/\$30\.00/);
});

test('staff without the reports permission see no totals', async () => {
  await renderApp({ seed: sellOnCredit, role: 'staff', permissions: [] });

  await screen.findByText('1 stock alert');

  expect(screen.queryByText("Today's sales")).toBeNull();
  expect(screen.queryByText('To collect')).toBeNull();
});

test('pressing a stock notification opens the alerts', async () => {
  const { controls } = await renderApp({ seed: sellOnCredit });
  await screen.findByText('1 stock alert');

  act(() => controls.pressNotification('Alerts'));

  expect(await screen.findByText('Tea')).toBeOnTheScreen();
});

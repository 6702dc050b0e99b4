import { screen, waitFor } from '@testing-library/react-native';
import type { Ledger } from '../../services/ledger';
import { listUnnotifiedAlerts } from '../../services/stock/stockAlerts';
import { createProduct } from '../../../dev/testing/factories';
import { createSignedInApp, renderApp } from '../../../dev/testing/renderApp';

async function seedAlerts(ledger: Ledger) {
  await createProduct(ledger, { name: 'Coffee', safeMin: 5000, openingQuantity: 4000 });
  await createProduct(ledger, { name: 'Chocolate', safeMax: 5000, openingQuantity: 9000 });
}

test('lists low and high stock with the bound that each passed', async () => {
  const { navigate } = await renderApp({ seed: seedAlerts });

  await navigate('Alerts');

  expect(await screen.findByRole('button', { name: /Coffee/ })).toHaveTextContent(
    /Alert below 5.*Low/,
  );
  expect(screen.getByRole('button', { name: /Chocolate/ })).toHaveTextContent(
    /Alert above 5.*Over/,
  );
});

test('several new alerts send one notification', async () => {
  const { controls } = await renderApp({ seed: seedAlerts });

  await waitFor(() =>
    expect(controls.getState().notifications).toMatchObject([{ title: '2 new stock alerts' }]),
  );
});

test('with notifications denied, alerts appear only in the app', async () => {
  const { ledger, controls, start, navigate } = await createSignedInApp({ seed: seedAlerts });
  controls.setPermission('notifications', 'blocked');
  await start();
  await waitFor(async () => expect(await listUnnotifiedAlerts(ledger)).toEqual([]));

  await navigate('Alerts');

  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  expect(controls.getState().notifications).toEqual([]);
});

test('staff are not notified', async () => {
  const { controls, navigate } = await renderApp({ seed: seedAlerts, role: 'staff' });

  await navigate('Alerts');
  await screen.findByText('Coffee');

  expect(controls.getState().notifications).toEqual([]);
});

import { screen, waitFor } from '@testing-library/react-native';
import type { Ledger } from '../../services/ledger';
import { fillField, pressButton } from '../../../dev/testing/editorSteps';
import { buildLine, createParty, createProduct, postTrade } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

/** Two products from one supplier, each with 2 in stock against a safe range of 5 to 20. */
async function seedLowStock(ledger: Ledger) {
  const supplier = await createParty(ledger, { kind: 'supplier', name: 'Northside' });
  for (const name of ['Beans', 'Rice']) {
    const product = await createProduct(ledger, {
      name,
      unit: 'bag',
      safeMin: 5000,
      safeMax: 20_000,
      purchasePrice: 100,
    });
    await postTrade(ledger, [buildLine(product, 2000, 100)], {
      type: 'purchase',
      partyId: supplier.id,
    });
  }
}

async function openReorderList(seed = seedLowStock) {
  const app = await renderApp({ seed });
  await app.navigate('Reorder');
  return app;
}

test("one tap shares a supplier's order", async () => {
  const { user, controls } = await openReorderList();

  await pressButton(user, 'Share order: Northside');

  await waitFor(() => expect(controls.getState().shares).toHaveLength(1));
  expect(controls.getState().shares[0].message).toMatch(
    /for Northside:\n• Beans: 18 bags\n• Rice: 18 bags$/,
  );
});

test('a product set to zero is left out', async () => {
  const { user, controls } = await openReorderList();

  await pressButton(user, /Beans/);
  await fillField(user, 'Quantity to order', '0');
  await pressButton(user, 'Done');
  await pressButton(user, 'Share the whole list');

  await waitFor(() => expect(controls.getState().shares).toHaveLength(1));
  expect(controls.getState().shares[0].message).toMatch(/for Northside:\n• Rice: 18 bags$/);
});

test('one tap opens a Stock In draft with the supplier and quantities', async () => {
  const { user } = await openReorderList();

  await pressButton(user, 'Stock In: Northside');

  expect(await screen.findByRole('button', { name: 'Quantity of Beans: 18' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Quantity of Rice: 18' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Northside/ })).toBeOnTheScreen();
});

test('a list too long for a message is shared as a file', async () => {
  const { user, controls } = await openReorderList(async ledger => {
    for (let index = 0; index < 60; index++) {
      await createProduct(ledger, { name: String(index).padEnd(60, 'x'), safeMin: 5000 });
    }
  });

  await pressButton(user, 'Share the whole list');

  await waitFor(() =>
    expect(controls.getState().shares).toMatchObject([{ mimeType: 'text/plain' }]),
  );
});

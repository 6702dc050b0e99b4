import { fireEvent, screen } from '@testing-library/react-native';
import { createId } from '../../domain/ids';
import { MAX_LINE_COUNT } from '../../domain/limits';
import { getStockQuantity } from '../../services/balances';
import { buildLine, createProduct, createStore, postTrade } from '../../../dev/testing/factories';
import { createSignedInApp } from '../../../dev/testing/renderApp';

const BARCODE = '6901234567890';

async function renderStocktake() {
  const app = await createSignedInApp();
  const product = await createProduct(app.ledger, {
    name: 'Olive oil',
    barcode: BARCODE,
    openingQuantity: 12_000,
    openingUnitCost: 620,
  });
  const secondStore = await createStore(app.ledger, 'Market stall');
  await app.start();
  await app.navigate('Stocktake');
  const press = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));

  async function enterCount(text: string) {
    await press(/Olive oil/);
    await app.user.paste(await screen.findByLabelText('Counted quantity'), text);
    await press('Done');
  }

  async function openReview() {
    await screen.findByRole('tab', { name: 'Counted 1' });
    await press('Review');
  }

  return { ...app, product, secondStore, press, enterCount, openReview };
}

test('the review shows the difference and its value', async () => {
  const { enterCount, openReview } = await renderStocktake();

  await enterCount('10');
  await openReview();

  expect(await screen.findByRole('button', { name: /Expected 12 · counted 10/ })).toHaveTextContent(
    /−2−\$12\.40/,
  );
});

test('the count survives a restart', async () => {
  const { enterCount, restart, navigate } = await renderStocktake();
  await enterCount('10');
  await screen.findByRole('tab', { name: 'Counted 1' });

  await restart();
  await navigate('Stocktake');

  expect(await screen.findByRole('button', { name: /Olive oil/ })).toHaveTextContent(/10Counted/);
});

test('a sale between counting and posting still lowers the stock', async () => {
  const { ledger, product, enterCount, openReview, press } = await renderStocktake();
  await enterCount('10');
  await screen.findByRole('tab', { name: 'Counted 1' });
  await postTrade(ledger, [buildLine(product, 3000, 1000)]);

  await openReview();
  await press('Post 1 adjustment');
  await screen.findByText('Stocktake posted');

  expect(await getStockQuantity(ledger, product.id)).toBe(7000);
});

test('the count posts to the chosen warehouse', async () => {
  const { user, ledger, product, secondStore, enterCount, openReview, press } =
    await renderStocktake();

  await press('Warehouse: Main store');
  await user.press(await screen.findByRole('radio', { name: 'Market stall' }));
  await enterCount('4');
  await openReview();
  await press('Post 1 adjustment');
  await screen.findByText('Stocktake posted');

  expect(await getStockQuantity(ledger, product.id, secondStore.id)).toBe(4000);
});

test('a barcode scanned into the quantity is caught', async () => {
  const { enterCount } = await renderStocktake();

  await enterCount(BARCODE);

  expect(await screen.findByText('That looks like a barcode, not a number.')).toBeOnTheScreen();
});

test('each scan adds one when tallying', async () => {
  const { user } = await renderStocktake();
  fireEvent(await screen.findByRole('switch', { name: 'Each scan adds one' }), 'valueChange', true);

  await user.type(screen.getByRole('searchbox'), BARCODE, { submitEditing: true });
  await user.type(screen.getByRole('searchbox'), BARCODE, { submitEditing: true });

  expect(await screen.findByText('2')).toBeOnTheScreen();
});

test('discarding the count leaves nothing to review', async () => {
  const { enterCount, press } = await renderStocktake();
  await enterCount('10');

  await press('Discard count');
  await press('Discard');

  expect(await screen.findByRole('button', { name: 'Review', disabled: true })).toBeOnTheScreen();
});

test('a full count refuses another product and says how to go on', async () => {
  const app = await createSignedInApp();
  await createProduct(app.ledger, { name: 'Olive oil' });
  const lines = Array.from({ length: MAX_LINE_COUNT }, () => ({
    productId: createId(),
    quantity: 1000,
    countedLedgerTime: 1,
  }));
  const draftsByStore = { [app.ledger.actor.storeId]: { documentId: createId(), lines } };
  await app.services.keyValueStorage.setItem(
    `persist:shop:${app.session.shop.id}:stocktake`,
    JSON.stringify({ draftsByStore: JSON.stringify(draftsByStore) }),
  );
  await app.start();
  await app.navigate('Stocktake');

  await app.user.press(await screen.findByRole('button', { name: /Olive oil/ }));
  await app.user.paste(await screen.findByLabelText('Counted quantity'), '3');
  await app.user.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findAllByText(/^This count is full at 2,000 products/)).toHaveLength(2);
  expect(screen.getByRole('tab', { name: 'Counted 2,000' })).toBeOnTheScreen();
});

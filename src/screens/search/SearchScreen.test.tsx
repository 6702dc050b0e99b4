import { act, screen } from '@testing-library/react-native';
import { buildLine, createParty, createProduct, postTrade } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

async function openSearch() {
  const app = await renderApp({
    async seed(ledger) {
      const fields = { barcode: '036000291452', retailPrice: 450, openingQuantity: 8000 };
      const product = await createProduct(ledger, { name: 'River trout', ...fields });
      const partyId = (await createParty(ledger, { name: 'Riverside Café' })).id;
      await postTrade(ledger, [buildLine(product, 1000, 450)], { partyId });
    },
  });
  await app.user.press(await screen.findByRole('button', { name: 'Search' }));
  return app;
}

test('one search finds goods, contacts and documents', async () => {
  const { user } = await openSearch();

  await user.paste(screen.getByRole('searchbox'), 'river');

  expect(await screen.findByText('River trout')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Contacts' })).toBeOnTheScreen();
  expect(screen.getByText(/^SO-\d{8}-001/)).toBeOnTheScreen();
});

test('a scan shows the price and stock', async () => {
  const { user, controls } = await openSearch();
  await user.press(screen.getByRole('button', { name: 'Check a price' }));
  await screen.findByRole('button', { name: 'Turn light on' });

  act(() => controls.scanBarcode('0036000291452'));

  expect(await screen.findByText('7 pieces in stock')).toBeOnTheScreen();
  expect(screen.getByText('$4.50')).toBeOnTheScreen();
});

test("a hardware scanner's second code replaces its first", async () => {
  const { user } = await openSearch();
  await user.type(screen.getByRole('searchbox'), '12345678', { submitEditing: true });

  await user.type(screen.getByRole('searchbox'), '036000291452', { submitEditing: true });

  expect(await screen.findByText('7 pieces in stock')).toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  const { user } = await openSearch();

  await user.paste(screen.getByRole('searchbox'), 'zzz');

  expect(await screen.findByText('Nothing matches “zzz”.')).toBeOnTheScreen();
});

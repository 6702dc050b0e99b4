import { screen, waitFor } from '@testing-library/react-native';
import { createTeaShop } from '../../../dev/testing/createTeaShop';
import { fillField, pressButton } from '../../../dev/testing/editorSteps';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';

/** Opens the tab on a credit sale of Tea to Riverside and a cash purchase of Rice. */
async function openDocumentsTab(options: Parameters<typeof createTeaShop>[0] = {}) {
  const app = await createTeaShop(options);
  const { ledger, user } = app;
  await postTrade(ledger, [buildLine(app.tea, 1000, 400)], { partyId: app.customer.id });
  await postTrade(ledger, [buildLine(await createProduct(ledger, { name: 'Rice' }), 1000, 900)], {
    type: 'purchase',
  });
  await app.start();
  await user.press(await screen.findByRole('tab', { name: 'Documents' }));
  await screen.findByRole('searchbox', { name: 'Number, name or note' });
  await screen.findByText(/^PO-/);
  return app;
}

async function expectOnlySale(): Promise<void> {
  await waitFor(() => expect(screen.queryByText(/^PO-/)).toBeNull());
  expect(screen.getByText(/^SO-/)).toBeOnTheScreen();
}

test("the day's header shows its sales", async () => {
  await openDocumentsTab();

  expect(await screen.findByText('Sales $4.00')).toBeOnTheScreen();
});

test("staff without permissions see neither the day's sales nor the Funds chip", async () => {
  await openDocumentsTab({ role: 'staff', plan: 'pro' });

  expect(screen.queryByText(/^(Sales \$|Funds)/)).toBeNull();
});

test('a chip filters by type', async () => {
  const { user } = await openDocumentsTab();

  await pressButton(user, 'Sales');

  await expectOnlySale();
});

test('the search finds a customer', async () => {
  const { user } = await openDocumentsTab();

  await user.paste(screen.getByRole('searchbox', { name: 'Number, name or note' }), 'river');

  await expectOnlySale();
});

test('the filter sheet filters by status', async () => {
  const { user } = await openDocumentsTab();

  await pressButton(user, 'Filter');
  await pressButton(user, 'Unpaid');
  await pressButton(user, 'Done');

  await expectOnlySale();
});

test('the filter sheet filters by customer', async () => {
  const { user } = await openDocumentsTab();

  await pressButton(user, 'Filter');
  await pressButton(user, 'Customer: All');
  await user.press(await screen.findByRole('radio', { name: /Riverside/ }));
  await pressButton(user, 'Done');

  await expectOnlySale();
});

test('removing a date filter brings the documents back', async () => {
  const { user } = await openDocumentsTab();
  await pressButton(user, 'Filter');
  await pressButton(user, 'Dates: All dates');
  await pressButton(user, 'Yesterday');
  await pressButton(user, 'Done');
  await screen.findByText('No results');

  await pressButton(user, /^Remove filter/);

  expect(await screen.findByText(/^PO-/)).toBeOnTheScreen();
});

test("scanning a product's barcode lists its documents", async () => {
  const { user } = await openDocumentsTab();

  await pressButton(user, 'Scan barcode');
  await fillField(user, 'Type the barcode', '12345678');
  await pressButton(user, 'Use this code');

  await expectOnlySale();
});

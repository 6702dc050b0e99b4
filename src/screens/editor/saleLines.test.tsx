import { screen, waitFor } from '@testing-library/react-native';
import { createTeaShop } from '../../../dev/testing/createTeaShop';
import {
  chooseParty,
  editLine,
  fillField,
  findItemSearch,
  pickProduct,
  pressButton,
  submitSheet,
} from '../../../dev/testing/editorSteps';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';

test('changing the customer reprices only the lines that were not overridden', async () => {
  const { user, ledger, openSaleOfTea } = await createTeaShop();
  await createProduct(ledger, { name: 'Rice', retailPrice: 500, wholesalePrice: 400 });
  await openSaleOfTea();
  await pickProduct(user, 'Rice');
  await editLine(user, 'Rice', 'Price', '4.50');

  await chooseParty(user, 'Riverside');

  expect(await screen.findByText('$8.00 each · $8.00')).toBeOnTheScreen();
  expect(screen.getByText('$4.50 each · $4.50')).toBeOnTheScreen();
});

test("a typed item that turns out to be a product shows that product's unit first", async () => {
  const { user, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();
  await user.paste(await findItemSearch(), 'Tae');
  await pressButton(user, /Add "Tae"/);

  await fillField(user, 'Name', 'tea');
  await fillField(user, 'Unit', 'box');
  await fillField(user, 'Price', '90');
  await pressButton(user, 'Add item');

  await screen.findByText(/^Your goods already count this item in this unit/);
  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('piece');
});

test('Undo brings back a removed line', async () => {
  const { user, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();

  await pressButton(user, 'Fewer Tea');
  await pressButton(user, 'Undo');

  expect(await screen.findByLabelText('Quantity of Tea: 1')).toBeOnTheScreen();
});

test('a hardware scan into the search field raises the existing line', async () => {
  const { user, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();

  await user.type(await findItemSearch(), '12345678', { submitEditing: true });

  expect(await screen.findByLabelText('Quantity of Tea: 2')).toBeOnTheScreen();
});

test('an unknown barcode starts a new item, and the next scan finds it', async () => {
  const { user, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();
  await user.type(await findItemSearch(), '87654321', { submitEditing: true });
  await fillField(user, 'Name', 'Soap');
  await fillField(user, 'Price', '2');
  await submitSheet(user, 'Add item', 'Price');

  await user.type(await findItemSearch(), '87654321', { submitEditing: true });

  expect(await screen.findByLabelText('Quantity of Soap: 2')).toBeOnTheScreen();
});

test('a barcode scanned into the quantity is refused and kept', async () => {
  const { user, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();

  await pressButton(user, /^Quantity of Tea/);
  await fillField(user, 'Quantity', '6901234567890');
  await pressButton(user, 'Done');

  expect(await screen.findByText('That looks like a barcode, not a number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('6901234567890');
});

test('the hint copies the price that the customer last paid', async () => {
  const { user, ledger, tea, customer, openSaleOfTea } = await createTeaShop();
  await postTrade(ledger, [buildLine(tea, 1000, 425)], { partyId: customer.id });
  await openSaleOfTea(customer.id);

  await pressButton(user, /^Quantity of Tea/);
  await pressButton(user, 'Last paid $4.25 · Today');

  await waitFor(() => expect(screen.getByLabelText('Price')).toHaveDisplayValue('4.25'));
});

test('a product with no price asks for one before it can be sold', async () => {
  const { user, ledger, openSaleOfTea, listSaved } = await createTeaShop();
  await createProduct(ledger, { name: 'Rice', retailPrice: null });
  await openSaleOfTea();
  await pickProduct(user, 'Rice');
  await submitSheet(user, 'Close', 'Price');

  await pressButton(user, 'Save sale');

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('');
  expect(await listSaved()).toEqual([]);
});

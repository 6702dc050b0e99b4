import { screen } from '@testing-library/react-native';
import { searchProducts } from '../../services/products/searchProducts';
import {
  BREAD_BARCODE,
  findButton,
  OIL_BARCODE,
  renderCheckout,
  scanWithHardware,
} from '../../../dev/testing/checkoutSteps';
import { createMember } from '../../../dev/testing/factories';

test('Undo restores a removed line', async () => {
  const { user } = await renderCheckout();
  await scanWithHardware([OIL_BARCODE, BREAD_BARCODE]);
  await findButton('Charge $37.00');
  await user.press(await findButton('Fewer Oil'));
  await findButton('Charge $30.00');
  await user.press(await findButton('Undo'));
  expect(await findButton('Charge $37.00')).toBeOnTheScreen();
});

test('the cart survives a restart', async () => {
  const { restart, navigate } = await renderCheckout();
  await scanWithHardware([OIL_BARCODE]);
  await findButton('Charge $7.00');
  await restart();
  await navigate('Checkout');
  expect(await findButton('Charge $7.00')).toBeOnTheScreen();
});

test('a suspended cart is resumed after another customer', async () => {
  const { user } = await renderCheckout();
  await scanWithHardware([OIL_BARCODE]);
  await findButton('Charge $7.00');
  await user.press(await findButton('Suspended carts'));
  await user.press(await findButton('Suspend this cart'));
  await scanWithHardware([BREAD_BARCODE]);
  await findButton('Charge $30.00');

  await user.press(await findButton('Suspended carts, 1'));
  await user.press(await findButton(/^1 item · Today/));
  expect(await findButton('Charge $7.00')).toBeOnTheScreen();
});

test('a best seller is added with a tap', async () => {
  const { user } = await renderCheckout();
  // Jest's window is as wide as a tablet, so the grid is beside the cart.
  await user.press(await findButton(/Bread/));
  expect(await findButton('Charge $30.00')).toBeOnTheScreen();
});

test('a member found by phone number gets their discount', async () => {
  const { user } = await renderCheckout({
    seed: ledger =>
      createMember(ledger, { name: 'Maria', phone: '+1 202 555 0161', discountRate: 9000 }),
  });
  await scanWithHardware([BREAD_BARCODE]);
  await findButton('Charge $30.00');
  await user.press(await findButton(/Add a member/));
  await user.type(await screen.findByRole('searchbox'), '555-0161', { submitEditing: true });
  expect(await findButton('Charge $27.00')).toBeOnTheScreen();
});

test('a member enrolled at Checkout joins the cart', async () => {
  const { user } = await renderCheckout();
  await user.press(await findButton(/Add a member/));
  await user.press(await findButton('New member'));
  await user.paste(await screen.findByLabelText('Name'), 'Maria');
  await user.press(await findButton('Save member'));
  expect(await screen.findByText('$0.00 on card · 0 points')).toBeOnTheScreen();
});

test('a new item with no barcode is sold by its name', async () => {
  const { user, ledger } = await renderCheckout();
  await user.press(await findButton('Search goods'));
  await user.paste(await screen.findByRole('searchbox'), 'Bananas');
  await user.press(await findButton('Add "Bananas"'));
  await user.paste(await screen.findByLabelText('Price'), '1.90');
  await user.press(await findButton('Add item'));
  await user.press(await findButton('Charge $1.90'));
  await user.press(await findButton('Finish sale'));
  await screen.findByText('Sale saved');
  expect(await searchProducts(ledger, 'Bananas')).toMatchObject([
    { retailPrice: 190, quantity: -1000 },
  ]);
});

test('Home lists a suspended cart', async () => {
  const { user } = await renderCheckout();
  await scanWithHardware([OIL_BARCODE]);
  await findButton('Charge $7.00');
  await user.press(await findButton('Suspended carts'));
  await user.press(await findButton('Suspend this cart'));
  await user.press(await findButton('Close'));
  expect(await screen.findByText('1 suspended cart')).toBeOnTheScreen();
});

test('a sale voided from its receipt is no longer shown as saved', async () => {
  const { user } = await renderCheckout();
  await scanWithHardware([OIL_BARCODE]);
  await user.press(await findButton('Charge $7.00'));
  await user.press(await findButton('Finish sale'));
  await user.press(await findButton('View receipt'));
  await user.press(await findButton('More actions'));
  await user.press(await findButton(/Void$/));
  await user.press(await findButton('Void document'));
  await screen.findByText(/^Voided by/);
  await user.press(await findButton('Back'));
  expect(await screen.findByText('Scan the first item')).toBeOnTheScreen();
});

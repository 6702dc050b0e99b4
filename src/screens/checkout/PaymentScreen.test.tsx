import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { getFundBalance, getMemberBalance } from '../../services/balances';
import type { Ledger } from '../../services/ledger';
import { updateRecord } from '../../services/records/saveRecords';
import {
  BREAD_BARCODE,
  createFundedMember,
  findButton,
  OIL_BARCODE,
  renderCheckout,
  scanWithHardware,
} from '../../../dev/testing/checkoutSteps';
import { createFundAccount } from '../../../dev/testing/factories';

const MEMBER_ID = '00000000-0000-7000-8000-000000000128';
const BANK_ID = '00000000-0000-7000-8000-0000000000ba';
const DRAWER_ID = '00000000-0000-7000-8000-0000000000d2';

function listSales({ database }: Ledger) {
  return database
    .selectFrom('documents')
    .select(['total', 'source'])
    .where('type', '=', 'sale')
    .execute();
}

/** Unlike `user.press`, this sends the touch event that a finger does. */
function tapButton(button: ReturnType<typeof screen.getByRole>) {
  fireEvent(button, 'touchEnd');
  fireEvent.press(button);
}

async function tapTwice(firstLabel: string, secondLabel: string) {
  tapButton(await findButton(firstLabel));
  tapButton(screen.getByRole('button', { name: secondLabel, disabled: false }));
  await act(() => new Promise(resolve => setTimeout(resolve)));
}

function seedMember(storedValue: number) {
  return (ledger: Ledger) =>
    createFundedMember(ledger, storedValue, {
      id: MEMBER_ID,
      cardNumber: '000128',
      discountRate: 9000,
    });
}

test('an exact cash sale takes two taps after the last scan', async () => {
  const { user, ledger } = await renderCheckout();
  await scanWithHardware([OIL_BARCODE]);
  await user.press(await findButton('Charge $7.00'));
  await user.press(await findButton('Finish sale'));
  await screen.findByText('Sale saved');
  expect(await listSales(ledger)).toEqual([{ total: 700, source: 'pos' }]);
});

test('a float of 100, a sale of 7 and 20 tendered leave Cash at 107', async () => {
  const { user, ledger } = await renderCheckout({
    seed: shop => updateRecord(shop, 'fundAccounts', CASH_ACCOUNT_ID, { openingBalance: 10_000 }),
  });
  await scanWithHardware([OIL_BARCODE]);
  await user.press(await findButton('Charge $7.00'));
  await user.press(await findButton('$20'));
  await user.press(await findButton('Finish sale'));
  await screen.findByText('Change $13.00');
  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(10_700);
});

test('a second till keeps its drawer for the next sale', async () => {
  const { user, ledger } = await renderCheckout({
    seed: shop => createFundAccount(shop, { id: DRAWER_ID, name: 'Till 2', kind: 'cash' }),
  });
  await scanWithHardware([OIL_BARCODE]);
  await user.press(await findButton('Charge $7.00'));
  await user.press(await findButton('Drawer'));
  await user.press(await screen.findByRole('radio', { name: 'Till 2' }));
  await user.press(await findButton('Finish sale'));
  await screen.findByText('Sale saved');

  await scanWithHardware([BREAD_BARCODE]);
  await user.press(await findButton('Charge $30.00'));
  await user.press(await findButton('Finish sale'));
  await screen.findByText('Sale saved');

  expect(await getFundBalance(ledger, DRAWER_ID)).toBe(3700);
});

test('too little cash cannot finish the sale', async () => {
  const { user } = await renderCheckout();
  await scanWithHardware([OIL_BARCODE]);
  await user.press(await findButton('Charge $7.00'));
  await user.press(await findButton('5'));
  expect(screen.getByRole('button', { name: 'Finish sale' })).toBeDisabled();
});

test('a split payment posts each part to its account', async () => {
  const { user, ledger } = await renderCheckout({
    seed: shop => createFundAccount(shop, { id: BANK_ID }),
  });
  await scanWithHardware([OIL_BARCODE]);
  await user.press(await findButton('Charge $7.00'));
  await user.press(await findButton('Split payment'));
  await user.press(await findButton('2'));
  await user.press(await findButton('Take $2.00 and continue'));
  await user.press(await findButton('Finish sale'));
  await screen.findByText('Sale saved');
  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(200);
  expect(await getFundBalance(ledger, BANK_ID)).toBe(500);
});

test('stored value pays the discounted total and earns points', async () => {
  const { user, ledger } = await renderCheckout({ seed: seedMember(5000) });
  await scanWithHardware([BREAD_BARCODE, '000128']);
  await user.press(await findButton('Charge $27.00'));
  await user.press(await screen.findByRole('tab', { name: 'Stored value' }));
  await user.press(await findButton('Finish sale'));
  await screen.findByText('Sale saved');
  expect(await getMemberBalance(ledger, MEMBER_ID)).toEqual({ storedValue: 2300, points: 27 });
});

test('a split is offered only after the card is refused', async () => {
  const { user, ledger } = await renderCheckout({ seed: seedMember(2000) });
  await scanWithHardware([BREAD_BARCODE, '000128']);
  await user.press(await findButton('Charge $27.00'));
  await user.press(await screen.findByRole('tab', { name: 'Stored value' }));
  expect(screen.queryByRole('button', { name: /split/i })).toBeNull();

  await user.press(await findButton('Finish sale'));
  await user.press(await findButton('Use $20.00 and split the rest'));
  await user.press(await findButton('Finish sale'));
  await screen.findByText('Sale saved');
  expect(await getMemberBalance(ledger, MEMBER_ID)).toEqual({ storedValue: 0, points: 27 });
});

test('discarding a cart with stored value taken costs the member nothing', async () => {
  const { user, ledger } = await renderCheckout({ seed: seedMember(2000) });
  await scanWithHardware([BREAD_BARCODE, '000128']);
  await user.press(await findButton('Charge $27.00'));
  await user.press(await screen.findByRole('tab', { name: 'Stored value' }));
  await user.press(await findButton('Finish sale'));
  await user.press(await findButton('Use $20.00 and split the rest'));
  await user.press(await findButton('Back'));
  await user.press(await findButton('Suspended carts'));
  await user.press(await findButton('Suspend this cart'));
  await user.press(await findButton('Suspended carts, 1'));
  await user.press(await findButton(/^Discard the cart/));
  await screen.findByText('Cart discarded');
  expect(await getMemberBalance(ledger, MEMBER_ID)).toEqual({ storedValue: 2000, points: 0 });
});

test("a scanner's Enter during payment adds its item and posts nothing", async () => {
  const { user, ledger } = await renderCheckout();
  await scanWithHardware([OIL_BARCODE]);
  await user.press(await findButton('Charge $7.00'));
  await findButton('Finish sale');
  await scanWithHardware([BREAD_BARCODE]);
  await findButton('Charge $37.00');
  expect(await listSales(ledger)).toEqual([]);
});

test('a cart that was posted just before a crash is not charged again', async () => {
  const { user, ledger, services, session, restart, navigate } = await renderCheckout();
  await scanWithHardware([OIL_BARCODE]);
  await user.press(await findButton('Charge $7.00'));
  const storage = services.keyValueStorage;
  await waitFor(async () =>
    expect(await storage.getItem(`persist:shop:${session.shop.id}:cart`)).toContain('Oil'),
  );
  jest.spyOn(storage, 'setItem').mockResolvedValue();
  await user.press(await findButton('Finish sale'));
  await screen.findByText('Sale saved');

  await restart();
  await navigate('Checkout');
  await scanWithHardware([BREAD_BARCODE]);
  expect(await findButton('Charge $30.00')).toBeOnTheScreen();
  expect(await listSales(ledger)).toHaveLength(1);
});

test('the next customer does not wait for the receipt to print', async () => {
  const { user, services, navigate } = await renderCheckout();
  let finishPrinting = () => {};
  const print = jest
    .spyOn(services.bluetoothPrinter, 'print')
    .mockReturnValue(new Promise(resolve => (finishPrinting = resolve)));
  await navigate('PrintSettings');
  await user.press(await findButton(/Receipt printer/));
  await user.press(await screen.findByText('MTP-II Receipt'));
  await user.press(await findButton('Back'));
  await scanWithHardware([OIL_BARCODE]);
  await user.press(await findButton('Charge $7.00'));
  await user.press(await findButton('Finish and print'));
  await waitFor(() => expect(print).toHaveBeenCalledTimes(1));

  await scanWithHardware([BREAD_BARCODE]);
  expect(await findButton('Charge $30.00')).toBeOnTheScreen();
  finishPrinting();
});

test('a double tap that takes one part of a split does not finish the sale', async () => {
  const { user, ledger } = await renderCheckout({
    seed: shop => createFundAccount(shop, { id: BANK_ID }),
  });
  await scanWithHardware([OIL_BARCODE]);
  await user.press(await findButton('Charge $7.00'));
  await user.press(await findButton('Split payment'));
  await user.press(await findButton('2'));

  await tapTwice('Take $2.00 and continue', 'Finish sale');

  expect(screen.getByRole('button', { name: 'Finish sale' })).toBeEnabled();
  expect(await listSales(ledger)).toEqual([]);
});

test('a double tap on Charge does not finish the sale', async () => {
  const { ledger } = await renderCheckout({ seed: seedMember(5000) });
  await scanWithHardware([BREAD_BARCODE, '000128']);

  await tapTwice('Charge $27.00', 'Finish sale');

  expect(screen.getByRole('button', { name: 'Finish sale' })).toBeEnabled();
  expect(await listSales(ledger)).toEqual([]);
});

test('Finish works once the double-tap interval after Charge has passed', async () => {
  const { user } = await renderCheckout();
  await scanWithHardware([OIL_BARCODE]);
  tapButton(await findButton('Charge $7.00'));

  await act(() => new Promise(resolve => setTimeout(resolve, 300)));
  await user.press(await findButton('Finish sale'));

  expect(await screen.findByText('Sale saved')).toBeOnTheScreen();
});

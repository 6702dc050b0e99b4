import { screen } from '@testing-library/react-native';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { getFundBalance, getStockQuantity } from '../../services/balances';
import { createTeaShop } from '../../../dev/testing/createTeaShop';
import {
  chooseMenuAction,
  fillField,
  findSummaryRow,
  pickProduct,
  pressButton,
} from '../../../dev/testing/editorSteps';
import {
  buildLine,
  createStore,
  payCash,
  postReturn,
  postTrade,
} from '../../../dev/testing/factories';

test('a return refunds what was paid after the discount', async () => {
  const { user, ledger, tea, openDocument } = await createTeaShop();
  const sale = await postTrade(ledger, [buildLine(tea, 4000, 1000)], {
    discount: { kind: 'amount', amount: 800 },
    payments: payCash(3200),
  });
  await openDocument(sale.id);

  await pressButton(user, 'Return items');
  await pressButton(user, 'More Tea');
  await pressButton(user, 'Save return');

  await screen.findByText('Return saved');
  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(2400);
});

test('a return takes at most what is left', async () => {
  const { user, ledger, tea, openDocument } = await createTeaShop();
  const sale = await postTrade(ledger, [buildLine(tea, 4000, 1000)]);
  await postReturn(ledger, sale, 3000);
  await openDocument(sale.id);

  await pressButton(user, 'Return items');
  await pressButton(user, /^Quantity of Tea/);
  await fillField(user, 'Quantity', '2');
  await pressButton(user, 'Done');

  expect(await screen.findByText('That is more than is left to return.')).toBeOnTheScreen();
});

test('a return clears what is owed before it refunds', async () => {
  const { user, ledger, tea, customer, openDocument } = await createTeaShop();
  const sale = await postTrade(ledger, [buildLine(tea, 1000, 1000)], {
    partyId: customer.id,
    payments: payCash(700),
  });
  await openDocument(sale.id);

  await chooseMenuAction(user, 'Return items');
  await pressButton(user, 'Everything');

  expect(await findSummaryRow('Off the balance', '$3.00')).toBeOnTheScreen();
  expect(await findSummaryRow('Refund now · Cash', '$7.00')).toBeOnTheScreen();
});

test('a customer can keep the refund as credit', async () => {
  const { user, ledger, tea, customer, openDocument } = await createTeaShop();
  const sale = await postTrade(ledger, [buildLine(tea, 1000, 1000)], {
    partyId: customer.id,
    payments: payCash(1000),
  });
  await openDocument(sale.id);

  await pressButton(user, 'Return items');
  await pressButton(user, 'Everything');
  await user.press(await screen.findByRole('tab', { name: 'Keep as credit' }));
  await pressButton(user, 'Save return');

  expect(await screen.findByText('Riverside is now $10.00 in credit')).toBeOnTheScreen();
});

test('a purchase return lowers the stock', async () => {
  const { user, ledger, tea, openDocument } = await createTeaShop();
  const purchase = await postTrade(ledger, [buildLine(tea, 5000, 400)], { type: 'purchase' });
  await openDocument(purchase.id);

  await pressButton(user, 'Return items');
  await pressButton(user, 'More Tea');
  await pressButton(user, 'Save return');

  await screen.findByText('Return saved');
  expect(await getStockQuantity(ledger, tea.id)).toBe(4000);
});

test.each([
  ['owner', "the original's store", 0],
  ['staff', 'their own store', -1000],
] as const)('a return by the %s goes to %s', async (role, _store, expectedQuantity) => {
  const { user, ledger, tea, openDocument } = await createTeaShop({ role, plan: 'pro' });
  const { id: storeId } = await createStore(ledger);
  await openDocument((await postTrade(ledger, [buildLine(tea, 1000, 1000)], { storeId })).id);

  await pressButton(user, 'Return items');
  await pressButton(user, 'Everything');
  await pressButton(user, 'Save return');

  await screen.findByText('Return saved');
  expect(await getStockQuantity(ledger, tea.id, storeId)).toBe(expectedQuantity);
});

test('a return without an original refunds the list price', async () => {
  const { user, ledger, start, navigate } = await createTeaShop();
  await start();

  await navigate('DocumentEditor', { type: 'saleReturn' });
  await pickProduct(user, 'Tea');
  await pressButton(user, 'Save return');

  await screen.findByText('Return saved');
  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(-1000);
});

test('correcting a return frees the quantity that it took', async () => {
  const { user, ledger, tea, openDocument } = await createTeaShop();
  const sale = await postTrade(ledger, [buildLine(tea, 4000, 1000)]);
  await openDocument((await postReturn(ledger, sale, 4000)).id);

  await chooseMenuAction(user, /^Correct/);
  await pressButton(user, 'Fewer Tea');
  await pressButton(user, 'Save return');

  await screen.findByText('Return saved');
  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(1000);
});

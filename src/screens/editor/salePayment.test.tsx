import { screen } from '@testing-library/react-native';
import { getFundBalance, getPartyBalance } from '../../services/balances';
import { updateShopSettings } from '../../services/shop/shopSettings';
import { createTeaShop } from '../../../dev/testing/createTeaShop';
import {
  fillField,
  findSummaryRow,
  pressButton,
  submitSheet,
} from '../../../dev/testing/editorSteps';
import { createFundAccount } from '../../../dev/testing/factories';

test('a percentage discount lowers the amount paid', async () => {
  const { user, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();

  await pressButton(user, /^Discount/);
  await user.press(await screen.findByRole('tab', { name: 'Percentage' }));
  await fillField(user, 'Percent off', '15');
  await pressButton(user, 'Done');

  expect(await findSummaryRow('Paid now · Cash', '$8.50')).toBeOnTheScreen();
});

test('a discount above the subtotal is refused beside its field', async () => {
  const { user, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();

  await pressButton(user, /^Discount/);
  await fillField(user, 'Amount off', '10.01');
  await pressButton(user, 'Done');

  expect(
    await screen.findByText("The discount can't be more than the subtotal."),
  ).toBeOnTheScreen();
});

test('lowering the amount paid asks who owes the rest, and a name is enough', async () => {
  const { user, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();

  await user.press(screen.getByRole('tab', { name: 'Part paid' }));
  await fillField(user, 'Paid now', '4');
  await pressButton(user, 'Done');
  await screen.findByText('Who owes the rest?');
  await user.paste(screen.getByRole('searchbox', { name: 'Search or type a new name' }), 'Ana');
  await pressButton(user, /Add "Ana"/);
  await screen.findByText(/^Retail prices/);
  await pressButton(user, 'Save sale');

  expect(await screen.findByText('Ana now owes $6.00')).toBeOnTheScreen();
});

test('the money goes into the chosen account', async () => {
  const { user, ledger, openSaleOfTea } = await createTeaShop();
  const bank = await createFundAccount(ledger);
  await openSaleOfTea();

  await pressButton(user, /^Paid now/);
  await pressButton(user, 'Account: Cash');
  await user.press(await screen.findByRole('radio', { name: /Bank/ }));
  await submitSheet(user, 'Done', 'Paid now');
  await pressButton(user, 'Save sale');

  await screen.findByText('Sale saved');
  expect(await getFundBalance(ledger, bank.id)).toBe(1000);
});

test('the owner is warned of the credit limit and can sell anyway', async () => {
  const { user, ledger, customer, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea(customer.id);

  await user.press(screen.getByRole('tab', { name: 'On account' }));
  await pressButton(user, 'Save sale');
  await screen.findByText('This takes Riverside $3.00 over their credit limit.');
  await pressButton(user, 'Sell anyway');

  await screen.findByText('Sale saved');
  expect(await getPartyBalance(ledger, customer.id)).toBe(800);
});

test('staff are stopped by the credit limit', async () => {
  const { user, customer, openSaleOfTea, listSaved } = await createTeaShop({
    role: 'staff',
    plan: 'pro',
  });
  await openSaleOfTea(customer.id);

  await user.press(screen.getByRole('tab', { name: 'On account' }));
  await pressButton(user, 'Save sale');

  await screen.findByText('This takes Riverside $3.00 over their credit limit.');
  expect(screen.queryByText('Sell anyway')).toBeNull();
  expect(await listSaved()).toEqual([]);
});

test('exclusive tax adds to the total', async () => {
  const { user, ledger, openSaleOfTea } = await createTeaShop();
  await updateShopSettings(ledger, {
    isTaxEnabled: true,
    isTaxInclusive: false,
    defaultTaxRate: 2000,
  });
  await openSaleOfTea();

  await findSummaryRow('Tax', '$2.00');
  await pressButton(user, 'Save sale');

  await screen.findByText('Sale saved');
  expect(await findSummaryRow('Total', '$12.00')).toBeOnTheScreen();
});

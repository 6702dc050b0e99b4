import { screen } from '@testing-library/react-native';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { getFundBalance } from '../../services/balances';
import { fillField, pressButton } from '../../../dev/testing/editorSteps';
import { createFundAccount, postMoney } from '../../../dev/testing/factories';
import { createSignedInApp, renderApp } from '../../../dev/testing/renderApp';

test('an expense shows in its account under its category', async () => {
  const { user, navigate } = await renderApp();
  await navigate('FundAccount', { fundAccountId: CASH_ACCOUNT_ID });

  await pressButton(user, 'Expense');
  await fillField(user, 'Amount', '450');
  await pressButton(user, 'Rent');
  await pressButton(user, 'Save expense');

  expect(await screen.findByRole('button', { name: /^EX-/ })).toHaveTextContent(/Rent.*−\$450\.00/);
});

test('a category typed earlier is offered again', async () => {
  const { navigate } = await renderApp({
    seed: ledger => postMoney(ledger, { type: 'income', amount: 100, category: 'Key cutting' }),
  });
  await navigate('FundEntry', { type: 'income' });

  expect(await screen.findByRole('button', { name: 'Key cutting' })).toBeOnTheScreen();
});

describe('a transfer', () => {
  async function submitTransfer(destinationName: RegExp) {
    const { user, navigate } = await renderApp({ seed: ledger => createFundAccount(ledger) });
    await navigate('Funds');
    await pressButton(user, 'Transfer');
    await fillField(user, 'Amount', '25');
    await pressButton(user, 'To: Choose an account');
    await user.press(await screen.findByRole('radio', { name: destinationName }));
    await pressButton(user, 'Save transfer');
  }

  test('moves money between two accounts', async () => {
    await submitTransfer(/Bank/);

    await screen.findByText('−$25.00');
    expect(screen.getByRole('button', { name: 'Bank' })).toHaveTextContent(/Bank\$25\.00/);
  });

  test('to the same account is refused', async () => {
    await submitTransfer(/Cash/);

    expect(
      await screen.findByText('Choose a different account to move the money to.'),
    ).toBeOnTheScreen();
  });
});

test('correcting an expense starts from a copy and replaces it', async () => {
  const { user, ledger, start, navigate } = await createSignedInApp();
  const expense = await postMoney(ledger, {
    type: 'expense',
    amount: 45_000,
    category: 'Van hire',
  });
  await start();
  await navigate('FundEntry', { type: 'expense', replacedDocumentId: expense.id });

  await screen.findByDisplayValue('Van hire');
  await fillField(user, 'Amount', '45');
  await pressButton(user, 'Save expense');

  await screen.findByRole('heading', { name: /^EX-\d{8}-002$/ });
  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(-4500);
});

describe('a new account', () => {
  async function submitAccount(name: string) {
    const { user, navigate } = await renderApp();
    await navigate('Funds');
    await pressButton(user, 'Add account');
    await fillField(user, 'Name', name);
    await fillField(user, 'Opening balance', '1200');
    await pressButton(user, 'Save account');
  }

  test('is listed with its opening balance', async () => {
    await submitAccount('Savings');

    expect(await screen.findByRole('button', { name: /Savings/ })).toHaveTextContent(/\$1,200\.00/);
  });

  test("cannot take another account's name", async () => {
    await submitAccount('cash');

    expect(await screen.findByText('Another account has this name.')).toBeOnTheScreen();
  });
});

test.each([
  ['Funds', undefined],
  ['FundAccount', { fundAccountId: CASH_ACCOUNT_ID }],
  ['FundAccountForm', undefined],
  ['FundEntry', { type: 'expense' }],
] as const)('%s is locked without the funds permission', async (routeName, params) => {
  const { navigate } = await renderApp({ role: 'staff', plan: 'pro' });
  await navigate(routeName, params);

  expect(await screen.findByText('Ask the owner')).toBeOnTheScreen();
});

test('negative cash leads to its opening balance', async () => {
  const { user, navigate } = await renderApp({
    seed: ledger => postMoney(ledger, { type: 'expense', amount: 45_000 }),
  });
  await navigate('Funds');

  await pressButton(user, 'Set opening balance');
  await fillField(user, 'Opening balance', '500');
  await pressButton(user, 'Save account');

  expect(await screen.findByRole('button', { name: '$50.00' })).toHaveTextContent(/Cash/);
});

import { screen } from '@testing-library/react-native';
import { CASH_ACCOUNT_ID, type Party } from '../../domain/masterRecords';
import { getFundBalance, getPartyBalance } from '../../services/balances';
import { listUnpaidItems } from '../../services/parties/statementEntries';
import { fillField, findSummaryRow, pressButton } from '../../../dev/testing/editorSteps';
import { createFundAccount, createParty, postMoney } from '../../../dev/testing/factories';
import { postOnAccount } from '../../../dev/testing/postOnAccount';
import { createSignedInApp } from '../../../dev/testing/renderApp';

async function createPartyApp(fields: Partial<Party> = {}) {
  const app = await createSignedInApp();
  const party = await createParty(app.ledger, fields);
  return {
    ...app,
    party,
    async openForm(params = {}) {
      await app.start();
      await app.navigate('RecordPayment', { partyId: party.id, ...params });
    },
  };
}

test('a supplier is paid from the chosen account', async () => {
  const { user, ledger, party, openForm } = await createPartyApp({
    kind: 'supplier',
    openingBalance: 8000,
  });
  const bank = await createFundAccount(ledger);
  await openForm();

  await pressButton(user, 'Paid from: Cash');
  await user.press(await screen.findByRole('radio', { name: /Bank/ }));
  await pressButton(user, 'Save payment');

  await screen.findByText(/^PY-.* saved$/);
  expect(await getPartyBalance(ledger, party.id)).toBe(0);
  expect(await getFundBalance(ledger, bank.id)).toBe(-8000);
});

test("a refund starts from the customer's credit and pays it out", async () => {
  const { user, ledger, party, openForm } = await createPartyApp({ openingBalance: -6000 });
  await openForm();

  await user.press(await screen.findByRole('tab', { name: 'You refunded them' }));
  await pressButton(user, 'Save refund');

  await screen.findByText(/^PY-.* saved$/);
  expect(await getPartyBalance(ledger, party.id)).toBe(0);
  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(-6000);
});

test('choosing a document suggests its amount and settles it first', async () => {
  const { user, ledger, party, openForm } = await createPartyApp();
  const earlierSale = await postOnAccount(ledger, party, 10_000);
  const laterSale = await postOnAccount(ledger, party, 5000);
  await openForm();

  await pressButton(user, 'Settles: Oldest unpaid first');
  await user.press(await screen.findByRole('radio', { name: new RegExp(laterSale.number) }));
  await pressButton(user, 'Save payment');

  await screen.findByText(/^RC-.* saved$/);
  expect((await listUnpaidItems(ledger, party.id)).entries).toMatchObject([
    { id: earlierSale.id, amount: 10_000 },
  ]);
});

test('paying too much shows the credit that it leaves', async () => {
  const { user, openForm } = await createPartyApp({ openingBalance: 5000 });
  await openForm();

  await fillField(user, 'Amount', '70');

  expect(await findSummaryRow('They will be in credit', '$20.00')).toBeOnTheScreen();
});

test('a zero amount is refused beside the field', async () => {
  const { user, openForm } = await createPartyApp();
  await openForm();

  await fillField(user, 'Amount', '0');
  await pressButton(user, 'Save payment');

  expect(await screen.findByText('Enter more than zero.')).toBeOnTheScreen();
});

test('correcting a receipt replaces its amount', async () => {
  const { user, ledger, party, openForm } = await createPartyApp({ openingBalance: 10_000 });
  const receipt = await postMoney(ledger, { type: 'receipt', partyId: party.id, amount: 6000 });
  await openForm({ replacedDocumentId: receipt.id });

  await fillField(user, 'Amount', '16');
  await findSummaryRow('They will owe', '$84.00');
  await pressButton(user, 'Save payment');

  await screen.findByRole('heading', { name: /^RC-\d{8}-002$/ });
  expect(await getPartyBalance(ledger, party.id)).toBe(8400);
});

test('correcting a receipt can move it to another customer', async () => {
  const { user, ledger, party, openForm } = await createPartyApp({ name: 'Ana' });
  const otherCustomer = await createParty(ledger, { name: 'Ben', openingBalance: 10_000 });
  const receipt = await postMoney(ledger, { type: 'receipt', partyId: party.id, amount: 6000 });
  await openForm({ replacedDocumentId: receipt.id });

  await screen.findByRole('button', { name: 'Save payment' });
  await pressButton(user, /Ana/);
  await user.press(await screen.findByRole('radio', { name: /Ben/ }));
  await findSummaryRow('They will owe', '$40.00');
  await pressButton(user, 'Save payment');

  await screen.findByRole('heading', { name: /^RC-\d{8}-002$/ });
  expect(await getPartyBalance(ledger, party.id)).toBe(0);
  expect(await getPartyBalance(ledger, otherCustomer.id)).toBe(4000);
});

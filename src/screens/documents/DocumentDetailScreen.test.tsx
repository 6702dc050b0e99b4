import { screen, waitFor } from '@testing-library/react-native';
import { createTeaShop } from '../../../dev/testing/createTeaShop';
import {
  chooseMenuAction,
  fillField,
  findSummaryRow,
  pressButton,
} from '../../../dev/testing/editorSteps';
import {
  buildLine,
  createMember,
  payCash,
  postCount,
  postMoney,
  postTrade,
} from '../../../dev/testing/factories';

test('Correct voids the sale and posts the edited copy', async () => {
  const { user, ledger, tea, openDocument, listSaved } = await createTeaShop();
  await openDocument((await postTrade(ledger, [buildLine(tea, 3000, 900)])).id);

  await chooseMenuAction(user, /^Correct/);
  await pressButton(user, 'Fewer Tea');
  await pressButton(user, 'Save sale');

  await screen.findByText('Sale saved');
  expect(await listSaved()).toMatchObject([
    { total: 1800, isVoid: false },
    { total: 2700, isVoid: true },
  ]);
});

test('Correct keeps a split between stored value and cash', async () => {
  const { user, ledger, tea, openDocument } = await createTeaShop();
  const { id: memberId } = await createMember(ledger);
  await postMoney(ledger, { type: 'topUp', amount: 2000, memberId });
  const payments = [{ fundAccountId: null, amount: 2000 }, ...payCash(1000)];
  await openDocument(
    (await postTrade(ledger, [buildLine(tea, 3000, 1000)], { memberId, payments })).id,
  );

  await chooseMenuAction(user, /^Correct/);
  await pressButton(user, 'More Tea');
  await pressButton(user, 'Save sale');

  await screen.findByText('Sale saved');
  expect(await findSummaryRow('Paid · Stored value', '$20.00')).toBeOnTheScreen();
  expect(await findSummaryRow('Paid · Cash', '$20.00')).toBeOnTheScreen();
});

test('the reason for a void is shown on the document', async () => {
  const { user, ledger, tea, openDocument } = await createTeaShop();
  await openDocument((await postTrade(ledger, [buildLine(tea, 1000, 1000)])).id);

  await chooseMenuAction(user, 'Void');
  await screen.findByText('Cash goes down by $10.00.');
  await fillField(user, 'Reason', 'Entered twice');
  await pressButton(user, 'Void document');

  await screen.findByText(/^Voided by/);
  expect(screen.getByText('Entered twice')).toBeOnTheScreen();
});

test("the confirmation says that a later count keeps today's stock", async () => {
  const { user, ledger, tea, openDocument } = await createTeaShop();
  const sale = await postTrade(ledger, [buildLine(tea, 1000, 1000)]);
  await postCount(ledger, tea, 5000);
  await openDocument(sale.id);

  await chooseMenuAction(user, 'Void');

  expect(
    await screen.findByText(/That count's difference changes, not today's stock/),
  ).toBeOnTheScreen();
});

test('staff without the void permission get neither Void nor Correct', async () => {
  const { user, ledger, tea, openDocument } = await createTeaShop({ role: 'staff', plan: 'pro' });
  await openDocument((await postTrade(ledger, [buildLine(tea, 1000, 1000)])).id);

  await pressButton(user, 'More actions');

  await screen.findByLabelText('Close');
  expect(screen.queryByText(/^(Void|Correct)$/)).toBeNull();
});

test('a 1,114-line invoice opens without drawing every line', async () => {
  const { ledger, tea, openDocument } = await createTeaShop();
  const lines = Array.from({ length: 1114 }, () => buildLine(tea, 1000, 100));
  await openDocument((await postTrade(ledger, lines)).id);

  expect(await findSummaryRow('Total', '$1,114.00')).toBeOnTheScreen();
  expect(screen.getAllByText('1 × Tea').length).toBeLessThan(100);
});

test('Correct on an expense opens its own form with the amount', async () => {
  const { user, ledger, openDocument } = await createTeaShop();
  await openDocument((await postMoney(ledger, { type: 'expense', amount: 1250 })).id);

  await chooseMenuAction(user, /^Correct/);

  expect(await screen.findByDisplayValue('12.50')).toBeOnTheScreen();
});

test('a saved sale can be shared at once', async () => {
  const { user, controls, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();
  await pressButton(user, 'Save sale');

  await pressButton(user, 'Share');
  await pressButton(user, /Share as PDF/);

  await waitFor(() => expect(controls.getState().shares).toHaveLength(1));
});

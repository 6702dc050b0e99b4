import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { shiftBusinessDate } from '../../domain/businessDate';
import type { Party } from '../../domain/masterRecords';
import { getToday } from '../../services/ledger';
import { updateShopSettings } from '../../services/shop/shopSettings';
import { pressButton } from '../../../dev/testing/editorSteps';
import { createParty, postMoney } from '../../../dev/testing/factories';
import { postOnAccount } from '../../../dev/testing/postOnAccount';
import { createSignedInApp } from '../../../dev/testing/renderApp';

async function createCustomerApp(fields: Partial<Party> = {}) {
  const app = await createSignedInApp();
  const customer = await createParty(app.ledger, { name: 'Ana', ...fields });
  return {
    ...app,
    customer,
    postSale: (total: number, ageInDays = 0) =>
      postOnAccount(app.ledger, customer, total, {
        businessDate: shiftBusinessDate(getToday(app.ledger), -ageInDays),
      }),
    async openStatement() {
      await app.start();
      await app.navigate('Statement', { partyId: customer.id });
    },
  };
}

test('shows the age of what is owed', async () => {
  const { postSale, openStatement } = await createCustomerApp();
  await postSale(4000, 38);
  await postSale(10_000);
  await openStatement();

  expect(await screen.findByText('Oldest: 38 days')).toBeOnTheScreen();
  expect(screen.getByText('0–30 days · $100.00')).toBeOnTheScreen();
  expect(screen.getByText('31–60 days · $40.00')).toBeOnTheScreen();
});

test('choosing dates brings the earlier balance forward', async () => {
  const { user, postSale, openStatement } = await createCustomerApp();
  const earlierSale = await postSale(4000, 38);
  await postSale(10_000);
  await openStatement();

  await user.press(await screen.findByRole('tab', { name: 'All activity' }));
  await pressButton(user, /^Dates:/);
  await pressButton(user, 'Last 7 days');

  await waitFor(() => expect(screen.queryByText(earlierSale.number)).toBeNull());
  expect(await screen.findByText('$40.00')).toBeOnTheScreen();
  expect(await screen.findByText('Total $140.00')).toBeOnTheScreen();
});

test('a row opens its document', async () => {
  const { user, postSale, openStatement } = await createCustomerApp();
  const sale = await postSale(4000);
  await openStatement();

  await pressButton(user, new RegExp(sale.number));

  expect(await screen.findByRole('heading', { name: sale.number })).toBeOnTheScreen();
});

test('calling dials the digits of the phone number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { user, openStatement } = await createCustomerApp({ phone: '+1 (555) 014-2' });
  await openStatement();

  await pressButton(user, 'Call Ana');

  expect(openUrl).toHaveBeenCalledWith('tel:+15550142');
});

test('an archived customer can be restored', async () => {
  const { user, openStatement } = await createCustomerApp({ isArchived: true });
  await openStatement();

  await pressButton(user, 'Restore');

  expect(await screen.findByRole('button', { name: /New Sale/ })).toBeOnTheScreen();
});

test('the shared image lists an earlier document that was settled this month', async () => {
  const { user, ledger, customer, controls, postSale, openStatement } = await createCustomerApp();
  const settledSale = await postSale(4000, 38);
  await postMoney(ledger, { type: 'receipt', partyId: customer.id, amount: 4000 });
  await openStatement();

  await pressButton(user, 'Share');
  await pressButton(user, 'Share as image');

  await waitFor(() => expect(controls.getState().shares).toHaveLength(1));
  expect(controls.getState().capturedTexts[0]).toContain(
    `${settledSale.number} · $40.00, now settled`,
  );
});

test('a statement longer than one page of the list is shared whole, on several images', async () => {
  const { user, controls, postSale, openStatement } = await createCustomerApp();
  for (let index = 0; index < 45; index++) await postSale(100);
  await openStatement();

  await pressButton(user, 'Share');
  await pressButton(user, 'Share as image');

  await waitFor(() => expect(controls.getState().shares).toHaveLength(1));
  const { capturedTexts } = controls.getState();
  expect(capturedTexts).toHaveLength(3);
  expect(capturedTexts.join('\n').match(/SO-\d{8}-\d{3}/g)).toHaveLength(45);
});

test('the shared PDF lists the unpaid documents', async () => {
  const { user, controls, postSale, openStatement } = await createCustomerApp();
  const sale = await postSale(4000);
  await openStatement();

  await pressButton(user, 'Share');
  await pressButton(user, 'Share as PDF');

  await waitFor(() => expect(controls.getState().shares).toHaveLength(1));
  expect(controls.getState().pdfs[0]?.html).toContain(sale.number);
});

test("markup in a customer's name stays text in the PDF", async () => {
  const { user, controls, openStatement } = await createCustomerApp({ name: '<b>Ana</b>' });
  await openStatement();

  await pressButton(user, 'Share');
  await pressButton(user, 'Share as PDF');

  await waitFor(() => expect(controls.getState().pdfs).toHaveLength(1));
  expect(controls.getState().pdfs[0]?.html).toContain('&#60;b&#62;Ana&#60;/b&#62;');
});

test('in the A4 format, Print sends the statement to the system dialog', async () => {
  const { user, ledger, controls, postSale, openStatement } = await createCustomerApp();
  await updateShopSettings(ledger, { printFormat: 'A4' });
  const sale = await postSale(4000);
  await openStatement();

  await pressButton(user, 'Share');
  await pressButton(user, 'Print');

  await waitFor(() => expect(controls.getState().systemPrints).toHaveLength(1));
  expect(controls.getState().pdfs[0]?.html).toContain(sale.number);
});

import { screen, waitFor } from '@testing-library/react-native';
import { readReceiptLines } from '../../../dev/fakes/printouts/parseEscPos';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { getFundBalance } from '../../services/balances';
import type { Ledger } from '../../services/ledger';
import { findButton } from '../../../dev/testing/checkoutSteps';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import { chooseBluetoothPrinter } from '../../../dev/testing/printSteps';
import { renderApp } from '../../../dev/testing/renderApp';

async function seedSales(ledger: Ledger) {
  const product = await createProduct(ledger);
  await postTrade(ledger, [buildLine(product, 1000, 700)]);
  await postTrade(ledger, [buildLine(product, 1000, 2000)]);
}

async function renderCashCount() {
  const app = await renderApp({ seed: seedSales });
  await app.navigate('CashCount');
  return app;
}

async function postCount(user: Awaited<ReturnType<typeof renderApp>>['user'], countedText: string) {
  await user.paste(await screen.findByLabelText('Counted'), countedText);
  await user.press(await findButton('Continue'));
  await user.press(await findButton('Post count'));
  await findButton('Print summary');
}

test("the first day's float is typed and raises the expected cash", async () => {
  const { user } = await renderCashCount();
  await user.press(await findButton(/^Float/));
  await user.paste(await screen.findByLabelText('Amount'), '100');
  await user.press(await findButton('Done'));
  expect(await screen.findByText('$127.00')).toBeOnTheScreen();
});

test('a shortage suggests the sale that explains it', async () => {
  const { user } = await renderCashCount();
  await user.paste(await screen.findByLabelText('Counted'), '20');
  expect(await findButton('Not really paid in cash?')).toHaveTextContent(/SO-\d+-001/);
});

test('posting a count sets Cash to the amount counted', async () => {
  const { user, ledger } = await renderCashCount();
  await postCount(user, '25.50');
  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(2550);
});

test('the shared summary shows the expected cash and the difference', async () => {
  const { user, controls } = await renderCashCount();
  await postCount(user, '25.50');
  await user.press(await findButton('Share'));
  await user.press(await findButton('Share as image'));
  await waitFor(() =>
    expect(controls.getState().capturedTexts[0]).toMatch(
      /Expected\s*\$27\.00.*Difference\s*−\$1\.50/s,
    ),
  );
});

test('the printed summary shows the amount counted and the difference', async () => {
  const app = await renderApp({ seed: seedSales });
  await chooseBluetoothPrinter(app);
  await app.navigate('CashCount');
  await postCount(app.user, '25.50');
  await app.user.press(await findButton('Print summary'));
  await waitFor(() => expect(app.controls.getState().prints).toHaveLength(1));
  const lines = app.controls.getState().prints.flatMap(({ bytes }) => readReceiptLines(bytes));
  expect(lines.join('\n')).toMatch(/Counted +\$25\.50\s+Difference +-\$1\.50/);
});

test('staff without the funds permission see no figures', async () => {
  const { navigate } = await renderApp({ role: 'staff', plan: 'pro' });
  await navigate('CashCount');
  expect(await screen.findByText('Ask the owner')).toBeOnTheScreen();
});

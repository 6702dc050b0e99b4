import { screen } from '@testing-library/react-native';
import { CASH_ACCOUNT_ID } from '../domain/masterRecords';
import { getFundBalance, getStockQuantity } from '../services/balances';
import { chooseMenuAction, pressButton } from '../../dev/testing/editorSteps';
import { buildLine, createProduct, postTrade } from '../../dev/testing/factories';
import { createSignedInApp } from '../../dev/testing/renderApp';

test('acceptance 8: voiding a sale returns its stock and takes its money out of Cash', async () => {
  const { user, ledger, start } = await createSignedInApp();
  const product = await createProduct(ledger, { name: 'Product P', openingQuantity: 10_000 });
  const sale = await postTrade(ledger, [buildLine(product, 3000, 1000)]);
  await start();

  await user.press(await screen.findByRole('tab', { name: 'Documents' }));
  await pressButton(user, new RegExp(sale.number));
  await chooseMenuAction(user, 'Void');
  await screen.findByText('Stock of Product P goes up by 3 pieces.');
  expect(screen.getByText('Cash goes down by $30.00.')).toBeOnTheScreen();
  await pressButton(user, 'Void document');

  await screen.findByText(/^Voided by/);
  expect(screen.getByText('Void')).toBeOnTheScreen();
  expect(await getStockQuantity(ledger, product.id)).toBe(10_000);
  expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(0);
});

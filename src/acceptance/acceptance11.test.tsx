import { screen } from '@testing-library/react-native';
import { readReceiptLines } from '../../dev/fakes/printouts/parseEscPos';
import { chooseBluetoothPrinter, openNewSale, pressButton } from '../../dev/testing/printSteps';
import { renderApp } from '../../dev/testing/renderApp';

test('acceptance 11: a failed print shows a toast and Retry, and the document stays saved', async () => {
  const app = await renderApp();
  await chooseBluetoothPrinter(app);
  const sale = await openNewSale(app);
  app.controls.setState({ isPrinterOn: false });

  await pressButton(app, 'Print');

  expect(await screen.findByText("Can't reach the printer. Check that it's on.")).toBeOnTheScreen();
  expect(screen.getByText('Receipt not printed')).toBeOnTheScreen();

  app.controls.setState({ isPrinterOn: true });
  await pressButton(app, 'Retry');

  await screen.findByText('Receipt sent to printer');
  const receipts = app.controls.getState().prints.map(({ bytes }) => readReceiptLines(bytes));
  expect(receipts).toEqual([expect.arrayContaining([sale.number, 'Hex bolt M8', 'Total $30.00'])]);
  expect(await app.ledger.database.selectFrom('documents').select('id').execute()).toEqual([
    { id: sale.id },
  ]);
});

import { screen, waitFor } from '@testing-library/react-native';
import { parseEscPos, readReceiptLines } from '../../../dev/fakes/printouts/parseEscPos';
import { voidDocument } from '../../services/documents/voidDocument';
import { chooseBluetoothPrinter, openNewSale, pressButton } from '../../../dev/testing/printSteps';
import { renderApp } from '../../../dev/testing/renderApp';

async function failOnePrint() {
  const app = await renderApp({ device: { isPrinterOn: false } });
  await chooseBluetoothPrinter(app);
  const sale = await openNewSale(app);
  await pressButton(app, 'Print');
  await screen.findByText('Receipt not printed');
  app.controls.setState({ isPrinterOn: true });
  return { ...app, sale };
}

test('Print without a printer opens Print settings', async () => {
  const app = await renderApp();
  await openNewSale(app);
  await pressButton(app, 'Print');
  expect(await screen.findByRole('heading', { name: 'Print settings' })).toBeOnTheScreen();
});

test('a failed job survives a restart and prints on Retry', async () => {
  const app = await failOnePrint();
  await app.restart();
  await app.navigate('PrintQueue');
  await pressButton(app, 'Retry');
  await screen.findByText(/Sent to printer/);
  expect(app.controls.getState().prints).toHaveLength(1);
});

test('a receipt retried after a void says so', async () => {
  const app = await failOnePrint();
  await voidDocument(app.ledger, { documentId: app.sale.id });
  await pressButton(app, 'Retry');
  await screen.findByText('Receipt sent to printer');
  expect(app.controls.getState().prints.flatMap(({ bytes }) => readReceiptLines(bytes))).toContain(
    '*** Void ***',
  );
});

test('removing the last job empties the queue', async () => {
  const app = await failOnePrint();
  await app.navigate('PrintQueue');
  await pressButton(app, /^Sale SO-/);
  await pressButton(app, /Remove from queue/);
  expect(await screen.findByText('Nothing waiting to print')).toBeOnTheScreen();
});

test('a job fails with the reason when the Bluetooth permission was withdrawn', async () => {
  const app = await failOnePrint();
  app.controls.setPermission('bluetooth', 'blocked');
  await pressButton(app, 'Retry');
  expect(await screen.findByText(/Bluetooth is off for Tillbook/)).toBeOnTheScreen();
});

test('a Chinese name prints as the picture of the on-screen receipt', async () => {
  const app = await renderApp();
  await chooseBluetoothPrinter(app);
  await openNewSale(app, ['六角螺栓']);
  await pressButton(app, 'Print');
  await waitFor(() => expect(app.controls.getState().prints).toHaveLength(1));
  const { prints, capturedTexts } = app.controls.getState();
  expect(capturedTexts).toEqual([expect.stringContaining('六角螺栓')]);
  expect(
    prints.flatMap(({ bytes }) => parseEscPos(bytes)).filter(item => item.type === 'bitmap'),
  ).toHaveLength(1);
});

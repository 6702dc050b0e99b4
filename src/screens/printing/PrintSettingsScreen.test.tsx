import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { readReceiptLines } from '../../../dev/fakes/printouts/parseEscPos';
import { parseTspl } from '../../../dev/fakes/printouts/parseTspl';
import { getShopSettings } from '../../services/shop/shopSettings';
import { chooseBluetoothPrinter, pickOption, pressButton } from '../../../dev/testing/printSteps';
import { renderApp } from '../../../dev/testing/renderApp';

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.navigate('PrintSettings');
  return app;
}

test('a test print goes to the chosen printer', async () => {
  const app = await renderApp();
  await chooseBluetoothPrinter(app);
  await pressButton(app, 'Test print');
  await waitFor(() => expect(app.controls.getState().prints).toHaveLength(1));
  const [receipt] = app.controls.getState().prints.map(({ bytes }) => readReceiptLines(bytes));
  expect(receipt).toContain('Total $35.00');
});

test('a test label goes to the label printer', async () => {
  const app = await renderApp();
  await chooseBluetoothPrinter(app, /Label printer/, /XP-365B/);
  await pressButton(app, 'Test label');
  await waitFor(() =>
    expect(app.controls.getState().prints).toMatchObject([{ address: 'DC:0D:30:7E:41:90' }]),
  );
  expect(app.controls.getState().prints.flatMap(({ bytes }) => parseTspl(bytes))).toMatchObject([
    { width: 40, height: 30 },
  ]);
});

test.each([
  [/^A4/, { width: 595, height: 842 }],
  [/Three-part form/, { width: 684, height: 396 }],
])('format %s opens the print dialog with a PDF of %j points', async (format, size) => {
  const app = await openSettings();
  await pressButton(app, /^Format/);
  await pickOption(app, format);
  await screen.findByText(/print dialog/);
  await pressButton(app, 'Test print');
  await waitFor(() => expect(app.controls.getState().systemPrints).toHaveLength(1));
  expect(app.controls.getState().pdfs).toMatchObject([size]);
});

test('the preview follows the note switch', async () => {
  await openSettings();
  const preview = within(await screen.findByLabelText('Preview'));
  expect(preview.getByText('Thank you. See you again!')).toBeOnTheScreen();
  fireEvent(screen.getByRole('switch', { name: /Note/ }), 'valueChange', false);
  await waitFor(() => expect(preview.queryByText('Thank you. See you again!')).toBeNull());
});

test('the QR content is saved for the shop', async () => {
  const app = await openSettings();
  fireEvent(await screen.findByRole('switch', { name: /QR code/ }), 'valueChange', true);
  await pressButton(app, /QR code content/);
  await app.user.paste(await screen.findByLabelText('Link or text'), ' https://pay.test ');
  await pressButton(app, 'Save');
  await screen.findByText('https://pay.test');
  expect(await getShopSettings(app.ledger)).toMatchObject({ qrCodeContent: 'https://pay.test' });
});

test('staff without the settings permission cannot change the format', async () => {
  await openSettings({ plan: 'pro', role: 'staff', permissions: [] });
  expect(await screen.findByRole('button', { name: /^Format/ })).toBeDisabled();
});

test('with Bluetooth denied, only cloud printing and the system settings are offered', async () => {
  const app = await openSettings();
  app.controls.setPermission('bluetooth', 'blocked');
  await pressButton(app, /Receipt printer/);
  await pressButton(app, 'Open settings');
  expect(app.controls.getState().settingsOpenCount).toBe(1);
  expect(screen.getByRole('button', { name: 'Add cloud printer' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a scan with Bluetooth off says so and can be repeated', async () => {
  const app = await openSettings({ device: { isBluetoothOn: false } });
  await pressButton(app, /Receipt printer/);
  await screen.findByText('Bluetooth is off. Turn it on and try again.');
  app.controls.setState({ isBluetoothOn: true });
  await pressButton(app, 'Scan again');
  expect(await screen.findByRole('radio', { name: /MTP-II/ })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { getFakePrintState } from '../../../dev/api/routes/printRoutes';
import { openLongSale, openNewSale, pressButton } from '../../../dev/testing/printSteps';
import { renderApp } from '../../../dev/testing/renderApp';

async function openAddSheet() {
  const app = await renderApp();
  await app.navigate('PrintSettings');
  await pressButton(app, /Receipt printer/);
  await pressButton(app, 'Add cloud printer');
  await app.user.paste(await screen.findByLabelText('Name'), 'Counter');
  return app;
}

async function addCloudPrinter() {
  const app = await openAddSheet();
  await pressButton(app, 'Get a new code');
  await screen.findByText(/\/cloudprnt\//);
  await pressButton(app, 'Add printer');
  await screen.findByText('Counter · Cloud');
  const { printers } = getFakePrintState(app.apiServer, app.session.shop.id);
  const setFault = (fault: 'out_of_paper' | null) =>
    printers.forEach(printer => (printer.fault = fault));
  return { ...app, printers, setFault };
}

test('a mistyped device code is refused beside its field and kept', async () => {
  const app = await openAddSheet();
  await app.user.paste(screen.getByLabelText('Device code'), 'ABCD');
  await pressButton(app, 'Add printer');
  await screen.findByText(/isn't a Tillbook device code/);
  expect(screen.getByLabelText('Device code')).toHaveDisplayValue('ABCD');
});

test('a job that ran out of paper is retried under the same id', async () => {
  const app = await addCloudPrinter();
  app.setFault('out_of_paper');
  await openNewSale(app);
  await pressButton(app, 'Print');
  await screen.findByText(/out of paper/);

  app.setFault(null);
  await pressButton(app, 'Retry');

  await screen.findByText('Receipt sent to printer');
  const [first, second] = app.apiServer.requests.filter(({ url }) => url === '/print/jobs');
  expect(second?.body).toEqual(first?.body);
});

test('a cloud print offline keeps the job with Retry', async () => {
  const app = await addCloudPrinter();
  await openNewSale(app);
  app.controls.setState({ isOnline: false });
  await pressButton(app, 'Print');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a receipt of 321 lines is refused before anything is drawn', async () => {
  const app = await addCloudPrinter();
  await openLongSale(app, 321);
  await pressButton(app, 'Print');
  await screen.findByText('This is too long for a cloud printer. Share it as a PDF.');
  expect(app.controls.getState().capturedTexts).toEqual([]);
});

test('a printer removed on another phone fails the job with that reason', async () => {
  const app = await addCloudPrinter();
  await openNewSale(app);
  app.printers.pop();
  await pressButton(app, 'Print');
  expect(await screen.findByText(/cloud printer was removed/)).toBeOnTheScreen();
});

test('removing the chosen printer clears the choice', async () => {
  const app = await addCloudPrinter();
  await pressButton(app, /Receipt printer/);
  await pressButton(app, 'Remove Counter');
  await pressButton(app, 'Remove');
  await screen.findByText(/A CloudPRNT printer prints/);
  expect(screen.queryByText('Counter · Cloud')).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { listStoredParties, listStoredProducts } from '../../services/dataTransfer/storedRecords';
import { renderApp } from '../../../dev/testing/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

async function pressButton({ user }: App, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

async function pickFile(app: App, content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  app.controls.setState({ nextFile: { name: 'list.csv', bytes } });
  await pressButton(app, 'Choose file');
}

async function openProductFile(content: string | Uint8Array) {
  const app = await renderApp();
  await app.navigate('Import', { kind: 'products' });
  await pickFile(app, content);
  return app;
}

test('the preview lists each problem with its row, and writes nothing', async () => {
  const { ledger } = await openProductFile('Name,Price\nTea,free\n,3');
  expect(
    await screen.findByText('Price: “free” is not a number, so it is left out.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('The row needs a name.')).toBeOnTheScreen();
  expect(await listStoredProducts(ledger)).toEqual([]);
});

test('imported products appear in Goods', async () => {
  const app = await openProductFile('Name,Price\nGreen tea,2.50\nJam,4');
  await pressButton(app, 'Import 2 products');
  expect(await screen.findByText('2 products imported')).toBeOnTheScreen();
  await pressButton(app, 'See products');
  expect(await screen.findByText('Green tea')).toBeOnTheScreen();
});

test('unknown headings are matched by hand', async () => {
  const app = await openProductFile('Thing,Charge\nTea,2.50');
  await pressButton(app, 'Match columns');
  await pressButton(app, 'Name');
  await app.user.press(await screen.findByRole('radio', { name: /Thing/ }));
  await pressButton(app, 'Retail price');
  await app.user.press(await screen.findByRole('radio', { name: /Charge/ }));
  await pressButton(app, 'Done');
  await pressButton(app, 'Import 1 product');
  await screen.findByText('1 product imported');
  expect(await listStoredProducts(app.ledger)).toMatchObject([{ name: 'Tea', retailPrice: 250 }]);
});

test('the user settles an ambiguous number', async () => {
  const app = await openProductFile('Name,Price\nTea,1.500');
  await pressButton(app, '1,5 with a comma');
  expect(await screen.findByText('$1,500.00')).toBeOnTheScreen();
});

test('a file that is not UTF-8 gets a message that says how to save it', async () => {
  await openProductFile(Buffer.from('Name\nCafé', 'latin1'));
  expect(await screen.findByRole('alert')).toHaveTextContent(/Save As, then “CSV UTF-8”/);
});

test('suppliers are imported from Contacts', async () => {
  const app = await renderApp();
  await app.navigate('Tabs', { screen: 'Contacts', params: { kind: 'supplier' } });
  await pressButton(app, 'Import suppliers');
  await pickFile(app, 'Name,Balance\nMill,40');
  await pressButton(app, 'Import 1 supplier');
  await screen.findByText('1 supplier imported');
  expect(await listStoredParties(app.ledger, 'supplier')).toMatchObject([{ balance: 4000 }]);
});

test('staff without the settings permission are told to ask the owner', async () => {
  const app = await renderApp({ role: 'staff', permissions: [] });
  await app.navigate('Import', { kind: 'products' });
  expect(await screen.findByText('Ask the owner')).toBeOnTheScreen();
});

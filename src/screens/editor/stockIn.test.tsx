import { screen } from '@testing-library/react-native';
import { CATALOG_BARCODE, EURO_CATALOG_BARCODE } from '../../../dev/api/routes/lookupRoutes';
import { createId } from '../../domain/ids';
import { getStockQuantity } from '../../services/balances';
import { findProductsByBarcode } from '../../services/products/findProductsByBarcode';
import { saveRecords } from '../../services/records/saveRecords';
import { updateShopSettings } from '../../services/shop/shopSettings';
import { createTeaShop } from '../../../dev/testing/createTeaShop';
import {
  fillField,
  findItemSearch,
  pressButton,
  submitSheet,
} from '../../../dev/testing/editorSteps';

async function scanOnStockIn(app: Awaited<ReturnType<typeof createTeaShop>>, barcode: string) {
  await app.start();
  await app.navigate('DocumentEditor', { type: 'purchase' });
  await app.user.type(await findItemSearch(), barcode, { submitEditing: true });
}

test('a lookup hit fills in the name, picture and price of the new product', async () => {
  const app = await createTeaShop();
  await scanOnStockIn(app, CATALOG_BARCODE);

  await pressButton(app.user, 'Save product');
  await screen.findByLabelText('More Cloudy lemonade 330 ml');

  const [match] = await findProductsByBarcode(app.ledger, CATALOG_BARCODE);
  const { files } = app.services;
  expect(match?.product).toMatchObject({ name: 'Cloudy lemonade 330 ml', retailPrice: 140 });
  expect(await files.listFileNames(files.getImageDirectory(app.session.shop.id))).toEqual([
    match?.product.imageFileName,
  ]);
});

test('closing the form of a lookup hit removes its picture', async () => {
  const app = await createTeaShop();
  await scanOnStockIn(app, CATALOG_BARCODE);
  await screen.findByText(/^Filled in from the barcode/);

  await submitSheet(app.user, 'Close', 'Barcode');

  const { files } = app.services;
  expect(await files.listFileNames(files.getImageDirectory(app.session.shop.id))).toEqual([]);
});

test('a catalogue price in another currency is left blank', async () => {
  await scanOnStockIn(await createTeaShop(), EURO_CATALOG_BARCODE);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Yellow highlighter');
  expect(screen.getByLabelText('Retail price')).toHaveDisplayValue('');
});

test('a lookup miss opens the blank form with the barcode', async () => {
  await scanOnStockIn(await createTeaShop(), '6901234567891');

  await screen.findByText(/^This barcode isn't in the catalogue/);
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('6901234567891');
});

test('a server error reads as offline', async () => {
  const app = await createTeaShop();
  app.apiServer.failRequests(`/lookup/barcode/${CATALOG_BARCODE}`, 503, 'unavailable');

  await scanOnStockIn(app, CATALOG_BARCODE);

  expect(await screen.findByText('Lookup unavailable offline')).toBeOnTheScreen();
});

test('10 cartons of 144 at 31.00 cost 310.00 and add 1,440', async () => {
  const app = await createTeaShop();
  const { user, ledger, tea } = app;
  await updateShopSettings(ledger, { isPacksEnabled: true });
  const prices = { retailPrice: null, wholesalePrice: null, purchasePrice: 3100 };
  await saveRecords(ledger, 'packs', [
    {
      id: createId(),
      productId: tea.id,
      name: 'carton',
      factor: 144_000,
      barcode: null,
      isDeleted: false,
      ...prices,
    },
  ]);
  await scanOnStockIn(app, '12345678');

  await pressButton(user, 'carton of 144');
  await fillField(user, 'Quantity', '10');
  await submitSheet(user, 'Done', 'Quantity');
  await pressButton(user, 'Save purchase');

  await screen.findByText('Purchase saved');
  expect(await app.listSaved()).toMatchObject([{ total: 31_000 }]);
  expect(await getStockQuantity(ledger, tea.id)).toBe(1_440_000);
});

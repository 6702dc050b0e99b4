import { fireEvent, screen } from '@testing-library/react-native';
import type { Ledger } from '../../services/ledger';
import { searchProducts } from '../../services/products/searchProducts';
import { updateShopSettings } from '../../services/shop/shopSettings';
import { createProduct } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

async function renderNewProductForm(seed?: (ledger: Ledger) => Promise<unknown>) {
  const app = await renderApp({ seed });
  await app.navigate('ProductForm');
  const press = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));

  async function fillFields(textsByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textsByLabel))
      await app.user.paste(await screen.findByLabelText(label), text);
  }

  async function saveCola() {
    await press('Save product');
    await screen.findByText('Cola saved');
    return (await searchProducts(app.ledger, 'cola'))[0];
  }

  await fillFields({ Name: 'Cola' });
  return { ...app, press, fillFields, saveCola };
}

test('saves the typed prices, safe range and opening stock', async () => {
  const { fillFields, press, saveCola } = await renderNewProductForm();

  await fillFields({
    'Retail price': '1,5',
    'Wholesale price': '1.20',
    'Opening stock': '24',
    'Safe minimum': '6',
  });
  await press('can');

  expect(await saveCola()).toMatchObject({
    unit: 'can',
    retailPrice: 150,
    wholesalePrice: 120,
    purchasePrice: null,
    quantity: 24_000,
    safeMin: 6000,
  });
});

test('shows the margin while prices are typed', async () => {
  const { fillFields } = await renderNewProductForm();

  await fillFields({ 'Retail price': '10', 'Purchase price': '6' });

  expect(await screen.findByText('$4.00 profit each · 40% margin')).toBeOnTheScreen();
});

test('refuses a safe minimum above the maximum', async () => {
  const { fillFields, press } = await renderNewProductForm();

  await fillFields({ 'Safe minimum': '10', 'Safe maximum': '5' });
  await press('Save product');

  expect(await screen.findByText("The maximum can't be below the minimum.")).toBeOnTheScreen();
});

test('names the product that has the barcode, and keeps what was typed', async () => {
  const { fillFields, press } = await renderNewProductForm(ledger =>
    createProduct(ledger, { name: 'Lemonade', barcode: '555' }),
  );

  await fillFields({ Barcode: '555' });
  await press('Save product');

  expect(await screen.findByText('Lemonade already has this barcode.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cola');
});

test('creates a category without leaving the form', async () => {
  const { fillFields, press, saveCola } = await renderNewProductForm();

  await press('Category: No category');
  await press('New category');
  await fillFields({ 'Category name': 'Drinks' });
  await press('Save');
  await screen.findByRole('button', { name: 'Category: Drinks' });

  expect(await saveCola()).toMatchObject({ categoryName: 'Drinks' });
});

test("copies the chosen picture into the shop's image directory", async () => {
  const { controls, services, session, press, saveCola } = await renderNewProductForm();
  controls.setState({ nextImage: Uint8Array.of(1, 2, 3) });

  await press('Add a picture');
  await press('Choose from library');
  await screen.findByRole('button', { name: 'Change picture' });
  const product = await saveCola();

  const imagePath = services.files.getImagePath(session.shop.id, String(product?.imageFileName));
  expect(await services.files.readBytes(imagePath)).toEqual(Uint8Array.of(1, 2, 3));
});

test('hides packs and tax until the shop turns them on', async () => {
  await renderNewProductForm();

  expect(screen.queryByText(/^(Packs|Tax rate)$/)).not.toBeOnTheScreen();
});

test('saves a pack and a tax rate once they are on', async () => {
  const { fillFields, press, saveCola } = await renderNewProductForm(ledger =>
    updateShopSettings(ledger, { isPacksEnabled: true, isTaxEnabled: true }),
  );

  await press('Add a pack');
  await fillFields({
    'Tax rate': '7.5',
    'Pack name': 'carton',
    'Pack holds': '144',
    'Pack purchase price': '31',
  });

  expect(await saveCola()).toMatchObject({
    taxRate: 750,
    packs: [{ name: 'carton', factor: 144_000, purchasePrice: 3100 }],
  });
});

test('asks before discarding typed text', async () => {
  const { press } = await renderNewProductForm();

  await press('Close');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('packs can be enabled from the form without losing its text', async () => {
  const { press } = await renderNewProductForm();

  await press(/Packs and tax/);
  fireEvent(await screen.findByLabelText('Sell and buy in packs'), 'valueChange', true);
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Add a pack' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cola');
});

test('warns that another product has the typed name', async () => {
  await renderNewProductForm(ledger => createProduct(ledger, { name: 'COLA' }));

  expect(await screen.findByText('You already have a product with this name.')).toBeOnTheScreen();
});

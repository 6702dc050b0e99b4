import type { Page } from '@playwright/test';
import { CATALOG_BARCODE } from '../../dev/api/routes/lookupRoutes';
import { getCatalogBarcode } from '../../dev/demo/catalog';
import { expect, MAIN_VARIANTS, test } from './fixtures';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last();
}

function getSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search or type a new item' });
}

async function addProduct(page: Page, name: string, quantity: string) {
  await getSearchField(page).fill(name);
  await getSearchField(page).press('Enter');
  await getButton(page, `Quantity of ${name}`).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill(quantity);
  await getButton(page, 'Done').click();
}

test('new sale', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('DocumentEditor', { type: 'sale' });
  await expect(getButton(page, /Basmati rice/)).toBeVisible();
  await phone.capture('blank');

  await getButton(page, /Tap to choose a customer/).click();
  await page.getByRole('radio', { name: /Riverside Café/ }).click();
  await addProduct(page, 'Coffee beans 1 kg', '4');
  await addProduct(page, 'Whole milk 2 L', '12');
  await getSearchField(page).fill('Paper');
  await expect(getButton(page, /Paper cups/)).toBeVisible();
  await phone.capture('search');

  await getSearchField(page).fill('Paper straws');
  await getButton(page, 'Add "Paper straws"').click();
  await getButton(page, 'box').click();
  await page.getByRole('textbox', { name: 'Price' }).fill('6');
  await phone.capture('new-item', ['narrow']);
  await getButton(page, 'Add item').click();

  await getButton(page, /^Discount/).click();
  await page.getByRole('textbox', { name: 'Amount off' }).fill('5.20');
  await phone.capture('discount');
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Part paid' }).click();
  await page.getByRole('textbox', { name: 'Paid now' }).fill('40');
  await phone.capture('payment');
  await getButton(page, 'Done').click();
  await phone.capture('sale', MAIN_VARIANTS);

  await getButton(page, /Quantity of Coffee beans/).click();
  await expect(getButton(page, /Last paid/)).toBeVisible();
  await phone.capture('line');
  await getButton(page, 'Done').click();

  await getButton(page, 'Save sale').click();
  await expect(page.getByText('Sale saved')).toBeVisible();
  await phone.capture('saved', MAIN_VARIANTS);
});

test('a new shop, a refused amount and a failed save', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('DocumentEditor', { type: 'sale' });
  await expect(page.getByText('Type the first item')).toBeVisible();
  await phone.capture('empty-shop', ['narrow']);

  await getSearchField(page).fill('Stainless steel countersunk socket head screw M8 × 120 mm A4');
  await getSearchField(page).press('Enter');
  await page.getByRole('textbox', { name: 'Price' }).fill('6901234567890');
  await getButton(page, 'Add item').click();
  await phone.capture('invalid-price');
  await page.getByRole('textbox', { name: 'Price' }).fill('9999999.99');
  await getButton(page, 'Add item').click();
  await phone.capture('long-content', ['narrow']);

  await page.getByRole('tab', { name: 'On account' }).click();
  await expect(page.getByText('Who owes the rest?')).toBeVisible();
  await phone.capture('who-owes');
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Paid in full' }).click();

  await phone.setSqlFault({ type: 'fail', pattern: 'documentLines' });
  await getButton(page, 'Save sale').click();
  await expect(page.getByText(/That wasn't saved/)).toBeVisible();
  await phone.capture('failed-save');

  await phone.setSqlFault(null);
  await getButton(page, 'Close').click();
  await phone.navigate('DocumentEditor', { type: 'sale' });
  await expect(page.getByText('Unfinished draft', { exact: true })).toBeVisible();
  await phone.capture('unfinished-draft', ['narrow']);
});

test('stock in', async ({ phone, page }) => {
  await phone.openDemoShop({ hasOptionalFeatures: true });
  const partyId = await phone.findRecordId('parties', 'Northside Wholesale');
  await phone.navigate('DocumentEditor', { type: 'purchase', partyId });
  await getButton(page, 'Scan barcode').click();
  const barcodeField = page.getByRole('textbox', { name: 'Type the barcode' });
  await barcodeField.fill(getCatalogBarcode(0));
  await barcodeField.press('Enter');
  await expect(page.getByText(/added/)).toBeVisible();
  await phone.capture('scan');

  await barcodeField.fill(CATALOG_BARCODE);
  await barcodeField.press('Enter');
  await expect(page.getByText(/Filled in from the barcode/)).toBeVisible();
  await phone.capture('lookup-found');
  await getButton(page, 'Save product').click();
  await page.getByRole('textbox', { name: 'Price', exact: true }).fill('0.80');
  await getButton(page, 'Done').click();
  await addProduct(page, 'Whole milk 2 L', '24');
  await phone.capture('stock-in', MAIN_VARIANTS);

  await phone.setDeviceState({ isOnline: false });
  await getSearchField(page).fill('6901234567891');
  await getSearchField(page).press('Enter');
  await expect(page.getByText('Lookup unavailable offline')).toBeVisible();
  await phone.capture('lookup-offline');
});

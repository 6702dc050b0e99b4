import type { Page } from '@playwright/test';
import type { PhoneDriver } from '../support/PhoneDriver';
import { expect, MAIN_VARIANTS, test } from './fixtures';

const PRODUCT_FILE = `Stock list, March
Name,Barcode,Price [Quay],In stock [Quay],In stock [Market],Cost
Jasmine tea 100 g,5012345670001,4.20,18,6,2.10
Wildflower honey,5012345670002,7.50,9,,4.00
Basmati rice 5 kg,,13.90,,,
Oat biscuits,3.65275E+11,2.35,40,12,1.20
Gift hamper,,variable,,,
,5012345670009,1.00,3,,
Hand-thrown stoneware serving bowl with a speckled oatmeal glaze,,9999999.99,1,,
Total,,,71,18,`;

const CUSTOMER_FILE = `First Name,Last Name,Phone,Balance
Amara,Okafor,'+44 7700 900123,140.00
Luis,Ortega,07700 900456,0
Mei,Chen,,-12.50`;

async function pickFile(phone: PhoneDriver, page: Page, content: string | Buffer) {
  const bytes = Uint8Array.from(Buffer.from(content));
  await phone.setDeviceState({ nextFile: { name: 'stock-list.csv', bytes } });
  await page.getByRole('button', { name: /^Choose (another )?file$/ }).click();
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

test('importing products', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Import', { kind: 'products' });
  await phone.capture('start', MAIN_VARIANTS);
  await pickFile(phone, page, Buffer.from('Name\nCafé', 'latin1'));
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.capture('refused');

  await pickFile(phone, page, PRODUCT_FILE);
  await expect(page.getByText('Rows in the file')).toBeVisible();
  await phone.capture('preview', MAIN_VARIANTS);
  await pressButton(page, 'Columns');
  await phone.capture('columns');
  await pressButton(page, /^Stock/);
  await phone.capture('column-choice');
  await page.getByRole('radio', { name: /In stock \[Quay\]/ }).click();
  await pressButton(page, 'Done');

  await phone.setSqlFault({ type: 'fail', pattern: 'into "?outbox' });
  await pressButton(page, 'Import 6 products');
  await expect(page.getByText('Nothing was imported')).toBeVisible();
  await expect(page.getByText('Rows in the file')).toBeVisible();
  await phone.capture('failed');

  await phone.setSqlFault({ type: 'block', pattern: 'into "?outbox' });
  await pressButton(page, 'Import 6 products');
  await expect(page.getByRole('progressbar', { name: 'Importing…' })).toBeVisible();
  await phone.capture('progress');
  await phone.setSqlFault(null);
  await expect(page.getByText('6 products imported')).toBeVisible();
  await phone.capture('done');
  await page.getByText('It is a row of totals.').hover();
  await page.mouse.wheel(0, 1000);
  await phone.capture('problems', ['narrow']);
});

test('questions about a file', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('Import', { kind: 'products' });
  await pickFile(phone, page, 'Thing,Charge\nTea,2.50');
  await expect(page.getByText('Which column has the names?')).toBeVisible();
  await phone.capture('unknown-columns');
  await pressButton(page, 'Back');
  await pickFile(phone, page, 'Name,Price\nCoffee,4.500\nSugar,1.250');
  await expect(page.getByText('What do the numbers mean?')).toBeVisible();
  await phone.capture('ambiguous-numbers', ['narrow']);
});

test('importing customers', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('Tabs', { screen: 'Contacts' });
  await expect(page.getByRole('button', { name: 'Import from a file' })).toBeVisible();
  await phone.capture('contacts-empty');
  await pressButton(page, 'Import from a file');
  await phone.setSqlFault({ type: 'block', pattern: 'from "priceLevels"' });
  await pickFile(phone, page, CUSTOMER_FILE);
  await expect(page.getByText('stock-list.csv')).toBeVisible();
  await phone.capture('preview-loading');
  await phone.setSqlFault(null);
  await expect(page.getByText('They owe you')).toBeVisible();
  await phone.capture('preview-customers');
});

test('exporting', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Export');
  await expect(page.getByText('Prices, barcodes and stock')).toBeVisible();
  await phone.capture('export', MAIN_VARIANTS);
  await phone.setSqlFault({ type: 'block', pattern: 'from "documentLines"' });
  await pressButton(page, /^Export .* documents$/);
  await expect(page.getByText('Preparing the file…')).toBeVisible();
  await phone.capture('export-progress');
});

test('staff without access', async ({ phone, page }) => {
  await phone.openEmptyShop({ role: 'staff', permissions: [] });
  await phone.navigate('Import', { kind: 'products' });
  await expect(page.getByText('Ask the owner')).toBeVisible();
  await phone.capture('locked');
});

import { expect, test } from './fixtures';
import type { JourneyPhone } from './JourneyPhone';

/** A row of server/dev/catalog/products.csv. */
const CATALOG_PRODUCT = { barcode: '4006381333931', name: 'Spring water 500 ml' };

async function scanIntoSearch({ page }: JourneyPhone, barcode: string): Promise<void> {
  await page.getByRole('searchbox').fill(barcode);
  await page.getByRole('searchbox').press('Enter');
}

async function chooseMenuAction(phone: JourneyPhone, name: string | RegExp): Promise<void> {
  await phone.pressButton('More actions');
  await phone.page.getByRole('dialog').getByRole('button', { name }).click();
}

async function sellBoltsOnAccount(phone: JourneyPhone): Promise<void> {
  const { page } = phone;
  await phone.pressButton('New Sale');
  await page.getByRole('searchbox').fill('Hex bolt M8');
  await phone.pressButton(/Add "Hex bolt M8"/);
  await phone.fillField('Unit', 'box');
  await phone.fillField('Quantity', '10');
  await phone.fillField('Price', '15');
  await phone.pressButton('Add item');
  await page.getByRole('tab', { name: 'On account' }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Acme Builders');
  await phone.pressButton(/Add "Acme Builders"/);
  await expect(page.getByText('Retail prices · nothing owed')).toBeVisible();
  await phone.pressButton('Save sale');
}

test("Stock In fills a new product from the server's catalogue", async ({ phone, page }) => {
  await phone.openNewShop();
  await phone.pressButton('Stock In');

  await scanIntoSearch(phone, CATALOG_PRODUCT.barcode);

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(CATALOG_PRODUCT.name);
  await expect(page.getByRole('textbox', { name: 'Retail price' })).toHaveValue('0.95');
  await phone.pressButton('Save product');
  await expect(page.getByRole('textbox', { name: 'Price', exact: true })).toBeVisible();
  expect(await phone.executeSql('SELECT imageFileName FROM products')).toEqual([
    { imageFileName: expect.stringMatching(/\.jpg$/) },
  ]);
});

test('a barcode that the catalogue lacks opens the blank form', async ({ phone, page }) => {
  await phone.openNewShop();
  await phone.pressButton('Stock In');

  await scanIntoSearch(phone, '6901234567890');

  await expect(page.getByText(/isn't in the catalogue/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Barcode' })).toHaveValue('6901234567890');
});

test('a wholesaler sells on account, takes a return and corrects the price', async ({
  phone,
  page,
}) => {
  await phone.openNewShop();
  await sellBoltsOnAccount(phone);
  await expect(page.getByText('Acme Builders now owes $150.00')).toBeVisible();

  await chooseMenuAction(phone, 'Return items');
  await phone.pressButton('More Hex bolt M8');
  await phone.pressButton('More Hex bolt M8');
  await phone.pressButton('Save return');
  await expect(page.getByText('Acme Builders now owes $120.00').last()).toBeVisible();
  await phone.pressButton('Done');

  await chooseMenuAction(phone, /^Correct/);
  await phone.pressButton(/^Quantity of Hex bolt M8/);
  await phone.fillField('Price', '14');
  await phone.pressButton('Done');
  await phone.pressButton('Save sale');
  await expect(page.getByText('Acme Builders now owes $112.00').last()).toBeVisible();
  await phone.pressButton('Done');

  await expect(page.getByText(/^Replaced by SO-\d{8}-002/)).toBeVisible();
});

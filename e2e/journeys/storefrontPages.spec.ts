import type { Page } from '@playwright/test';
import { API_URL } from '../support/environment';
import { buildListingEntry, openStorefront } from '../support/openStorefront';
import { StorefrontCustomer } from '../support/StorefrontCustomer';
import { expectAccessible } from '../support/webPages';
import { expect, test } from './fixtures';

const MARKUP = '<img src=x onerror=alert(1)>';

async function visitShop(page: Page, entries = [buildListingEntry('Hex bolt M8')]) {
  const shop = await openStorefront(API_URL, 'Bolt & Beam');
  await shop.uploadEntries(entries);
  await page.goto(shop.url);
  return { ...shop, customer: new StorefrontCustomer(page) };
}

test('HTML in names and notes stays text, and no page breaks its security policy', async ({
  page,
}) => {
  const consoleErrors: string[] = [];
  page.on('console', message => message.type() === 'error' && consoleErrors.push(message.text()));
  const shop = await openStorefront(API_URL, MARKUP, MARKUP);
  await shop.uploadEntries([buildListingEntry(MARKUP, { categoryName: MARKUP })]);
  const customer = new StorefrontCustomer(page);
  await page.goto(shop.url);

  await customer.addProduct(MARKUP);
  await customer.openCart();
  await customer.fillDetails({ name: MARKUP, note: MARKUP });
  await customer.placeOrder();

  await expect(page.getByRole('definition')).toHaveText([MARKUP, '202 555 0142', MARKUP]);
  await expect(page.locator('img')).toHaveCount(0);
  expect(consoleErrors).toEqual([]);
});

test('a customer orders without JavaScript', async ({ browser }) => {
  const context = await browser.newContext({ javaScriptEnabled: false });
  const { customer } = await visitShop(await context.newPage());

  await customer.addProduct('Hex bolt M8', 2);
  await customer.openCart();
  await customer.fillDetails();
  await customer.placeOrder();

  await customer.expectHeading('Order sent');
  await expect(customer.page.getByRole('listitem').last()).toHaveText(/2 × Hex bolt M8\s*\$30\.00/);
});

test('a typed quantity is ordered, and keeps the details already typed', async ({ page }) => {
  const { customer } = await visitShop(page);
  await customer.addProduct('Hex bolt M8');
  await customer.openCart();
  await customer.fillDetails();

  await page.getByLabel('Quantity of Hex bolt M8').fill('40');
  await customer.placeOrder();

  await customer.expectHeading('Order sent');
  await expect(page.getByRole('listitem').last()).toHaveText(/40 × Hex bolt M8\s*\$600\.00/);
});

test('a price change found while sending a typed quantity stops the order', async ({ page }) => {
  const entry = buildListingEntry('Hex bolt M8');
  const { api, customer, uploadEntries } = await visitShop(page, [entry]);
  await customer.addProduct('Hex bolt M8');
  await customer.openCart();
  await customer.fillDetails();
  await uploadEntries([{ ...entry, price: 1600 }]);

  await page.getByLabel('Quantity of Hex bolt M8').fill('40');
  await customer.placeOrder();

  await expect(page.getByText('Price changed from $15.00')).toBeVisible();
  expect((await api.get('/storefront/orders')).orders).toEqual([]);
});

test('a change that could not be sent is undone and reported', async ({ page, context }) => {
  const { customer } = await visitShop(page);
  await customer.addProduct('Hex bolt M8');
  await context.setOffline(true);

  await page.getByRole('button', { name: 'More Hex bolt M8' }).click();

  await expect(page.getByRole('alert')).toHaveText(/That wasn't saved/);
  await expect(page.getByLabel('Quantity of Hex bolt M8')).toHaveValue('1');
});

test('a cart whose order lost its response opens that order at the next change', async ({
  page,
  context,
}) => {
  const { customer, url } = await visitShop(page);
  await customer.addProduct('Hex bolt M8');
  await customer.openCart();
  await customer.fillDetails();
  const cookiesBeforeOrder = await context.cookies();
  await customer.placeOrder();
  await customer.expectHeading('Order sent');
  await context.addCookies(cookiesBeforeOrder);
  await page.goto(url);

  await page.getByRole('button', { name: 'More Hex bolt M8' }).click();

  await customer.expectHeading('Order sent');
});

test('a product of an appended page can be added', async ({ page }) => {
  const entries = Array.from({ length: 30 }, (_, index) => buildListingEntry(`Bolt ${index + 10}`));
  const { customer } = await visitShop(page, entries);

  await page.getByRole('link', { name: 'Show more products' }).click();
  await customer.addProduct('Bolt 39');

  await expect(page.getByRole('listitem')).toHaveCount(30);
});

test('the pages without products pass axe', async ({ page }) => {
  const { api, url } = await visitShop(page, []);

  for (const pageUrl of [url, `${url}/cart`, `${url}/orders/unknown`, `${url}-unknown`]) {
    await page.goto(pageUrl);
    await expectAccessible(page);
  }
  await api.put('/storefront', { body: { isOpen: false } });
  await page.goto(url);
  await expectAccessible(page);
});

import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import { CATALOG } from '../../dev/demo/catalog';
import { uploadImage } from '../../src/api/images';
import { getTestDatabaseUrl, PROJECT_DIRECTORY } from '../support/environment';
import { buildListingEntry, openStorefront, type ListingEntry } from '../support/openStorefront';
import { startTestServer, type TestServer } from '../support/startTestServer';
import { StorefrontCustomer } from '../support/StorefrontCustomer';
import { captureWebPage } from '../support/webPages';

const EMOJI_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@lobehub/fluent-emoji-3d/assets',
);
const HOURLY_ORDER_LIMIT = 2;

let server: TestServer;

test.describe.configure({ timeout: 300_000 });
test.beforeAll(async () => {
  process.env.HOURLY_ORDERS_PER_CLIENT = String(HOURLY_ORDER_LIMIT);
  server = await startTestServer(getTestDatabaseUrl());
});
test.afterAll(() => server.stop());

function capture(page: Page, name: string): Promise<void> {
  return captureWebPage(page, 'storefrontPages', name);
}

/** The server takes no WebP, so the browser redraws the picture as a PNG. */
async function drawPicture(page: Page, imageName: string): Promise<Uint8Array> {
  const webp = await readFile(path.join(EMOJI_DIRECTORY, `${imageName}.webp`), 'base64');
  const png = await page.evaluate(async source => {
    const image = Object.assign(new Image(), { src: source });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 400 });
    canvas.getContext('2d')?.drawImage(image, 72, 72, 256, 256);
    return canvas.toDataURL().replace(/^.*,/, '');
  }, `data:image/webp;base64,${webp}`);
  return Buffer.from(png, 'base64');
}

async function openDemoStorefront(page: Page) {
  const shop = await openStorefront(server.url, 'Harbour Street Stores', '14 Harbour Street');
  const entries: ListingEntry[] = [];
  for (const [name, categoryName, unit, price, , , imageName] of CATALOG.slice(0, 30)) {
    const imageFileName = `${randomUUID()}.png`;
    await uploadImage(shop.api, imageFileName, await drawPicture(page, imageName));
    const isSoldOut = name === 'Orange juice 1 L';
    entries.push(buildListingEntry(name, { categoryName, unit, price, imageFileName, isSoldOut }));
  }
  await shop.uploadEntries(entries);
  await page.goto(shop.url);

  function changeEntry(name: string, changes: Partial<ListingEntry>): Promise<void> {
    const matches = entries.filter(entry => entry.name === name);
    return shop.uploadEntries(matches.map(entry => ({ ...entry, ...changes })));
  }
  return { ...shop, changeEntry, customer: new StorefrontCustomer(page) };
}

test('browsing', async ({ page, context }) => {
  const { url, customer } = await openDemoStorefront(page);
  await capture(page, 'listing');
  await customer.addProduct('Baguette', 2);
  await capture(page, 'listing-with-cart');
  await page.setViewportSize({ width: 1280, height: 800 });
  await capture(page, 'listing-desktop');
  await page.setViewportSize({ width: 390, height: 844 });

  await page.getByRole('link', { name: 'Drinks' }).click();
  await page.getByText('Sold out').scrollIntoViewIfNeeded();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Add Spring water' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'category-offline');
  await context.setOffline(false);

  await page.goto(`${url}?search=anvil`);
  await capture(page, 'no-results');
});

test('ordering', async ({ page }) => {
  const { api, customer, changeEntry } = await openDemoStorefront(page);
  await customer.addProduct('Baguette', 2);
  await customer.addProduct('Avocado');
  await customer.addProduct('Coffee beans 1 kg', 3);
  await customer.openCart();
  await capture(page, 'cart');

  await customer.fillDetails({ phone: '12', note: 'I will pick it up after 5.' });
  await customer.placeOrder();
  await expect(page.getByText('Enter a full phone number')).toBeVisible();
  await capture(page, 'cart-invalid');

  await page.getByRole('textbox', { name: 'Phone' }).fill('202 555 0142');
  await changeEntry('Baguette', { price: 260 });
  await changeEntry('Avocado', { isSoldOut: true });
  await customer.placeOrder();
  await expect(page.getByText('Price changed from $2.40')).toBeVisible();
  await capture(page, 'cart-changed');

  await customer.placeOrder();
  await customer.expectHeading('Order sent');
  await capture(page, 'order-pending');
  await page.getByRole('link', { name: 'Continue shopping' }).scrollIntoViewIfNeeded();
  await capture(page, 'order-details');

  const [order] = (await api.get('/storefront/orders')).orders;
  for (const status of ['accepted', 'cancelled', 'fulfilled'] as const) {
    await api.put('/storefront/orders/{order_id}/status', {
      path: { order_id: order?.id ?? '' },
      body: { status, previousStatus: 'pending' },
    });
    await page.goto(page.url());
    await page.getByRole('banner').scrollIntoViewIfNeeded();
    await capture(page, `order-${status}`);
  }
});

test('empty, missing, rate-limited and closed', async ({ page }) => {
  const { api, url, uploadEntries } = await openStorefront(server.url, 'Bolt & Beam');
  const customer = new StorefrontCustomer(page);
  const urlsByName = {
    empty: url,
    'cart-empty': `${url}/cart`,
    'order-not-found': `${url}/orders/unknown`,
    'not-found': `${url}-unknown`,
  };
  for (const [name, pageUrl] of Object.entries(urlsByName)) {
    await page.goto(pageUrl);
    await capture(page, name);
  }

  await uploadEntries([buildListingEntry('Hex bolt M8')]);
  for (let orderIndex = 0; orderIndex <= HOURLY_ORDER_LIMIT; orderIndex++) {
    await page.goto(url);
    await customer.addProduct('Hex bolt M8');
    await customer.openCart();
    await customer.fillDetails();
    await customer.placeOrder();
    if (orderIndex < HOURLY_ORDER_LIMIT) await customer.expectHeading('Order sent');
  }
  await expect(page.getByRole('alert')).toContainText('Too many orders');
  await capture(page, 'rate-limited');

  await api.put('/storefront', { body: { isOpen: false } });
  await page.goto(url);
  await capture(page, 'closed');
});

for (const locale of ['es-MX', 'zh-CN']) {
  test(`long text and large amounts on a narrow phone in ${locale}`, async ({ browser }) => {
    const longName = 'Galvanized hexagon head structural bolt, M24 × 180, grade 10';
    const shop = await openStorefront(
      server.url,
      '老王五金 Wholesale Hardware and Building Supplies',
    );
    const entries = [
      buildListingEntry(longName, { price: 999_999_999, taxRate: 2000, unit: 'pallet of 2,000' }),
      buildListingEntry('不锈钢螺丝', { categoryName: '紧固件' }),
    ];
    await shop.uploadEntries(entries, { isTaxInclusive: false });
    const context = await browser.newContext({ locale, viewport: { width: 320, height: 640 } });
    const page = await context.newPage();
    await page.goto(shop.url);

    await page.getByRole('button', { name: longName }).click();
    await expect(page.getByRole('spinbutton')).toBeVisible();
    await capture(page, `listing-narrow-${locale}`);
    await page.goto(`${shop.url}/cart`);
    await capture(page, `cart-narrow-${locale}`);
  });
}

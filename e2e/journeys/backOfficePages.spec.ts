import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createDemoShop } from '../../dev/demo/createDemoShop';
import { uploadImage } from '../../src/api/images';
import { DEFAULT_STORE_ID } from '../../src/domain/masterRecords';
import { initializeLedger } from '../../src/services/shop/initializeLedger';
import { provisionShop } from '../simulation/provisionShop';
import { SimulatedDevice } from '../simulation/SimulatedDevice';
import { fetchSession, openPaidShop, signInThroughApi } from '../support/apiSignIn';
import { API_URL, PROJECT_DIRECTORY } from '../support/environment';
import { BackOfficeBrowser, DESKTOP_VIEWPORT, test } from './BackOfficeBrowser';
import { createEmailAddress, expect } from './fixtures';

const DEMO_ADDRESS = `maya.${createEmailAddress()}`;
const OLIVE_IMAGE_NAME = '1fad2';
const OLIVE_IMAGE_PATH = path.join(PROJECT_DIRECTORY, 'server/dev/catalog/oil.png');
const NARROW_VIEWPORT = { width: 360, height: 760 };
const TRANSLATIONS = [
  { language: 'spanish', locale: 'es-ES', liveText: 'En vivo', productsText: 'Edita cualquier' },
  { language: 'chinese', locale: 'zh-CN', liveText: '实时', productsText: '直接修改名称' },
];

// Each capture runs axe twice, on tables of 50 rows.
test.describe.configure({ timeout: 300_000 });

test.beforeAll(async () => {
  const client = await openPaidShop(API_URL, DEMO_ADDRESS);
  const device = await SimulatedDevice.open(client);
  device.ledger.actor.name = 'Maya Lindqvist';
  await initializeLedger(device.ledger, {
    name: 'Harbour Street Stores',
    address: null,
    currency: 'USD',
    storeName: 'Main store',
    cashAccountName: 'Cash',
    retailLevelName: 'Retail',
    wholesaleLevelName: 'Wholesale',
  });
  await createDemoShop(device.ledger, {
    hasOptionalFeatures: true,
    // The other products fall back to their initials.
    async writeImage(imageName, fileName) {
      if (imageName !== OLIVE_IMAGE_NAME) return;
      await uploadImage(client.api, fileName, await readFile(OLIVE_IMAGE_PATH));
    },
  });
  await device.sync();
});

test('signing in and out', async ({ computer }) => {
  const { page } = computer;
  await computer.open();
  await computer.capture('sign-in', 'Sign in to your shop');
  await page.getByLabel('Phone number or e-mail').fill('555 0100');
  await page.getByRole('button', { name: 'Send code' }).click();
  await computer.capture('sign-in-error', 'Enter a full e-mail address');

  const code = await computer.requestCode(DEMO_ADDRESS);
  await computer.capture('code', 'Enter your code');
  await computer.enterCode(code === '000000' ? '111111' : '000000');
  await computer.capture('code-error', "That code isn't right");
  await computer.enterCode(code);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading')).toHaveText('Sign in to your shop');
  await page.context().clearCookies();
  await page.getByLabel('Phone number or e-mail').fill(DEMO_ADDRESS);
  await page.getByRole('button', { name: 'Send code' }).click();
  await computer.capture('expired', 'This page had expired');
});

test('filtering and exporting documents', async ({ computer }) => {
  const { page } = computer;
  await computer.signIn(DEMO_ADDRESS);
  await computer.capture('documents', /^Live$/);
  await page.getByRole('link', { name: 'Next' }).click();
  await page.getByRole('link', { name: 'Previous' }).scrollIntoViewIfNeeded();
  await computer.capture('documents-paging', 'Previous');

  await page.getByRole('searchbox').fill('riverside cafe');
  await page.getByLabel('Type').selectOption('Receipt');
  await expect(page).toHaveURL(/\?query=riverside\+cafe&type=receipt$/);
  await computer.capture('documents-filtered', 'Clear filters');
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Export CSV' }).click();
  const csvLines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  await expect(page.getByRole('row')).toHaveCount(csvLines.length);

  await page.getByRole('searchbox').fill('zebra');
  await computer.capture('documents-no-results', 'No documents match');
  await computer.open('/documents/unknown');
  await computer.capture('not-found', "We can't find that page");
  await page.setViewportSize(NARROW_VIEWPORT);
  await computer.open();
  await computer.capture('documents-narrow', /^Live$/);
});

test('one document', async ({ computer }) => {
  const { page } = computer;
  await computer.signIn(DEMO_ADDRESS);
  const filtersByName = {
    void: 'status=void',
    order: 'type=order',
    stocktake: 'type=stocktake',
    transfer: 'type=transfer',
    'cash-count': 'type=cashCount',
    return: 'type=saleReturn',
    sale: 'type=sale&query=maria',
  };
  for (const [name, filters] of Object.entries(filtersByName)) {
    await computer.open(`/documents?${filters}`);
    await page.getByRole('row').getByRole('link').first().click();
    await computer.capture(`document-${name}`, 'History');
  }
  await page.setViewportSize(NARROW_VIEWPORT);
  await computer.capture('document-narrow', 'History');
});

test('editing products', async ({ computer }) => {
  const { page } = computer;
  const ricePrice = page.getByLabel('Retail price of Basmati rice 5 kg');
  await computer.signIn(DEMO_ADDRESS);
  await computer.open('/products');
  await computer.capture('products', 'Edit any name or price');

  await computer.open('/products?query=kg');
  await ricePrice.fill('12.345');
  await page.getByLabel('Wholesale price of Coffee beans 1 kg').fill('16');
  await computer.capture('products-edited', 'Unsaved changes');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(ricePrice).toBeFocused();
  await computer.capture('products-error', 'Use at most 2 decimals');
  await ricePrice.fill('12.35');
  await ricePrice.press('Enter');
  await computer.capture('products-saved', 'Saved 2 products');

  await page.getByRole('searchbox').fill('zebra');
  await page.getByRole('button', { name: 'Search' }).click();
  await computer.capture('products-no-results', 'No products match');
  await page.setViewportSize(NARROW_VIEWPORT);
  await computer.open('/products?query=oil');
  await expect(page.getByRole('table').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await computer.capture('products-narrow', 'Edit any name or price');
});

for (const { language, locale, liveText, productsText } of TRANSLATIONS) {
  test(`in ${language}`, async ({ browser, computer }) => {
    await computer.signIn(DEMO_ADDRESS);
    const storageState = await computer.page.context().storageState();
    const context = await browser.newContext({ locale, viewport: DESKTOP_VIEWPORT, storageState });
    const translatedComputer = new BackOfficeBrowser(await context.newPage());

    await translatedComputer.open('/documents?status=void');
    await translatedComputer.capture(`documents-${language}`, liveText);
    await translatedComputer.open('/products?query=ml');
    await translatedComputer.capture(`products-${language}`, productsText);
    await context.close();
  });
}

test('leaving unsaved edits asks first', async ({ computer }) => {
  const { page } = computer;
  await computer.signIn(DEMO_ADDRESS);
  await computer.open('/products');
  await page.getByLabel('Name of Basmati rice 5 kg').click();
  await page.keyboard.type('Best ');

  const dialogType = page.waitForEvent('dialog').then(async dialog => {
    await dialog.dismiss();
    return dialog.type();
  });
  await page.getByRole('link', { name: 'Documents' }).click();

  expect(await dialogType).toBe('beforeunload');
});

test('the arrow keys move along a column', async ({ computer }) => {
  const prices = computer.page.getByLabel(/^Retail price of/);
  await computer.signIn(DEMO_ADDRESS);
  await computer.open('/products');

  await prices.first().press('ArrowDown');

  await expect(prices.nth(1)).toBeFocused();
});

test('a dropped socket reconnects', async ({ computer }) => {
  let isServerReachable = false;
  await computer.page.routeWebSocket('**/admin/socket', async socket => {
    if (isServerReachable) socket.connectToServer();
    else await socket.close();
  });
  await computer.signIn(DEMO_ADDRESS);
  await computer.capture('documents-reconnecting', 'Reconnecting…');

  isServerReachable = true;

  await expect(computer.page.getByText(/^Live$/)).toBeVisible({ timeout: 40_000 });
});

test('an empty shop whose plan lapses', async ({ computer }) => {
  const address = createEmailAddress();
  const { shop } = await fetchSession((await openPaidShop(API_URL, address)).api);
  await computer.signIn(address);
  await computer.open('/products');
  await computer.capture('products-empty', 'No products yet');
  await computer.open();
  await computer.capture('documents-empty', /^Live$/);

  await computer.page.request.put(`${API_URL}/dev/shops/${shop.id}/plan`, {
    data: { planId: null },
  });

  await computer.capture('lapsed-plan', 'Your plan has ended');
});

test('an account without a shop, then on the free plan', async ({ computer }) => {
  const address = createEmailAddress();
  const { api } = await signInThroughApi(API_URL, address);
  await computer.signIn(address);
  await computer.capture('no-shop', 'No shop on this account');

  await api.post('/shop', {
    body: { name: 'Bolt & Beam', address: null, currency: 'USD', storeName: 'Main store' },
  });
  await computer.page.getByRole('link', { name: 'Check again' }).click();

  await computer.capture('free-plan', 'Use your phone and computer together');
});

test('staff are refused', async ({ computer }) => {
  const { staff } = await provisionShop(API_URL, randomInt(10_000));

  await computer.signIn((await fetchSession(staff.api)).user.phone ?? '');

  await computer.capture('staff', 'The back office is for owners');
});

test('a third co-owner is refused on a plan for two', async ({ computer }) => {
  const owner = await openPaidShop(API_URL, createEmailAddress());
  const { shop } = await fetchSession(owner.api);
  const phonePrefix = `+1303555${randomInt(100, 1000)}`;
  for (const phone of [`${phonePrefix}1`, `${phonePrefix}2`, `${phonePrefix}3`]) {
    const invitation = await owner.api.post('/staff/invitations', {
      body: {
        phone,
        displayName: 'Sam',
        role: 'owner',
        storeId: DEFAULT_STORE_ID,
        permissions: [],
      },
    });
    const { api } = await signInThroughApi(API_URL, phone);
    await api.post('/account/invitations/{invitation_id}/accept', {
      path: { invitation_id: invitation.id },
    });
  }
  await computer.page.request.put(`${API_URL}/dev/shops/${shop.id}/plan`, {
    data: { planId: 'tillbook.pro.small' },
  });

  await computer.signIn(`${phonePrefix}3`);

  await computer.capture('staff-limit', "The plan doesn't cover you");
});

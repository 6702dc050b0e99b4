import type { Page } from '@playwright/test';
import UPNG from 'upng-js';
import { fetchSession, grantPaidPlan, signInThroughApi } from '../support/apiSignIn';
import { API_URL } from '../support/environment';
import { StorefrontCustomer } from '../support/StorefrontCustomer';
import { expectAccessible } from '../support/webPages';
import { createEmailAddress, expect, test } from './fixtures';
import type { JourneyPhone } from './JourneyPhone';

const PICTURE_SIDE = 16;

async function addProductWithPicture(phone: JourneyPhone): Promise<void> {
  const pixels = new Uint8Array(4 * PICTURE_SIDE ** 2).fill(200);
  const picture = UPNG.encode([pixels.buffer], PICTURE_SIDE, PICTURE_SIDE, 0);
  await phone.setDeviceState({ nextImage: new Uint8Array(picture) });
  await phone.pressButton('Add a product');
  await phone.fillField('Name', 'Hex bolt M8');
  await phone.fillField('Retail price', '15');
  await phone.fillField('Opening stock', '3');
  await phone.pressButton('Add a picture');
  await phone.pressButton('Choose from library');
  await expect(phone.page.getByRole('button', { name: 'Change picture' })).toBeVisible();
  await phone.pressButton(/^Save/);
  await expect(phone.page.getByRole('button', { name: 'Change picture' })).toBeHidden();
}

/** Returns the link. */
async function publishAndOpen(phone: JourneyPhone): Promise<string> {
  const { page } = phone;
  await phone.navigate('Tabs', { screen: 'More' });
  await phone.pressButton(/Mini-shop/);
  await phone.pressButton(/^.?\s*Products.*published/);
  await page.getByRole('switch', { name: 'Hex bolt M8' }).click();
  await phone.pressButton('Back');
  await page.getByRole('switch', { name: 'Open for orders' }).click();
  const url = await page.getByText(/\/s\/bolt-beam-/).innerText();
  await phone.pressButton('Back');
  return url;
}

function reloadUntil(page: Page, url: string, assertPage: () => Promise<void>): Promise<void> {
  return expect(async () => {
    await page.goto(url);
    await assertPage();
  }).toPass({ timeout: 30_000 });
}

test('a customer orders, the owner fulfils it, stock falls and the customer sees it', async ({
  phone,
  page,
  browser,
}) => {
  await phone.openNewShop();
  await addProductWithPicture(phone);
  const url = await publishAndOpen(phone);
  const customer = new StorefrontCustomer(await (await browser.newContext()).newPage());
  await reloadUntil(customer.page, url, () =>
    expect(customer.page.locator('img')).toHaveJSProperty('naturalWidth', PICTURE_SIDE, {
      timeout: 1000,
    }),
  );

  await customer.addProduct('Hex bolt M8', 3);
  await expectAccessible(customer.page);
  await customer.openCart();
  await customer.fillDetails({ note: 'Ring twice' });
  await expectAccessible(customer.page);
  await customer.placeOrder();
  await customer.expectHeading('Order sent');
  await expectAccessible(customer.page);

  await page.getByRole('tab', { name: 'Home' }).click();
  await phone.pressButton(/\$45\.00 waiting to be accepted/);
  await phone.pressButton(/Maria Santos.*OR-\d{8}-W001/);
  await phone.pressButton('Accept order');
  await customer.expectHeading('Order accepted');
  await phone.pressButton('Fulfil as a sale');
  await phone.pressButton('Save sale');
  await expect(page.getByText('Sale saved')).toBeVisible();

  await customer.expectHeading('Order completed');
  await phone.navigate('Tabs', { screen: 'Goods' });
  await expect(page.getByRole('button', { name: /Hex bolt M8.*0 pieces/ })).toBeVisible();
  await reloadUntil(customer.page, url, () =>
    expect(customer.page.getByText('Sold out')).toBeVisible({ timeout: 1000 }),
  );
  expect((await phone.getDeviceState()).notifications).toMatchObject([
    { title: 'New online order', body: 'Maria Santos · $45.00' },
  ]);
});

test('two synced devices hold one identical copy of an order', async ({
  phone,
  secondPhone,
  browser,
}) => {
  const emailAddress = createEmailAddress();
  await phone.openNewShop(emailAddress);
  await addProductWithPicture(phone);
  const url = await publishAndOpen(phone);
  const { api } = await signInThroughApi(API_URL, emailAddress);
  await grantPaidPlan(API_URL, (await fetchSession(api)).shop.id);
  await expect.poll(() => phone.executeSql('SELECT id FROM outbox')).toEqual([]);
  await secondPhone.signIn(emailAddress);
  await secondPhone.waitUntilShopIsOpen();
  const customer = new StorefrontCustomer(await (await browser.newContext()).newPage());
  await customer.page.goto(url);

  await customer.addProduct('Hex bolt M8');
  await customer.openCart();
  await customer.fillDetails();
  await customer.placeOrder();

  for (const device of [phone, secondPhone]) {
    await expect.poll(async () => (await device.getDeviceState()).notifications).toHaveLength(1);
    await expect.poll(() => device.executeSql('SELECT id FROM outbox')).toEqual([]);
  }
  const selectLines = 'SELECT * FROM documents JOIN documentLines ON documentId = id';
  const lines = await phone.executeSql(selectLines);
  expect(lines).toMatchObject([{ source: 'online', total: 1500 }]);
  expect(await secondPhone.executeSql(selectLines)).toEqual(lines);
  expect((await api.get('/sync/pull', { query: { since: 0 } })).documents).toHaveLength(1);
});

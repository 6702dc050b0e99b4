import UPNG from 'upng-js';
import { grantPaidPlan } from '../support/apiSignIn';
import { API_URL } from '../support/environment';
import { createEmailAddress, expect, test } from './fixtures';
import type { JourneyPhone } from './JourneyPhone';

/** Opens a shop on `phone`, upgrades it and signs the same owner in on `secondPhone`. */
async function openSharedShop(phone: JourneyPhone, secondPhone: JourneyPhone): Promise<void> {
  const emailAddress = createEmailAddress();
  const shopResponse = phone.page.waitForResponse(
    response => response.url() === `${API_URL}/shop` && response.request().method() === 'POST',
  );
  await phone.openNewShop(emailAddress);
  await grantPaidPlan(API_URL, (await (await shopResponse).json()).shop.id);
  await expect(phone.page.getByText(/Synced$/)).toBeVisible();

  await secondPhone.signIn(emailAddress);
  await expect(secondPhone.page.getByText(/Synced$/)).toBeVisible();
}

function expectTodaysSales({ page }: JourneyPhone, amount: string): Promise<void> {
  return expect(page.getByRole('button', { name: /Today's sales/i })).toContainText(amount);
}

test('a sale on one device appears on the other', async ({ phone, secondPhone }) => {
  await openSharedShop(phone, secondPhone);

  await secondPhone.sellNewItem('Hex bolt M8', '15');

  await expectTodaysSales(phone, '$15.00');
  await expect(phone.page.getByRole('button', { name: /SO-\d{8}-B001/ })).toBeVisible();
});

test('sales made while one device is cut off reach both', async ({ phone, secondPhone }) => {
  await openSharedShop(phone, secondPhone);
  await secondPhone.disconnectApi();
  await secondPhone.sellNewItem('Hex bolt M8', '15');
  await phone.sellNewItem('Wing nut', '4');
  await expect(secondPhone.page.getByText(/Offline · 2 waiting$/)).toBeVisible();

  await secondPhone.reconnectApi();
  await secondPhone.restart();

  await expectTodaysSales(phone, '$19.00');
  await expectTodaysSales(secondPhone, '$19.00');
});

test("a product's picture reaches the other device", async ({ phone, secondPhone }) => {
  const picture = new Uint8Array(
    UPNG.encode([new Uint8Array(4 * 16 * 16).fill(200).buffer], 16, 16, 0),
  );
  await openSharedShop(phone, secondPhone);
  await secondPhone.page.getByRole('tab', { name: 'Goods' }).click();

  await phone.setDeviceState({ nextImage: picture });
  await phone.pressButton('Add a product');
  await phone.fillField('Name', 'Hex bolt M8');
  await phone.pressButton('Add a picture');
  await phone.pressButton('Choose from library');
  await expect(phone.page.getByRole('button', { name: 'Change picture' })).toBeVisible();
  await phone.pressButton(/^Save/);

  const row = secondPhone.page.getByRole('button', { name: /Hex bolt M8/ });
  await expect(row.locator('img')).toHaveAttribute(
    'src',
    `data:image/png;base64,${Buffer.from(picture).toString('base64')}`,
  );
});

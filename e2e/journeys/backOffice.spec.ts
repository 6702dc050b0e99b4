import { grantPaidPlan } from '../support/apiSignIn';
import { API_URL } from '../support/environment';
import { type BackOfficeBrowser, test } from './BackOfficeBrowser';
import { createEmailAddress, expect } from './fixtures';
import type { JourneyPhone } from './JourneyPhone';

/** Opens a shop on `phone`, upgrades it and signs the same owner in on `computer`. */
async function openSharedShop(phone: JourneyPhone, computer: BackOfficeBrowser): Promise<void> {
  const emailAddress = createEmailAddress();
  const shopResponse = phone.page.waitForResponse(
    response => response.url() === `${API_URL}/shop` && response.request().method() === 'POST',
  );
  await phone.openNewShop(emailAddress);
  await grantPaidPlan(API_URL, (await (await shopResponse).json()).shop.id);
  await expect(phone.page.getByText(/Synced$/)).toBeVisible();
  await computer.signIn(emailAddress);
  await expect(computer.page.getByText('Live', { exact: true })).toBeVisible();
}

async function sellNewItem(phone: JourneyPhone, name: string, price: string): Promise<void> {
  await phone.pressButton('New Sale');
  await phone.page.getByRole('searchbox').fill(name);
  await phone.page.getByRole('button', { name: `Add "${name}"` }).click();
  await phone.fillField('Price', price);
  await phone.pressButton('Add item');
  await phone.pressButton('Save sale');
  await expect(phone.page.getByText('Sale saved')).toBeVisible();
  await phone.pressButton('Close');
}

test('a sale on the phone appears in the open back office', async ({ phone, computer }) => {
  await openSharedShop(phone, computer);

  await sellNewItem(phone, 'Hex bolt M8', '15');

  await expect(computer.page.getByRole('row', { name: /SO-\d{8}-001/ })).toContainText('$15.00');
});

test('a price changed in the back office shows on the phone', async ({ phone, computer }) => {
  const { page } = computer;
  await openSharedShop(phone, computer);
  await sellNewItem(phone, 'Hex bolt M8', '15');
  await phone.page.getByRole('tab', { name: 'Goods' }).click();
  await expect(page.getByRole('row', { name: /SO-/ })).toBeVisible();

  await page.getByRole('link', { name: 'Products' }).click();
  await page.getByLabel('Retail price of Hex bolt M8').fill('17.5');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(phone.page.getByRole('button', { name: /Hex bolt M8/ })).toContainText('$17.50');
});

test('HTML in a name stays text', async ({ phone, computer }) => {
  const { page } = computer;
  const name = '<b id=injected>Bolt</b>';
  await openSharedShop(phone, computer);
  await sellNewItem(phone, name, '15');

  await page.getByRole('link', { name: /SO-/ }).click();
  await expect(page.getByRole('rowheader')).toHaveText(name);
  await page.getByRole('link', { name: 'Products' }).click();
  await expect(page.getByLabel(`Name of ${name}`)).toHaveValue(name);
});

import { expect, test } from './fixtures';
import { createPhoneNumber, type JourneyPhone } from './JourneyPhone';

async function addProduct(phone: JourneyPhone): Promise<void> {
  await phone.pressButton('Add a product');
  await phone.fillField('Name', 'Hex bolt M8');
  await phone.fillField('Retail price', '15');
  await phone.fillField('Opening stock', '6');
  await phone.fillField('Safe minimum', '5');
  await phone.pressButton(/^Save/);
  await expect(phone.page.getByRole('textbox', { name: 'Safe minimum' })).toBeHidden();
}

async function sellOneBolt(phone: JourneyPhone): Promise<void> {
  await phone.navigate('DocumentEditor', { type: 'sale' });
  await phone.page.getByRole('searchbox').fill('bolt');
  await phone.pressButton(/Hex bolt M8/);
  await phone.pressButton('Save sale');
  await expect(phone.page.getByText('Sale saved')).toBeVisible();
  await phone.pressButton('Close');
}

/** Tries to invite on the free plan, subscribes on the screen that this opens, and invites. */
async function upgradeAndInvite(owner: JourneyPhone, phoneNumber: string): Promise<void> {
  await owner.navigate('StaffAndStores');
  await owner.pressButton('Invite staff');
  await owner.pressButton('Subscribe for $9.99 a month');
  await expect(owner.page.getByText(/^Your plan is active/)).toBeVisible();
  await owner.pressButton('Done');

  await owner.pressButton('Invite staff');
  await owner.fillField('Name', 'Sam Lee');
  await owner.fillField('Phone number', phoneNumber);
  await owner.pressButton('Send invitation');
  await expect(owner.page.getByText('Invited', { exact: true })).toBeVisible();
}

async function addStaffMember(owner: JourneyPhone, staff: JourneyPhone): Promise<void> {
  const phoneNumber = createPhoneNumber();
  await upgradeAndInvite(owner, phoneNumber);
  await staff.signIn(phoneNumber);
  await staff.pressButton('Join Bolt & Beam');
  await expect(staff.page.getByText(/Synced$/)).toBeVisible();
  await expect(owner.page.getByText('Invited', { exact: true })).toBeHidden();
}

async function listNotificationTitles(phone: JourneyPhone): Promise<string[]> {
  return (await phone.getDeviceState()).notifications.map(({ title }) => title);
}

test("after an upgrade, staff get the history, and their sales notify the owner's phone once", async ({
  phone: owner,
  secondPhone: staff,
}) => {
  await owner.openNewShop();
  await addProduct(owner);
  await sellOneBolt(owner);
  await addStaffMember(owner, staff);
  await owner.pressButton('Back');
  await expect(staff.page.getByRole('button', { name: /SO-\d{8}-001/ })).toBeVisible();
  expect(await listNotificationTitles(owner)).toEqual([]);

  await sellOneBolt(staff);
  await expect.poll(() => listNotificationTitles(owner)).toEqual(['Hex bolt M8 is running low']);
  await sellOneBolt(staff);

  await expect(owner.page.getByRole('button', { name: /SO-\d{8}-B002/ })).toBeVisible();
  expect(await listNotificationTitles(owner)).toEqual(['Hex bolt M8 is running low']);
  expect(await listNotificationTitles(staff)).toEqual([]);
});

test('a revoked device is signed out at once', async ({ phone: owner, secondPhone: staff }) => {
  await owner.openNewShop();
  await addStaffMember(owner, staff);

  await owner.page.getByRole('tab', { name: 'Devices' }).click();
  await owner.pressButton(/^Revoke /);
  await owner.pressButton('Revoke device');

  await expect(staff.page.getByText('The owner signed this device out.')).toBeVisible();
});

test('a deleted shop is gone at the next sign-in, and its staff lose it', async ({
  phone: owner,
  secondPhone: staff,
}) => {
  const ownerNumber = createPhoneNumber();
  await owner.openNewShop(ownerNumber);
  await addStaffMember(owner, staff);

  await owner.navigate('DeleteAccount');
  await owner.pressButton('Delete account and shop');
  await owner.fillField("Type the shop's name to confirm", 'Bolt & Beam');
  await owner.pressButton('Delete for good');
  await expect(owner.page.getByText('Your account was deleted')).toBeVisible();
  await owner.signIn(ownerNumber);

  await expect(owner.page.getByRole('button', { name: 'Open my shop' })).toBeVisible();
  await expect(staff.page.getByRole('tab', { name: 'Home' })).toBeHidden();
});

test("a clerk's offline sale in the second store lowers only that store's stock", async ({
  phone: owner,
  secondPhone: staff,
}) => {
  const phoneNumber = createPhoneNumber();
  await owner.openNewShop();
  await addProduct(owner);
  await owner.navigate('StaffAndStores', { tab: 'stores' });
  await owner.pressButton('Add store');
  await owner.pressButton('Subscribe for $24.99 a month');
  await owner.pressButton('Done');
  await owner.pressButton('Add store');
  await owner.fillField('Store name', 'Depot');
  await owner.page.getByRole('textbox', { name: 'Store name' }).press('Enter');
  await owner.page.getByRole('tab', { name: 'Staff' }).click();
  await owner.pressButton('Invite staff');
  await owner.fillField('Name', 'Sam Lee');
  await owner.fillField('Phone number', phoneNumber);
  await owner.pressButton('Works in: Main store');
  await owner.page.getByRole('radio', { name: /Depot/ }).click();
  await owner.pressButton('Send invitation');
  await expect(owner.page.getByText('Invited', { exact: true })).toBeVisible();
  await staff.signIn(phoneNumber);
  await staff.pressButton('Join Bolt & Beam');
  await expect(staff.page.getByText('Depot · Synced')).toBeVisible();

  await staff.disconnectApi();
  await sellOneBolt(staff);
  await staff.reconnectApi();
  await staff.restart();

  await owner.navigate('Tabs', { screen: 'Home' });
  await expect(owner.page.getByRole('button', { name: /SO-\d{8}-B001/ })).toBeVisible();
  await owner.page.getByRole('tab', { name: 'Goods' }).click();
  await expect(owner.page.getByRole('button', { name: /Hex bolt M8.*6 pieces/ })).toBeVisible();
  await staff.page.getByRole('tab', { name: 'Goods' }).click();
  await expect(staff.page.getByRole('button', { name: /Hex bolt M8.*−1 piece/ })).toBeVisible();
});

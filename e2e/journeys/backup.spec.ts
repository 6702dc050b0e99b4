import { API_URL } from '../support/environment';
import { createEmailAddress, expect, test } from './fixtures';

test('a backup restored on a second phone reaches a third after an upgrade', async ({
  phone,
  secondPhone,
}) => {
  const emailAddress = createEmailAddress();
  await phone.openNewShop(emailAddress);
  await phone.sellNewItem('Hex bolt M8', '15');
  await phone.navigate('Backup');
  await phone.pressButton('Save a backup');
  await expect(phone.page.getByText('Backup saved')).toBeVisible();
  const [backupFile] = (await phone.getDeviceState()).shares[0]?.files ?? [];

  await secondPhone.signIn(emailAddress);
  await secondPhone.setDeviceState({ nextFile: backupFile });
  await secondPhone.pressButton('Restore a backup');
  await secondPhone.pressButton('Restore this backup');
  await secondPhone.waitUntilShopIsOpen();
  await secondPhone.navigate('Subscription');
  // The first phone is lost, so everything that the server gets comes from the restore.
  await phone.launch({ apiUrl: API_URL, shouldReset: true });
  await secondPhone.pressButton(/^Subscribe for/);
  await secondPhone.pressButton('Done');
  await expect(secondPhone.page.getByText(/Synced$/)).toBeVisible();
  await phone.signIn(emailAddress);

  await expect(phone.page.getByRole('button', { name: /Today's sales/i })).toContainText('$15.00');
});

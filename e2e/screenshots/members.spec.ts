import { expect, MAIN_VARIANTS, test } from './fixtures';

test('members', async ({ phone, page }) => {
  await phone.openDemoShop();
  const overdrawnId = await phone.findRecordId('members', 'Tom Becker');
  await phone.executeSql(`REPLACE INTO memberBalances VALUES ('${overdrawnId}', -2500, 75)`);
  await phone.navigate('Members');
  await phone.capture('list', MAIN_VARIANTS);
  await page.getByRole('button', { name: /Maria Santos/ }).click();
  await phone.capture('detail', MAIN_VARIANTS);
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Card number', { exact: true }).fill('000129');
  await page.getByRole('button', { name: 'Save member' }).click();
  await expect(page.getByText(/already has this number/)).toBeVisible();
  await phone.capture('form', ['narrow']);

  await phone.navigate('MemberDetail', { memberId: overdrawnId });
  await phone.capture('overdrawn');
  await page.getByRole('button', { name: 'Top up' }).click();
  await phone.capture('topUp');
});

test('no members', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('Members');
  await expect(page.getByText('No members yet')).toBeVisible();
  await phone.capture('empty');
  await phone.setSqlFault({ type: 'fail', pattern: 'from "members"' });
  await page.getByRole('searchbox').fill('Maria');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('error');

  await phone.setSqlFault(null);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No results')).toBeVisible();
  await phone.capture('noResults');
});

import { expect, MAIN_VARIANTS, test } from './fixtures';

test('shop details', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('ShopDetails');
  await page.getByRole('switch', { name: 'Charge tax' }).click();
  await page.getByLabel('Default tax rate').fill('20');
  await phone.capture('shop-details', MAIN_VARIANTS);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await phone.capture('unsaved-changes');
});

test('preferences', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('Preferences');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeVisible();
  await phone.capture('preferences', MAIN_VARIANTS);
});

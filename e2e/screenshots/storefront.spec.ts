import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../support/environment';
import { expect, MAIN_VARIANTS, test } from './fixtures';

test('mini-shop settings and products', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('StorefrontSettings');
  await page.getByRole('switch', { name: 'Open for orders' }).click();
  await expect(page.getByText(/^24 of \d+ published/)).toBeVisible();
  await expect(page.getByText('Updating')).toBeHidden();
  await phone.capture('settings', [...MAIN_VARIANTS, 'chinese']);

  await page.getByRole('button', { name: /24 of \d+ published/ }).click();
  await expect(page.getByRole('switch', { name: 'Avocado' })).toBeVisible();
  await phone.capture('products', MAIN_VARIANTS);

  await page.getByRole('button', { name: 'Drinks' }).click();
  await expect(page.getByText(/^Drinks ·/)).toBeVisible();
  await page.getByRole('button', { name: 'Publish all', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await phone.capture('products-category');

  await page.getByRole('searchbox').fill('anvil');
  await expect(page.getByText('No results')).toBeVisible();
  await phone.capture('products-no-results');
});

test('a new mini-shop', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('StorefrontSettings');
  await expect(page.getByRole('button', { name: 'Pick products' })).toBeVisible();
  await phone.capture('settings-new', ['narrow']);

  await page.getByRole('button', { name: 'Share QR' }).click();
  await expect.poll(async () => (await phone.getDeviceState()).shares).toHaveLength(1);
  const [poster] = (await phone.getDeviceState()).shares.flatMap(share => share.files);
  await writeFile(
    path.join(PROJECT_DIRECTORY, 'screenshots/storefront/poster.png'),
    poster?.bytes ?? '',
  );

  await page.getByRole('button', { name: 'Pick products' }).click();
  await expect(page.getByText('No products yet')).toBeVisible();
  await phone.capture('products-empty');
});

test('offline, and a listing from another phone', async ({ phone, page }) => {
  await phone.openDemoShop({ deviceState: { isOnline: false } });
  await phone.navigate('StorefrontSettings');
  await expect(page.getByText("Can't reach your mini-shop")).toBeVisible();
  await phone.capture('settings-offline');

  await phone.setDeviceState({ isOnline: true });
  await expect(page.getByRole('switch', { name: 'Open for orders' })).toBeVisible();
  await expect(page.getByText('Updating')).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await phone.executeSql('DELETE FROM uploadedListingEntries');
  await phone.executeSql('UPDATE products SET isPublishedOnline = 0');
  await phone.navigate('StorefrontSettings');
  await expect(page.getByText('Set up on another phone')).toBeVisible();
  await phone.capture('settings-other-phone');

  await page.getByRole('button', { name: 'Replace' }).click();
  await expect(page.getByRole('button', { name: 'Replace products' })).toBeVisible();
  await phone.capture('settings-replace');
});

test('staff without the settings permission', async ({ phone, page }) => {
  await phone.openEmptyShop({ plan: 'pro', role: 'staff', permissions: [] });
  await phone.navigate('StorefrontSettings');
  await expect(page.getByText('Ask the owner')).toBeVisible();
  await phone.capture('settings-locked');
});

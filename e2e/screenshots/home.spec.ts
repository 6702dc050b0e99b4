import { getCatalogBarcode } from '../../dev/demo/catalog';
import { expect, MAIN_VARIANTS, test } from './fixtures';

test('new shop', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await expect(page.getByText('Your shop is ready')).toBeVisible();
  await phone.capture('empty', MAIN_VARIANTS);
});

test('trading shop', async ({ phone, page }) => {
  await phone.openDemoShop();
  await expect(page.getByText("Today's sales")).toBeVisible();
  await phone.capture('home', [...MAIN_VARIANTS, 'chinese']);

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Preferences')).toBeVisible();
  await phone.capture('more', MAIN_VARIANTS);
});

test('staff', async ({ phone, page }) => {
  await phone.openDemoShop({ plan: 'pro', role: 'staff', permissions: [] });
  await expect(page.getByText('Needs attention')).toBeVisible();
  await phone.capture('staff');
});

test('search', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Search');
  await expect(page.getByText('Find anything')).toBeVisible();
  await phone.capture('search-prompt');

  await page.getByRole('searchbox').fill('ri');
  await expect(page.getByText('Basmati rice 5 kg')).toBeVisible();
  await phone.capture('search-results', ['narrow']);

  await page.getByRole('searchbox').fill(getCatalogBarcode(0));
  await expect(page.getByText(/in stock/)).toBeVisible();
  await phone.capture('search-price-check');

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText('No results')).toBeVisible();
  await phone.capture('search-no-results');
});

test('loading and error', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Search');
  await phone.setSqlFault({ type: 'fail', pattern: 'from "products"' });
  await page.getByRole('searchbox').fill('rice');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('search-error');

  await phone.setSqlFault({ type: 'block', pattern: 'from "products"' });
  await page.getByRole('searchbox').fill('tea');
  await phone.capture('search-loading');
});

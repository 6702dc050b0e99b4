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

  await page.getByRole('tab', { name: 'More' }).click();
  await phone.capture('more-staff');
});

test('two stores, offline', async ({ phone, page }) => {
  await phone.openDemoShop({
    plan: 'pro',
    hasOptionalFeatures: true,
    deviceState: { isOnline: false },
  });
  await expect(page.getByText(/^Main store · \d+ sales/)).toBeVisible();
  await phone.capture('offline', ['narrow', 'spanish']);
});

test('Home while loading and after an error', async ({ phone, page }) => {
  await phone.openDemoShop();
  async function remountHome(type: 'fail' | 'block') {
    await page.evaluate(() => window.phone.navigation.resetRoot({ routes: [{ name: 'Search' }] }));
    await expect(page.getByText('Find anything')).toBeVisible();
    await phone.setSqlFault({ type, pattern: 'from "dailyTotals"' });
    await page.evaluate(() => window.phone.navigation.resetRoot({ routes: [{ name: 'Tabs' }] }));
  }

  await remountHome('fail');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Checkout' })).toBeVisible();
  await phone.capture('error');

  await remountHome('block');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.capture('loading');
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

test('search while loading and after an error', async ({ phone, page }) => {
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

import { expect, MAIN_VARIANTS, test } from './fixtures';

test('goods list', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Tabs', { screen: 'Goods' });
  await expect(page.getByRole('button', { name: /Basmati rice/ })).toBeVisible();
  await phone.capture('list', MAIN_VARIANTS);

  await page.getByRole('button', { name: /^Alerts \d/ }).click();
  await phone.capture('list-alerts');
  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText('No results')).toBeVisible();
  await phone.capture('no-results');

  for (const [name, button] of [
    ['sort', 'Sort'],
    ['menu', 'More actions'],
    ['scanner', 'Scan barcode'],
  ] as const) {
    await page.getByRole('button', { name: button }).click();
    await phone.capture(name);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await phone.navigate('Categories');
  await expect(page.getByRole('heading', { name: 'Categories' })).toBeVisible();
  await phone.capture('categories');
});

test('goods states', async ({ phone, page }) => {
  await phone.openEmptyShop({
    deviceState: {
      permissions: { camera: 'blocked', bluetooth: 'granted', notifications: 'granted' },
    },
  });
  await phone.navigate('Tabs', { screen: 'Goods' });
  await expect(page.getByText('No products yet')).toBeVisible();
  await phone.capture('empty');

  await page.getByRole('button', { name: 'Scan barcode' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await phone.capture('camera-denied');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Add a product' }).click();
  await page.getByLabel('Retail price').fill('1.234');
  await page.getByRole('button', { name: 'Save product' }).click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await phone.capture('form-errors');
  await page.getByRole('button', { name: /^Packs and tax/ }).scrollIntoViewIfNeeded();
  await phone.capture('form-options');

  await phone.setSqlFault({ type: 'fail', pattern: 'from "products"' });
  await phone.navigate('ProductDetail', { productId: 'missing' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('error');

  await phone.setSqlFault({ type: 'block', pattern: 'from "stockLevels"' });
  await phone.navigate('Alerts');
  await phone.capture('loading');
});

test('product', async ({ phone, page }) => {
  await phone.openDemoShop({ plan: 'pro', hasOptionalFeatures: true });
  await phone.navigate('ProductDetail', {
    productId: await phone.findRecordId('products', 'Orange juice 1 L'),
  });
  await expect(page.getByText('Average cost')).toBeVisible();
  await phone.capture('detail', MAIN_VARIANTS);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Archive' }).click();
  await phone.capture('archive');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Edit product' }).click();
  await expect(page.getByRole('button', { name: 'Save product' })).toBeVisible();
  await phone.capture('form', MAIN_VARIANTS);
  await page.getByLabel('Safe minimum').scrollIntoViewIfNeeded();
  await phone.capture('form-prices', ['narrow']);
  await page.getByRole('button', { name: 'Add a pack' }).click();
  await page.getByRole('button', { name: 'Add a pack' }).scrollIntoViewIfNeeded();
  await phone.capture('form-packs', ['narrow']);
});

test('long names and large figures', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('ProductForm');
  await page
    .getByLabel('Name', { exact: true })
    .fill('Stainless steel countersunk self-tapping screw 不锈钢沉头自攻螺丝 M4');
  for (const label of ['Retail price', 'Purchase price'])
    await page.getByLabel(label).fill('9,999,999.99');
  await page.getByLabel('Opening stock').fill('999.999');
  await page.getByLabel('Safe maximum').fill('10');
  await page.getByRole('button', { name: 'Save product' }).click();
  await phone.navigate('Tabs', { screen: 'Goods' });
  await expect(page.getByText(/M4 saved$/)).toBeHidden();
  await phone.capture('long-list', ['narrow', 'chinese']);

  await page.getByRole('button', { name: /Stainless/ }).click();
  await phone.capture('long-detail', ['narrow']);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await phone.capture('delete', ['narrow']);
});

test('product as staff', async ({ phone, page }) => {
  await phone.openDemoShop({ plan: 'pro', role: 'staff', permissions: [] });
  await phone.navigate('ProductForm', {
    productId: await phone.findRecordId('products', 'Orange juice 1 L'),
  });
  await expect(page.getByText(/can change prices/)).toBeVisible();
  await phone.capture('form-staff');
  await phone.navigate('PriceLevels');
  await phone.capture('locked');
});

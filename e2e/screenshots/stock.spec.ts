import { expect, MAIN_VARIANTS, test } from './fixtures';

test('stocktake', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Stocktake');
  await page.getByRole('button', { name: /Basmati rice/ }).click();
  await phone.capture('count-sheet');
  await page.getByRole('button', { name: 'Close' }).last().click();

  for (const [name, quantity] of [
    ['Basmati rice', '40'],
    ['Olive oil', '10'],
    ['Coffee beans', '4'],
    ['Free-range eggs', '3'],
  ] as const) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('button', { name }).first().click();
    await page.getByLabel('Counted quantity').fill(quantity);
    await page.getByRole('button', { name: 'Done' }).click();
  }
  await page.getByRole('button', { name: 'Clear search' }).click();
  await phone.capture('stocktake', MAIN_VARIANTS);

  await page.getByRole('tab', { name: 'Counted 4' }).click();
  await page.getByRole('button', { name: 'Scan barcode' }).click();
  await phone.capture('stocktake-camera');

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Differences')).toBeVisible();
  await phone.capture('review', MAIN_VARIANTS);
});

test('alerts and history', async ({ phone, page }) => {
  await phone.openDemoShop({
    deviceState: {
      permissions: { camera: 'granted', bluetooth: 'granted', notifications: 'blocked' },
    },
  });
  await phone.navigate('Alerts');
  await expect(page.getByRole('heading', { name: 'Running low' })).toBeVisible();
  await phone.capture('alerts', MAIN_VARIANTS);

  await phone.navigate('StockHistory', {
    productId: await phone.findRecordId('products', 'Coffee beans 1 kg'),
  });
  await expect(page.getByRole('button', { name: /SO-.*Stock/ }).first()).toBeVisible();
  await phone.capture('history', MAIN_VARIANTS);

  await phone.navigate('DuplicateBarcodes');
  await phone.capture('duplicates-empty');
});

test('movements and price levels', async ({ phone, page }) => {
  await phone.openDemoShop({ plan: 'pro', hasOptionalFeatures: true });
  await phone.navigate('PriceLevels');
  await phone.capture('price-levels');
  await page.getByRole('button', { name: /^Wholesale/ }).click();
  await phone.capture('price-level', ['narrow']);

  await phone.navigate('WriteOff');
  await phone.capture('write-off');

  await phone.navigate('StockTransfer');
  for (const name of ['Olive oil', 'Paper cups']) {
    await page.getByRole('searchbox').last().fill(name);
    await page.getByRole('button', { name }).last().click();
  }
  await phone.capture('transfer', MAIN_VARIANTS);
});

test('duplicate barcodes', async ({ phone, page }) => {
  await phone.openDemoShop();
  // Only a sync can produce a duplicate, so its rows are written directly.
  await phone.executeSql(
    "UPDATE products SET barcode = '4471', barcodeKey = '4471' WHERE name LIKE '% juice %'",
  );
  await phone.executeSql("INSERT INTO duplicateBarcodes VALUES ('4471')");
  await phone.navigate('DuplicateBarcodes');
  await expect(page.getByRole('heading', { name: '4471' })).toBeVisible();
  await phone.capture('duplicates');
});

test('empty shop', async ({ phone }) => {
  await phone.openEmptyShop();
  await phone.navigate('Stocktake');
  await phone.capture('stocktake-empty');
  await phone.navigate('Alerts');
  await phone.capture('alerts-empty');
  await phone.navigate('StockTransfer');
  await phone.capture('transfer-one-store');
});

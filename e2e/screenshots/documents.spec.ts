import type { Page } from '@playwright/test';
import { expect, MAIN_VARIANTS, test } from './fixtures';
import type { ScreenshotPhone } from './ScreenshotPhone';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last();
}

/** Opens the latest document that meets the SQL `condition`. */
async function openDocument(phone: ScreenshotPhone, page: Page, condition: string) {
  const [row] = await phone.executeSql(
    `SELECT id, number FROM documents WHERE ${condition} ORDER BY ledgerTime DESC LIMIT 1`,
  );
  await phone.navigate('DocumentDetail', { documentId: String(row?.id) });
  await expect(page.getByRole('heading', { name: String(row?.number) })).toBeVisible();
}

test('documents tab', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Tabs', { screen: 'Documents' });
  await expect(page.getByText(/^Sales \$/).first()).toBeVisible();
  await phone.capture('list', MAIN_VARIANTS);

  await getButton(page, 'New document').click();
  await phone.capture('new');
  await getButton(page, 'Close').click();

  await getButton(page, 'Filter').click();
  await getButton(page, 'Unpaid').click();
  await phone.capture('filter', ['narrow']);
  await getButton(page, 'Done').click();
  await phone.capture('unpaid');

  await page.getByRole('searchbox', { name: 'Number, name or note' }).fill('zzz');
  await expect(page.getByText('No results')).toBeVisible();
  await phone.capture('no-results');
});

test('empty, loading and error states', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('Tabs', { screen: 'Documents' });
  await expect(page.getByText('No documents yet')).toBeVisible();
  await phone.capture('empty');

  await phone.navigate('DocumentConflicts');
  await expect(page.getByText('Nothing to sort out')).toBeVisible();
  await phone.capture('no-conflicts');

  await phone.setSqlFault({ type: 'fail', pattern: 'FROM documents' });
  await phone.navigate('Orders');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await phone.capture('error');

  await phone.setSqlFault({ type: 'block', pattern: 'FROM documents' });
  await phone.navigate('DocumentList', { filter: {} });
  await phone.capture('loading');
});

test('a sale, its void and its return', async ({ phone, page }) => {
  await phone.openDemoShop({ hasOptionalFeatures: true });
  await openDocument(phone, page, "type = 'sale' AND id IN (SELECT id FROM openItems)");
  await phone.capture('sale', MAIN_VARIANTS);

  await getButton(page, 'More actions').click();
  await phone.capture('menu');
  await getButton(page, /Void$/).click();
  await expect(page.getByText(/^Stock of/).first()).toBeVisible();
  await phone.capture('void', ['narrow']);
  await getButton(page, 'Cancel').click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Return items').click();
  await getButton(page, 'Everything').click();
  await phone.capture('return', ['narrow']);
  await getButton(page, 'Save return').click();
  await expect(page.getByText('Return saved')).toBeVisible();
  await getButton(page, 'Done').click();

  await getButton(page, 'More actions').click();
  await getButton(page, /Correct/).click();
  await expect(page.getByText(/^Saving voids/)).toBeVisible();
  await phone.capture('correct');
  await getButton(page, 'Save sale').click();
  await getButton(page, 'Done').click();
  await expect(page.getByText(/^Voided by/)).toBeVisible();
  await phone.capture('voided');
});

test('other document types and orders', async ({ phone, page }) => {
  await phone.openDemoShop({ hasOptionalFeatures: true });
  for (const type of ['purchase', 'stocktake', 'receipt', 'expense', 'transfer', 'writeOff']) {
    await openDocument(phone, page, `type = '${type}'`);
    await phone.capture(type);
  }
  await phone.navigate('Orders');
  await expect(getButton(page, /Pending/)).toBeVisible();
  await phone.capture('orders', ['narrow']);
  await getButton(page, /Pending/).click();
  await expect(getButton(page, 'Accept order')).toBeVisible();
  await phone.capture('order');
});

test('correcting a stocktake', async ({ phone, page }) => {
  await phone.openDemoShop({ hasOptionalFeatures: true });
  await openDocument(phone, page, "type = 'stocktake'");
  await getButton(page, 'More actions').click();
  await getButton(page, /Correct/).click();
  await page
    .getByRole('button', { name: /^Quantity of/ })
    .nth(1)
    .click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await phone.capture('correct-stocktake', ['narrow', 'spanish']);
});

test("a return of another store's sale", async ({ phone, page }) => {
  await phone.openDemoShop({ hasOptionalFeatures: true });
  await openDocument(
    phone,
    page,
    "type = 'sale' AND storeId IN (SELECT id FROM stores WHERE NOT isDefault)",
  );
  await getButton(page, 'More actions').click();
  await getButton(page, 'Return items').click();
  await getButton(page, 'Everything').click();
  await expect(getButton(page, /^Store: /)).toBeVisible();
  await phone.capture('return-other-store', ['narrow']);
});

test('a 1,114-line invoice saves, opens and scrolls', async ({ phone, page }) => {
  await phone.openDemoShop({ hasOptionalFeatures: true });
  const products = await phone.executeSql('SELECT id FROM products WHERE retailPrice IS NOT NULL');
  const lines = Array.from({ length: 1113 }, (_, index) => ({
    productId: String(products[index % products.length]?.id),
    quantity: (index + 1) * 1000,
  }));
  await phone.navigate('DocumentEditor', { type: 'sale', lines });
  const searchField = page.getByRole('searchbox', { name: 'Search or type a new item' });
  await searchField.fill('Postage');
  await searchField.press('Enter');
  await page.getByRole('textbox', { name: 'Price' }).fill('18');
  await getButton(page, 'Add item').click();
  await expect(page.getByText('1,114 items')).toBeVisible();
  await expect(getButton(page, 'More Postage')).toBeInViewport();
  await phone.capture('long-draft');

  await getButton(page, 'Save sale').click();
  await expect(page.getByText('Sale saved')).toBeVisible();
  await page.getByText(/^1 × /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('1 × Postage')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await phone.capture('long-invoice');
});

test('an order fulfilled twice', async ({ phone, page }) => {
  await phone.openDemoShop();
  const orderId =
    "(SELECT id FROM documents WHERE type = 'order' ORDER BY ledgerTime DESC LIMIT 1)";
  await phone.executeSql(`UPDATE documents SET referenceDocumentId = ${orderId} WHERE id IN
    (SELECT id FROM documents WHERE type = 'sale' AND partyId IS NOT NULL ORDER BY ledgerTime DESC LIMIT 2)`);
  await phone.executeSql(`INSERT INTO documentConflicts VALUES (${orderId}, 'fulfilledTwice')`);
  await phone.navigate('DocumentConflicts');
  await expect(page.getByText(/was fulfilled twice/)).toBeVisible();
  await phone.capture('conflicts');
});

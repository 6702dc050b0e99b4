import type { Page } from '@playwright/test';
import { CATALOG, getCatalogBarcode } from '../../dev/demo/catalog';
import { expect, MAIN_VARIANTS, test } from './fixtures';

const MEMBER_CARD_NUMBER = '000128';
const BASKET = [
  'Dark chocolate',
  'Dark chocolate',
  'Vine tomatoes',
  'Sourdough loaf',
  'Olive oil 500 ml',
  'Olive oil 500 ml',
].map(name => getCatalogBarcode(CATALOG.findIndex(([catalogName]) => catalogName === name)));

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function scanWithHardware(page: Page, barcodes: string[], terminator = 'Enter') {
  await expect(page.getByLabel('Scanner gun input')).toBeFocused();
  for (const barcode of barcodes) {
    await page.keyboard.type(barcode);
    await page.keyboard.press(terminator);
  }
}

test('cart', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Checkout');
  await expect(page.getByText('Scan the first item')).toBeVisible();
  await phone.capture('empty', ['narrow']);

  await scanWithHardware(page, BASKET.slice(0, 3));
  await expect(page.getByText('2 items')).toBeVisible();
  await getButton(page, 'Suspended carts').click();
  await getButton(page, 'Suspend this cart').click();
  await scanWithHardware(page, [MEMBER_CARD_NUMBER, ...BASKET]);
  await expect(getButton(page, 'Charge $26.10')).toBeVisible();
  await phone.capture('cart', [...MAIN_VARIANTS, 'chinese']);

  for (const [name, button] of Object.entries({
    suspended: 'Suspended carts, 1',
    bestSellers: 'Best sellers',
    search: 'Search goods',
  })) {
    await getButton(page, button).click();
    await phone.capture(name, ['narrow']);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  }
  await scanWithHardware(page, ['6901234567890']);
  await expect(page.getByText('New item')).toBeVisible();
  await phone.capture('unknownCode');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await getButton(page, 'Hide camera').click();
  await getButton(page, 'Fewer Sourdough loaf').click();
  await phone.capture('cameraHidden');
});

test('payment', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Checkout');
  await scanWithHardware(page, [MEMBER_CARD_NUMBER, ...BASKET, ...BASKET, ...BASKET], 'Tab');
  await getButton(page, 'Charge $78.30').click();
  await getButton(page, '$100').click();
  await phone.capture('payment', MAIN_VARIANTS);
  await page.getByRole('tab', { name: 'Other' }).click();
  await phone.capture('paymentOther');

  await phone.executeSql('UPDATE memberBalances SET storedValue = 2000');
  await getButton(page, 'Back').click();
  await getButton(page, 'Remove member').click();
  await getButton(page, /Add a member/).click();
  await phone.capture('findMember');
  await getButton(page, /Maria Santos/).click();
  await getButton(page, 'Charge $78.30').click();
  await page.getByRole('tab', { name: 'Stored value' }).click();
  await getButton(page, 'Finish sale').click();
  await phone.capture('insufficientBalance', ['narrow']);
  await getButton(page, /split the rest/).click();
  await getButton(page, '$60').click();
  await phone.capture('paymentSplit', ['narrow']);
  await page.getByRole('tab', { name: 'Other' }).click();
  await phone.capture('paymentSplitOther');
  await page.getByRole('tab', { name: 'Cash' }).click();
  await getButton(page, '$60').click();
  await getButton(page, 'Finish sale').click();
  await expect(page.getByText('Change $1.70')).toBeVisible();
  await phone.capture('saleSaved', ['narrow']);
});

test('the whole keypad is in view on small phones', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Checkout');
  await scanWithHardware(page, BASKET.slice(0, 1));
  await getButton(page, /^Charge/).click();
  for (const height of [640, 760, 844]) {
    await page.setViewportSize({ width: 320, height });
    for (const name of ['Exact', 'Split payment', '1', '0']) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
    }
  }
});

test('new shop with the camera denied', async ({ phone, page }) => {
  await phone.openEmptyShop({
    deviceState: {
      permissions: { camera: 'blocked', bluetooth: 'granted', notifications: 'granted' },
    },
  });
  await phone.navigate('Checkout');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await phone.capture('cameraDenied', ['tablet']);
  await getButton(page, 'Search goods').click();
  await page.getByRole('searchbox').fill('Bananas');
  await expect(getButton(page, 'Add "Bananas"')).toBeVisible();
  await phone.capture('searchNoResults');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await phone.navigate('CashCount');
  await expect(getButton(page, 'Enter it')).toBeVisible();
  await phone.capture('cashCountFirstDay', ['narrow']);
  await phone.navigate('ScaleLabels');
  await page.getByLabel('Read scale labels').click();
  await page.getByLabel('Try a label').fill('2012345017504');
  await phone.capture('scaleLabels', ['narrow', 'spanish']);
});

test('cash count', async ({ phone, page }) => {
  await phone.openDemoShop();
  const [drawer] = await phone.executeSql(`
    SELECT openingBalance + entryTotal - (
      SELECT amount FROM fundEntries WHERE fundAccountId = id AND amount > 0 ORDER BY ledgerTime DESC
    ) AS counted
    FROM fundAccounts JOIN fundTotals ON fundAccountId = id WHERE kind = 'cash'`);
  await phone.navigate('CashCount');
  await phone.capture('cashCount');
  await page.getByLabel('Counted').fill((Number(drawer?.counted) / 100).toFixed(2));
  await page.getByText('This would explain it').scrollIntoViewIfNeeded();
  await phone.capture('cashCountShort', MAIN_VARIANTS);
  await getButton(page, 'Continue').click();
  await page.getByLabel('Float for tomorrow').fill('100');
  await phone.capture('cashCountConfirm');
  await getButton(page, 'Post count').click();
  await expect(getButton(page, 'Print summary')).toBeVisible();
  await phone.capture('cashCountSummary', ['narrow']);
});

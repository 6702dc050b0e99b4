import type { Page } from '@playwright/test';
import { expect, MAIN_VARIANTS, test } from './fixtures';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

test('reports', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Reports');
  await expect(page.getByText('Top products')).toBeVisible();
  await phone.capture('sales', [...MAIN_VARIANTS, 'chinese']);

  await pressButton(page, 'Export CSV');
  await phone.capture('export');
  await pressButton(page, 'Sales by day');
  await page.getByText('Sales by day').first().scrollIntoViewIfNeeded();
  await phone.capture('sales-scrolled');

  await pressButton(page, 'See all');
  await phone.capture('sales-by-product', ['narrow']);
  await pressButton(page, /Basmati rice/);
  await phone.capture('product-documents', ['narrow']);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Choose dates');
  await phone.capture('dates');
  await pressButton(page, 'Last 30 days');
  await pressButton(page, 'Profit');
  await phone.capture('profit', ['narrow', 'spanish']);
  await page.getByText('Most profitable').scrollIntoViewIfNeeded();
  await phone.capture('profit-and-loss');

  for (const tabName of ['Stock', 'Ageing', 'Cash']) {
    await pressButton(page, tabName);
    await phone.capture(tabName.toLowerCase(), ['narrow', 'spanish']);
  }
});

test('reports with tax and two stores', async ({ phone, page }) => {
  await phone.openDemoShop({ plan: 'pro', hasOptionalFeatures: true });
  await phone.navigate('Reports');
  await pressButton(page, 'Tax');
  await phone.capture('tax', ['narrow', 'spanish']);
  await pressButton(page, 'Sales');
  await pressButton(page, 'Market stall');
  await pressButton(page, 'Choose dates');
  await pressButton(page, 'Last year');
  await phone.capture('one-store');
});

test('stock value at the end of last month', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Reports');
  await pressButton(page, 'Stock');
  await pressButton(page, 'Choose dates');
  await pressButton(page, 'Last month');
  await expect(page.getByText(/^Value on/)).toBeVisible();
  await phone.capture('closing-stock', ['narrow', 'spanish']);
});

test('report states', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('Reports');
  await expect(page.getByText('Nothing in these dates')).toBeVisible();
  await phone.capture('empty');
  await pressButton(page, 'Ageing');
  await phone.capture('no-debts');

  await phone.setSqlFault({ type: 'block', pattern: 'dailyTotals' });
  await pressButton(page, 'Sales');
  await phone.capture('loading');
  await phone.setSqlFault({ type: 'fail', pattern: 'dailyTotals' });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('error');

  await phone.openEmptyShop({ role: 'staff' });
  await phone.navigate('Reports');
  await phone.capture('locked');
});

import { expect, MAIN_VARIANTS, test } from './fixtures';

test('accounts and ledger', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Funds');
  await expect(page.getByText('Business account').first()).toBeVisible();
  await phone.capture('overview', MAIN_VARIANTS);
  await page
    .getByRole('button', { name: /^Business account/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Activity' })).toBeVisible();
  await phone.capture('ledger', MAIN_VARIANTS);
  await page.getByRole('button', { name: 'Dates: All dates' }).click();
  await page.getByRole('button', { name: 'Last 30 days' }).click();
  await expect(page.getByText('Money in')).toBeVisible();
  await phone.capture('ledger-range');
  await page.getByRole('button', { name: 'Edit account' }).click();
  await expect(page.getByRole('button', { name: 'Save account' })).toBeVisible();
  await phone.capture('account-form');
});

test('a new shop', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('Funds');
  await expect(page.getByText('In all accounts')).toBeVisible();
  await phone.capture('empty');
  await page.getByRole('button', { name: 'Transfer', exact: true }).click();
  await page.getByRole('button', { name: 'Save transfer' }).click();
  await expect(page.getByText('Choose an account.')).toBeVisible();
  await phone.capture('transfer-invalid');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Expense', exact: true }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('450');
  await page.getByRole('button', { name: 'Rent', exact: true }).click();
  await phone.capture('expense', MAIN_VARIANTS);
  await page.getByRole('button', { name: 'Save expense' }).click();
  await expect(page.getByText(/is below zero/)).toBeVisible();
  await phone.capture('negative-cash', ['narrow', 'spanish']);
});

test('loading and error', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.setSqlFault({ type: 'fail', pattern: 'fundAccounts' });
  await phone.navigate('Funds');
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeVisible();
  await phone.capture('error');
  await phone.setSqlFault({ type: 'block', pattern: 'fundAccounts' });
  await retryButton.click();
  await phone.capture('loading');
});

test('locked', async ({ phone, page }) => {
  await phone.openEmptyShop({ plan: 'pro', role: 'staff', permissions: [] });
  await phone.navigate('Funds');
  await expect(page.getByText('Ask the owner')).toBeVisible();
  await phone.capture('locked');
});

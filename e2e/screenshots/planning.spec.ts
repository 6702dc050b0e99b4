import { expect, MAIN_VARIANTS, test } from './fixtures';

test('reorder list and debt reminders', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('DebtReminders');
  await page.getByRole('button', { name: 'Send statement to The Anchor Inn' }).click();
  await expect(page.getByText('Reminded today')).toBeVisible();
  await phone.capture('reminders', MAIN_VARIANTS);

  await phone.navigate('Reorder');
  await expect(page.getByRole('button', { name: 'Share the whole list' })).toBeVisible();
  await phone.capture('reorder', MAIN_VARIANTS);
  await page.getByRole('button', { name: /left/ }).first().click();
  await expect(page.getByRole('textbox', { name: 'Quantity to order' })).toBeVisible();
  await phone.capture('reorder-quantity');
});

test('a new shop', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('Reorder');
  await expect(page.getByText('Nothing to reorder')).toBeVisible();
  await phone.capture('reorder-empty');
  await phone.navigate('DebtReminders');
  await expect(page.getByText('Nobody owes you anything')).toBeVisible();
  await phone.capture('reminders-empty');
});

test('loading and error', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.setSqlFault({ type: 'fail', pattern: 'stockLevels' });
  await phone.navigate('Reorder');
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeVisible();
  await phone.capture('reorder-error');
  await phone.setSqlFault({ type: 'block', pattern: 'stockLevels' });
  await retryButton.click();
  await phone.capture('reorder-loading');
});

import type { Page } from '@playwright/test';
import { expect, MAIN_VARIANTS, test } from './fixtures';

const EMAIL = 'sam@example.com';

async function requestEmailCode(page: Page, email: string): Promise<void> {
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeAttached();
}

async function enterSentCode(page: Page): Promise<void> {
  const [sentCode] = await page.evaluate(() => window.phone.getSentCodes());
  await page.getByLabel('Six-digit code').fill(sentCode?.code ?? '');
}

test('sign-in', async ({ phone, page }) => {
  await phone.launch({ shouldReset: true });
  await page.getByLabel('Phone number').fill('(202) 555-0142');
  await phone.capture('sign-in', [...MAIN_VARIANTS, 'chinese']);

  await page.getByRole('button', { name: /^Country/ }).click();
  await expect(page.getByText('Afghanistan')).toBeVisible();
  await phone.capture('country');
  await page.getByRole('button', { name: 'Close' }).click();

  await phone.setDeviceState({ isOnline: false });
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText("Can't reach")).toBeVisible();
  await phone.capture('sign-in-offline');

  await page.getByLabel('Phone number').fill('555');
  await expect(page.getByText('Check the number')).toBeVisible();
  await phone.capture('sign-in-invalid');
});

test('code entry and shop set-up', async ({ phone, page }) => {
  await phone.launch({ shouldReset: true });
  await requestEmailCode(page, EMAIL);
  await page.getByLabel('Six-digit code').fill('482');
  await phone.capture('code', MAIN_VARIANTS);

  await page.getByLabel('Six-digit code').fill('000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await phone.capture('code-wrong');

  await enterSentCode(page);
  await page.getByLabel('Shop name').fill('Harbour Street Stores');
  await phone.capture('setup', MAIN_VARIANTS);

  await page.evaluate(email => {
    const invitation = { id: 'invitation', shopName: 'Riverside Hardware', role: 'staff' } as const;
    window.phone.apiServer?.state.accountsByAddress[email]?.invitations.push(invitation);
    window.phone.controls.sendPushMessage({ type: 'account' });
  }, EMAIL);
  await expect(page.getByText("You're invited")).toBeVisible();
  await phone.capture('invitation', ['narrow']);
});

test('sign-out and a second phone', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await phone.capture('sign-out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await page.evaluate(() => {
    for (const { shop } of Object.values(window.phone.apiServer?.state.accountsByAddress ?? {})) {
      Object.assign(shop ?? {}, { id: crypto.randomUUID(), hasOtherDevices: true });
    }
  });
  await requestEmailCode(page, 'alex@example.com');
  await enterSentCode(page);
  await expect(page.getByText('Your books are on another phone')).toBeVisible();
  await phone.capture('books-elsewhere', ['narrow']);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await phone.setSqlFault({ type: 'fail', pattern: 'journal_mode' });
  await requestEmailCode(page, 'alex@example.com');
  await enterSentCode(page);
  await expect(page.getByText("Your books couldn't be opened")).toBeVisible();
  await phone.capture('recovery', ['narrow']);
});

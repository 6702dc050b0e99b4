import type { FakeStaffState } from '../../dev/api/routes/staffRoutes';
import { DEFAULT_STORE_ID } from '../../src/domain/masterRecords';
import { expect, MAIN_VARIANTS, test } from './fixtures';
import type { ScreenshotPhone } from './ScreenshotPhone';

const MINUTE_MS = 60_000;

function buildStaffState(): FakeStaffState {
  const access = { role: 'staff', storeId: DEFAULT_STORE_ID } as const;
  const member = { ...access, email: null, isPrimaryOwner: false, lastSyncedAt: Date.now() };
  const device = { userId: null, isCurrent: false, revokedAt: null };
  return {
    members: [
      {
        ...member,
        userId: 'priya',
        displayName: 'Priya Nair',
        phone: '+12025550142',
        permissions: ['reports', 'void'],
      },
      {
        ...member,
        userId: 'tom',
        displayName: 'Tom Becker',
        phone: '+12025550177',
        permissions: [],
      },
    ],
    invitations: [
      {
        ...access,
        id: 'lucia',
        displayName: 'Lucía Gómez',
        phone: '+12025550119',
        permissions: [],
        createdAt: Date.now(),
      },
    ],
    devices: [
      {
        ...device,
        id: 'b',
        seriesCode: 'B',
        name: 'iPhone',
        userName: 'Priya Nair',
        lastSyncedAt: Date.now() - 4 * MINUTE_MS,
      },
      {
        ...device,
        id: 'c',
        seriesCode: 'C',
        name: 'Galaxy A15',
        userName: 'Tom Becker',
        lastSyncedAt: Date.now() - 5000 * MINUTE_MS,
        revokedAt: Date.now(),
      },
    ],
  };
}

async function addStaff({ page }: ScreenshotPhone): Promise<void> {
  await page.evaluate(staffState => {
    const { apiServer } = window.phone;
    const [account] = Object.values(apiServer?.state.accountsByAddress ?? {});
    apiServer?.getAreaState(`staff:${account?.shop?.id}`, staffState);
  }, buildStaffState());
}

test('upgrade', async ({ phone, page }) => {
  const subscribeButton = page.getByRole('button', { name: /^Subscribe for/ });
  await phone.openEmptyShop({ deviceState: { isOnline: false } });
  await phone.navigate('StaffAndStores');
  await expect(page.getByText('Share the work')).toBeVisible();
  await phone.capture('staff-free', ['narrow']);
  await page.getByRole('button', { name: 'Invite staff' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('upgrade-offline');

  await phone.setDeviceState({ isOnline: true });
  await expect(subscribeButton).toBeVisible();
  await phone.capture('upgrade', [...MAIN_VARIANTS, 'chinese']);
  await page.getByRole('button', { name: 'Privacy' }).scrollIntoViewIfNeeded();
  await phone.capture('upgrade-terms');
  await page.getByRole('button', { name: 'Privacy' }).click();
  await phone.capture('privacy');
  await page.getByRole('button', { name: 'Close' }).last().click();

  for (const [billingOutcome, message] of [
    ['cancelled', /^Purchase cancelled/],
    ['failed', /didn't go through/],
    ['pending', /waiting for approval/],
  ] as const) {
    await phone.setDeviceState({ billingOutcome });
    await subscribeButton.click();
    await expect(page.getByText(message)).toBeVisible();
    await phone.capture(`purchase-${billingOutcome}`);
  }

  await page.getByRole('button', { name: 'Back' }).last().click();
  await phone.navigate('Subscription');
  await phone.setDeviceState({ billingOutcome: 'purchased' });
  await page.getByRole('radio', { name: /Pro Team/ }).click();
  await subscribeButton.click();
  await expect(page.getByText(/^Your plan is active/)).toBeVisible();
  await phone.capture('active', MAIN_VARIANTS);
});

test('staff, stores and devices', async ({ phone, page }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  await phone.openEmptyShop({ plan: 'pro' });
  await addStaff(phone);
  await phone.navigate('StaffAndStores');
  await expect(page.getByText('Priya Nair')).toBeVisible();
  await phone.capture('staff', MAIN_VARIANTS);
  await pressButton('Invite staff');
  await phone.capture('invite', MAIN_VARIANTS);
  await pressButton('Close');
  await pressButton(/Priya Nair/);
  await phone.capture('member');
  await pressButton('Remove from shop');
  await phone.capture('remove-member');
  await pressButton('Cancel');
  await pressButton('Close');

  await page.getByRole('tab', { name: 'Stores' }).click();
  await pressButton('Add store');
  await page.getByRole('textbox', { name: 'Store name' }).fill('Market stall');
  await phone.capture('add-store');
  await pressButton('Save');
  await expect(page.getByText('Transfer stock')).toBeVisible();
  await phone.capture('stores', MAIN_VARIANTS);

  await page.getByRole('tab', { name: 'Devices' }).click();
  await expect(page.getByText('Revoked')).toBeVisible();
  await phone.capture('devices', MAIN_VARIANTS);
  await pressButton('Revoke iPhone');
  await phone.capture('revoke-device');
  await pressButton('Cancel');

  await page.evaluate(() => {
    const { apiServer, controls } = window.phone;
    const [account] = Object.values(apiServer?.state.accountsByAddress ?? {});
    const limits = { storeLimit: 1, staffLimit: 0, planExpiresAt: Date.now() };
    Object.assign(account?.shop ?? {}, { planId: 'free', planTier: 'free', ...limits });
    controls.sendPushMessage({ type: 'account' });
  });
  await page.getByRole('tab', { name: 'Staff' }).click();
  await expect(page.getByText(/^Your plan ended/)).toBeVisible();
  await phone.capture('staff-lapsed');
  await pressButton('See plans');
  await expect(page.getByRole('button', { name: /^Subscribe for/ })).toBeVisible();
  await phone.capture('lapsed');
});

test('deletion by the owner', async ({ phone, page }) => {
  await phone.openEmptyShop({ plan: 'pro' });
  await phone.navigate('DeleteAccount');
  await phone.capture('delete-owner', MAIN_VARIANTS);
  await page.getByRole('button', { name: 'Delete account and shop' }).click();
  await phone.capture('delete-confirm', ['narrow']);
});

test('as staff', async ({ phone, page }) => {
  await phone.openEmptyShop({ role: 'staff', plan: 'pro', deviceState: { isOnline: false } });
  await phone.navigate('DeleteAccount');
  await expect(page.getByText(/have not reached the shop/)).toBeVisible();
  await phone.capture('delete-staff');
  await phone.navigate('Subscription');
  await phone.capture('subscription-staff');
});

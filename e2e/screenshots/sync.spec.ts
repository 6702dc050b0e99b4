import type { Page } from '@playwright/test';
import { expect, MAIN_VARIANTS, test } from './fixtures';

function getStatus(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

test('free plan', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('Sync');
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await phone.capture('free');
});

test('offline, rejected and synced', async ({ phone, page }) => {
  await phone.openEmptyShop({ plan: 'pro', deviceState: { isOnline: false } });
  await phone.navigate('Sync');
  await expect(getStatus(page, 'Offline · 5 waiting')).toBeVisible();
  await phone.capture('offline', ['narrow']);

  await page.evaluate(() =>
    window.phone.apiServer?.getAreaState('syncSwitches', { rejectionCode: 'permission_denied' }),
  );
  await phone.setDeviceState({ isOnline: true });
  await expect(getStatus(page, '5 changes refused')).toBeVisible();
  await phone.capture('rejected', MAIN_VARIANTS);

  await page.getByRole('button', { name: 'Discard Cash' }).click();
  await expect(page.getByText('Discard this change?')).toBeVisible();
  await phone.capture('discard');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.evaluate(() => delete window.phone.apiServer?.state.areas.syncSwitches);
  await page.getByRole('button', { name: 'Retry all' }).click();
  await expect(getStatus(page, 'Synced')).toBeVisible();
  await phone.capture('synced', MAIN_VARIANTS);
});

test('first sync', async ({ phone, page }) => {
  await phone.openDemoShop({ plan: 'pro' });
  await expect(getStatus(page, /Synced$/)).toBeVisible({ timeout: 60_000 });

  // The device forgets its position and loses the server after its first page.
  await phone.executeSql(`DELETE FROM localValues WHERE key = 'pullPosition'`);
  await phone.executeSql(`REPLACE INTO localValues VALUES ('isInitialSyncPending', 'true')`);
  await page.evaluate(() => {
    const { apiServer, controls } = window.phone;
    apiServer?.onChange(() => {
      if (apiServer.requests.at(-1)?.url === '/sync/pull')
        apiServer.failRequests('/sync/pull', 503, 'service_unavailable');
    });
    controls.sendPushMessage({ type: 'changes' });
  });
  await expect(page.getByText('Interrupted', { exact: true })).toBeVisible();
  await phone.capture('first-sync', ['narrow']);
});

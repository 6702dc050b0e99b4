import { DEFAULT_STORE_ID } from '../../src/domain/masterRecords';
import { createBatchSizer } from '../../src/sync/createBatchSizer';
import { pushChanges } from '../../src/sync/pushChanges';
import { createTestLedger } from '../../dev/testing/createTestLedger';
import { openPaidShop } from '../support/apiSignIn';
import { API_URL } from '../support/environment';
import { createEmailAddress, expect, test } from './fixtures';

const PHONE_NUMBER = '+12025550177';

test('an invited clerk joins by phone, gets the books and is signed out on removal', async ({
  phone,
  page,
}) => {
  const { api } = await openPaidShop(API_URL, createEmailAddress());
  await api.post('/staff/invitations', {
    body: {
      phone: PHONE_NUMBER,
      displayName: 'Clerk',
      role: 'staff',
      storeId: DEFAULT_STORE_ID,
      permissions: [],
    },
  });

  await phone.launch({ apiUrl: API_URL });
  await phone.fillField('Phone number', '(202) 555-0177');
  await phone.pressButton('Send code');
  const findCode = async () =>
    (await page.evaluate(() => window.phone.getSentCodes())).find(
      ({ address, code }) => address === PHONE_NUMBER && code,
    )?.code;
  await expect.poll(findCode).toBeTruthy();
  await phone.fillField('Six-digit code', (await findCode()) ?? '');
  await phone.pressButton('Join Test Shop');
  await expect(page.getByText("Waiting for the shop's books")).toBeVisible();

  await pushChanges({ ledger: await createTestLedger(), api, batchSizer: createBatchSizer() });
  await expect(page.getByText(/Synced$/)).toBeVisible();

  const clerk = (await api.get('/staff')).members.find(({ role }) => role === 'staff');
  await api.delete('/staff/members/{user_id}', { path: { user_id: clerk?.userId ?? '' } });
  await expect(page.getByText('You no longer have access to this shop.')).toBeVisible();
});

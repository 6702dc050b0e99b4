import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { postMoney } from '../../../dev/testing/factories';
import { saveShopDetails } from './shopDetails';

test('saveShopDetails refuses a new currency once a document exists', async () => {
  const ledger = await createTestLedger();
  await postMoney(ledger, { type: 'income', amount: 100, category: 'Rent' });

  await expect(saveShopDetails(ledger, { currency: 'EUR' })).rejects.toMatchObject({
    code: 'settings.currencyLocked',
  });
});

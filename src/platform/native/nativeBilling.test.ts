import { nativeBilling } from './nativeBilling';
import { NativeTillbookBilling } from './specs/NativeTillbookBilling';

jest.mock('./specs/NativeTillbookBilling', () => ({
  NativeTillbookBilling: { purchase: jest.fn(), getActivePurchases: jest.fn() },
}));

const store = jest.mocked(NativeTillbookBilling);

test('purchase resolves a receipt that names the store', async () => {
  store.purchase.mockResolvedValue({ status: 'purchased', planId: 'pro', token: 'jws' });
  expect(await nativeBilling.purchase('pro', 'shop-1')).toEqual({
    status: 'purchased',
    receipt: { store: 'apple', planId: 'pro', token: 'jws' },
  });
});

test.each(['pending', 'cancelled'])('a %s purchase has no receipt', async status => {
  store.purchase.mockResolvedValue({ status, planId: '', token: '' });
  expect(await nativeBilling.purchase('pro', 'shop-1')).toEqual({ status });
});

test('only restore refreshes from the store', async () => {
  store.getActivePurchases.mockResolvedValue([]);
  await nativeBilling.currentEntitlement();
  await nativeBilling.restore();
  expect(store.getActivePurchases.mock.calls).toEqual([[false], [true]]);
});

import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { createMember, createProduct } from '../../../dev/testing/factories';
import type { Ledger } from '../ledger';
import { createScannedProduct } from './createScannedProduct';
import { resolveCartInput } from './resolveCartInput';

const WEIGHT_LAYOUT = 'PPIIIIIWWWWWC';

function resolveBarcode(ledger: Ledger, barcode: string, layout: string | null = WEIGHT_LAYOUT) {
  return resolveCartInput(ledger, { kind: 'barcode', barcode }, layout);
}

describe('resolveCartInput', () => {
  it('prefers an exact barcode to a scale label', async () => {
    const ledger = await createTestLedger();
    await createProduct(ledger, { name: 'Weighed', sku: '12345' });
    await createProduct(ledger, { name: 'Exact', barcode: '2012345017504' });
    expect(await resolveBarcode(ledger, '2012345017504')).toMatchObject({
      matches: [{ product: { name: 'Exact' } }],
      label: null,
    });
  });

  it('finds a scale item whose code has no leading zeros', async () => {
    const ledger = await createTestLedger();
    await createProduct(ledger, { name: 'Weighed', sku: '42' });
    expect(await resolveBarcode(ledger, '2000042017504')).toMatchObject({
      matches: [{ product: { name: 'Weighed' } }],
      label: { grams: 1750 },
    });
  });

  it('reads no scale label until the shop sets a layout', async () => {
    const ledger = await createTestLedger();
    await createProduct(ledger, { sku: '12345' });
    expect(await resolveBarcode(ledger, '2012345017504', null)).toMatchObject({ kind: 'unknown' });
  });

  it('finds a 12-digit card that the camera reports with 13', async () => {
    const ledger = await createTestLedger();
    await createMember(ledger, { cardNumber: '436000291452' });
    expect(await resolveBarcode(ledger, '0436000291452')).toMatchObject({ kind: 'members' });
  });

  it('refuses an archived card', async () => {
    const ledger = await createTestLedger();
    await createMember(ledger, { cardNumber: '000128', isArchived: true });
    await expect(resolveBarcode(ledger, '000128')).rejects.toMatchObject({
      code: 'checkout.cardArchived',
    });
  });

  it('refuses a code too long to be a barcode', async () => {
    const ledger = await createTestLedger();
    await expect(resolveBarcode(ledger, 'x'.repeat(65))).rejects.toMatchObject({
      code: 'checkout.notBarcode',
    });
  });
});

test('createScannedProduct gives the code to a product of that name that has none', async () => {
  const ledger = await createTestLedger();
  const { id } = await createProduct(ledger, { name: 'Hex bolt M8', retailPrice: 1500 });
  const fields = { barcode: '77770001', name: 'hex bolt m8', unit: 'piece', retailPrice: 900 };
  expect(await createScannedProduct(ledger, fields)).toMatchObject({
    id,
    barcode: '77770001',
    retailPrice: 1500,
  });
});

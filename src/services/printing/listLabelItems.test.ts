import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createParty, createProduct, postTrade } from '../../../dev/testing/factories';
import { listLabelItems } from './listLabelItems';

test.each([
  ['two lines of one product', 5, 'piece', [{ quantity: 3000 }, { quantity: 2000 }]],
  ['packs', 24, 'piece', [{ quantity: 2000, packFactor: 12_000 }]],
  ['a fractional quantity', 1, 'piece', [{ quantity: 12_500 }]],
  ['whole kilograms', 1, 'kg', [{ quantity: 18_000 }]],
])('a delivery of %s gets %i labels', async (_name, copyCount, unit, lines) => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger, { unit });
  const supplier = await createParty(ledger, { kind: 'supplier' });
  const deliveryLines = lines.map(line => ({ ...buildLine(product, 0, 100), ...line }));
  const delivery = await postTrade(ledger, deliveryLines, {
    type: 'purchase',
    partyId: supplier.id,
  });
  expect(await listLabelItems(ledger, delivery.id)).toEqual([{ productId: product.id, copyCount }]);
});

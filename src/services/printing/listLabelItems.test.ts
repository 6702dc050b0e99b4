import { createTestLedger } from '../../testing/createTestLedger';
import { buildLine, createParty, createProduct, postTrade } from '../../testing/factories';
import { listLabelItems } from './listLabelItems';

test.each([
  ['whole units', [{ quantity: 3000 }, { quantity: 2000 }], 5],
  ['packs', [{ quantity: 2000, packFactor: 12_000 }], 24],
  ['loose goods', [{ quantity: 12_500 }], 1],
])('a delivery of %s', async (_name, lines, copyCount) => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger);
  const supplier = await createParty(ledger, { kind: 'supplier' });
  const deliveryLines = lines.map(line => ({ ...buildLine(product, 0, 100), ...line }));
  const delivery = await postTrade(ledger, deliveryLines, {
    type: 'purchase',
    partyId: supplier.id,
  });
  expect(await listLabelItems(ledger, delivery.id)).toEqual([{ productId: product.id, copyCount }]);
});

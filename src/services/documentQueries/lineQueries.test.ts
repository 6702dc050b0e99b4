import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createParty, createProduct, postTrade } from '../../../dev/testing/factories';
import { voidDocument } from '../documents/voidDocument';
import { findLastPrice, findLineCandidates } from './lineQueries';

test('the last price leaves out void sales, orders and other pack sizes', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger);
  const { id: partyId } = await createParty(ledger);
  await postTrade(ledger, [buildLine(product, 1000, 700)], { partyId });
  await postTrade(ledger, [buildLine(product, 1000, 800)], { partyId });
  const voided = await postTrade(ledger, [buildLine(product, 1000, 100)], { partyId });
  await voidDocument(ledger, { documentId: voided.id });
  await postTrade(ledger, [buildLine(product, 1000, 200)], { partyId, type: 'order' });
  await postTrade(ledger, [{ ...buildLine(product, 1000, 9000), packFactor: 12_000 }], { partyId });

  const lastPrice = await findLastPrice(ledger, {
    partyId,
    productId: product.id,
    packFactor: 1000,
    side: 'sale',
  });

  expect(lastPrice).toEqual({ unitPrice: 800, businessDate: '2025-03-14' });
});

test('the product with exactly the typed name comes first', async () => {
  const ledger = await createTestLedger();
  await createProduct(ledger, { name: 'Almond milk' });
  await createProduct(ledger, { name: 'Milk' });

  const { products } = await findLineCandidates(ledger, 'milk');

  expect(products.map(({ name }) => name)).toEqual(['Milk', 'Almond milk']);
});

import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import { voidDocument } from '../documents/voidDocument';
import { listProducts } from './listProducts';
import { deleteProduct, restoreProduct } from './removeProduct';

test('opening stock does not prevent deletion', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger, { openingQuantity: 5000 });

  await deleteProduct(ledger, product.id);

  expect(await listProducts(ledger, {})).toEqual([]);
});

test('even a void document prevents deletion', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger);
  const sale = await postTrade(ledger, [buildLine(product, 1000, 1000)]);
  await voidDocument(ledger, { documentId: sale.id });

  await expect(deleteProduct(ledger, product.id)).rejects.toThrow('goods.hasDocuments');
});

test('a product cannot be restored while another has its barcode', async () => {
  const ledger = await createTestLedger();
  const archived = await createProduct(ledger, { barcode: '555', isArchived: true });
  await createProduct(ledger, { barcode: '555' });

  await expect(restoreProduct(ledger, archived.id)).rejects.toThrow('goods.restoreConflict');
});

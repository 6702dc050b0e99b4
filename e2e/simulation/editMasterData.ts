import type { Random } from '../../dev/random';
import { DomainError } from '../../src/domain/errors';
import type { LedgerDocument } from '../../src/domain/documents';
import { getProductPriceId } from '../../src/domain/ids';
import { WHOLESALE_LEVEL_ID } from '../../src/domain/masterRecords';
import type { Ledger } from '../../src/services/ledger';
import { deleteProduct } from '../../src/services/products/removeProduct';
import { saveRecords, updateRecord } from '../../src/services/records/saveRecords';
import { buildLine, createProduct, postTrade } from '../../dev/testing/factories';

async function executeEdit(ledger: Ledger, random: Random): Promise<LedgerDocument | void> {
  const products = await ledger.database
    .selectFrom('products')
    .selectAll()
    .where('isDeleted', '=', false)
    .orderBy('id', 'desc')
    .execute();
  const parties = await ledger.database.selectFrom('parties').select('id').orderBy('id').execute();
  const product = random.pickSkewedItem(products);
  const value = random.getInteger(1, 9999);
  const price = {
    id: getProductPriceId(product.id, WHOLESALE_LEVEL_ID),
    productId: product.id,
    priceLevelId: WHOLESALE_LEVEL_ID,
    price: value,
    isDeleted: false,
  };

  const edits: (() => Promise<LedgerDocument | void>)[] = [
    () => updateRecord(ledger, 'products', product.id, { name: `Name ${value}` }),
    () => updateRecord(ledger, 'products', product.id, { retailPrice: value }),
    () =>
      updateRecord(ledger, 'products', product.id, { safeMin: value, barcode: String(value % 3) }),
    () => updateRecord(ledger, 'parties', random.pickItem(parties).id, { openingBalance: value }),
    () => saveRecords(ledger, 'productPrices', [price]),
    async () =>
      void (await createProduct(ledger, { name: `Product ${value}`, openingQuantity: value })),
    () => deleteProduct(ledger, product.id),
    () => postTrade(ledger, [buildLine(product, 1000, value)]),
  ];
  return random.pickItem(edits)();
}

/**
 * Edits, creates, deletes or sells a record, preferring the newest so that devices collide. It
 * skips the forms' permission checks, as a device does that has not heard of a revoked permission.
 */
export async function editMasterData(
  ledger: Ledger,
  random: Random,
): Promise<LedgerDocument | void> {
  try {
    return await executeEdit(ledger, random);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
  }
}

import { createId } from '../../domain/ids';
import { WHOLESALE_LEVEL_ID } from '../../domain/masterRecords';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { createParty, createProduct } from '../../../dev/testing/factories';
import { getRecord } from '../records/getRecords';
import { getProduct } from './getProducts';
import { deletePriceLevel, savePriceLevel, setLevelPrice } from './priceLevels';

test("a price at the Wholesale level is the product's wholesale price", async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger);

  await setLevelPrice(ledger, {
    productId: product.id,
    priceLevelId: WHOLESALE_LEVEL_ID,
    price: 800,
  });

  expect((await getProduct(ledger, product.id)).wholesalePrice).toBe(800);
});

test('deleting a level returns its customers to retail', async () => {
  const ledger = await createTestLedger();
  const priceLevelId = createId();
  await savePriceLevel(ledger, { id: priceLevelId, name: 'VIP', partyId: null });
  const customer = await createParty(ledger, { priceLevelId });

  await deletePriceLevel(ledger, priceLevelId);

  expect((await getRecord(ledger, 'parties', customer.id)).priceLevelId).toBeNull();
});

test('a built-in level cannot be deleted', async () => {
  await expect(deletePriceLevel(await createTestLedger(), WHOLESALE_LEVEL_ID)).rejects.toThrow(
    'stock.builtInLevel',
  );
});

test('two shared levels cannot have one name', async () => {
  const level = { id: createId(), name: 'WHOLESALE', partyId: null };

  await expect(savePriceLevel(await createTestLedger(), level)).rejects.toThrow(
    'stock.duplicateLevel',
  );
});

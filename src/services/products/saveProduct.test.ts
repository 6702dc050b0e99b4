import { createId } from '../../domain/ids';
import type { Pack, Product } from '../../domain/masterRecords';
import { buildProduct } from '../../domain/recordDefaults';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import type { Ledger } from '../ledger';
import { updateRecord } from '../records/saveRecords';
import { listProducts } from './listProducts';
import { savePriceLevel } from './priceLevels';
import type { ProductDraft } from './productDraft';
import { saveProduct } from './saveProduct';

function buildDraft(product: Product, packs: Pack[] = []): ProductDraft {
  return { product, packs, levelPrices: {} };
}

function buildPack({ id: productId }: Product, barcode: string | null = null): Pack {
  const prices = { retailPrice: null, wholesalePrice: null, purchasePrice: null };
  return {
    id: createId(),
    productId,
    name: 'carton',
    factor: 12_000,
    barcode,
    isDeleted: false,
    ...prices,
  };
}

function editProduct(ledger: Ledger, product: Product, changes: Partial<Product>) {
  return saveProduct(ledger, {
    draft: buildDraft({ ...product, ...changes }),
    original: buildDraft(product),
  });
}

test('saves a new product with its opening stock, pack and level price', async () => {
  const ledger = await createTestLedger();
  const levelId = createId();
  await savePriceLevel(ledger, { id: levelId, name: 'VIP', partyId: null });
  const product = buildProduct({ name: 'Cola', openingQuantity: 24_000 });
  const draft = { product, packs: [buildPack(product)], levelPrices: { [levelId]: 90 } };

  expect(await saveProduct(ledger, { draft, original: null })).toMatchObject({
    quantity: 24_000,
    packs: [{ factor: 12_000 }],
    levelPrices: { [levelId]: 90 },
  });
});

test('removes a pack that the draft no longer has', async () => {
  const ledger = await createTestLedger();
  const product = buildProduct({ name: 'Cola' });
  const original = buildDraft(product, [buildPack(product)]);
  await saveProduct(ledger, { draft: original, original: null });

  expect(await saveProduct(ledger, { draft: buildDraft(product), original })).toMatchObject({
    packs: [],
  });
});

test('keeps a price that synced while the form was open', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger, { retailPrice: 1000 });
  await updateRecord(ledger, 'products', product.id, { retailPrice: 1200 });

  expect(await editProduct(ledger, product, { name: 'Renamed' })).toMatchObject({
    name: 'Renamed',
    retailPrice: 1200,
  });
});

test("refuses another form of another product's barcode", async () => {
  const ledger = await createTestLedger();
  await createProduct(ledger, { name: 'Cola', barcode: '036000291452' });
  const product = await createProduct(ledger);

  await expect(editProduct(ledger, product, { barcode: '0036000291452' })).rejects.toMatchObject({
    code: 'goods.duplicateBarcode',
    values: { name: 'Cola' },
  });
});

test("refuses a pack with its own product's barcode", async () => {
  const ledger = await createTestLedger();
  const product = buildProduct({ name: 'Cola', barcode: '555' });
  const draft = buildDraft(product, [buildPack(product, '555')]);

  await expect(saveProduct(ledger, { draft, original: null })).rejects.toMatchObject({
    code: 'goods.repeatedBarcode',
  });
});

test('lets a product with a synced duplicate barcode be edited', async () => {
  const ledger = await createTestLedger();
  await createProduct(ledger, { barcode: '555' });
  const product = await createProduct(ledger, { barcode: '555' });

  expect(await editProduct(ledger, product, { name: 'Renamed' })).toMatchObject({
    name: 'Renamed',
  });
});

test('refuses a new opening quantity once the product has a document', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger);
  await postTrade(ledger, [buildLine(product, 1000, 1000)]);

  await expect(editProduct(ledger, product, { openingQuantity: 5000 })).rejects.toMatchObject({
    code: 'goods.openingStockLocked',
  });
});

test('accepts a new opening cost after the product has a document', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger);
  await postTrade(ledger, [buildLine(product, 1000, 1000)]);

  expect(await editProduct(ledger, product, { openingUnitCost: 400 })).toMatchObject({
    openingUnitCost: 400,
  });
});

test('refuses a price edit by staff without the settings permission', async () => {
  const ledger = await createTestLedger({ role: 'staff' });
  const product = await createProduct(ledger);

  await expect(editProduct(ledger, product, { retailPrice: null })).rejects.toMatchObject({
    code: 'ledger.permissionDenied',
  });
});

test('writes no product when its level price is refused', async () => {
  const ledger = await createTestLedger({ role: 'staff' });
  const draft = {
    product: buildProduct({ name: 'Cola' }),
    packs: [],
    levelPrices: { [createId()]: 90 },
  };

  await expect(saveProduct(ledger, { draft, original: null })).rejects.toThrow(
    'ledger.permissionDenied',
  );
  expect(await listProducts(ledger, {})).toEqual([]);
});

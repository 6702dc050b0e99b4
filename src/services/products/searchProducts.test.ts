import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { createProduct, createStore } from '../../../dev/testing/factories';
import { createId } from '../../domain/ids';
import { buildProduct } from '../../domain/recordDefaults';
import type { Ledger } from '../ledger';
import { saveRecords, updateRecord } from '../records/saveRecords';
import { deleteCategory, saveCategory } from './categories';
import { findProductsByBarcode } from './findProductsByBarcode';
import { MAX_CANDIDATE_COUNT } from './findSearchCandidates';
import { listProducts } from './listProducts';
import { searchProducts } from './searchProducts';

let ledger: Ledger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

describe('searchProducts', () => {
  test.each([
    ['m8 hex', ['Hex bolt M8']],
    ['CAFE', ['Café molido']],
    ['米', ['东北大米']],
    ['hb-8', ['Hex bolt M8']],
    ['0036000291452', ['Hex bolt M8']],
    ['%', []],
    ['"hex', []],
    ['bolt OR cafe', []],
    ['hex\0bolt', []],
    ['北大米', ['东北大米']],
  ])('finds by "%s"', async (query, expectedNames) => {
    await createProduct(ledger, { name: 'Hex bolt M8', sku: 'HB-8', barcode: '036000291452' });
    await createProduct(ledger, { name: 'Café molido' });
    await createProduct(ledger, { name: '东北大米' });

    const products = await searchProducts(ledger, query);

    expect(products.map(product => product.name)).toEqual(expectedNames);
  });

  test.each([
    ['walnut', 1],
    ['almond', 0],
  ])('after Almond is renamed Walnut, "%s" has %i results', async (query, expectedCount) => {
    const product = await createProduct(ledger, { name: 'Almond' });
    await updateRecord(ledger, 'products', product.id, { name: 'Walnut' });

    expect(await searchProducts(ledger, query)).toHaveLength(expectedCount);
  });

  test('finds the first name among more matches than the index returns', async () => {
    const names = [...Array<string>(MAX_CANDIDATE_COUNT + 1).fill('Zinc bolt'), 'Anchor bolt'];
    await saveRecords(
      ledger,
      'products',
      names.map(name => buildProduct({ name })),
    );

    expect(await searchProducts(ledger, 'bolt', { limit: 1 })).toMatchObject([
      { name: 'Anchor bolt' },
    ]);
  });

  test('leaves out archived and deleted products', async () => {
    await createProduct(ledger, { isArchived: true });
    await createProduct(ledger, { isDeleted: true });

    expect(await searchProducts(ledger, 'product')).toEqual([]);
  });
});

describe('findProductsByBarcode', () => {
  test("returns the pack for a pack's barcode", async () => {
    const product = await createProduct(ledger);
    const prices = { retailPrice: null, wholesalePrice: null, purchasePrice: null };
    await saveRecords(ledger, 'packs', [
      {
        id: createId(),
        productId: product.id,
        name: 'carton',
        factor: 12_000,
        barcode: '555',
        isDeleted: false,
        ...prices,
      },
    ]);

    expect(await findProductsByBarcode(ledger, '555')).toMatchObject([
      { product: { id: product.id }, pack: { factor: 12_000 } },
    ]);
  });

  test('returns both products that share a barcode', async () => {
    await createProduct(ledger, { barcode: '555' });
    await createProduct(ledger, { barcode: '555' });

    expect(await findProductsByBarcode(ledger, '555')).toHaveLength(2);
  });

  test('leaves out an archived product', async () => {
    await createProduct(ledger, { barcode: '555', isArchived: true });

    expect(await findProductsByBarcode(ledger, '555')).toEqual([]);
  });
});

describe('listProducts', () => {
  test('sorts by stock', async () => {
    await createProduct(ledger, { name: 'Apples', openingQuantity: 5000 });
    await createProduct(ledger, { name: 'Beans', openingQuantity: -1000 });

    expect(await listProducts(ledger, { sort: 'lowestStock' })).toMatchObject([
      { name: 'Beans' },
      { name: 'Apples' },
    ]);
  });

  test("gives the requested store's stock", async () => {
    const store = await createStore(ledger);
    await createProduct(ledger, { openingQuantity: 5000 });

    expect(await listProducts(ledger, { storeId: store.id })).toMatchObject([{ quantity: 0 }]);
  });

  test('reads a deleted category as none', async () => {
    const categoryId = createId();
    await saveCategory(ledger, { id: categoryId, name: 'Drinks' });
    await createProduct(ledger, { categoryId });
    await deleteCategory(ledger, categoryId);

    expect(await listProducts(ledger, {})).toMatchObject([{ categoryName: null }]);
  });
});

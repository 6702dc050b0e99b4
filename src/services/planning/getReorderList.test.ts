import type { Product } from '../../domain/masterRecords';
import { createTestLedger, type TestLedger } from '../../../dev/testing/createTestLedger';
import {
  buildLine,
  createParty,
  createProduct,
  createStore,
  postReturn,
  postTrade,
} from '../../../dev/testing/factories';
import type { TradeInput } from '../documents/documentInput';
import { voidDocument } from '../documents/voidDocument';
import { getReorderList } from './getReorderList';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

function postSale(product: Product, quantity: number, fields: Partial<TradeInput> = {}) {
  return postTrade(ledger, [buildLine(product, quantity, 100)], fields);
}

async function postPurchase(product: Product, supplierName: string, businessDate = '2025-03-01') {
  const supplier = await createParty(ledger, { kind: 'supplier', name: supplierName });
  return postSale(product, 1000, { type: 'purchase', partyId: supplier.id, businessDate });
}

async function listItems() {
  return (await getReorderList(ledger, 14)).groups.flatMap(group => group.items);
}

async function listSupplierNames() {
  return (await getReorderList(ledger, 14)).groups.map(group => group.supplier?.name ?? null);
}

describe('recent sales', () => {
  test('are those of the last 30 days', async () => {
    const product = await createProduct(ledger);
    await postSale(product, 9000, { businessDate: '2025-02-12' });
    await postSale(product, 3000, { businessDate: '2025-02-13' });

    expect(await listItems()).toMatchObject([{ soldQuantity: 3000 }]);
  });

  test('are net of returns', async () => {
    await postReturn(ledger, await postSale(await createProduct(ledger), 5000), 2000);

    expect(await listItems()).toMatchObject([{ soldQuantity: 3000 }]);
  });

  test("leave out another store's sales", async () => {
    await postSale(await createProduct(ledger), 5000, { storeId: (await createStore(ledger)).id });

    expect(await listItems()).toEqual([]);
  });

  test('are spread over the days that a young shop has traded', async () => {
    const product = await createProduct(ledger, { openingQuantity: 30_000 });
    await postSale(product, 20_000, { businessDate: '2025-03-05' });

    expect(await listItems()).toMatchObject([{ remainingDayCount: 5, suggestedQuantity: 50_000 }]);
  });
});

test('an archived product is not reordered', async () => {
  await createProduct(ledger, { safeMin: 5000, isArchived: true });

  expect(await listItems()).toEqual([]);
});

test('the product that runs out first is listed first', async () => {
  await createProduct(ledger, { name: 'Apples', safeMin: 5000, openingQuantity: 4000 });
  await createProduct(ledger, { name: 'Pears', safeMin: 5000 });

  expect((await listItems()).map(item => item.name)).toEqual(['Pears', 'Apples']);
});

describe('the supplier of a product', () => {
  test('is the one on its latest purchase', async () => {
    const product = await createProduct(ledger, { safeMin: 5000 });
    await postPurchase(product, 'Later', '2025-03-02');
    await postPurchase(product, 'Earlier', '2025-03-01');

    expect(await listSupplierNames()).toEqual(['Later']);
  });

  test('ignores a void purchase', async () => {
    const product = await createProduct(ledger, { safeMin: 5000 });
    await postPurchase(product, 'Earlier', '2025-03-01');
    await voidDocument(ledger, {
      documentId: (await postPurchase(product, 'Void', '2025-03-02')).id,
    });

    expect(await listSupplierNames()).toEqual(['Earlier']);
  });

  test('may be unknown, and then its group is last', async () => {
    await createProduct(ledger, { name: 'Never bought', safeMin: 5000 });
    await postPurchase(await createProduct(ledger, { safeMin: 5000 }), 'Northside');

    expect(await listSupplierNames()).toEqual(['Northside', null]);
  });
});

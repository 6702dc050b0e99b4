import { createId } from '../../src/domain/ids';
import { CASH_ACCOUNT_ID } from '../../src/domain/masterRecords';
import { QUANTITY_SCALE, type Quantity } from '../../src/domain/units';
import { getStockQuantity } from '../../src/services/balances';
import type { TradeLineInput } from '../../src/services/documents/documentInput';
import { postDocument } from '../../src/services/documents/postDocument';
import { getTargetStock } from './createProducts';
import { findByName, type Activity } from './demoShop';
import { buildLine, getTotal, pickLines } from './tradeLines';

const CASE_QUANTITY: Quantity = 6000;
const LOW_STOCK_QUANTITIES = { 'Coffee beans 1 kg': 4000, 'Orange juice 1 L': 3000 };

/** Each supplier delivers whole cases of whatever has run down. */
export const postDeliveries: Activity = async shop => {
  for (const { party, products } of shop.suppliers) {
    const lines: TradeLineInput[] = [];
    for (const product of products) {
      if (product.name in LOW_STOCK_QUANTITIES && shop.daysAgo < 7) continue;
      const stock = await getStockQuantity(shop.ledger, product.id);
      const shortfall = getTargetStock(shop.products.indexOf(product)) - stock;
      const quantity = Math.floor(shortfall / CASE_QUANTITY) * CASE_QUANTITY;
      if (quantity > 0) lines.push(buildLine(product, quantity, 'purchasePrice'));
    }
    if (lines.length === 0) continue;
    const input = { id: createId(), partyId: party.id, lines, payments: [] };
    shop.latestPurchase = await postDocument(shop.ledger, { ...input, type: 'purchase' });
  }
};

export const postPurchaseReturn: Activity = async ({ ledger, latestPurchase }) =>
  latestPurchase &&
  postDocument(ledger, {
    id: createId(),
    type: 'purchaseReturn',
    referenceDocumentId: latestPurchase.id,
    returnedLines: [{ originalLineIndex: 0, quantity: 2000 }],
    note: 'Short date',
  });

export const postStocktake: Activity = async ({ ledger, random, products }) => {
  const lines = [];
  for (const { id: productId } of products.slice(0, 20)) {
    const difference = random.pickItem([0, 0, 0, 0, 0, 0, 0, -1, -1, 1]) * QUANTITY_SCALE;
    lines.push({ productId, quantity: (await getStockQuantity(ledger, productId)) + difference });
  }
  return postDocument(ledger, { id: createId(), type: 'stocktake', lines });
};

export const postWriteOff: Activity = ({ ledger, products }) =>
  postDocument(ledger, {
    id: createId(),
    type: 'writeOff',
    category: 'Expired',
    lines: [{ productId: findByName(products, 'Strawberries 400 g').id, quantity: 1000 }],
  });

/** Moves goods to the second store, which sells most of them. */
export const postMarketDay: Activity = async shop => {
  const { ledger, secondStoreId } = shop;
  if (secondStoreId === null) return;
  const movedLines = await pickLines(shop, 'wholesalePrice');
  await postDocument(ledger, {
    id: createId(),
    type: 'stockTransfer',
    destinationId: secondStoreId,
    lines: movedLines.flatMap(({ productId, quantity }) =>
      productId ? { productId, quantity } : [],
    ),
  });
  const lines = movedLines.map(line => ({
    ...line,
    quantity: Math.max(1000, line.quantity - 2000),
  }));
  const payments = [{ fundAccountId: CASH_ACCOUNT_ID, amount: getTotal(lines) }];
  await postDocument(ledger, {
    id: createId(),
    type: 'sale',
    storeId: secondStoreId,
    lines,
    payments,
  });
};

/** Creates a product on the slip, which leaves it with negative stock and no cost. */
export const postFreeTextSale: Activity = ({ ledger }) =>
  postDocument(ledger, {
    id: createId(),
    type: 'sale',
    lines: [
      {
        productId: null,
        name: 'Paper cups, 100 pack',
        unit: 'box',
        quantity: 2000,
        unitPrice: 650,
      },
    ],
    payments: [{ fundAccountId: CASH_ACCOUNT_ID, amount: 1300 }],
  });

/** Leaves two products low and one overstocked. */
export const stageAlerts: Activity = async ({ ledger, products, customers, suppliers }) => {
  await postDocument(ledger, {
    id: createId(),
    type: 'purchase',
    partyId: suppliers[0]?.party.id,
    lines: [buildLine(findByName(products, 'Dark chocolate'), 360_000, 'purchasePrice')],
    payments: [],
    note: 'Pallet offer',
  });

  const lines: TradeLineInput[] = [];
  for (const [name, remainingQuantity] of Object.entries(LOW_STOCK_QUANTITIES)) {
    const product = findByName(products, name);
    const quantity = (await getStockQuantity(ledger, product.id)) - remainingQuantity;
    lines.push(buildLine(product, quantity, 'wholesalePrice'));
  }
  const partyId = findByName(customers, 'Riverside Café').id;
  await postDocument(ledger, { id: createId(), type: 'sale', partyId, lines, payments: [] });
};

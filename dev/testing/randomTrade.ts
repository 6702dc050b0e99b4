import fc from 'fast-check';
import type { DocumentType, LedgerDocument, TradeDocumentType } from '../../src/domain/documents';
import { DomainError } from '../../src/domain/errors';
import { createId } from '../../src/domain/ids';
import { CASH_ACCOUNT_ID, DEFAULT_STORE_ID } from '../../src/domain/masterRecords';
import type { TradeInput } from '../../src/services/documents/documentInput';
import { getDocument } from '../../src/services/documents/getDocuments';
import { acceptOrder, cancelOrder } from '../../src/services/documents/orderEvents';
import { postDocument } from '../../src/services/documents/postDocument';
import { voidDocument } from '../../src/services/documents/voidDocument';
import type { Ledger } from '../../src/services/ledger';
import { updateRecord } from '../../src/services/records/saveRecords';
import { createTestLedger, TEST_TODAY } from './createTestLedger';
import { buildLine, payCash, postMoney, postReturn } from './factories';
import {
  createFundAccount,
  createMember,
  createParty,
  createProduct,
  createStore,
} from './factories';

const TRADE_KINDS = ['sale', 'purchase', 'saleReturn', 'purchaseReturn', 'order'] as const;
const STOCK_KINDS = ['stocktake', 'stockTransfer', 'writeOff'] as const;
const MONEY_KINDS = ['receipt', 'payment', 'expense', 'transfer', 'topUp'] as const;
const FOLLOW_UP_KINDS = ['return', 'void', 'correct', 'orderEvent', 'fulfil', 'editCost'] as const;
const FREQUENT_KINDS = ['sale', 'sale', 'purchase', 'return'] as const;
const STEP_KINDS = [
  ...TRADE_KINDS,
  ...STOCK_KINDS,
  ...MONEY_KINDS,
  ...FOLLOW_UP_KINDS,
  ...FREQUENT_KINDS,
];

/** One random action of a shopkeeper. `choice` selects among whatever exists when it runs. */
export const tradeStepArbitrary = fc.record({
  kind: fc.constantFrom(...STEP_KINDS),
  choice: fc.nat(1000),
  businessDate: fc.constantFrom<string>(
    TEST_TODAY,
    TEST_TODAY,
    '2025-03-13',
    '2025-03-01',
    '2025-02-20',
  ),
  amount: fc.integer({ min: 1, max: 20_000 }),
  lines: fc.array(
    fc.record({
      productIndex: fc.nat(2),
      quantity: fc.integer({ min: 1, max: 30_000 }),
      unitPrice: fc.nat(5000),
      taxRate: fc.constantFrom(0, 500, 2000),
    }),
    { minLength: 1, maxLength: 3 },
  ),
});

export const tradeStepsArbitrary = fc.array(tradeStepArbitrary, { maxLength: 40, size: 'max' });

type TradeStep = typeof tradeStepArbitrary extends fc.Arbitrary<infer Step> ? Step : never;
type TradingShop = Awaited<ReturnType<typeof createTradingShop>>;

/** Adds a few records of each kind to `emptyLedger`, or to a new test ledger. */
export async function createTradingShop(emptyLedger?: Ledger) {
  const ledger = emptyLedger ?? (await createTestLedger());
  return {
    ledger,
    products: [
      await createProduct(ledger, { name: 'No cost', safeMin: 5000, safeMax: 20_000 }),
      await createProduct(ledger, { name: 'Listed', purchasePrice: 333, openingQuantity: 7000 }),
      await createProduct(ledger, { name: 'Opened', openingQuantity: 50_000, openingUnitCost: 99 }),
    ],
    customer: await createParty(ledger, { openingBalance: 5000, openingDate: '2025-01-01' }),
    supplier: await createParty(ledger, { kind: 'supplier', name: 'Supplier' }),
    member: await createMember(ledger),
    bank: await createFundAccount(ledger),
    storeIds: [DEFAULT_STORE_ID, (await createStore(ledger)).id],
  };
}

function chooseItem<Item>(items: readonly Item[], choice: number): Item {
  const item = items[choice % items.length];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

async function chooseDocument({ ledger }: TradingShop, choice: number, types?: DocumentType[]) {
  const query = ledger.database.selectFrom('documents').select('id').orderBy('number');
  const rows = await (types ? query.where('type', 'in', types) : query).execute();
  return getDocument(ledger, rows[choice % rows.length]?.id ?? 'missing');
}

function buildTradeInput(shop: TradingShop, step: TradeStep, type: TradeDocumentType): TradeInput {
  const party = type.startsWith('purchase') ? shop.supplier : shop.customer;
  return {
    id: createId(),
    type,
    businessDate: step.businessDate,
    storeId: shop.storeIds[step.choice % 2],
    partyId: party.id,
    memberId: type === 'sale' && step.choice % 3 === 0 ? shop.member.id : null,
    lines: step.lines.map(({ productIndex, quantity, unitPrice, taxRate }) => ({
      ...buildLine(chooseItem(shop.products, productIndex), quantity, unitPrice),
      taxRate,
    })),
    discount: { kind: 'percentage', rateOff: step.choice },
    isTaxInclusive: step.amount % 2 === 0,
    payments: step.choice % 6 === 0 ? [{ fundAccountId: null, amount: 50 }] : payCash(step.choice),
  };
}

async function executeStep(shop: TradingShop, step: TradeStep): Promise<LedgerDocument | void> {
  const { ledger } = shop;
  const { kind, choice, businessDate, amount } = step;
  const [storeId, destinationId] = choice % 2 ? shop.storeIds : [...shop.storeIds].reverse();
  switch (kind) {
    case 'stocktake':
    case 'stockTransfer':
    case 'writeOff': {
      const lines = step.lines.map(({ productIndex, quantity }) => ({
        productId: chooseItem(shop.products, productIndex).id,
        quantity,
      }));
      const fields = { storeId, destinationId, businessDate, category: 'Damaged' };
      return postDocument(ledger, { id: createId(), type: kind, lines, ...fields });
    }
    case 'receipt':
    case 'payment': {
      const { id, partyId } = await chooseDocument(shop, choice, ['sale', 'purchase']);
      const referenceDocumentId = amount % 2 ? id : null;
      return postMoney(ledger, {
        type: kind,
        amount,
        businessDate,
        partyId: partyId ?? undefined,
        referenceDocumentId,
      });
    }
    case 'expense':
    case 'transfer':
    case 'topUp': {
      const fields = { fundAccountId: shop.bank.id, destinationId: CASH_ACCOUNT_ID };
      return postMoney(ledger, { type: kind, amount, memberId: shop.member.id, ...fields });
    }
    case 'return': {
      const original = await chooseDocument(shop, choice, ['sale', 'purchase']);
      return postReturn(ledger, original, Math.ceil(chooseItem(original.lines, 0).quantity / 3));
    }
    case 'void':
      return voidDocument(ledger, { documentId: (await chooseDocument(shop, choice)).id });
    case 'correct': {
      const { id, type } = await chooseDocument(shop, choice, ['sale', 'purchase']);
      return postDocument(ledger, {
        ...buildTradeInput(shop, step, type === 'sale' ? 'sale' : 'purchase'),
        replacedDocumentId: id,
      });
    }
    case 'orderEvent': {
      const order = await chooseDocument(shop, choice, ['order']);
      return (amount % 2 ? acceptOrder : cancelOrder)(ledger, order.id);
    }
    case 'fulfil': {
      const { id: referenceDocumentId } = await chooseDocument(shop, choice, ['order']);
      return postDocument(ledger, { ...buildTradeInput(shop, step, 'sale'), referenceDocumentId });
    }
    case 'editCost': {
      const changes = { openingUnitCost: amount % 2 ? amount : null };
      return updateRecord(ledger, 'products', chooseItem(shop.products, choice).id, changes);
    }
    default:
      return postDocument(ledger, buildTradeInput(shop, step, kind));
  }
}

/** Runs one step and returns the document that it posted, if any. A refusal is a valid outcome. */
export async function runTradeStep(
  shop: TradingShop,
  step: TradeStep,
): Promise<LedgerDocument | void> {
  try {
    return await executeStep(shop, step);
  } catch (error) {
    if (error instanceof DomainError) return undefined;
    throw error;
  }
}

/** Asserts `check` on shops that each went through a random month of trade. */
export function assertOverRandomMonths(
  check: (shop: TradingShop, generate: fc.GeneratorValue) => Promise<void>,
  numRuns = 25,
): Promise<void> {
  const property = fc.asyncProperty(tradeStepsArbitrary, fc.gen(), async (steps, generate) => {
    const shop = await createTradingShop();
    for (const step of steps) await runTradeStep(shop, step);
    await check(shop, generate);
    await shop.ledger.database.destroy();
  });
  return fc.assert(property, { seed: 20250314, numRuns });
}

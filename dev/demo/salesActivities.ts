import { createId } from '../../src/domain/ids';
import { CASH_ACCOUNT_ID } from '../../src/domain/masterRecords';
import type { Discount } from '../../src/domain/totals';
import { RATE_SCALE } from '../../src/domain/units';
import { getMemberBalance } from '../../src/services/balances';
import { buildDocument } from '../../src/services/documents/buildDocument';
import type { TradeInput } from '../../src/services/documents/documentInput';
import { acceptOrder, cancelOrder } from '../../src/services/documents/orderEvents';
import { postDocument } from '../../src/services/documents/postDocument';
import { storeDocuments } from '../../src/services/documents/storeDocuments';
import { voidDocument } from '../../src/services/documents/voidDocument';
import { getFictionalPhone } from './contacts';
import type { Activity, DemoShop } from './demoShop';
import { getTotal, pickLines } from './tradeLines';

const BANKNOTE_AMOUNT = 1000;

export async function postCheckoutSale(shop: DemoShop): Promise<string> {
  const { ledger, random } = shop;
  const member = random.hasChance(0.2) ? random.pickSkewedItem(shop.members) : null;
  const rateOff = RATE_SCALE - (member?.discountRate ?? RATE_SCALE);
  const discount: Discount = { kind: 'percentage', rateOff };
  const lines = await pickLines(shop, 'retailPrice');
  const amount = getTotal(lines, discount);

  const storedValue = member ? (await getMemberBalance(ledger, member.id)).storedValue : 0;
  const accountIds = [CASH_ACCOUNT_ID, CASH_ACCOUNT_ID, shop.bankAccountId, shop.walletAccountId];
  const fundAccountId = storedValue >= amount ? null : random.pickItem(accountIds);
  const tenderedAmount = Math.ceil(amount / BANKNOTE_AMOUNT) * BANKNOTE_AMOUNT;
  const sale = await postDocument(ledger, {
    id: createId(),
    type: 'sale',
    source: 'pos',
    lines,
    discount,
    memberId: member?.id,
    payments: [{ fundAccountId, amount }],
    cashAmount: fundAccountId === CASH_ACCOUNT_ID ? tenderedAmount : null,
  });
  return sale.id;
}

export const postVoidedSale: Activity = async shop =>
  voidDocument(shop.ledger, { documentId: await postCheckoutSale(shop), reason: 'Rung up twice' });

async function buildCustomerInput(shop: DemoShop, type: 'sale' | 'order'): Promise<TradeInput> {
  const { random, customers } = shop;
  return {
    id: createId(),
    type,
    partyId: (random.hasChance(0.4) ? random.pickSkewedItem : random.pickItem)(customers).id,
    lines: await pickLines(shop, 'wholesalePrice'),
    payments: [],
    isCreditLimitOverridden: true,
  };
}

export const postCreditSale: Activity = async shop => {
  const input = await buildCustomerInput(shop, 'sale');
  const paidFraction = shop.random.pickItem([0, 0, 0, 0.5, 1]);
  const amount = Math.round(getTotal(input.lines) * paidFraction);
  const payments = [{ fundAccountId: shop.bankAccountId, amount }];
  shop.latestCreditSale = await postDocument(shop.ledger, { ...input, payments });
};

export const postSaleReturn: Activity = async ({ ledger, latestCreditSale }) =>
  latestCreditSale &&
  postDocument(ledger, {
    id: createId(),
    type: 'saleReturn',
    referenceDocumentId: latestCreditSale.id,
    returnedLines: [{ originalLineIndex: 0, quantity: 1000 }],
    note: 'Damaged in delivery',
  });

export function createOrderActivity(outcome: 'accepted' | 'fulfilled' | 'cancelled'): Activity {
  return async shop => {
    const input = await buildCustomerInput(shop, 'order');
    const order = await postDocument(shop.ledger, { ...input, note: 'Deliver before 10 am' });
    if (outcome === 'cancelled') return cancelOrder(shop.ledger, order.id);
    await acceptOrder(shop.ledger, order.id);
    if (outcome === 'accepted') return;
    const referenceDocumentId = order.id;
    return postDocument(shop.ledger, {
      ...input,
      id: createId(),
      type: 'sale',
      referenceDocumentId,
    });
  };
}

/** An online order is written by the server, so it enters the way a pulled document does. */
export function createOnlineOrderActivity(contactName: string): Activity {
  return async shop => {
    const ledger = { ...shop.ledger, actor: { ...shop.ledger.actor, seriesCode: 'W' } };
    const lines = await pickLines(shop, 'retailPrice');
    const input: TradeInput = {
      id: createId(),
      type: 'order',
      source: 'online',
      lines,
      payments: [],
    };
    const order = {
      ...(await buildDocument(ledger, input, null)),
      contactName,
      contactPhone: getFictionalPhone(shop.random.getInteger(80, 99)),
      createdBy: null,
      createdByName: contactName,
    };
    return storeDocuments(ledger, { documents: [order], events: [] });
  };
}

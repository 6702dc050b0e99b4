import { createId } from '../../src/domain/ids';
import { CASH_ACCOUNT_ID } from '../../src/domain/masterRecords';
import type { Money } from '../../src/domain/units';
import { getFundBalance, getPartyBalance } from '../../src/services/balances';
import type { MoneyInput } from '../../src/services/documents/documentInput';
import { postDocument } from '../../src/services/documents/postDocument';
import type { Activity, DemoShop } from './demoShop';

const CASH_FLOAT: Money = 30_000;

/** These fill the older ageing buckets: the first never pays, and the second pays a little. */
const SETTLED_FRACTIONS: Record<string, number> = {
  'Tidewater Food Truck': 0,
  'The Anchor Inn': 0.05,
};

/** Posts through the bank account unless `fields` says otherwise, and skips an empty amount. */
async function postMoney(
  shop: DemoShop,
  fields: Pick<MoneyInput, 'type' | 'amount'> & Partial<MoneyInput>,
): Promise<void> {
  if (fields.amount <= 0) return;
  await postDocument(shop.ledger, { id: createId(), fundAccountId: shop.bankAccountId, ...fields });
}

function roundDownToTens(amount: Money): Money {
  return Math.floor(amount / 1000) * 1000;
}

export const postReceipt: Activity = async shop => {
  const customer = shop.customers[shop.daysAgo % shop.customers.length];
  if (customer === undefined) return;
  const balance = await getPartyBalance(shop.ledger, customer.id);
  const amount = roundDownToTens(balance * (SETTLED_FRACTIONS[customer.name] ?? 0.9));
  await postMoney(shop, { type: 'receipt', partyId: customer.id, amount });
};

export const postSupplierPayments: Activity = async shop => {
  for (const { party } of shop.suppliers) {
    const amount = await getPartyBalance(shop.ledger, party.id);
    await postMoney(shop, { type: 'payment', partyId: party.id, amount });
  }
};

export function createExpenseActivity(category: string, amount: Money): Activity {
  return shop => postMoney(shop, { type: 'expense', category, amount });
}

export const postIncome: Activity = shop =>
  postMoney(shop, { type: 'income', category: 'Parcel collection fees', amount: 8500 });

export const postTopUp: Activity = shop =>
  postMoney(shop, {
    type: 'topUp',
    fundAccountId: CASH_ACCOUNT_ID,
    memberId: shop.random.pickSkewedItem(shop.members).id,
    amount: shop.random.pickItem([5000, 10_000]),
  });

export const countAndBankCash: Activity = async shop => {
  const fundAccountId = CASH_ACCOUNT_ID;
  const difference = shop.random.pickItem([0, 0, -150, -20, 50]);
  const countedAmount = (await getFundBalance(shop.ledger, fundAccountId)) + difference;
  await postMoney(shop, { type: 'cashCount', fundAccountId, amount: countedAmount });
  await postMoney(shop, {
    type: 'transfer',
    fundAccountId,
    destinationId: shop.bankAccountId,
    amount: roundDownToTens(countedAmount - CASH_FLOAT),
  });
};

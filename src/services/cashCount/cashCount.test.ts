import { createId } from '../../domain/ids';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import {
  buildLine,
  createFundAccount,
  createProduct,
  postMoney,
  postTrade,
} from '../../../dev/testing/factories';
import { getFundBalance } from '../balances';
import type { TradeInput } from '../documents/documentInput';
import { voidDocument } from '../documents/voidDocument';
import { findCashExplanations } from './findCashExplanations';
import { getCashCountReport, getCashSummary } from './getCashSummary';
import { postCashCount, setFirstFloat, type CashCountInput } from './postCashCount';

/** A drawer with a float of 100. */
async function createShop() {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger);
  const bank = await createFundAccount(ledger);
  await setFirstFloat(ledger, { fundAccountId: CASH_ACCOUNT_ID, float: 10_000 });
  return {
    ledger,
    bankId: bank.id,
    postSale: (amount: number, fields?: Partial<TradeInput>) =>
      postTrade(ledger, [buildLine(product, 1000, amount)], fields),
    postCount: (counted: number, fields?: Partial<CashCountInput>) =>
      postCashCount(ledger, {
        id: createId(),
        fundAccountId: CASH_ACCOUNT_ID,
        counted,
        note: '',
        deposit: null,
        ...fields,
      }),
    async listExplanations(difference: number) {
      const explanations = await findCashExplanations(ledger, CASH_ACCOUNT_ID, difference);
      return explanations.map(({ reason, document }) => `${reason} ${document.number.slice(-3)}`);
    },
  };
}

describe('getCashSummary', () => {
  it("adds the day's movements to the float", async () => {
    const { ledger, postSale } = await createShop();
    await postSale(700);
    await postMoney(ledger, { type: 'expense', amount: 200 });
    expect(await getCashSummary(ledger, CASH_ACCOUNT_ID)).toEqual({
      float: 10_000,
      movements: [
        { type: 'sale', documentCount: 1, amount: 700 },
        { type: 'expense', documentCount: 1, amount: -200 },
      ],
      expected: 10_500,
    });
  });

  it('refuses staff without the funds permission', async () => {
    const ledger = await createTestLedger();
    const staffLedger = { ...ledger, actor: { ...ledger.actor, role: 'staff' as const } };
    await expect(getCashSummary(staffLedger, CASH_ACCOUNT_ID)).rejects.toMatchObject({
      code: 'ledger.permissionDenied',
    });
  });
});

describe('postCashCount', () => {
  it("leaves tomorrow's float and transfers the rest once", async () => {
    const { ledger, bankId, postSale, postCount } = await createShop();
    await postSale(5000);
    const fields = { id: createId(), deposit: { nextFloat: 8000, destinationId: bankId } };
    await postCount(15_000, fields);
    await postCount(15_000, fields);
    ledger.setCurrentTime('2025-03-15T09:00');
    expect((await getCashSummary(ledger, CASH_ACCOUNT_ID)).float).toBe(8000);
    expect(await getFundBalance(ledger, bankId)).toBe(7000);
  });

  it('refuses a float above the cash counted', async () => {
    const { bankId, postCount } = await createShop();
    await expect(
      postCount(9000, { deposit: { nextFloat: 9001, destinationId: bankId } }),
    ).rejects.toMatchObject({ code: 'checkout.floatExceedsCount' });
  });
});

test('getCashCountReport leaves out the sales after the count', async () => {
  const { ledger, postSale, postCount } = await createShop();
  await postSale(700);
  const count = await postCount(10_500);
  await postSale(900);
  expect(await getCashCountReport(ledger, count.id)).toMatchObject({
    float: 10_000,
    expected: 10_700,
    counted: 10_500,
    difference: -200,
  });
});

test('getCashCountReport names the deposit and the float that it left', async () => {
  const { ledger, bankId, postCount } = await createShop();
  const count = await postCount(10_000, { deposit: { nextFloat: 8000, destinationId: bankId } });
  const { deposit } = await getCashCountReport(ledger, count.id);
  expect(deposit).toEqual({ accountName: 'Bank', amount: 2000, nextFloat: 8000 });
});

describe('findCashExplanations', () => {
  it('explains a shortage by a sale recorded as cash', async () => {
    const { postSale, listExplanations } = await createShop();
    await postSale(700);
    await postSale(900);
    expect(await listExplanations(-700)).toEqual(['notPaidInCash 001']);
  });

  it('explains a surplus by a sale recorded to the bank', async () => {
    const { bankId, postSale, listExplanations } = await createShop();
    await postSale(700, { payments: [{ fundAccountId: bankId, amount: 700 }] });
    expect(await listExplanations(700)).toEqual(['paidInCash 001']);
  });

  it('explains a surplus by a voided sale', async () => {
    const { ledger, postSale, listExplanations } = await createShop();
    await voidDocument(ledger, { documentId: (await postSale(700)).id });
    expect(await listExplanations(700)).toEqual(['voided 001']);
  });

  it('ranks a duplicate first', async () => {
    const { postSale, listExplanations } = await createShop();
    await postSale(700);
    await postSale(700);
    expect(await listExplanations(-700)).toEqual(['duplicate 002', 'notPaidInCash 001']);
  });

  it('suggests at most three', async () => {
    const { postSale, listExplanations } = await createShop();
    for (let index = 0; index < 5; index++) await postSale(700);
    expect(await listExplanations(-700)).toHaveLength(3);
  });

  it('ignores a sale that was corrected', async () => {
    const { postSale, listExplanations } = await createShop();
    await postSale(900, { replacedDocumentId: (await postSale(700)).id });
    expect(await listExplanations(700)).toEqual([]);
  });

  it('ignores the documents before the last count', async () => {
    const { postSale, postCount, listExplanations } = await createShop();
    await postSale(700);
    await postCount(10_700);
    expect(await listExplanations(-700)).toEqual([]);
  });
});

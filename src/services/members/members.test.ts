import type { LedgerDocument } from '../../domain/documents';
import { createId } from '../../domain/ids';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import {
  buildLine,
  createMember,
  createProduct,
  postMoney,
  postReturn,
  postTrade,
} from '../../../dev/testing/factories';
import { getFundBalance } from '../balances';
import { storeDocuments } from '../documents/storeDocuments';
import { voidDocument } from '../documents/voidDocument';
import { listMemberHistory } from './listMemberHistory';
import { countOverdrawnMembers, findMember, getMemberCard, listMembers } from './memberQueries';
import { deleteMember, suggestCardNumber, updateMember } from './saveMember';

async function createShop() {
  const ledger = await createTestLedger();
  const member = await createMember(ledger, {
    name: 'Maria',
    cardNumber: '000128',
    phone: '+1 202 555 0161',
  });
  const product = await createProduct(ledger, { barcode: '77770001' });
  const memberId = member.id;
  return {
    ledger,
    memberId,
    product,
    topUpCard: (amount: number) => postMoney(ledger, { type: 'topUp', memberId, amount }),
    payByCard: (amount: number): Promise<LedgerDocument> =>
      postTrade(ledger, [buildLine(product, 1000, amount)], {
        memberId,
        payments: [{ fundAccountId: null, amount }],
      }),
  };
}

describe('points', () => {
  it('are 900 after a sale of 1,000 with 100 returned', async () => {
    const { ledger, memberId, product } = await createShop();
    const sale = await postTrade(ledger, [buildLine(product, 10_000, 10_000)], { memberId });
    await postReturn(ledger, sale, 1000);
    expect((await getMemberCard(ledger, memberId)).points).toBe(900);
  });

  it('are taken back by a void', async () => {
    const { ledger, memberId, product } = await createShop();
    const sale = await postTrade(ledger, [buildLine(product, 1000, 2799)], { memberId });
    await voidDocument(ledger, { documentId: sale.id });
    expect((await getMemberCard(ledger, memberId)).points).toBe(0);
  });
});

describe('stored value', () => {
  it('rises with a top-up, which is money in and earns no points', async () => {
    const { ledger, memberId, topUpCard } = await createShop();
    await topUpCard(5000);
    expect(await getMemberCard(ledger, memberId)).toMatchObject({ storedValue: 5000, points: 0 });
    expect(await getFundBalance(ledger, CASH_ACCOUNT_ID)).toBe(5000);
  });

  it('is overdrawn to −25 and flagged when two offline devices spend 40 and 35 of 50', async () => {
    const { ledger, topUpCard, payByCard } = await createShop();
    await topUpCard(5000);
    const offlineSale = await payByCard(3500);
    await voidDocument(ledger, { documentId: offlineSale.id });
    await payByCard(4000);
    await storeDocuments(ledger, { documents: [{ ...offlineSale, id: createId() }], events: [] });

    expect(await listMembers(ledger, { status: 'overdrawn' }, 0, 10)).toMatchObject([
      { storedValue: -2500 },
    ]);
    expect(await countOverdrawnMembers(ledger)).toBe(1);
  });

  it('is listed in the history, newest first', async () => {
    const { ledger, memberId, topUpCard, payByCard } = await createShop();
    await topUpCard(5000);
    await payByCard(1200);
    const entries = await listMemberHistory(ledger, memberId, 0, 10);
    expect(entries.map(entry => entry.storedValueChange)).toEqual([-1200, 5000]);
  });
});

describe('findMember', () => {
  it.each(['000128', '(202) 555-0161', 'maria'])('finds a member by %s', async text => {
    const { ledger } = await createShop();
    expect(await findMember(ledger, text)).toMatchObject({ name: 'Maria' });
  });

  it('returns null when several members match', async () => {
    const { ledger } = await createShop();
    await createMember(ledger, { name: 'Marianne' });
    expect(await findMember(ledger, 'maria')).toBeNull();
  });
});

describe('card numbers', () => {
  it('continue from the highest', async () => {
    const { ledger } = await createShop();
    expect(await suggestCardNumber(ledger)).toBe('000129');
  });

  it('carry the series code of a further device', async () => {
    expect(await suggestCardNumber(await createTestLedger({ seriesCode: 'B' }))).toBe('B000001');
  });

  it("cannot be a product's barcode", async () => {
    const { ledger, memberId } = await createShop();
    await expect(updateMember(ledger, memberId, { cardNumber: '77770001' })).rejects.toMatchObject({
      code: 'members.cardNumberIsBarcode',
    });
  });
});

test('deleteMember refuses a card that has been used', async () => {
  const { ledger, memberId, topUpCard } = await createShop();
  await topUpCard(100);
  await expect(deleteMember(ledger, memberId)).rejects.toMatchObject({
    code: 'members.hasDocuments',
  });
});

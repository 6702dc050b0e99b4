import type { Party } from '../../domain/masterRecords';
import { LEDGER_PAGE_SIZE } from '../../domain/runningTotal';
import { createTestLedger, type TestLedger } from '../../../dev/testing/createTestLedger';
import { createParty, payCash, postMoney, postReturn } from '../../../dev/testing/factories';
import { postOnAccount } from '../../../dev/testing/postOnAccount';
import type { MoneyInput } from '../documents/documentInput';
import { getStatement } from './getStatement';
import { getFullStatement, listStatementEntries, listUnpaidItems } from './statementEntries';

let ledger: TestLedger;
let customer: Party;

beforeEach(async () => {
  ledger = await createTestLedger();
  customer = await createParty(ledger);
});

function postReceipt(amount: number, fields: Partial<MoneyInput> = {}) {
  return postMoney(ledger, { type: 'receipt', partyId: customer.id, amount, ...fields });
}

async function listOutstandingAmounts() {
  return (await listUnpaidItems(ledger, customer.id)).entries.map(item => item.amount);
}

describe('listUnpaidItems', () => {
  test('sales of 100 and 50, then a receipt of 60, leave 40 and 50', async () => {
    await postOnAccount(ledger, customer, 10_000);
    await postOnAccount(ledger, customer, 5000);
    await postReceipt(6000);

    expect((await listUnpaidItems(ledger, customer.id)).entries).toMatchObject([
      { number: 'SO-20250314-001', total: 10_000, settled: 6000, amount: 4000, runningTotal: 4000 },
      { number: 'SO-20250314-002', total: 5000, settled: 0, amount: 5000, runningTotal: 9000 },
    ]);
  });

  test('a receipt settles the document that it names before the oldest', async () => {
    await postOnAccount(ledger, customer, 10_000);
    const laterSale = await postOnAccount(ledger, customer, 5000);
    await postReceipt(6000, { referenceDocumentId: laterSale.id });

    expect(await listOutstandingAmounts()).toEqual([9000]);
  });

  test('a return settles its original before the oldest', async () => {
    await postOnAccount(ledger, customer, 10_000);
    await postReturn(ledger, await postOnAccount(ledger, customer, 5000), 500);

    expect(await listOutstandingAmounts()).toEqual([10_000, 2500]);
  });

  test('the opening balance is settled first', async () => {
    customer = await createParty(ledger, { openingBalance: 3000 });
    await postOnAccount(ledger, customer, 5000);
    await postReceipt(1000);

    expect((await listUnpaidItems(ledger, customer.id)).entries).toMatchObject([
      { number: null, total: 3000, amount: 2000 },
      { number: 'SO-20250314-001', amount: 5000 },
    ]);
  });

  test('a refund is an open item', async () => {
    await postMoney(ledger, { type: 'payment', partyId: customer.id, amount: 2000 });

    expect(await listOutstandingAmounts()).toEqual([2000]);
  });

  test('the next document uses the credit', async () => {
    await postReceipt(6000);
    await postOnAccount(ledger, customer, 10_000);

    expect(await listOutstandingAmounts()).toEqual([4000]);
  });

  test('a range keeps only the documents dated within it', async () => {
    await postOnAccount(ledger, customer, 1000, { businessDate: '2025-01-31' });
    await postOnAccount(ledger, customer, 2000, { businessDate: '2025-02-10' });
    await postOnAccount(ledger, customer, 4000);

    const page = await listUnpaidItems(ledger, customer.id, {
      from: '2025-02-01',
      to: '2025-02-28',
    });

    expect(page.entries.map(item => item.amount)).toEqual([2000]);
  });
});

describe('listStatementEntries', () => {
  test('runs the total on from the balance brought forward', async () => {
    customer = await createParty(ledger, { openingBalance: 700 });
    await postOnAccount(ledger, customer, 9000, { payments: payCash(4000) });
    await postReceipt(1000);

    const page = await listStatementEntries(ledger, await getStatement(ledger, customer.id));

    expect(page.entries).toMatchObject([
      { type: 'sale', amount: 5000, runningTotal: 5700 },
      { type: 'receipt', amount: -1000, runningTotal: 4700 },
    ]);
  });

  test('carries the running total onto the next page', async () => {
    for (let index = 0; index <= LEDGER_PAGE_SIZE; index++) await postReceipt(100);
    const statement = await getStatement(ledger, customer.id);
    const { nextCursor } = await listStatementEntries(ledger, statement);

    expect(await listStatementEntries(ledger, statement, nextCursor)).toMatchObject({
      entries: [{ number: 'RC-20250314-041', runningTotal: -4100 }],
      nextCursor: null,
    });
  });
});

describe('getFullStatement', () => {
  async function listSettledNumbers(range?: { from: string; to: string }) {
    const { settledEntries } = await getFullStatement(ledger, customer.id, range);
    return settledEntries.map(entry => entry.number);
  }

  test('lists an earlier document that was settled within the range', async () => {
    await postOnAccount(ledger, customer, 10_000, { businessDate: '2025-02-04' });
    await postOnAccount(ledger, customer, 5000);
    await postReceipt(10_000);

    expect(await listSettledNumbers()).toEqual(['SO-20250204-001']);
  });

  test('leaves out a document that was settled before the range', async () => {
    await postOnAccount(ledger, customer, 10_000, { businessDate: '2025-02-04' });
    await postReceipt(10_000, { businessDate: '2025-02-20' });

    expect(await listSettledNumbers()).toEqual([]);
  });

  test('leaves out a document that was settled after the range', async () => {
    await postOnAccount(ledger, customer, 10_000, { businessDate: '2025-01-04' });
    await postReceipt(10_000);

    expect(await listSettledNumbers({ from: '2025-02-01', to: '2025-02-28' })).toEqual([]);
  });

  test('lists the document that a receipt names rather than the oldest', async () => {
    await postOnAccount(ledger, customer, 5000, { businessDate: '2025-01-04' });
    const namedSale = await postOnAccount(ledger, customer, 5000, { businessDate: '2025-02-04' });
    await postReceipt(5000, { referenceDocumentId: namedSale.id });

    expect(await listSettledNumbers({ from: '2025-03-01', to: '2025-03-14' })).toEqual([
      'SO-20250204-001',
    ]);
  });
});

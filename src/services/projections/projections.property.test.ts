import fc from 'fast-check';
import { sumBy } from '../../domain/arithmetic';
import { getStockValue } from '../../domain/stockLedger';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { getProjectionSnapshot, sumDailyTotals } from '../../../dev/testing/ledgerFigures';
import {
  assertOverRandomMonths,
  runTradeStep,
  tradeStepArbitrary,
} from '../../../dev/testing/randomTrade';
import { getDocuments } from '../documents/getDocuments';
import { deleteDocuments, storeDocuments } from '../documents/storeDocuments';
import { voidDocument } from '../documents/voidDocument';
import { getRecords } from '../records/getRecords';
import { storeRecords } from '../records/storeRecords';
import { rebuildProjections } from './rebuildProjections';

const POSTING_KINDS =
  /^(sale|purchase|stock|writeOff|receipt|payment|expense|transfer|topUp|return)/;

const selectAll = (ledger, table) => ledger.database.selectFrom(table).selectAll().execute();
const selectIds = async (ledger, table) => (await selectAll(ledger, table)).map(row => row.id);

/** One function per record, document and event, which stores it on another device. */
async function listDeliveries(ledger) {
  const deliveries = [];
  for (const table of ['products', 'parties']) {
    for (const record of await getRecords(ledger, table, await selectIds(ledger, table))) {
      deliveries.push(device => storeRecords(device, table, [record]));
    }
  }
  for (const document of await getDocuments(ledger, await selectIds(ledger, 'documents'))) {
    deliveries.push(device => storeDocuments(device, { documents: [document], events: [] }));
  }
  for (const event of await selectAll(ledger, 'documentEvents')) {
    deliveries.push(device => storeDocuments(device, { documents: [], events: [event] }));
  }
  return deliveries;
}

test('incremental projections equal a rebuild', async () => {
  await assertOverRandomMonths(async ({ ledger }) => {
    const incrementalSnapshot = await getProjectionSnapshot(ledger);

    await rebuildProjections(ledger);

    expect(await getProjectionSnapshot(ledger)).toEqual(incrementalSnapshot);
  });
});

test('projections are the same for any arrival order', async () => {
  await assertOverRandomMonths(async ({ ledger }, generate) => {
    const deliveries = await listDeliveries(ledger);
    const device = await createTestLedger();

    const minLength = deliveries.length;
    for (const deliver of generate(fc.shuffledSubarray, deliveries, { minLength })) {
      await deliver(device);
    }

    expect(await getProjectionSnapshot(device)).toEqual(await getProjectionSnapshot(ledger));
  });
});

test('posting and then voiding restores every figure', async () => {
  const postingSteps = tradeStepArbitrary.filter(step => POSTING_KINDS.test(step.kind));
  const getFigures = async ledger => ({
    ...(await getProjectionSnapshot(ledger)),
    voidDocuments: undefined,
    documentTexts: undefined,
  });

  await assertOverRandomMonths(async (shop, generate) => {
    const initialFigures = await getFigures(shop.ledger);

    const document = await runTradeStep(
      shop,
      generate(() => postingSteps),
    );
    fc.pre(document !== undefined);
    await voidDocument(shop.ledger, { documentId: document.id });

    expect(await getFigures(shop.ledger)).toEqual(initialFigures);
  });
});

test('deleting documents and events leaves the projections of a rebuild', async () => {
  await assertOverRandomMonths(async ({ ledger }, generate) => {
    const documentIds = generate(fc.subarray, await selectIds(ledger, 'documents'));
    const eventIds = generate(fc.subarray, await selectIds(ledger, 'documentEvents'));

    await deleteDocuments(ledger, { documentIds, eventIds });

    const incrementalSnapshot = await getProjectionSnapshot(ledger);
    await rebuildProjections(ledger);
    expect(incrementalSnapshot).toEqual(await getProjectionSnapshot(ledger));
  });
});

test('opening value plus net purchases less cost of goods and losses is the stock value', async () => {
  await assertOverRandomMonths(async ({ ledger }) => {
    const stocks = await selectAll(ledger, 'productStocks');

    const expectedValue =
      sumBy(stocks, stock => getStockValue(stock.openingQuantity, stock.startingCost)) +
      (await sumDailyTotals(ledger, 'netPurchases')) -
      (await sumDailyTotals(ledger, 'costOfGoods')) -
      (await sumDailyTotals(ledger, 'stockLoss'));

    expect(sumBy(stocks, stock => stock.stockValue)).toBe(expectedValue);
  });
});

test('open items sum to the positive balances', async () => {
  await assertOverRandomMonths(async ({ ledger }) => {
    const balances = await selectAll(ledger, 'partyBalances');
    const openItems = await selectAll(ledger, 'openItems');

    expect(sumBy(openItems, item => item.outstanding)).toBe(
      sumBy(balances, party => Math.max(0, party.balance)),
    );
  });
});

import { DOCUMENT_TYPE_RULES } from '../../src/domain/documentTypes';
import { createTestLedger, type TestLedger } from '../testing/createTestLedger';
import { createDemoShop } from './createDemoShop';

const POSTING_TIMEOUT_MS = 120_000;

let ledger: TestLedger;

beforeAll(async () => {
  ledger = await createTestLedger();
  ledger.setCurrentTime('2025-03-14T00:30');
  await createDemoShop(ledger, { writeImage: async () => {}, hasOptionalFeatures: true });
}, POSTING_TIMEOUT_MS);

test('the demo shop has every type of document', async () => {
  const rows = await ledger.database.selectFrom('documents').select('type').distinct().execute();

  expect(rows.map(row => row.type).sort()).toEqual(Object.keys(DOCUMENT_TYPE_RULES).sort());
});

test('no document is later than the clock, even just after midnight', async () => {
  const laterDocuments = await ledger.database
    .selectFrom('documents')
    .select('number')
    .where('ledgerTime', '>', ledger.getCurrentTime())
    .execute();

  expect(laterDocuments).toEqual([]);
});

import { createId } from '../../domain/ids';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { buildLine, createProduct, postReturn, postTrade } from '../../../dev/testing/factories';
import { listDocumentConflicts } from '../documentQueries/listDocumentConflicts';
import { storeDocuments } from '../documents/storeDocuments';
import { voidDocument } from '../documents/voidDocument';
import { updateRecord } from '../records/saveRecords';

let ledger;
let lines;

beforeEach(async () => {
  ledger = await createTestLedger();
  lines = [buildLine(await createProduct(ledger), 1000, 500)];
});

const selectAll = table => ledger.database.selectFrom(table).selectAll().execute();
const pullCopy = document =>
  storeDocuments(ledger, { documents: [{ ...document, id: createId() }], events: [] });

test('an order fulfilled on two devices is flagged', async () => {
  const order = await postTrade(ledger, lines, { type: 'order' });

  await pullCopy(await postTrade(ledger, lines, { referenceDocumentId: order.id }));

  expect(await selectAll('documentConflicts')).toEqual([
    { documentId: order.id, kind: 'fulfilledTwice' },
  ]);
});

test('a document corrected on two devices is flagged', async () => {
  const sale = await postTrade(ledger, lines);

  await pullCopy(await postTrade(ledger, lines, { replacedDocumentId: sale.id }));

  expect(await selectAll('documentConflicts')).toEqual([
    { documentId: sale.id, kind: 'correctedTwice' },
  ]);
});

test('a double correction stays flagged when one of the two is corrected again', async () => {
  const sale = await postTrade(ledger, lines);
  const correction = await postTrade(ledger, lines, { replacedDocumentId: sale.id });
  await pullCopy(correction);

  await postTrade(ledger, lines, { replacedDocumentId: correction.id });

  expect(await listDocumentConflicts(ledger)).toMatchObject([
    { kind: 'correctedTwice', original: { id: sale.id }, duplicates: [{}, {}] },
  ]);
});

test('goods returned on two devices are flagged', async () => {
  const sale = await postTrade(ledger, lines);

  await pullCopy(await postReturn(ledger, sale, 1000));

  expect(await selectAll('documentConflicts')).toEqual([
    { documentId: sale.id, kind: 'returnedTwice' },
  ]);
});

test('voiding one of the two documents clears the flag', async () => {
  const saleReturn = await postReturn(ledger, await postTrade(ledger, lines), 1000);
  await pullCopy(saleReturn);

  await voidDocument(ledger, { documentId: saleReturn.id });

  expect(await selectAll('documentConflicts')).toEqual([]);
});

test('two products with forms of one barcode are flagged', async () => {
  await createProduct(ledger, { barcode: '036000291452' });
  await createProduct(ledger, { barcode: '0036000291452' });

  expect(await selectAll('duplicateBarcodes')).toEqual([{ barcodeKey: '00036000291452' }]);
});

test('archiving one product clears the duplicate barcode', async () => {
  await createProduct(ledger, { barcode: '123' });
  const duplicate = await createProduct(ledger, { barcode: '123' });

  await updateRecord(ledger, 'products', duplicate.id, { isArchived: true });

  expect(await selectAll('duplicateBarcodes')).toEqual([]);
});

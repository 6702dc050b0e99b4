import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { createProduct } from '../../../dev/testing/factories';
import { updateRecord } from './saveRecords';

let ledger;
let product;

beforeEach(async () => {
  ledger = await createTestLedger();
  product = await createProduct(ledger, { name: 'Tea', retailPrice: 300 });
  await ledger.database.deleteFrom('outbox').execute();
});

const listChanges = () => ledger.database.selectFrom('outbox').selectAll().execute();

test('an edit queues only the changed fields', async () => {
  await updateRecord(ledger, 'products', product.id, { name: 'Tea', retailPrice: 350 });

  expect(await listChanges()).toMatchObject([{ fields: '{"retailPrice":350}' }]);
});

test('an edit that changes nothing queues nothing', async () => {
  await updateRecord(ledger, 'products', product.id, { name: 'Tea' });

  expect(await listChanges()).toEqual([]);
});

test('an edit on a slow clock is later than the version that it edited', async () => {
  const createdAt = ledger.getCurrentTime();
  ledger.setCurrentTime('2025-03-14T11:00');

  await updateRecord(ledger, 'products', product.id, { name: 'Green tea' });

  expect(await listChanges()).toMatchObject([{ editedAt: createdAt + 1 }]);
});

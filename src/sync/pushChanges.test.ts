import { AxiosError } from 'axios';
import { getSyncSwitches } from '../../dev/api/routes/syncRoutes';
import { getRecord } from '../services/records/getRecords';
import { updateRecord } from '../services/records/saveRecords';
import { createSyncedDevices } from '../../dev/testing/createSyncedDevices';
import { buildLine, createProduct, postTrade } from '../../dev/testing/factories';
import { getOutboxSummary } from './outboxSummary';
import { readPendingChanges } from './readPendingChanges';

test('a lost response leaves the changes queued', async () => {
  const { server, first } = await createSyncedDevices();
  await createProduct(first.ledger);
  first.httpAdapter.mockImplementationOnce(async config => {
    await server.adapter(config);
    throw new AxiosError('Network Error');
  });

  await expect(first.push()).rejects.toMatchObject({ code: 'serverUnreachable' });

  expect(await getOutboxSummary(first.ledger)).toMatchObject({ pendingCount: 1 });
});

test('an edit made during a push stays queued and is not undone by the answer', async () => {
  const { server, first } = await createSyncedDevices();
  const product = await createProduct(first.ledger, { name: 'Bolt' });
  first.httpAdapter
    .mockImplementationOnce(async config => {
      await updateRecord(first.ledger, 'products', product.id, { name: 'Hex bolt' });
      return server.adapter(config);
    })
    .mockRejectedValueOnce(new AxiosError('Network Error'));

  await expect(first.push()).rejects.toMatchObject({ code: 'serverUnreachable' });

  expect(await getRecord(first.ledger, 'products', product.id)).toMatchObject({ name: 'Hex bolt' });
  expect(await getOutboxSummary(first.ledger)).toMatchObject({ pendingCount: 1 });
});

test('a rejected change does not block later ones', async () => {
  const { server, first } = await createSyncedDevices();
  getSyncSwitches(server).rejectionCode = 'permission_denied';
  await createProduct(first.ledger);
  await first.push();

  getSyncSwitches(server).rejectionCode = null;
  await createProduct(first.ledger);
  await first.push();

  expect(await getOutboxSummary(first.ledger)).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
});

test('a change that fails the whole request is isolated and rejected alone', async () => {
  const { server, first } = await createSyncedDevices();
  for (const name of ['Bolt', 'Unreadable', 'Nut']) await createProduct(first.ledger, { name });
  first.httpAdapter.mockImplementation(async config => {
    if (!config.data.includes('Unreadable')) return server.adapter(config);
    throw new AxiosError('', '', config, null, {
      status: 413,
      statusText: '',
      data: '',
      headers: {},
      config,
    });
  });

  await first.push();

  expect(await getOutboxSummary(first.ledger)).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
});

test('a successful response that is not an answer to the push removes nothing', async () => {
  const { first } = await createSyncedDevices();
  await createProduct(first.ledger);
  first.httpAdapter.mockImplementationOnce(async config => ({
    status: 200,
    statusText: '',
    data: '<html>Wi-Fi sign-in</html>',
    headers: {},
    config,
  }));

  await expect(first.push()).rejects.toMatchObject({ code: 'serverUnreachable' });

  expect(await getOutboxSummary(first.ledger)).toMatchObject({ pendingCount: 1 });
});

test('a document that is longer than the line budget is sent on its own', async () => {
  const { first } = await createSyncedDevices();
  const product = await createProduct(first.ledger);
  await first.push();
  const lines = Array.from({ length: 20 }, () => buildLine(product, 1000, 100));
  await postTrade(first.ledger, lines);
  await postTrade(first.ledger, lines);

  expect(await readPendingChanges(first.ledger, 2)).toHaveLength(1);
});

test('a device does not pull back what it has just pushed', async () => {
  const { first } = await createSyncedDevices();
  await createProduct(first.ledger);
  await first.push();

  await first.pull();

  const response = await first.httpAdapter.mock.results.at(-1)?.value;
  expect(response.data.records.products).toEqual([]);
});

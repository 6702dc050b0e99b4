import { sql } from 'kysely';
import { openMemoryConnection } from '../../dev/database/openMemoryConnection';
import { getLocalValue, setLocalValue } from './localValues';
import { openDatabase } from './openDatabase';

test('a statement outside a transaction does not join it', async () => {
  const database = await openDatabase(await openMemoryConnection());

  const failedWrite = database.transaction().execute(async transaction => {
    await setLocalValue(transaction, 'inside', 1);
    throw new Error('refused');
  });
  const outsideWrite = setLocalValue(database, 'outside', 2);
  await Promise.allSettled([failedWrite, outsideWrite]);

  expect(await getLocalValue(database, 'inside')).toBeNull();
  expect(await getLocalValue(database, 'outside')).toBe(2);
});

test('a full disk is reported as such, not as a failed rollback', async () => {
  const database = await openDatabase(await openMemoryConnection());
  await sql`PRAGMA max_page_count = 1`.execute(database);

  const write = database
    .transaction()
    .execute(transaction => setLocalValue(transaction, 'large', 'x'.repeat(1_000_000)));

  await expect(write).rejects.toMatchObject({ message: expect.stringContaining('SQLITE_FULL') });
});

test('a database from a newer version of the app is refused', async () => {
  const connection = await openMemoryConnection();
  await openDatabase(connection);
  await connection.execute("INSERT INTO kysely_migration VALUES ('999Future', '2999-01-01')", []);

  await expect(openDatabase(connection)).rejects.toThrow('999Future');
});

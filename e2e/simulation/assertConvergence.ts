import assert from 'node:assert/strict';
import { PROJECTION_TABLE_NAMES } from '../../src/database/projectionTables';
import type { Ledger } from '../../src/services/ledger';
import { getDatabaseSnapshot, getProjectionSnapshot } from '../../dev/testing/ledgerFigures';

const UNSYNCED_TABLE_NAMES: readonly string[] = [
  'localValues',
  'alertNotifications',
  ...PROJECTION_TABLE_NAMES,
];

/** The search index and its shadow tables also hold each name that the device once saw. */
const SEARCH_INDEX_PREFIX = 'productSearchIndex';

/** Every record, document, outbox entry and derived figure, whatever order they were stored in. */
async function getComparableRows(ledger: Ledger): Promise<Map<string, string[]>> {
  const storedTables = Object.entries(await getDatabaseSnapshot(ledger)).filter(
    ([name]) => !UNSYNCED_TABLE_NAMES.includes(name) && !name.startsWith(SEARCH_INDEX_PREFIX),
  );
  const tables = [...storedTables, ...Object.entries(await getProjectionSnapshot(ledger))];
  return new Map(tables.map(([name, rows]) => [name, rows.map(row => JSON.stringify(row)).sort()]));
}

export async function assertSameLedger(
  description: string,
  actual: Ledger,
  expected: Ledger,
): Promise<void> {
  const actualTables = await getComparableRows(actual);
  for (const [name, expectedRows] of await getComparableRows(expected)) {
    const actualRows = actualTables.get(name) ?? [];
    const difference = {
      missing: expectedRows.filter(row => !actualRows.includes(row)),
      unexpected: actualRows.filter(row => !expectedRows.includes(row)),
    };
    assert.deepEqual(
      difference,
      { missing: [], unexpected: [] },
      `${description} differs in ${name}`,
    );
  }
}

export async function listDocumentIds({ database }: Ledger): Promise<string[]> {
  const documents = await database.selectFrom('documents').select('id').orderBy('id').execute();
  return documents.map(({ id }) => id);
}

export async function assertDocumentIds(
  ledger: Ledger,
  expectedIds: ReadonlySet<string>,
): Promise<void> {
  assert.deepEqual(await listDocumentIds(ledger), [...expectedIds].sort());
}

import { PROJECTION_TABLE_NAMES } from '../../src/database/projectionTables';
import type { Tables } from '../../src/database/tables';
import type { Ledger } from '../../src/services/ledger';

function isZeroRow(row: object): boolean {
  const numbers = Object.entries(row).filter(
    ([name, value]) => typeof value === 'number' && name !== 'taxRate',
  );
  return numbers.length > 0 && numbers.every(([, value]) => value === 0);
}

/** Every projection row, without what depends on the order of arrival: zero sums and alert times. */
export async function getProjectionSnapshot(ledger: Ledger): Promise<Record<string, object[]>> {
  const snapshot: Record<string, object[]> = {};
  for (const table of PROJECTION_TABLE_NAMES) {
    const rows = await ledger.database.selectFrom(table).selectAll().execute();
    const isSumTable = /Totals$|Balances$/.test(table);
    snapshot[table] = rows
      .filter(row => !(isSumTable && isZeroRow(row)))
      .map(row => ({ ...row, alertRaisedAt: undefined }));
  }
  return snapshot;
}

/** Every row of every table, for checking that a failed write changed nothing. */
export async function getDatabaseSnapshot(ledger: Ledger): Promise<Record<string, object[]>> {
  const snapshot: Record<string, object[]> = {};
  for (const { name } of await ledger.database.introspection.getTables()) {
    snapshot[name] = await ledger.database
      .selectFrom(name as keyof Tables)
      .selectAll()
      .execute();
  }
  return snapshot;
}

export function getProductStock(ledger: Ledger, productId: string) {
  return ledger.database
    .selectFrom('productStocks')
    .selectAll()
    .where('productId', '=', productId)
    .executeTakeFirstOrThrow();
}

export async function sumDailyTotals(
  ledger: Ledger,
  column: Exclude<keyof Tables['dailyTotals'], 'businessDate' | 'storeId'>,
): Promise<number> {
  const rows = await ledger.database.selectFrom('dailyTotals').selectAll().execute();
  return rows.reduce((total, row) => total + row[column], 0);
}

export async function getOutstanding(ledger: Ledger, openItemId: string): Promise<number> {
  const item = await ledger.database
    .selectFrom('openItems')
    .select('outstanding')
    .where('id', '=', openItemId)
    .executeTakeFirst();
  return item?.outstanding ?? 0;
}

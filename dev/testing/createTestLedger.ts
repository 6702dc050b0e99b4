import { openMemoryConnection } from '../database/openMemoryConnection';
import { openDatabase } from '../../src/database/openDatabase';
import type { SqlConnection } from '../../src/database/sqlConnection';
import { DEFAULT_STORE_ID } from '../../src/domain/masterRecords';
import type { Actor, Ledger } from '../../src/services/ledger';
import { initializeLedger } from '../../src/services/shop/initializeLedger';

export const TEST_TODAY = '2025-03-14';

export interface TestLedger extends Ledger {
  /** Sets the clock, from a local time such as `2025-03-15T09:00`. */
  setCurrentTime(localTime: string): void;
}

/** An empty shop on in-memory SQLite. Its clock stands at noon on `TEST_TODAY`. */
export async function createTestLedger(
  actor: Partial<Actor> = {},
  connection?: SqlConnection,
): Promise<TestLedger> {
  let currentTime = new Date(`${TEST_TODAY}T12:00`).getTime();
  const ledger: TestLedger = {
    database: await openDatabase(connection ?? (await openMemoryConnection())),
    actor: {
      userId: '00000000-0000-7000-8000-0000000000aa',
      name: 'Owner',
      role: 'owner',
      permissions: [],
      storeId: DEFAULT_STORE_ID,
      seriesCode: '',
      ...actor,
    },
    getCurrentTime: () => currentTime,
    setCurrentTime(localTime) {
      currentTime = new Date(localTime).getTime();
    },
  };
  await initializeLedger(ledger, {
    name: 'Test Shop',
    address: null,
    currency: 'USD',
    storeName: 'Main store',
    cashAccountName: 'Cash',
    retailLevelName: 'Retail',
    wholesaleLevelName: 'Wholesale',
  });
  return ledger;
}

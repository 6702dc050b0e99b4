import { getLocalValue, setLocalValue } from '../../database/localValues';
import type { Database } from '../../database/openDatabase';
import type { Timestamp } from '../../domain/units';
import { runInTransaction, type Ledger } from '../ledger';

const LATEST_TIME_KEY = 'latestLedgerTime';

async function getLatestLedgerTime(database: Database): Promise<Timestamp> {
  return (await getLocalValue<Timestamp>(database, LATEST_TIME_KEY)) ?? 0;
}

export async function advanceLedgerClock(database: Database, time: Timestamp): Promise<void> {
  if (time > (await getLatestLedgerTime(database))) {
    await setLocalValue(database, LATEST_TIME_KEY, time);
  }
}

/**
 * Returns a ledger time after everything that the device holds, so that a slow clock cannot hide a
 * movement behind a count. A stocktake calls this as each product is counted.
 */
export function reserveLedgerTime(ledger: Ledger): Promise<Timestamp> {
  return runInTransaction(ledger, async ({ database }) => {
    const time = Math.max(ledger.getCurrentTime(), (await getLatestLedgerTime(database)) + 1);
    await setLocalValue(database, LATEST_TIME_KEY, time);
    return time;
  });
}

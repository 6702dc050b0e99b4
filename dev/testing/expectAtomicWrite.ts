import { openMemoryConnection } from '../database/openMemoryConnection';
import type { SqlConnection } from '../../src/database/sqlConnection';
import { createTestLedger, type TestLedger } from './createTestLedger';
import { getDatabaseSnapshot } from './ledgerFigures';

const INJECTED_ERROR = 'injected statement failure';

/**
 * Fails each SQL statement of a write in turn, and expects the write to reject and change nothing.
 * `prepare` seeds the ledger and returns the write. Resolves once the write has succeeded.
 */
export async function expectAtomicWrite(
  prepare: (ledger: TestLedger) => Promise<() => Promise<unknown>>,
): Promise<void> {
  const connection = await openMemoryConnection();
  let remainingStatementCount = Infinity;
  const failingConnection: SqlConnection = {
    close: connection.close,
    async execute(sql, parameters) {
      if (remainingStatementCount-- === 0) throw new Error(INJECTED_ERROR);
      return connection.execute(sql, parameters);
    },
  };
  const ledger = await createTestLedger({}, failingConnection);
  const write = await prepare(ledger);
  const initialSnapshot = await getDatabaseSnapshot(ledger);

  for (let statementIndex = 0; ; statementIndex++) {
    remainingStatementCount = statementIndex;
    const errorMessage = await write().then(
      () => null,
      error => error.message,
    );
    const wasFailureInjected = remainingStatementCount < 0;
    remainingStatementCount = Infinity;
    const snapshot = await getDatabaseSnapshot(ledger);
    if (!wasFailureInjected) {
      expect(errorMessage).toBeNull();
      expect(snapshot).not.toEqual(initialSnapshot);
      return;
    }
    expect(errorMessage).toBe(INJECTED_ERROR);
    expect(snapshot).toEqual(initialSnapshot);
  }
}

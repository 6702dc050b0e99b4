import type { SqlConnection, SqlRow } from '../../../src/database/sqlConnection';
import type { DatabaseService } from '../../../src/platform/storageServices';

export const INJECTED_FAULT_MESSAGE = 'SQLITE_IOERR: injected fault';

/** Applies to the app's statements whose SQL matches `pattern`, a regular expression. */
export interface SqlFault {
  /** `fail` shows a screen's error state, and `block` its loading state. */
  type: 'fail' | 'block';
  pattern: string;
}

export interface DatabaseControls {
  /** Runs SQL on the open shop, to look up ids and to assert on what was stored. */
  executeSql(sql: string): Promise<SqlRow[]>;
  /** `null` removes the fault and lets a blocked statement continue. */
  setSqlFault(fault: SqlFault | null): void;
}

export function instrumentDatabases(databases: DatabaseService): {
  databases: DatabaseService;
  controls: DatabaseControls;
} {
  let openConnection: SqlConnection | undefined;
  let activeFault: SqlFault | null = null;
  let unblockStatement = (): void => {};

  async function applyFault(sql: string): Promise<void> {
    if (activeFault === null || !new RegExp(activeFault.pattern, 'i').test(sql)) return;
    if (activeFault.type === 'fail') throw new Error(INJECTED_FAULT_MESSAGE);
    await new Promise<void>(resolve => (unblockStatement = resolve));
  }

  async function open(fileName: string): Promise<SqlConnection> {
    const connection = await databases.open(fileName);
    openConnection = connection;
    return {
      async execute(sql, parameters) {
        await applyFault(sql);
        return connection.execute(sql, parameters);
      },
      close: connection.close,
    };
  }

  return {
    databases: { ...databases, open },
    controls: {
      async executeSql(sql) {
        if (openConnection === undefined) throw new Error('No shop database is open');
        return openConnection.execute(sql, []);
      },
      setSqlFault(fault) {
        activeFault = fault;
        unblockStatement();
      },
    },
  };
}

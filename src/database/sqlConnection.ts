export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** One open SQLite connection. A statement joins whichever transaction is open on it. */
export interface SqlConnection {
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

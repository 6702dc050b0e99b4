import { Kysely, Migrator, sql } from 'kysely';
import { createDialect } from './dialect';
import { migrations } from './migrations';
import type { SqlConnection } from './sqlConnection';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

/**
 * Configures and migrates a shop's database. On failure the connection is closed, the error is
 * thrown and the file is unchanged. That includes a file written by a newer version of the app.
 */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const database = new Kysely<Tables>({ dialect: createDialect(connection) });
  try {
    await sql`PRAGMA journal_mode = WAL`.execute(database);
    await sql`PRAGMA synchronous = FULL`.execute(database);
    await sql`PRAGMA foreign_keys = ON`.execute(database);

    const provider = { getMigrations: async () => migrations };
    const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
    if (error) throw error;
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}

import { sql, type Migration } from 'kysely';
import { masterDataStatements } from './001MasterData';
import { documentStatements } from './002Documents';
import { projectionStatements } from './003Projections';
import { rollupStatements } from './004Rollups';
import { localStateStatements } from './005LocalState';

function createMigration(statements: readonly string[]): Migration {
  return {
    async up(database) {
      for (const statement of statements) await sql.raw(statement).execute(database);
    },
  };
}

/** A released migration is never edited. A schema change adds the next number. */
export const migrations: Record<string, Migration> = {
  '001MasterData': createMigration(masterDataStatements),
  '002Documents': createMigration(documentStatements),
  '003Projections': createMigration(projectionStatements),
  '004Rollups': createMigration(rollupStatements),
  '005LocalState': createMigration(localStateStatements),
};

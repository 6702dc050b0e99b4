import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { splitSearchTerms } from '../domain/text';

/** The right side of `in`, bound as one parameter however many values there are. */
export function toSqlList(values: readonly string[]): RawBuilder<string> {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** True when the normalized text in `column` contains every term of `query`, in any order. */
export function matchesSearch(column: string, query: string): RawBuilder<SqlBool> {
  const conditions = splitSearchTerms(query).map(
    term => sql`instr(${sql.ref(column)}, ${term}) > 0`,
  );
  return sql`(${sql.join([sql`1`, ...conditions], sql` AND `)})`;
}

/** True when the document whose id is in `column` is not void. */
export function isNotVoid(column: string): RawBuilder<SqlBool> {
  return sql`NOT EXISTS (
    SELECT 1 FROM voidDocuments AS voidDocument WHERE voidDocument.documentId = ${sql.ref(column)}
  )`;
}

import { sql, type RawBuilder, type SqlBool } from 'kysely';

// The parts of a number such as `SO-20250314-B003` that a search term can be.
const PREFIXED_PATTERN = /^[A-Z]{2}-/;
const SEQUENCE_PATTERN = /^-?(?:\d{1,3}|[1-9]\d{3}|[A-Z]{1,2}\d{3,4})$/;
const DATED_PATTERN = /^-?(\d{1,8})(?:-[A-Z]*\d*)?$/;

/** Each step is one index seek, where `SELECT DISTINCT` would read every document. */
const DISTINCT_DATES = sql`(
  WITH RECURSIVE dates (date) AS (
    SELECT min(businessDate) FROM documents
    UNION ALL
    SELECT (SELECT min(businessDate) FROM documents WHERE businessDate > date)
    FROM dates WHERE date IS NOT NULL
  )
  SELECT date FROM dates
)`;

/** True when the document's number contains `term`. Only a bare sequence reads every number. */
export function matchDocumentNumber(term: string): RawBuilder<SqlBool> {
  const fragment = term.toUpperCase();
  // `~` sorts after every character of a document number.
  if (PREFIXED_PATTERN.test(fragment)) {
    return sql`number >= ${fragment} AND number < ${`${fragment}~`}`;
  }
  const containsFragment = sql<SqlBool>`instr(number, ${fragment}) > 0`;
  if (SEQUENCE_PATTERN.test(fragment)) return containsFragment;

  const dateDigits = DATED_PATTERN.exec(fragment)?.[1];
  if (dateDigits === undefined) return sql`0`;
  return sql`${containsFragment} AND businessDate IN (
    SELECT date FROM ${DISTINCT_DATES} WHERE instr(replace(date, '-', ''), ${dateDigits}) > 0
  )`;
}

import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { splitSearchTerms } from '../../domain/text';
import type { Ledger } from '../ledger';

/** Up to this many matches are sorted. More are dense enough to meet by walking the date index. */
const MAX_CANDIDATE_COUNT = 1500;

function matchNumber(term: string): RawBuilder<SqlBool> {
  const fragment = term.toUpperCase();
  // `~` sorts after every character of a document number.
  if (/^[A-Z]{2}-/.test(fragment)) return sql`number >= ${fragment} AND number < ${`${fragment}~`}`;
  return /\d/.test(fragment) ? sql`instr(number, ${fragment}) > 0` : sql`0`;
}

/** The ways in which a document can contain `term`. Each one can use an index of its own. */
function listTermConditions(term: string): RawBuilder<SqlBool>[] {
  const containsTerm = sql`instr(searchText, ${term}) > 0`;
  return [
    sql`partyId IN (SELECT id FROM parties WHERE ${containsTerm})`,
    sql`memberId IN (SELECT id FROM members WHERE ${containsTerm})`,
    sql`id IN (SELECT documentId FROM documentTexts WHERE ${containsTerm})`,
    matchNumber(term),
  ];
}

/** True when the number, party, member or note of `documents` contains every term of `query`. */
export function matchesDocumentSearch(query: string): RawBuilder<SqlBool>[] {
  return splitSearchTerms(query).map(
    term => sql`(${sql.join(listTermConditions(term), sql` OR `)})`,
  );
}

/**
 * Returns the `rowid`s of the documents that contain the longest term of `query`, so that a rare
 * term does not read every document. Returns null when `query` is blank or the term is common.
 */
export async function findSearchCandidates(
  ledger: Ledger,
  query: string,
): Promise<number[] | null> {
  const [longestTerm] = splitSearchTerms(query).sort(
    (first, second) => second.length - first.length,
  );
  if (longestTerm === undefined) return null;

  const selections = listTermConditions(longestTerm).map(
    condition => sql`SELECT rowid AS rowId FROM documents WHERE ${condition}`,
  );
  const { rows } = await sql<{ rowId: number }>`
    ${sql.join(selections, sql` UNION ALL `)} LIMIT ${MAX_CANDIDATE_COUNT}
  `.execute(ledger.database);
  return rows.length < MAX_CANDIDATE_COUNT ? rows.map(row => row.rowId) : null;
}

import { sql } from 'kysely';
import { countCharacters, splitSearchTerms } from '../../domain/text';
import type { Ledger } from '../ledger';

const TRIGRAM_LENGTH = 3;

/** With more matches than this, scanning in name order fills a page sooner than sorting them. */
export const MAX_CANDIDATE_COUNT = 300;

/** FTS5 cannot look up a term shorter than a trigram, and ends its query at a NUL character. */
function isIndexedTerm(term: string): boolean {
  return countCharacters(term) >= TRIGRAM_LENGTH && !term.includes('\0');
}

function quoteTerm(term: string): string {
  return `"${term.replace(/"/g, '""')}"`;
}

/**
 * Returns product ids that include every match of `query`, and possibly others. Returns null when
 * the index cannot narrow the search, and the caller must scan.
 */
export async function findSearchCandidates(
  { database }: Ledger,
  query: string,
): Promise<string[] | null> {
  const terms = splitSearchTerms(query).filter(isIndexedTerm);
  if (terms.length === 0) return null;
  // One JSON value crosses into JavaScript faster than hundreds of rows.
  const { rows } = await sql<{ json: string }>`
    SELECT json_group_array(productId) AS json FROM (
      SELECT productId FROM productSearchIndex(${terms.map(quoteTerm).join(' ')})
      LIMIT ${MAX_CANDIDATE_COUNT + 1}
    )
  `.execute(database);
  const productIds: string[] = JSON.parse(rows[0]?.json ?? '[]');
  return productIds.length > MAX_CANDIDATE_COUNT ? null : productIds;
}

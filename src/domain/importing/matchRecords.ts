import { groupBy } from '../collections';

/** What identifies a row or a stored record. Every part is normalized, and empty when unknown. */
export interface Identity {
  id: string;
  name: string;
  /** A product's item code and barcode, or a contact's phone number. */
  codes: string[];
  /** Tells apart records of one name: a product's category or a contact's address. */
  detail: string;
}

/** An empty key matches nothing. */
type KeySelector = (identity: Identity) => string;

/** Bounds the search among records that share a key, which would otherwise be quadratic. */
const MAX_CANDIDATE_COUNT = 100;

/** Spreadsheets drop leading zeros, so those do not tell apart two records of one name. */
function removeLeadingZeros(code: string): string {
  return code.replace(/^0+/, '');
}

function hasConflictingCode(row: Identity, record: Identity): boolean {
  return row.codes.some((code, index) => {
    const storedCode = record.codes[index] ?? '';
    return (
      code !== '' &&
      storedCode !== '' &&
      removeLeadingZeros(code) !== removeLeadingZeros(storedCode)
    );
  });
}

/**
 * Returns, for each row, the index of the record that it updates. Matching is one to one and runs
 * from the strongest evidence to the weakest, so rows that share a name or code stay distinct.
 * `canCodeRename` lets a code that only one row and one record have outweigh a different name.
 */
export function matchRecords(
  rows: readonly Identity[],
  records: readonly Identity[],
  canCodeRename: boolean,
): (number | undefined)[] {
  const matches: (number | undefined)[] = rows.map(() => undefined);
  const unmatchedRecords = new Map(records.entries());

  function matchByKey(getKey: KeySelector, shouldCheckCodes = false) {
    if (unmatchedRecords.size === 0) return;
    const candidatesByKey = groupBy([...unmatchedRecords], ([, record]) => getKey(record));
    candidatesByKey.delete('');
    rows.forEach((row, rowIndex) => {
      if (matches[rowIndex] !== undefined) return;
      const candidates = candidatesByKey.get(getKey(row)) ?? [];
      const candidate = candidates
        .slice(0, MAX_CANDIDATE_COUNT)
        .find(([, record]) => !shouldCheckCodes || !hasConflictingCode(row, record));
      if (!candidate) return;
      candidates.splice(candidates.indexOf(candidate), 1);
      unmatchedRecords.delete(candidate[0]);
      matches[rowIndex] = candidate[0];
    });
  }

  function matchByUniqueCode(codeIndex: number) {
    if (unmatchedRecords.size === 0) return;
    const getCode: KeySelector = ({ codes }) => codes[codeIndex] ?? '';
    const groups = [groupBy(rows, getCode), groupBy(records, getCode)];
    const isUnique = (code: string) => groups.every(group => group.get(code)?.length === 1);
    matchByKey(identity => (isUnique(getCode(identity)) ? getCode(identity) : ''), true);
  }

  const codeIndexes = [...(rows[0]?.codes.keys() ?? [])];
  matchByKey(({ id }) => id);
  matchByKey(({ name, codes, detail }) => [name, ...codes, detail].join('\n'));
  for (const index of codeIndexes) {
    // The same name and item code outweigh a corrected barcode; the reverse is another product.
    matchByKey(({ name, codes }) => (codes[index] ? `${name}\n${codes[index]}` : ''), index > 0);
  }
  matchByKey(({ name, detail }) => `${name}\n${detail}`, true);
  matchByKey(({ name }) => name, true);
  if (canCodeRename) codeIndexes.forEach(matchByUniqueCode);
  return matches;
}

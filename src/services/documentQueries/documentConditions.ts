import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isNotVoid } from '../../database/expressions';
import type { DateRange } from '../../domain/businessDate';
import type { DocumentType, OrderStatus } from '../../domain/documents';
import { splitSearchTerms } from '../../domain/text';
import { matchDocumentNumber } from './matchDocumentNumber';

/** `posted` is every document that is not void; `open` is an order that is pending or accepted. */
export type DocumentStatus = 'posted' | 'void' | 'paid' | 'unpaid' | 'open' | OrderStatus;

export interface DocumentFilter {
  /** Fragments of the number, the party's or member's name, or the note. */
  query?: string;
  types?: readonly DocumentType[];
  status?: DocumentStatus;
  dateRange?: DateRange;
  /** Null selects the documents that have no party. */
  partyId?: string | null;
  memberId?: string;
  productId?: string;
  storeId?: string;
  /** Null selects the documents that have no category. */
  category?: string | null;
}

export interface DocumentCondition {
  /** Tests one row of `documents`. */
  predicate: RawBuilder<SqlBool>;
  /** Selects the `rowid` of every match through another index, where there is one. */
  candidates?: RawBuilder<unknown>;
}

/** Matches the documents that have a row in `table` for which `rowCondition` holds. */
function hasRowIn(
  table: string,
  idColumn: string,
  rowCondition: RawBuilder<unknown> = sql`1`,
): DocumentCondition {
  const link = sql`${sql.ref(`${table}.${idColumn}`)} = documents.id AND ${rowCondition}`;
  return {
    predicate: sql`EXISTS (SELECT 1 FROM ${sql.table(table)} WHERE ${link})`,
    candidates: sql`SELECT documents.rowid FROM ${sql.table(table)} CROSS JOIN documents WHERE ${link}`,
  };
}

function matchStatus(status: DocumentStatus): DocumentCondition[] {
  const isOutstanding = hasRowIn('openItems', 'id');
  // The + leaves the choice of the type index to the filter's own types.
  const isInvoice: DocumentCondition = { predicate: sql`+type IN ('sale', 'purchase')` };
  switch (status) {
    case 'posted':
      return [{ predicate: isNotVoid('documents.id') }];
    case 'void':
      return [hasRowIn('voidDocuments', 'documentId')];
    case 'unpaid':
      return [isInvoice, isOutstanding];
    case 'paid':
      return [
        isInvoice,
        ...matchStatus('posted'),
        { predicate: sql`NOT ${isOutstanding.predicate}` },
      ];
    case 'open':
      return [hasRowIn('orderStates', 'documentId', sql`status IN ('pending', 'accepted')`)];
    default:
      return [hasRowIn('orderStates', 'documentId', sql`status = ${status}`)];
  }
}

function matchSearchTerm(term: string): DocumentCondition {
  const containsTerm = sql`instr(searchText, ${term}) > 0`;
  const alternatives = [
    sql`partyId IN (SELECT id FROM parties WHERE ${containsTerm})`,
    sql`memberId IN (SELECT id FROM members WHERE ${containsTerm})`,
    sql`id IN (SELECT documentId FROM documentTexts WHERE ${containsTerm})`,
    matchDocumentNumber(term),
  ];
  const selections = alternatives.map(
    alternative => sql`SELECT rowid FROM documents WHERE ${alternative}`,
  );
  return {
    predicate: sql`(${sql.join(alternatives, sql` OR `)})`,
    candidates: sql.join(selections, sql` UNION ALL `),
  };
}

/** Returns the conditions that a document must all meet, the likely more selective ones first. */
export function listFilterConditions(filter: DocumentFilter): DocumentCondition[] {
  const { types, status, dateRange, partyId, memberId, productId, storeId, category } = filter;
  const terms = splitSearchTerms(filter.query ?? '').sort(
    (first, second) => second.length - first.length,
  );
  const conditions = [...(status ? matchStatus(status) : []), ...terms.map(matchSearchTerm)];
  if (productId)
    conditions.push(hasRowIn('documentLines', 'documentId', sql`productId = ${productId}`));

  const addPredicate = (predicate: RawBuilder<SqlBool>) => conditions.push({ predicate });
  if (types) addPredicate(sql`type IN (${sql.join(types)})`);
  if (dateRange) addPredicate(sql`businessDate BETWEEN ${dateRange.from} AND ${dateRange.to}`);
  if (partyId) addPredicate(sql`partyId = ${partyId}`);
  if (partyId === null) addPredicate(sql`partyId IS NULL`);
  if (memberId) addPredicate(sql`memberId = ${memberId}`);
  if (storeId) addPredicate(sql`storeId = ${storeId}`);
  if (category !== undefined) addPredicate(sql`category IS ${category}`);
  return conditions;
}

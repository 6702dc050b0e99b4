import { sql, type SqlBool } from 'kysely';
import { matchesSearch } from '../../database/expressions';
import { DomainError } from '../../domain/errors';
import type { Party, PartyKind } from '../../domain/masterRecords';
import type { Money } from '../../domain/units';
import type { Ledger } from '../ledger';

const DEFAULT_RESULT_COUNT = 40;

export interface PartySummary extends Party {
  /** Positive when a customer owes the shop, or the shop owes a supplier. */
  balance: Money;
  /** Null, like `priceLevelId`, when the party has no level or its level was deleted. */
  priceLevelName: string | null;
  /** The level is this customer's own quote. */
  isOwnQuote: boolean;
}

export interface PartyFilter {
  /** Defaults to both kinds. */
  kind?: PartyKind;
  /** Fragments of the name or phone number, in any order. */
  query?: string;
  /** `owing` has a positive balance, archived or not, largest first. Defaults to `active`. */
  status?: 'active' | 'owing' | 'archived';
}

const STATUS_CONDITIONS = {
  active: sql<SqlBool>`parties.isDeleted = 0 AND parties.isArchived = 0`,
  owing: sql<SqlBool>`partyBalances.balance > 0`,
  // One offline device can delete a party while another posts a document for it.
  archived: sql<SqlBool>`CASE WHEN parties.isDeleted
    THEN EXISTS (SELECT 1 FROM documents WHERE documents.partyId = parties.id)
    ELSE parties.isArchived END`,
};

function selectParties({ database }: Ledger) {
  return database
    .selectFrom('parties')
    .leftJoin('partyBalances', 'partyBalances.partyId', 'parties.id')
    .leftJoin('priceLevels', join =>
      join
        .onRef('priceLevels.id', '=', 'parties.priceLevelId')
        .on('priceLevels.isDeleted', '=', false),
    )
    .select([
      'parties.id',
      'parties.kind',
      'parties.name',
      'phone',
      'address',
      'openingBalance',
      'openingDate',
      'creditLimit',
      'isArchived',
      'parties.isDeleted',
      'priceLevels.id as priceLevelId',
      'priceLevels.name as priceLevelName',
      sql<boolean>`priceLevels.partyId IS parties.id`.as('isOwnQuote'),
      sql<Money>`coalesce(partyBalances.balance, 0)`.as('balance'),
    ]);
}

export async function getParty(ledger: Ledger, partyId: string): Promise<PartySummary> {
  const party = await selectParties(ledger).where('parties.id', '=', partyId).executeTakeFirst();
  if (!party) throw new DomainError('ledger.recordNotFound');
  return party;
}

/** Phone numbers are indexed as digits, so a query that is a phone number loses its punctuation. */
function normalizePhoneQuery(query: string): string {
  return /^[\d\s()+-]+$/.test(query) ? query.replace(/[()+-]/g, ' ') : query;
}

export function listParties(
  ledger: Ledger,
  { kind, query = '', status = 'active' }: PartyFilter,
  offset = 0,
  limit = DEFAULT_RESULT_COUNT,
): Promise<PartySummary[]> {
  let parties = selectParties(ledger)
    .where(STATUS_CONDITIONS[status])
    .where(matchesSearch('parties.searchText', normalizePhoneQuery(query)));
  if (kind) parties = parties.where('parties.kind', '=', kind);
  if (status === 'owing') parties = parties.orderBy('partyBalances.balance', 'desc');
  return parties
    .orderBy('normalizedName')
    .orderBy('parties.id')
    .limit(limit)
    .offset(offset)
    .execute();
}

/** Sums the positive balances of `kind`. Credit is not netted. */
export function getOwedTotal(
  { database }: Ledger,
  kind: PartyKind,
): Promise<{ total: Money; partyCount: number }> {
  return database
    .selectFrom('partyBalances')
    .select([
      sql<Money>`coalesce(sum(balance), 0)`.as('total'),
      sql<number>`count(*)`.as('partyCount'),
    ])
    .where('kind', '=', kind)
    .where('balance', '>', 0)
    .executeTakeFirstOrThrow();
}

/** Void documents and orders count, since they stay listed under the party's name. */
export async function hasPartyDocuments({ database }: Ledger, partyId: string): Promise<boolean> {
  const document = await database
    .selectFrom('documents')
    .select('id')
    .where('partyId', '=', partyId)
    .limit(1)
    .executeTakeFirst();
  return document !== undefined;
}

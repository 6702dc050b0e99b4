import { sql } from 'kysely';
import { matchesSearch } from '../../database/expressions';
import { DomainError } from '../../domain/errors';
import type { Member } from '../../domain/masterRecords';
import type { Money } from '../../domain/units';
import type { Ledger } from '../ledger';

export interface MemberCard extends Member {
  /** Negative when two offline devices have overdrawn the card. */
  storedValue: Money;
  points: number;
}

export type MemberStatus = 'active' | 'overdrawn' | 'archived';

export interface MemberSummary {
  activeCount: number;
  overdrawnCount: number;
  archivedCount: number;
  /** What the shop owes on all cards. Overdrawn cards are not netted. */
  storedValueTotal: Money;
}

function joinBalances({ database }: Ledger) {
  return database
    .selectFrom('members')
    .leftJoin('memberBalances', 'memberBalances.memberId', 'members.id');
}

function selectMemberCards(ledger: Ledger) {
  return joinBalances(ledger)
    .select(['id', 'cardNumber', 'name', 'phone', 'partyId', 'discountRate'])
    .select(['isArchived', 'isDeleted'])
    .select([
      sql<Money>`coalesce(storedValue, 0)`.as('storedValue'),
      sql<number>`coalesce(points, 0)`.as('points'),
    ]);
}

/** Phone numbers are stored for search as digits only, so a typed number loses its punctuation. */
function matchesMemberSearch(query: string) {
  const matchesText = matchesSearch('searchText', query);
  if (!/^\+?[\d\s().-]*\d[\d\s().-]*$/.test(query.trim())) return matchesText;
  return sql<boolean>`(${matchesText} OR ${matchesSearch('searchText', query.replace(/\D/g, ''))})`;
}

/** `query` holds fragments of the name, card number or phone number. */
export function listMembers(
  ledger: Ledger,
  { query = '', status = 'active' }: { query?: string; status?: MemberStatus },
  offset: number,
  limit: number,
): Promise<MemberCard[]> {
  const members = selectMemberCards(ledger)
    .where('isDeleted', '=', false)
    .where(matchesMemberSearch(query));
  const membersWithStatus =
    status === 'overdrawn'
      ? members.where('storedValue', '<', 0)
      : members.where('isArchived', '=', status === 'archived');
  return membersWithStatus
    .orderBy('normalizedName')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
}

export async function getMemberCard(ledger: Ledger, memberId: string): Promise<MemberCard> {
  const member = await selectMemberCards(ledger).where('id', '=', memberId).executeTakeFirst();
  if (!member) throw new DomainError('notFound');
  return member;
}

/** Includes archived cards. Several results mean that two offline devices issued one number. */
export async function findMembersByCardNumber(
  ledger: Ledger,
  cardNumber: string,
): Promise<MemberCard[]> {
  // An iPhone's camera reports a 12-digit card with a leading zero, and a hardware scanner without.
  const otherForm = /^0\d{12}$/.test(cardNumber) ? cardNumber.slice(1) : `0${cardNumber}`;
  const forms = /^0?\d{12}$/.test(cardNumber) ? [cardNumber, otherForm] : [cardNumber];
  // Only the number is filtered in SQL, so that the planner cannot prefer the name index.
  const members = await selectMemberCards(ledger).where('cardNumber', 'in', forms).execute();
  return members.filter(member => !member.isDeleted);
}

export function getMemberSummary(ledger: Ledger): Promise<MemberSummary> {
  return joinBalances(ledger)
    .select([
      sql<number>`count(*) FILTER (WHERE NOT isArchived)`.as('activeCount'),
      sql<number>`count(*) FILTER (WHERE storedValue < 0)`.as('overdrawnCount'),
      sql<number>`count(*) FILTER (WHERE isArchived)`.as('archivedCount'),
      sql<Money>`coalesce(sum(max(storedValue, 0)), 0)`.as('storedValueTotal'),
    ])
    .where('isDeleted', '=', false)
    .executeTakeFirstOrThrow();
}

export async function countOverdrawnMembers({ database }: Ledger): Promise<number> {
  const { memberCount } = await database
    .selectFrom('memberBalances')
    .select(database.fn.countAll<number>().as('memberCount'))
    .where(sql<boolean>`storedValue < 0`)
    .executeTakeFirstOrThrow();
  return memberCount;
}

/** Returns the one active member with this card number, or else the one that a search for it finds. */
export async function findMember(ledger: Ledger, text: string): Promise<MemberCard | null> {
  const query = text.trim();
  if (query === '') return null;
  const holders = (await findMembersByCardNumber(ledger, query)).filter(
    member => !member.isArchived,
  );
  const [member, otherMember] =
    holders.length > 0 ? holders : await listMembers(ledger, { query }, 0, 2);
  return member && !otherMember ? member : null;
}

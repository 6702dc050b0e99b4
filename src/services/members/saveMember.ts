import { sql } from 'kysely';
import { DomainError } from '../../domain/errors';
import type { Member } from '../../domain/masterRecords';
import { runInTransaction, type Ledger } from '../ledger';
import { findProductsByBarcode } from '../products/findProductsByBarcode';
import { saveRecords, updateRecord } from '../records/saveRecords';
import { findMembersByCardNumber } from './memberQueries';

const ISSUED_NUMBER_LENGTH = 6;

export type MemberFields = Pick<
  Member,
  'cardNumber' | 'name' | 'phone' | 'discountRate' | 'partyId'
>;

/** Checkout reads cards and goods with one scanner, so a number must not be either already. */
async function requireUnusedCardNumber(ledger: Ledger, cardNumber: string, memberId: string) {
  const holders = await findMembersByCardNumber(ledger, cardNumber);
  const holder = holders.find(member => member.id !== memberId);
  if (holder) throw new DomainError('members.cardNumberTaken', { name: holder.name });

  const [match] = await findProductsByBarcode(ledger, cardNumber);
  if (match) throw new DomainError('members.cardNumberIsBarcode', { name: match.product.name });
}

export function createMember(ledger: Ledger, id: string, fields: MemberFields): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    await requireUnusedCardNumber(transaction, fields.cardNumber, id);
    const member = { id, ...fields, isArchived: false, isDeleted: false };
    await saveRecords(transaction, 'members', [member]);
  });
}

export function updateMember(
  ledger: Ledger,
  id: string,
  changes: Partial<MemberFields & Pick<Member, 'isArchived'>>,
): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    if (changes.cardNumber !== undefined) {
      await requireUnusedCardNumber(transaction, changes.cardNumber, id);
    }
    await updateRecord(transaction, 'members', id, changes);
  });
}

/** A member with documents can be archived only. */
export function deleteMember(ledger: Ledger, id: string): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    const document = await transaction.database
      .selectFrom('documents')
      .select('id')
      .where('memberId', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (document) throw new DomainError('members.hasDocuments');
    await updateRecord(transaction, 'members', id, { isDeleted: true });
  });
}

/** Numbers carry the device's series code, so that two offline devices never issue the same one. */
export async function suggestCardNumber({ database, actor }: Ledger): Promise<string> {
  const { seriesCode } = actor;
  const { highest } = await database
    .selectFrom('members')
    .select(sql<string | null>`max(cardNumber)`.as('highest'))
    .where(sql<boolean>`cardNumber GLOB ${seriesCode + '[0-9]'.repeat(ISSUED_NUMBER_LENGTH)}`)
    .executeTakeFirstOrThrow();
  const nextNumber = Number(highest?.slice(seriesCode.length) ?? 0) + 1;
  return seriesCode + String(nextNumber).padStart(ISSUED_NUMBER_LENGTH, '0');
}

import { DomainError } from '../../domain/errors';
import type { Party, PartyKind } from '../../domain/masterRecords';
import { buildParty } from '../../domain/recordDefaults';
import { hasPermission } from '../../domain/permissions';
import { deletePriceLevel, savePriceLevel } from '../products/priceLevels';
import { findOwnQuote } from './ownQuote';
import { getToday, requirePermission, runInTransaction, type Ledger } from '../ledger';
import { getRecord, getRecords } from '../records/getRecords';
import { saveRecords, updateRecord } from '../records/saveRecords';
import { hasPartyDocuments } from './partyQueries';

export type PartyFields = Omit<Party, 'id' | 'kind' | 'isArchived' | 'isDeleted'>;

export interface PartyInput {
  /** Made when the form opens, so that saving twice creates one party. */
  id: string;
  kind: PartyKind;
  /** Only the edited fields, so that a change synced while the form was open survives. */
  changes: Partial<PartyFields>;
}

/** A limit that staff could raise would not stop them, and an opening balance is money owed. */
function hasCreditChanges(previous: Party, party: Party): boolean {
  return (
    party.creditLimit !== previous.creditLimit ||
    party.openingBalance !== previous.openingBalance ||
    party.openingDate !== previous.openingDate
  );
}

export function saveParty(ledger: Ledger, { id, kind, changes }: PartyInput): Promise<Party> {
  return runInTransaction(ledger, async transaction => {
    const [storedParty] = await getRecords(transaction, 'parties', [id]);
    const openingDate = getToday(transaction);
    const previous = storedParty ?? buildParty({ id, kind, name: '', openingDate });
    const party = { ...previous, ...changes };
    if (party.name === '') throw new DomainError('nameRequired');
    if (hasCreditChanges(previous, party)) requirePermission(transaction, 'settings');
    await saveRecords(transaction, 'parties', [party]);

    const quote = party.name === previous.name ? undefined : await findOwnQuote(transaction, id);
    if (quote && hasPermission(transaction.actor, 'settings')) {
      await savePriceLevel(transaction, { ...quote, name: party.name });
    }
    return party;
  });
}

export function archiveParty(ledger: Ledger, partyId: string): Promise<void> {
  return updateRecord(ledger, 'parties', partyId, { isArchived: true });
}

export function restoreParty(ledger: Ledger, partyId: string): Promise<void> {
  return updateRecord(ledger, 'parties', partyId, { isArchived: false, isDeleted: false });
}

/** A party with documents can only be archived. */
export function deleteParty(ledger: Ledger, partyId: string): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    const { name, openingBalance } = await getRecord(transaction, 'parties', partyId);
    if (await hasPartyDocuments(transaction, partyId)) {
      throw new DomainError('contacts.hasDocuments', { name });
    }
    if (openingBalance !== 0) requirePermission(transaction, 'settings');
    const quote = await findOwnQuote(transaction, partyId);
    if (quote) await deletePriceLevel(transaction, quote.id);
    await updateRecord(transaction, 'parties', partyId, { isDeleted: true });
  });
}

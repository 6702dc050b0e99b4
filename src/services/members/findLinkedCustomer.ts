import type { Party } from '../../domain/masterRecords';
import type { Ledger } from '../ledger';
import { getRecords } from '../records/getRecords';

/** Returns null too when the customer behind a member's `partyId` is deleted or has not synced. */
export async function findLinkedCustomer(
  ledger: Ledger,
  partyId: string | null,
): Promise<Party | null> {
  if (partyId === null) return null;
  const [party] = await getRecords(ledger, 'parties', [partyId]);
  return party && !party.isDeleted ? party : null;
}

import type { Ledger } from '../ledger';
import { listPriceLevels, type PriceLevelSummary } from '../products/priceLevels';
import { getParty, hasPartyDocuments, type PartySummary } from './partyQueries';

export interface PartyFormData {
  /** Null for a new party. */
  party: PartySummary | null;
  hasDocuments: boolean;
  /** The shared levels, and this party's own quote if it has one. */
  priceLevels: PriceLevelSummary[];
}

export async function getPartyFormData(ledger: Ledger, partyId?: string): Promise<PartyFormData> {
  const levels = await listPriceLevels(ledger);
  const priceLevels = levels.filter(level => level.partyId === null || level.partyId === partyId);
  if (partyId === undefined) return { party: null, hasDocuments: false, priceLevels };
  const party = await getParty(ledger, partyId);
  return { party, hasDocuments: await hasPartyDocuments(ledger, partyId), priceLevels };
}

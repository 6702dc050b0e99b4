import { DomainError } from '../../domain/errors';
import { textSchemas } from '../../domain/fieldSchemas';
import type { PartyKind } from '../../domain/masterRecords';
import { buildParty } from '../../domain/recordDefaults';
import { normalizeText } from '../../domain/text';
import { getToday, runInTransaction, type Ledger } from '../ledger';
import { saveRecords } from '../records/saveRecords';
import { getParty, type PartySummary } from './partyQueries';

/** Returns the active party of `kind` that has this name, which is created if there is none. */
export function createPartyByName(
  ledger: Ledger,
  input: { kind: PartyKind; name: string },
): Promise<PartySummary> {
  return runInTransaction(ledger, async transaction => {
    const { kind } = input;
    const { data: name, error } = textSchemas.name.safeParse(input.name);
    if (error) throw new DomainError(error.issues[0]?.message ?? 'nameRequired');

    const existingParty = await transaction.database
      .selectFrom('parties')
      .select('id')
      .where('kind', '=', kind)
      .where('isDeleted', '=', false)
      .where('isArchived', '=', false)
      .where('normalizedName', '=', normalizeText(name))
      .executeTakeFirst();
    if (existingParty) return getParty(transaction, existingParty.id);

    const party = buildParty({ kind, name, openingDate: getToday(transaction) });
    await saveRecords(transaction, 'parties', [party]);
    return getParty(transaction, party.id);
  });
}

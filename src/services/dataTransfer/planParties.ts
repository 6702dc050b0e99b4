import type { ImportProblem } from '../../domain/importing/importProblem';
import { matchRecords, type Identity } from '../../domain/importing/matchRecords';
import type { PartyValues } from '../../domain/importing/readPartyRow';
import { restoreLeadingZeros } from '../../domain/importing/textCells';
import type { Party, PartyKind } from '../../domain/masterRecords';
import { buildParty } from '../../domain/recordDefaults';
import { normalizeText } from '../../domain/text';
import { getToday, type Ledger } from '../ledger';
import { applyChanges, getAction, type ImportPlan, type ValidRow } from './importPlan';
import { mapInChunks } from './mapInChunks';
import { createNameRegistry } from './nameRegistry';
import { listSharedLevels, listStoredParties, type StoredParty } from './storedRecords';

/** The last digits of a number are the same with and without its country or trunk prefix. */
const PHONE_KEY_LENGTH = 8;

function getIdentity({ id, name, phone, address }: Party | PartyValues): Identity {
  return {
    id: id ?? '',
    name: normalizeText(name),
    codes: [(phone ?? '').replace(/\D/g, '').slice(-PHONE_KEY_LENGTH)],
    detail: normalizeText(address ?? ''),
  };
}

function toParty({ balance, isInDocuments, ...party }: StoredParty): Party {
  return party;
}

export async function planParties(
  ledger: Ledger,
  kind: PartyKind,
  rows: readonly ValidRow<PartyValues>[],
): Promise<ImportPlan> {
  const storedParties = await listStoredParties(ledger, kind);
  const levels = createNameRegistry(await listSharedLevels(ledger));
  const today = getToday(ledger);
  // A household shares one phone, so a number alone identifies nobody.
  const matches = matchRecords(
    await mapInChunks(rows, ({ values }) => getIdentity(values)),
    await mapInChunks(storedParties, getIdentity),
    false,
  );

  const parties = await mapInChunks(rows, ({ rowNumber, values }, index) => {
    const { id, balance, openingDate, priceLevel, phone, ...fields } = values;
    const stored = storedParties[matches[index] ?? -1];
    const previous = stored ? toParty(stored) : buildParty({ kind, name: '', openingDate: today });
    const record = applyChanges(previous, {
      ...fields,
      phone: phone && restoreLeadingZeros(phone, previous.phone),
      priceLevelId: priceLevel && levels.resolveId(priceLevel, previous.priceLevelId),
      // A file's balance may already include the party's documents, which would then count twice.
      ...(!stored?.isInDocuments && { openingBalance: balance, openingDate }),
    });
    const problems: ImportProblem[] = [];
    if (stored?.isInDocuments && balance !== undefined && balance !== stored.balance) {
      problems.push({ rowNumber, code: 'balanceLocked', name: values.name });
    }
    return { rowNumber, record, action: getAction(record, stored && previous), problems };
  });

  const priceLevels = levels.createdRecords.map(level => ({ ...level, partyId: null }));
  return { products: [], parties, categories: [], priceLevels, productPrices: [] };
}

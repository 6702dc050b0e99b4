import { sql } from 'kysely';
import { sumBy } from '../../domain/arithmetic';
import { getEndOfDay } from '../../domain/businessDate';
import type { DocumentType, LedgerDocument } from '../../domain/documents';
import { formatDocumentNumber, getNumberPrefix } from '../../domain/documentTypes';
import { DomainError } from '../../domain/errors';
import type { BusinessDate, Timestamp } from '../../domain/units';
import { getAuthorship, getToday, type Ledger } from '../ledger';
import { getRecord } from '../records/getRecords';
import { buildMoneyContent } from './buildMoneyContent';
import { buildReturnContent } from './buildReturnContent';
import { buildStockContent } from './buildStockContent';
import { buildTradeContent } from './buildTradeContent';
import type { DocumentContent, DocumentInput } from './documentInput';
import { reserveLedgerTime } from './ledgerClock';

export const EMPTY_CONTENT = {
  partyId: null,
  memberId: null,
  subtotal: 0,
  discount: 0,
  tax: 0,
  isTaxInclusive: false,
  total: 0,
  cashAmount: null,
  destinationId: null,
  referenceDocumentId: null,
  category: null,
  contactName: null,
  contactPhone: null,
};

function buildContent(
  ledger: Ledger,
  input: DocumentInput,
  businessDate: BusinessDate,
  replaced: LedgerDocument | null,
): Promise<DocumentContent> {
  if ('returnedLines' in input) return buildReturnContent(ledger, input, businessDate);
  if ('fundAccountId' in input) return buildMoneyContent(ledger, input);
  if ('payments' in input) return buildTradeContent(ledger, input, replaced);
  return buildStockContent(ledger, input);
}

async function getNextNumber(
  ledger: Ledger,
  type: DocumentType,
  businessDate: BusinessDate,
): Promise<string> {
  const prefix = getNumberPrefix(type, businessDate, ledger.actor.seriesCode);
  // `:` follows `9` in ASCII, so the range leaves out the series of other devices.
  const { highest } = await ledger.database
    .selectFrom('documents')
    .select(
      sql<number | null>`max(CAST(substr(number, ${prefix.length + 1}) AS INTEGER))`.as('highest'),
    )
    .where('number', '>=', `${prefix}0`)
    .where('number', '<', `${prefix}:`)
    .executeTakeFirstOrThrow();
  return formatDocumentNumber(prefix, (highest ?? 0) + 1);
}

/** A correction keeps its original's position, so that a count made since then still holds. */
async function getLedgerTime(
  ledger: Ledger,
  businessDate: BusinessDate,
  replaced: LedgerDocument | null,
): Promise<Timestamp> {
  if (replaced?.businessDate === businessDate) return replaced.ledgerTime;
  if (businessDate > getToday(ledger)) throw new DomainError('ledger.futureDate');
  return businessDate < getToday(ledger) ? getEndOfDay(businessDate) : reserveLedgerTime(ledger);
}

/** Computes a document's content, number and time. A correction inherits from `replaced`. */
export async function buildDocument(
  ledger: Ledger,
  input: DocumentInput,
  replaced: LedgerDocument | null,
): Promise<LedgerDocument> {
  const { id, type } = input;
  const businessDate = input.businessDate ?? replaced?.businessDate ?? getToday(ledger);
  const {
    lines = [],
    payments = [],
    ...content
  } = await buildContent(ledger, input, businessDate, replaced);
  const party = content.partyId ? await getRecord(ledger, 'parties', content.partyId) : null;
  return {
    id,
    type,
    number: await getNextNumber(ledger, type, businessDate),
    source: input.source ?? replaced?.source ?? 'app',
    storeId: input.storeId ?? replaced?.storeId ?? ledger.actor.storeId,
    businessDate,
    ledgerTime: await getLedgerTime(ledger, businessDate, replaced),
    ...EMPTY_CONTENT,
    ...content,
    partyKind: party?.kind ?? null,
    paid: sumBy(payments, payment => payment.amount),
    replacedDocumentId: replaced?.id ?? null,
    note: input.note?.trim() ?? '',
    ...getAuthorship(ledger),
    lines,
    payments,
  };
}

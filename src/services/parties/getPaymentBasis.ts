import { getPartyBalanceChange } from '../../domain/documentEffects';
import type { LedgerDocument } from '../../domain/documents';
import type { Money } from '../../domain/units';
import { getDocument } from '../documents/getDocuments';
import type { Ledger } from '../ledger';
import { getParty, type PartySummary } from './partyQueries';

export interface PaymentTarget {
  documentId: string;
  number: string;
  outstanding: Money;
}

export interface PaymentBasis {
  /** When correcting, `balance` leaves out the replaced document. */
  party: PartySummary;
  /** The document that the payment settles first. */
  target: PaymentTarget | null;
  replaced: LedgerDocument | null;
}

interface PaymentBasisInput {
  partyId: string;
  documentId?: string;
  replacedDocumentId?: string;
}

async function findTarget({ database }: Ledger, documentId: string): Promise<PaymentTarget | null> {
  const row = await database
    .selectFrom('documents')
    .leftJoin('openItems', 'openItems.id', 'documents.id')
    .select(['number', 'outstanding'])
    .where('documents.id', '=', documentId)
    .executeTakeFirst();
  return row ? { documentId, number: row.number, outstanding: row.outstanding ?? 0 } : null;
}

/** Reads what a new or corrected receipt or payment starts from. */
export async function getPaymentBasis(
  ledger: Ledger,
  { partyId, documentId, replacedDocumentId }: PaymentBasisInput,
): Promise<PaymentBasis> {
  const party = await getParty(ledger, partyId);
  const replaced = replacedDocumentId ? await getDocument(ledger, replacedDocumentId) : null;
  const targetId = replaced?.referenceDocumentId ?? documentId;
  const replacedChange = replaced?.partyId === partyId ? getPartyBalanceChange(replaced) : 0;
  return {
    party: { ...party, balance: party.balance - replacedChange },
    target: targetId ? await findTarget(ledger, targetId) : null,
    replaced,
  };
}

import { isNotVoid } from '../../database/expressions';
import { isReturnType } from '../../domain/documentTypes';
import { validateLineCount, validateLineQuantity } from '../../domain/documentValidation';
import { DomainError } from '../../domain/errors';
import { calculateReturnTotals, planRefund, type ReturnBasis } from '../../domain/returns';
import type { BusinessDate } from '../../domain/units';
import { getToday, type Ledger } from '../ledger';
import type { DocumentContent, ReturnInput } from './documentInput';
import { getDocument, getDocuments, isDocumentVoid } from './getDocuments';

export async function getReturnBasis(ledger: Ledger, originalId: string): Promise<ReturnBasis> {
  const original = await getDocument(ledger, originalId);
  const referrers = await ledger.database
    .selectFrom('documents')
    .select(['id', 'type'])
    .where('referenceDocumentId', '=', originalId)
    .where(isNotVoid('id'))
    .execute();
  const returnIds = referrers.filter(({ type }) => isReturnType(type)).map(({ id }) => id);
  const openItem = await ledger.database
    .selectFrom('openItems')
    .select('outstanding')
    .where('id', '=', originalId)
    .executeTakeFirst();
  const earlierReturns = await getDocuments(ledger, returnIds);
  earlierReturns.sort((first, second) => first.ledgerTime - second.ledgerTime);
  return { original, earlierReturns, outstanding: openItem?.outstanding ?? 0 };
}

export async function buildReturnContent(
  ledger: Ledger,
  input: ReturnInput,
  businessDate: BusinessDate,
): Promise<DocumentContent> {
  validateLineCount(input.returnedLines.length);
  const basis = await getReturnBasis(ledger, input.referenceDocumentId);
  const { original } = basis;
  if (input.type !== `${original.type}Return`) {
    throw new Error(`A ${input.type} cannot refer to a document of type ${original.type}`);
  }
  if (await isDocumentVoid(ledger, original.id)) throw new DomainError('ledger.documentVoid');
  // Today is always allowed: the original can come from a device whose date is ahead.
  if (businessDate < original.businessDate && businessDate < getToday(ledger)) {
    throw new DomainError('ledger.returnBeforeOriginal', { number: original.number });
  }

  const totals = calculateReturnTotals(basis, input.returnedLines);
  for (const line of totals.lines) validateLineQuantity(line);
  const payments = input.payments ?? planRefund(basis, totals.total);
  return {
    ...totals,
    isTaxInclusive: original.isTaxInclusive,
    payments: payments.filter(payment => payment.amount !== 0),
    partyId: original.partyId,
    memberId: original.memberId,
    referenceDocumentId: original.id,
  };
}

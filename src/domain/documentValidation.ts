import { toBaseQuantity } from './arithmetic';
import type { DocumentLine, LedgerDocument } from './documents';
import { DOCUMENT_TYPE_RULES } from './documentTypes';
import { DomainError } from './errors';
import {
  MAX_AMOUNT,
  MAX_LINE_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
} from './limits';
import { countCharacters } from './text';
import type { Money } from './units';

export function validateLineCount(lineCount: number): void {
  if (lineCount === 0) throw new DomainError('ledger.noLines');
  if (lineCount > MAX_LINE_COUNT) {
    throw new DomainError('ledger.tooManyLines', { limit: MAX_LINE_COUNT });
  }
}

export function validateLineQuantity(
  line: Pick<DocumentLine, 'name' | 'quantity' | 'packFactor'>,
  { isZeroAllowed = false } = {},
): void {
  const { name } = line;
  const baseQuantity = toBaseQuantity(line);
  if (baseQuantity < 0 || (baseQuantity === 0 && !isZeroAllowed)) {
    throw new DomainError('ledger.quantityNotPositive', { name });
  }
  if (Math.max(line.quantity, baseQuantity) > MAX_QUANTITY) {
    throw new DomainError('ledger.quantityTooLarge', { name, quantity: MAX_QUANTITY });
  }
}

export function validateAmount(amount: Money): void {
  if (amount < 0) throw new DomainError('ledger.amountNegative');
  if (amount > MAX_AMOUNT) throw new DomainError('ledger.amountTooLarge', { amount: MAX_AMOUNT });
}

export function validateTextLength(text: string, maxLength: number): void {
  if (countCharacters(text) > maxLength) {
    throw new DomainError('ledger.textTooLong', { limit: maxLength });
  }
}

function validatePayments(document: LedgerDocument): void {
  const { type, total, paid, payments } = document;
  payments.forEach(payment => validateAmount(payment.amount));
  if (paid > total) throw new DomainError('ledger.paidExceedsTotal', { amount: total });
  if (DOCUMENT_TYPE_RULES[type].chargeSign !== 0 && document.partyId === null && paid < total) {
    throw new DomainError('ledger.partyRequiredForCredit', { amount: total - paid });
  }
  if (document.memberId === null && payments.some(payment => payment.fundAccountId === null)) {
    throw new DomainError('ledger.memberRequired');
  }
}

/** Checks the rules that a finished document must meet on its own, without the other books. */
export function validateDocument(document: LedgerDocument): void {
  validateTextLength(document.note, MAX_NOTE_LENGTH);
  validateTextLength(document.category ?? '', MAX_NAME_LENGTH);
  validateAmount(document.cashAmount ?? 0);
  if (document.type === 'cashCount') {
    validateAmount(Math.abs(document.total));
    return;
  }
  validateAmount(document.subtotal);
  validateAmount(document.total);
  validatePayments(document);
}

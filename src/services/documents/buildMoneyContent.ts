import { validateAmount } from '../../domain/documentValidation';
import { DomainError } from '../../domain/errors';
import { cleanName } from '../../domain/text';
import type { Money } from '../../domain/units';
import { getFundBalance } from '../balances';
import type { Ledger } from '../ledger';
import { getRecord } from '../records/getRecords';
import type { DocumentContent, MoneyInput } from './documentInput';

function buildPayment(fundAccountId: string, amount: Money): DocumentContent {
  return { subtotal: amount, total: amount, payments: [{ fundAccountId, amount }] };
}

export async function buildMoneyContent(
  ledger: Ledger,
  input: MoneyInput,
): Promise<DocumentContent> {
  const { type, fundAccountId, amount, partyId, memberId, destinationId } = input;
  validateAmount(amount);
  if (amount === 0 && type !== 'cashCount') throw new DomainError('ledger.amountNotPositive');
  const payment = buildPayment(fundAccountId, amount);

  switch (type) {
    case 'receipt':
    case 'payment':
      if (!partyId) throw new DomainError('ledger.partyRequired');
      return { ...payment, partyId, referenceDocumentId: input.referenceDocumentId ?? null };
    case 'expense':
    case 'income':
      return { ...payment, category: cleanName(input.category ?? '') || null };
    case 'transfer':
      if (!destinationId || destinationId === fundAccountId) {
        throw new DomainError('ledger.sameAccount');
      }
      await getRecord(ledger, 'fundAccounts', destinationId);
      return { ...payment, destinationId };
    case 'topUp':
      if (!memberId) throw new DomainError('ledger.memberRequired');
      return { ...payment, memberId };
    case 'cashCount': {
      const difference = amount - (await getFundBalance(ledger, fundAccountId));
      return { ...buildPayment(fundAccountId, difference), cashAmount: amount };
    }
  }
}

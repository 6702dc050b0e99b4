import type { LedgerDocument } from '../../domain/documents';
import { DomainError } from '../../domain/errors';
import { createId } from '../../domain/ids';
import type { Money } from '../../domain/units';
import { getDocuments } from '../documents/getDocuments';
import { postDocument } from '../documents/postDocument';
import { getToday, requirePermission, runInTransaction, type Ledger } from '../ledger';
import { updateRecord } from '../records/saveRecords';

export interface CashCountInput {
  /** Made when the form opens, so that posting it again changes nothing. */
  id: string;
  fundAccountId: string;
  counted: Money;
  note: string;
  /** Leaves `nextFloat` in the drawer and transfers the rest to `destinationId`. */
  deposit: { nextFloat: Money; destinationId: string } | null;
}

export function postCashCount(ledger: Ledger, input: CashCountInput): Promise<LedgerDocument> {
  const { id, fundAccountId, counted, note, deposit } = input;
  return runInTransaction(ledger, async transaction => {
    const [postedCount] = await getDocuments(transaction, [id]);
    if (postedCount) return postedCount;
    if (deposit && deposit.nextFloat > counted) {
      throw new DomainError('checkout.floatExceedsCount', { amount: counted });
    }

    const count = await postDocument(transaction, {
      id,
      type: 'cashCount',
      fundAccountId,
      amount: counted,
      note,
    });
    if (deposit && deposit.nextFloat < counted) {
      await postDocument(transaction, {
        id: createId(),
        type: 'transfer',
        fundAccountId,
        destinationId: deposit.destinationId,
        amount: counted - deposit.nextFloat,
        note: count.number,
      });
    }
    return count;
  });
}

/** Until the drawer has a past day, its float is the account's opening balance and can be typed. */
export async function isFloatEditable(ledger: Ledger, fundAccountId: string): Promise<boolean> {
  const earlierEntry = await ledger.database
    .selectFrom('fundEntries')
    .select('documentId')
    .where('fundAccountId', '=', fundAccountId)
    .where('businessDate', '<', getToday(ledger))
    .limit(1)
    .executeTakeFirst();
  return earlierEntry === undefined;
}

export async function setFirstFloat(
  ledger: Ledger,
  { fundAccountId, float }: { fundAccountId: string; float: Money },
): Promise<void> {
  requirePermission(ledger, 'funds');
  await updateRecord(ledger, 'fundAccounts', fundAccountId, { openingBalance: float });
}

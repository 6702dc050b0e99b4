import { z } from 'zod';
import { useFormatters } from '../../context/FormatContext';
import type { LedgerDocument } from '../../domain/documents';
import type { FieldSchemas } from '../../domain/fieldSchemas';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import type { Money } from '../../domain/units';
import { useLedger } from '../../hooks/useLedger';
import { getToday } from '../../services/ledger';

/** The fields that every money document's form has. */
export function createMoneyFormSchema(fields: FieldSchemas) {
  return z.object({
    amount: fields.positiveMoney,
    fundAccountId: z.string(),
    businessDate: z.string(),
    note: fields.note,
  });
}

/** A correction starts as a copy of `replaced`. */
export function useMoneyFormDefaults(
  replaced: LedgerDocument | null,
  suggestedAmount: Money | null = null,
): z.input<ReturnType<typeof createMoneyFormSchema>> {
  const { formatMoneyInput } = useFormatters();
  const today = getToday(useLedger());
  return {
    amount: formatMoneyInput(replaced?.total ?? suggestedAmount),
    fundAccountId: replaced?.payments[0]?.fundAccountId ?? CASH_ACCOUNT_ID,
    businessDate: replaced?.businessDate ?? today,
    note: replaced?.note ?? '',
  };
}

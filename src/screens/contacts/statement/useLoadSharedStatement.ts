import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../context/FormatContext';
import { useLedger } from '../../../hooks/useLedger';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { useShowError } from '../../../hooks/useShowError';
import type { PrintContent } from '../../../printing/printLayout';
import type { StatementPeriod } from '../../../services/parties/getStatement';
import { getFullStatement } from '../../../services/parties/statementEntries';
import { buildStatementContent } from './buildStatementContent';

interface StatementRequest {
  partyId: string;
  period?: StatementPeriod;
}

interface SharedStatement {
  source: { content: PrintContent };
  /** A request for payment, when a customer owes. */
  message: string | undefined;
}

/** Reads a whole statement on demand, since the screens hold only its first pages. */
export function useLoadSharedStatement(): UseMutationResult<
  SharedStatement,
  unknown,
  StatementRequest
> {
  const { t } = useTranslation(['contacts', 'common']);
  const formatters = useFormatters();
  const ledger = useLedger();
  const { name: shopName } = useShopSettings();

  async function loadStatement({ partyId, period }: StatementRequest): Promise<SharedStatement> {
    const statement = await getFullStatement(ledger, partyId, period);
    const { kind, name, balance } = statement.party;
    const values = { name, shopName, amount: formatters.formatMoney(balance) };
    return {
      source: { content: buildStatementContent(statement, t, formatters) },
      message: kind === 'customer' && balance > 0 ? t('paper.message', values) : undefined,
    };
  }

  return useMutation({ mutationFn: loadStatement, onError: useShowError() });
}

import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../context/FormatContext';
import type { Money } from '../../../domain/units';
import type { DocumentSummary } from '../../../services/documentQueries/documentSummaries';

/** Returns a sentence that states the party's balance, or null when there is no party or balance. */
export function usePartyBalanceText(
  { partyName: name, partyKind }: DocumentSummary,
  balance: Money | null,
  tense: 'now' | 'afterVoid',
): string | null {
  const { t } = useTranslation('documents');
  const { formatMoney } = useFormatters();
  if (name === null || partyKind === null || balance === null) return null;
  if (balance === 0) return t(`balance.${tense}.settled`, { name });
  const state = balance > 0 ? 'Owing' : 'InCredit';
  return t(`balance.${tense}.${partyKind}${state}`, {
    name,
    amount: formatMoney(Math.abs(balance)),
  });
}

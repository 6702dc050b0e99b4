import type { TFunction } from 'i18next';
import { DOCUMENT_TYPE_RULES, isReturnType } from '../../../domain/documentTypes';
import type { Formatters } from '../../../i18n/formatters';
import type { StatementEntry } from '../../../services/parties/statementEntries';

export type ContactsTranslator = TFunction<['contacts', 'common']>;

/** Names the document's type, and explains a balance change that differs from its total. */
export function describeEntry(
  { type, total, paid }: StatementEntry,
  t: ContactsTranslator,
  { formatMoney }: Formatters,
): string {
  const typeName = t(`common:documentTypes.${type}`);
  if (DOCUMENT_TYPE_RULES[type].chargeSign === 0 || paid === 0) return typeName;
  const amounts = { total: formatMoney(total), paid: formatMoney(paid) };
  if (isReturnType(type)) return `${typeName} ${t('statement.partRefunded', amounts)}`;
  return `${typeName} ${t(paid === total ? 'statement.fullyPaid' : 'statement.partPaid', amounts)}`;
}

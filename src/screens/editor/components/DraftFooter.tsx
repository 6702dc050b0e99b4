import { useTranslation } from 'react-i18next';
import { isReturnType } from '../../../domain/documentTypes';
import { useFormatters } from '../../../context/FormatContext';
import type { Draft, DraftTotals } from '../../../domain/draft';
import { TotalBar } from './TotalBar';

interface DraftFooterProps {
  draft: Draft;
  totals: DraftTotals;
  isSaving: boolean;
  onSave: () => void;
}

export function DraftFooter({ draft, totals, isSaving, onSave }: DraftFooterProps) {
  const { t } = useTranslation(['editor', 'documents']);
  const { formatMoney } = useFormatters();
  const direction = isReturnType(draft.type) ? 'refund' : 'payment';
  const warning =
    totals.unpaid > 0 ? t(`${direction}.remainder`, { amount: formatMoney(totals.unpaid) }) : null;
  // On a long document the payment card is out of view, and a regular customer may expect credit.
  const isPaidByParty = draft.partyId !== null && totals.paid > 0;
  const caption = isPaidByParty
    ? t(`${direction}.full`)
    : t('documents:itemCount', { count: draft.lines.length });
  return (
    <TotalBar
      total={totals.total}
      caption={warning ?? caption}
      captionColor={warning ? 'warning' : 'textMuted'}
      button={{
        label: t(`types.${draft.type}.save`),
        isLoading: isSaving,
        isDisabled: draft.lines.length === 0,
        onPress: onSave,
      }}
    />
  );
}

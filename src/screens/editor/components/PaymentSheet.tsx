import { useTranslation } from 'react-i18next';
import { NumberSheet, useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { isReturnType } from '../../../domain/documentTypes';
import type { Draft, DraftTotals } from '../../../domain/draft';
import type { Money } from '../../../domain/units';
import { FundAccountField } from '../../funds/components/FundAccountPicker';

interface PaymentSheetProps {
  draft: Draft;
  totals: DraftTotals;
  onAccountChange: (fundAccountId: string) => void;
  /** Receives null when the amount is the whole total. */
  onSubmit: (paidAmount: Money | null) => void;
  onClose: () => void;
}

export function PaymentSheet({
  draft,
  totals,
  onAccountChange,
  onSubmit,
  onClose,
}: PaymentSheetProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatMoney, formatMoneyInput } = useFormatters();
  const fields = useFieldSchemas();
  const direction = isReturnType(draft.type) ? 'refund' : 'payment';
  return (
    <NumberSheet
      title={t(`${direction}.title`)}
      subtitle={`${t('common:fields.total')} ${formatMoney(totals.total)}`}
      label={t(`${direction}.now`)}
      initialText={formatMoneyInput(totals.paid)}
      schema={fields.money.refine(amount => amount <= totals.total, 'editor.paidTooLarge')}
      onSubmit={amount => onSubmit(amount === totals.total ? null : amount)}
      onClose={onClose}
    >
      <FundAccountField value={draft.fundAccountId} onChange={onAccountChange} />
    </NumberSheet>
  );
}

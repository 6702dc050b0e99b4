import { useTranslation } from 'react-i18next';
import { Card, SegmentedControl, SummaryRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { isReturnType } from '../../../domain/documentTypes';
import { getDraftPayments, type Draft, type DraftTotals } from '../../../domain/draft';
import type { Money } from '../../../domain/units';
import { useAccountNames } from '../useAccountNames';
import type { DraftSheetName } from './DraftSheets';

const PAYMENT_MODES = ['full', 'part', 'none'] as const;

type PaymentMode = (typeof PAYMENT_MODES)[number];

interface TotalsCardProps {
  draft: Draft;
  totals: DraftTotals;
  onOpenSheet: (sheetName: DraftSheetName) => void;
  onPaidAmountChange: (paidAmount: Money | null) => void;
}

function getPaymentMode({ paidAmount }: Draft): PaymentMode {
  if (paidAmount === null) return 'full';
  return paidAmount === 0 ? 'none' : 'part';
}

function PaymentRows({ draft, totals, onOpenSheet, onPaidAmountChange }: TotalsCardProps) {
  const { t } = useTranslation('editor');
  const { formatMoney } = useFormatters();
  const getAccountName = useAccountNames();
  const direction = isReturnType(draft.type) ? 'refund' : 'payment';

  function selectMode(mode: PaymentMode) {
    if (mode === 'part') onOpenSheet('payment');
    else onPaidAmountChange(mode === 'full' ? null : 0);
  }

  return (
    <>
      {getDraftPayments(draft, totals.paid).map(({ fundAccountId, amount }, index) => (
        <SummaryRow
          key={index}
          label={`${t(`${direction}.now`)} · ${getAccountName(fundAccountId)}`}
          value={formatMoney(amount)}
          onPress={() => onOpenSheet('payment')}
        />
      ))}
      <SegmentedControl
        options={PAYMENT_MODES.map(mode => ({ value: mode, label: t(`${direction}.${mode}`) }))}
        value={getPaymentMode(draft)}
        onChange={selectMode}
      />
    </>
  );
}

export function TotalsCard(props: TotalsCardProps) {
  const { draft, totals, onOpenSheet } = props;
  const { t } = useTranslation(['editor', 'common', 'documents']);
  const { formatMoney, formatRate } = useFormatters();
  const discountLabel =
    draft.discount.kind === 'percentage'
      ? `${t('common:fields.discount')} · ${formatRate(draft.discount.rateOff)}`
      : t('common:fields.discount');
  return (
    <Card>
      <SummaryRow label={t('common:fields.subtotal')} value={formatMoney(totals.subtotal)} />
      <SummaryRow
        label={discountLabel}
        value={totals.discount > 0 ? formatMoney(-totals.discount) : t('common:add')}
        onPress={() => onOpenSheet('discount')}
      />
      {totals.tax > 0 && (
        <SummaryRow
          label={draft.isTaxInclusive ? t('documents:taxIncluded') : t('common:fields.tax')}
          value={formatMoney(totals.tax)}
        />
      )}
      {draft.note !== '' && (
        <SummaryRow
          label={draft.note}
          value={t('common:edit')}
          onPress={() => onOpenSheet('details')}
        />
      )}
      {draft.type !== 'order' && <PaymentRows {...props} />}
    </Card>
  );
}

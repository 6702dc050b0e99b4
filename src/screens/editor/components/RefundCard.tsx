import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SegmentedControl, SummaryRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { RefundMethod, ReturnPlan } from '../../../domain/returnDraft';
import { FundAccountSheet } from '../../funds/components/FundAccountPicker';
import { useAccountNames } from '../useAccountNames';

interface RefundCardProps {
  plan: ReturnPlan;
  method: RefundMethod;
  /** Only a party can keep a refund as credit. */
  hasParty: boolean;
  onMethodChange: (method: RefundMethod) => void;
}

export function RefundCard({ plan, method, hasParty, onMethodChange }: RefundCardProps) {
  const { t } = useTranslation(['editor', 'documents']);
  const { formatMoney } = useFormatters();
  const getAccountName = useAccountNames();
  const [isAccountSheetOpen, setIsAccountSheetOpen] = useState(false);
  return (
    <Card>
      <SummaryRow label={t('return.value')} value={formatMoney(plan.total)} />
      {plan.creditedAmount > 0 && (
        <SummaryRow
          label={t('documents:amounts.credited')}
          value={formatMoney(plan.creditedAmount)}
        />
      )}
      {plan.refunds.map(({ fundAccountId, amount }) => (
        <SummaryRow
          key={fundAccountId}
          label={`${t('refund.now')} · ${getAccountName(fundAccountId)}`}
          value={formatMoney(amount)}
          onPress={() => setIsAccountSheetOpen(true)}
        />
      ))}
      {hasParty && plan.isRefundDue && (
        <SegmentedControl
          options={[
            { value: 'asPaid', label: t('refund.title') },
            { value: 'credit', label: t('refund.none') },
          ]}
          value={method.kind === 'credit' ? 'credit' : 'asPaid'}
          onChange={kind => onMethodChange({ kind })}
        />
      )}
      {isAccountSheetOpen && (
        <FundAccountSheet
          value={plan.refunds.at(-1)?.fundAccountId ?? null}
          onChange={fundAccountId => onMethodChange({ kind: 'account', fundAccountId })}
          onClose={() => setIsAccountSheetOpen(false)}
        />
      )}
    </Card>
  );
}

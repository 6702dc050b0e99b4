import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, NumberSheet, useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import type { CashSummary } from '../../../services/cashCount/getCashSummary';
import { isFloatEditable, setFirstFloat } from '../../../services/cashCount/postCashCount';
import { CashSummaryCard } from './CashSummaryCard';

/** Today's summary, whose float can be typed on the drawer's first day. */
export function CurrentCashCard({
  fundAccountId,
  summary,
}: {
  fundAccountId: string;
  summary: CashSummary;
}) {
  const { t } = useTranslation(['checkout', 'common']);
  const { formatMoneyInput } = useFormatters();
  const fields = useFieldSchemas();
  const [isEditing, setIsEditing] = useState(false);
  const { data: isEditable } = useLedgerQuery(['isFloatEditable', fundAccountId], ledger =>
    isFloatEditable(ledger, fundAccountId),
  );
  const saving = useLedgerMutation(setFirstFloat, { onSuccess: () => setIsEditing(false) });
  return (
    <>
      <CashSummaryCard
        summary={summary}
        onFloatPress={isEditable ? () => setIsEditing(true) : undefined}
      />
      {isEditable && summary.float === 0 && (
        <Notice
          tone="info"
          message={t('cashCount.firstFloat')}
          action={{ label: t('cashCount.setFloat'), onPress: () => setIsEditing(true) }}
        />
      )}
      {isEditing && (
        <NumberSheet
          title={t('cashCount.float')}
          label={t('common:fields.amount')}
          hint={t('cashCount.floatHint')}
          initialText={formatMoneyInput(summary.float || null)}
          schema={fields.money}
          isLoading={saving.isPending}
          onSubmit={float => saving.mutate({ fundAccountId, float })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

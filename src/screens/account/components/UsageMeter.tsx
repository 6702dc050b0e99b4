import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, SummaryRow } from '../../../components';

interface UsageMeterProps {
  label: string;
  /** Undefined while it is unknown, as offline. */
  usedCount: number | undefined;
  limit: number;
}

export function UsageMeter({ label, usedCount, limit }: UsageMeterProps) {
  const { t } = useTranslation('account');
  if (usedCount === undefined)
    return <SummaryRow label={label} value={t('subscription.upTo', { limit })} />;
  return (
    <Column gap="sm">
      <SummaryRow
        label={label}
        value={t('usage', { usedCount, limit })}
        valueColor={usedCount > limit ? 'danger' : 'text'}
      />
      <ProgressBar fraction={usedCount / limit} color={usedCount > limit ? 'danger' : undefined} />
    </Column>
  );
}

import { useTranslation } from 'react-i18next';
import { AppText, Column, ProgressBar, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { SyncProgress } from '../../../sync/syncContext';

export function SyncProgressBar({ progress }: { progress: SyncProgress }) {
  const { t } = useTranslation('sync');
  const { formatCount } = useFormatters();
  const { direction, completedCount, totalCount } = progress;
  const label = t(`progress.${direction}`);

  return (
    <Column gap="sm">
      <ProgressBar fraction={completedCount / totalCount} label={label} />
      <Row justify="space-between">
        <AppText variant="captionStrong">{label}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('progress.count', {
            completed: formatCount(completedCount),
            total: formatCount(totalCount),
          })}
        </AppText>
      </Row>
    </Column>
  );
}

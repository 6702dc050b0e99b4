import { useTranslation } from 'react-i18next';
import { AppText, Badge, Card, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useSession } from '../../../hooks/useSession';
import type { BackupStatus } from '../../../services/backup/backupStatus';

const TONES_BY_STATE = {
  cloud: 'success',
  current: 'success',
  changed: 'info',
  due: 'warning',
} as const;

const MESSAGES_BY_STATE = {
  cloud: 'cloud',
  current: 'unchanged',
  empty: 'unchanged',
  changed: 'changed',
  due: 'changed',
} as const;

function getState(status: BackupStatus, isSynced: boolean): keyof typeof MESSAGES_BY_STATE {
  if (status.isDue) return 'due';
  if (isSynced) return 'cloud';
  if (status.oldestChangeTime !== null) return 'changed';
  return status.lastBackupTime === null ? 'empty' : 'current';
}

export function BackupStatusCard({ status }: { status: BackupStatus }) {
  const { t } = useTranslation('backup');
  const { formatDate, formatDateTime } = useFormatters();
  const state = getState(status, useSession().shop.planTier === 'pro');
  const { lastBackupTime, oldestChangeTime } = status;
  const date = oldestChangeTime === null ? '' : formatDate(oldestChangeTime);

  return (
    <Card gap="xs">
      <Row justify="space-between">
        <AppText variant="label" color="textMuted">
          {t('status.label')}
        </AppText>
        {state !== 'empty' && (
          <Badge label={t(`status.badges.${state}`)} tone={TONES_BY_STATE[state]} />
        )}
      </Row>
      <AppText variant="figure">
        {lastBackupTime === null ? t('status.never') : formatDateTime(lastBackupTime)}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t(`status.${MESSAGES_BY_STATE[state]}`, { date })}
      </AppText>
    </Card>
  );
}

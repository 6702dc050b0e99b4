import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Column,
  Divider,
  type IconName,
  IconTile,
  Row,
  SummaryRow,
} from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useAppSelector } from '../../../features/store';
import { useSync } from '../../../hooks/useSync';
import { type SyncState, useSyncSummary } from '../../../hooks/useSyncSummary';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { Tone } from '../../../theme';
import { SyncProgressBar } from './SyncProgressBar';

const TILES_BY_STATE: Record<SyncState, { icon: IconName; tone: Tone }> = {
  local: { icon: 'phone-portrait-outline', tone: 'primary' },
  paused: { icon: 'pause-circle-outline', tone: 'warning' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  offlineWaiting: { icon: 'cloud-offline-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  waiting: { icon: 'cloud-upload-outline', tone: 'info' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
};

export function SyncStatusCard() {
  const { t } = useTranslation('sync');
  const formatters = useFormatters();
  const { state, text } = useSyncSummary();
  const { isEnabled, progress, error, pendingCount, remainingImageCount } = useSync();
  const lastSyncedAt = useAppSelector(({ syncStatus }) => syncStatus.lastSyncedAt);

  return (
    <Card gap="lg">
      <Row gap="lg">
        <IconTile {...TILES_BY_STATE[state]} size={56} />
        <Column gap="xs" isFlexible>
          <AppText variant="title">{text}</AppText>
          <AppText variant="caption" color="textMuted">
            {state === 'failed' ? getErrorMessage(error, formatters) : t(`explanation.${state}`)}
          </AppText>
        </Column>
      </Row>
      {progress && <SyncProgressBar progress={progress} />}
      {state !== 'local' && (
        <Column gap="sm">
          <Divider />
          <SummaryRow
            label={t('lastSync')}
            value={lastSyncedAt === null ? t('never') : formatters.formatDateTime(lastSyncedAt)}
          />
          {isEnabled && (
            <SummaryRow label={t('changesWaiting')} value={formatters.formatCount(pendingCount)} />
          )}
          {remainingImageCount > 0 && (
            <SummaryRow
              label={t('picturesWaiting')}
              value={formatters.formatCount(remainingImageCount)}
            />
          )}
        </Column>
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/FormatContext';
import type { Timestamp } from '../../domain/units';

export function useLastSyncText(): (lastSyncedAt: Timestamp | null) => string {
  const { t } = useTranslation('account');
  const { formatDateTime } = useFormatters();
  return lastSyncedAt =>
    lastSyncedAt === null
      ? t('neverSynced')
      : t('lastSynced', { time: formatDateTime(lastSyncedAt) });
}

import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/FormatContext';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { getBackupStatus } from '../../services/backup/backupStatus';

/** The text of Home's reminder, when an owner without sync has a week's changes and no backup. */
export function useBackupReminder(): { title: string; subtitle: string } | null {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatters();
  const { shop, membership } = useSession();
  const isEnabled = shop.planTier === 'free' && membership.role === 'owner';
  const { data: status } = useLedgerQuery(['backupStatus', useToday()], getBackupStatus, {
    isEnabled,
  });

  if (!isEnabled || !status?.isDue || status.oldestChangeTime === null) return null;
  return {
    title: t('reminder.title'),
    subtitle: t('reminder.subtitle', { date: formatDate(status.oldestChangeTime) }),
  };
}

import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useClockWarning } from '../../../hooks/useSyncSummary';

/** Renders nothing while the device's clock agrees with the server's. */
export function ClockNotice() {
  const { t } = useTranslation('sync');
  const warning = useClockWarning();
  return (
    warning && (
      <Notice tone="warning" icon="time-outline" title={warning} message={t('clock.advice')} />
    )
  );
}

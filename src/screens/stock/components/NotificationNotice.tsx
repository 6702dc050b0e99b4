import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import { useResumeEffect } from '../../../hooks/useResumeEffect';
import { useShowError } from '../../../hooks/useShowError';

/** Tells the owner that alerts appear only in the app, while notifications are not allowed. */
export function NotificationNotice() {
  const { t } = useTranslation('stock');
  const { permissions } = usePlatform();
  const showError = useShowError();
  const { data: status, refetch } = useQuery({
    queryKey: ['permission', 'notifications'],
    queryFn: () => permissions.check('notifications'),
    networkMode: 'always',
    gcTime: 0,
  });
  useResumeEffect(() => void refetch());

  async function enableNotifications() {
    if ((await permissions.request('notifications')) === 'blocked')
      await permissions.openSettings();
    await refetch();
  }

  if (status !== 'denied' && status !== 'blocked') return null;
  return (
    <Notice
      icon="notifications-off-outline"
      message={t('alerts.notificationsOff')}
      action={{
        label: t('alerts.turnOn'),
        onPress: () => void enableNotifications().catch(showError),
      }}
    />
  );
}

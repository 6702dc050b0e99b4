import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** Defaults to the wording for a staff member who lacks a permission. */
export function LockedState(props: Partial<EmptyStateProps>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('states.lockedTitle')}
      message={t('states.lockedMessage')}
      {...props}
    />
  );
}

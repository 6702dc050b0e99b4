import { useTranslation } from 'react-i18next';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface PermissionDeniedStateProps extends Omit<EmptyStateProps, 'action' | 'tone'> {
  onOpenSettings: () => void;
}

export function PermissionDeniedState({ onOpenSettings, ...props }: PermissionDeniedStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...props}
      tone="warning"
      action={{ label: t('openSettings'), variant: 'secondary', onPress: onOpenSettings }}
    />
  );
}

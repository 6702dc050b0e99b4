import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components';
import type { OpenOptions } from '../../hooks/useResource';

interface StoredStateRecoveryScreenProps {
  scope: 'device' | 'shop';
  onReopen: (options: OpenOptions) => void;
}

/** Shown when Redux state cannot be read. It stays in storage until the user chooses to go on. */
export function StoredStateRecoveryScreen({ scope, onReopen }: StoredStateRecoveryScreenProps) {
  const { t } = useTranslation('auth');
  return (
    <Screen
      title={t('appName')}
      footer={
        <>
          <Button
            label={t('recovery.tryAgain')}
            onPress={() => onReopen({ shouldDiscardUnreadableState: false })}
          />
          <Button
            label={t('recovery.continueWithout')}
            variant="text"
            onPress={() => onReopen({ shouldDiscardUnreadableState: true })}
          />
        </>
      }
    >
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title={t(`recovery.${scope}.title`)}
        message={t(`recovery.${scope}.message`)}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, Screen } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { useSession } from '../../hooks/useSession';
import { useSignOutAction } from '../../hooks/useSignOutAction';
import { useSync } from '../../hooks/useSync';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { SyncProgressBar } from './components/SyncProgressBar';

/** Shown on a device with no books until it has pulled all of them. */
export function InitialSyncScreen() {
  const { t } = useTranslation(['sync', 'common']);
  const formatters = useFormatters();
  const { shop } = useSession();
  const { isEnabled, isRunning, progress, error, requestSync } = useSync();
  const hasFailed = error !== null;
  const enabledPhase = shop.hasSyncedLedger || progress ? 'downloading' : 'waiting';
  const phase = isEnabled ? enabledPhase : 'paused';

  return (
    <Screen
      title={shop.name}
      actions={[useSignOutAction()]}
      footer={
        hasFailed && (
          <Button label={t('common:retry')} isLoading={isRunning} onPress={requestSync} />
        )
      }
    >
      <EmptyState
        icon="cloud-download-outline"
        title={t(`initial.${phase}.title`)}
        message={t(`initial.${phase}.message`)}
      >
        {progress && <SyncProgressBar progress={progress} />}
      </EmptyState>
      {hasFailed && (
        <Notice
          tone="warning"
          title={t('initial.interrupted')}
          message={getErrorMessage(error, formatters)}
        />
      )}
    </Screen>
  );
}

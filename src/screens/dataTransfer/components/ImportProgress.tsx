import { useTranslation } from 'react-i18next';
import { AppText, EmptyState, ProgressBar, Screen } from '../../../components';
import type { PickedSource } from '../useImportSource';

export function ImportProgress({ source, fraction }: { source: PickedSource; fraction: number }) {
  const { t } = useTranslation('dataTransfer');
  return (
    <Screen title={t(`import.titles.${source.kind}`)} subtitle={source.fileName}>
      <EmptyState
        icon="download-outline"
        title={t('import.progressTitle')}
        message={t('import.progressMessage')}
      >
        <ProgressBar fraction={fraction} label={t('import.progressTitle')} />
        <AppText variant="amount" align="center">
          {`${Math.round(fraction * 100)}%`}
        </AppText>
      </EmptyState>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { DetailSkeleton, ErrorState, Screen } from '../../../components';
import type { TradeDocumentType } from '../../../domain/documents';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

interface EditorLoadingScreenProps {
  type: TradeDocumentType;
  query: { error: unknown; refetch: () => unknown };
}

export function EditorLoadingScreen({ type, query }: EditorLoadingScreenProps) {
  const { t } = useTranslation('editor');
  const navigation = useRootNavigation();
  return (
    <Screen title={t(`types.${type}.title`)} onClose={navigation.goBack}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <DetailSkeleton />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { DetailSkeleton, ErrorState, Screen } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { LoadedDocumentScreen } from './detail/LoadedDocumentScreen';
import { useDocumentDetail } from './useDocumentDetail';

export function DocumentDetailScreen({ navigation, route }: RootScreenProps<'DocumentDetail'>) {
  const { t } = useTranslation('documents');
  const { documentId, isJustSaved = false } = route.params;
  const { data: detail, error, refetch } = useDocumentDetail(documentId);
  if (detail) {
    return (
      <LoadedDocumentScreen detail={detail} isJustSaved={isJustSaved && !detail.summary.isVoid} />
    );
  }
  return (
    <Screen title={t('detail.title')} onBack={navigation.goBack}>
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <DetailSkeleton />}
    </Screen>
  );
}

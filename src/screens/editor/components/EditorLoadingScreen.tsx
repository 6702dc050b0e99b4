import { DetailSkeleton, ErrorState, Screen } from '../../../components';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

interface EditorLoadingScreenProps {
  title: string;
  query: { error: unknown; refetch: () => unknown };
}

export function EditorLoadingScreen({ title, query }: EditorLoadingScreenProps) {
  const navigation = useRootNavigation();
  return (
    <Screen title={title} onClose={navigation.goBack}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <DetailSkeleton />
      )}
    </Screen>
  );
}

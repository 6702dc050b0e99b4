import { useTranslation } from 'react-i18next';
import { RowGroup, SectionTitle } from '../../../components';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { DocumentSummary } from '../../../services/documentQueries/documentSummaries';
import { DocumentRow } from '../../documents/components/DocumentRow';

export function RecentDocuments({ documents }: { documents: readonly DocumentSummary[] }) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useRootNavigation();
  if (documents.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('recent')}
        action={{
          label: t('common:seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Documents' }),
        }}
      />
      <RowGroup>
        {documents.map(summary => (
          <DocumentRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
    </>
  );
}

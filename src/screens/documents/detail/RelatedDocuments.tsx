import { useTranslation } from 'react-i18next';
import { RowGroup, SectionTitle } from '../../../components';
import type { DocumentDetail } from '../../../services/documentQueries/getDocumentDetail';
import { DocumentRow } from '../components/DocumentRow';

export function RelatedDocuments({ detail: { relatedDocuments } }: { detail: DocumentDetail }) {
  const { t } = useTranslation('documents');
  if (relatedDocuments.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('detail.related')} />
      <RowGroup>
        {relatedDocuments.map(summary => (
          <DocumentRow key={summary.id} summary={summary} isTitledByType />
        ))}
      </RowGroup>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { DocumentDetail } from '../../../services/documentQueries/getDocumentDetail';

export function VoidNotice({
  detail: { summary, events, relatedDocuments },
}: {
  detail: DocumentDetail;
}) {
  const { t } = useTranslation('documents');
  const { formatDateTime } = useFormatters();
  if (!summary.isVoid) return null;

  const event = events.find(({ type }) => type === 'void');
  const replacement = relatedDocuments.find(other => other.replacedDocumentId === summary.id);
  const title = event
    ? t('void.by', { name: event.createdByName, time: formatDateTime(event.createdAt) })
    : t('void.withOriginal');
  const explanation = replacement
    ? t('void.replacedBy', { number: replacement.number })
    : t('void.noEffect');
  return (
    <Notice tone="danger" icon="ban-outline" title={title} message={event?.reason ?? explanation} />
  );
}

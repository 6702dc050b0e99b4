import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { calculateDraftTotals, isDraftEmpty, type Draft } from '../../../domain/draft';
import { selectDrafts } from '../../../features/draftsSlice';
import { useAppSelector } from '../../../features/store';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { countActiveReturns } from '../../../services/documentQueries/getDocumentDetail';
import { useDocumentDetail } from '../../documents/useDocumentDetail';

function SourceNotice({ documentId, isCorrection }: { documentId: string; isCorrection: boolean }) {
  const { t } = useTranslation('editor');
  const { data: detail } = useDocumentDetail(documentId);
  if (!detail) return null;
  const { number } = detail.summary;
  if (!isCorrection) return <Notice tone="info" message={t('notices.fulfils', { number })} />;

  const count = countActiveReturns(detail);
  const key = count > 0 ? 'notices.replacesWithReturns' : 'notices.replaces';
  return <Notice tone="warning" message={t(key, { number, count })} />;
}

function UnfinishedDraftNotice({ draft: { id, type } }: { draft: Draft }) {
  const { t } = useTranslation(['editor', 'common', 'documents']);
  const navigation = useRootNavigation();
  const { formatMoney, formatDateTime } = useFormatters();
  const unfinished = useAppSelector(state =>
    selectDrafts(state).find(draft => draft.type === type && draft.id !== id),
  );
  if (!unfinished) return null;

  const details = [
    unfinished.partyName,
    formatMoney(calculateDraftTotals(unfinished).total),
    formatDateTime(unfinished.updatedAt),
  ];
  return (
    <Notice
      tone="info"
      icon="time-outline"
      title={t('draft.unfinished')}
      message={details.filter(Boolean).join(' · ')}
      action={{
        label: t('common:continue'),
        onPress: () => navigation.replace('DocumentEditor', { type, draftId: unfinished.id }),
      }}
    />
  );
}

export function DraftNotices({ draft }: { draft: Draft }) {
  const sourceId = draft.replacedDocumentId ?? draft.referenceDocumentId;
  if (sourceId) {
    return <SourceNotice documentId={sourceId} isCorrection={draft.replacedDocumentId !== null} />;
  }
  return isDraftEmpty(draft) ? <UnfinishedDraftNotice draft={draft} /> : null;
}

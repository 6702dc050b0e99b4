import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../../domain/draft';
import { selectDrafts } from '../../../features/draftsSlice';
import { useAppStore } from '../../../features/store';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { prepareDraft } from '../../../services/documentQueries/prepareDraft';
import type { EditorParamList } from '../routes';
import { DraftEditor } from './DraftEditor';
import { EditorLoadingScreen } from './EditorLoadingScreen';

type EditorParams = EditorParamList['DocumentEditor'];

/** Correcting a document or fulfilling an order again continues the draft that was left. */
function isContinuedBy(draft: Draft, params: EditorParams): boolean {
  if (params.draftId) return draft.id === params.draftId;
  if (params.replacedDocumentId) return draft.replacedDocumentId === params.replacedDocumentId;
  return !draft.replacedDocumentId && draft.referenceDocumentId === params.referenceDocumentId;
}

export function DraftLoader({ editorKey, params }: { editorKey: string; params: EditorParams }) {
  const { t } = useTranslation('editor');
  const store = useAppStore();
  const [initialDraft, setInitialDraft] = useState(() =>
    selectDrafts(store.getState()).find(draft => isContinuedBy(draft, params)),
  );
  // Each run makes a draft with a new id, so only the first result is used.
  const query = useLedgerQuery(['newDraft', editorKey], ledger => prepareDraft(ledger, params), {
    isEnabled: !initialDraft,
  });
  if (!initialDraft && query.data) setInitialDraft(query.data);

  if (!initialDraft) {
    return <EditorLoadingScreen title={t(`types.${params.type}.title`)} query={query} />;
  }
  return <DraftEditor initialDraft={initialDraft} />;
}

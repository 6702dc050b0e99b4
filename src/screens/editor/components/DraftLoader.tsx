import { useEffect, useState } from 'react';
import type { Draft } from '../../../domain/draft';
import { draftRemoved, selectDrafts } from '../../../features/draftsSlice';
import { useAppStore } from '../../../features/store';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { getDocumentSummaries } from '../../../services/documentQueries/documentSummaries';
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
  const navigation = useRootNavigation();
  const store = useAppStore();
  const [initialDraft, setInitialDraft] = useState<Draft | null>(null);

  const query = useLedgerQuery(
    ['initialDraft', editorKey],
    async ledger => {
      const stored = selectDrafts(store.getState()).find(draft => isContinuedBy(draft, params));
      if (!stored) return { draft: await prepareDraft(ledger, params), isPosted: false };
      const postedDocuments = await getDocumentSummaries(ledger, [stored.id]);
      return { draft: stored, isPosted: postedDocuments.length > 0 };
    },
    { isEnabled: initialDraft === null },
  );

  const { data } = query;
  useEffect(() => {
    if (!data) return;
    if (!data.isPosted) return setInitialDraft(current => current ?? data.draft);
    // The app stopped between posting this draft and removing it.
    store.dispatch(draftRemoved(data.draft.id));
    navigation.replace('DocumentDetail', { documentId: data.draft.id });
  }, [data, navigation, store]);

  if (!initialDraft) return <EditorLoadingScreen type={params.type} query={query} />;
  return <DraftEditor initialDraft={initialDraft} />;
}

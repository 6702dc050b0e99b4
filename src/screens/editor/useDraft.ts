import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import type { Draft } from '../../domain/draft';
import { draftChanged, draftRemoved, selectDrafts } from '../../features/draftsSlice';
import { useAppStore } from '../../features/store';
import { useLedger } from '../../hooks/useLedger';
import { useRootNavigation } from '../../hooks/useRootNavigation';

export interface DraftControls {
  draft: Draft;
  /** The latest state, for a handler that has awaited something since its render. */
  getDraft: () => Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Removes the stored draft for good, once it is posted or discarded. */
  removeDraft: () => void;
}

/** Holds the open draft and stores every edit, so that closing the editor or the app loses none. */
export function useDraft(initialDraft: Draft): DraftControls {
  const { t } = useTranslation('editor');
  const store = useAppStore();
  const navigation = useRootNavigation();
  const { getCurrentTime } = useLedger();
  const { showToast, hideToast } = useToast();
  const [draft, setDraft] = useState(initialDraft);
  const latestDraft = useRef(initialDraft);
  const isRemoved = useRef(false);

  // Either way an Undo toast goes, since it acts on this editor.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const isStored = selectDrafts(store.getState()).some(({ id }) => id === initialDraft.id);
        if (isStored) showToast({ message: t('draft.kept'), tone: 'info' });
        else hideToast();
      }),
    [navigation, store, initialDraft.id, showToast, hideToast, t],
  );

  function updateDraft(changes: Partial<Draft>): void {
    if (isRemoved.current) return;
    latestDraft.current = { ...latestDraft.current, ...changes, updatedAt: getCurrentTime() };
    setDraft(latestDraft.current);
    store.dispatch(draftChanged(latestDraft.current));
  }

  function removeDraft(): void {
    isRemoved.current = true;
    store.dispatch(draftRemoved(initialDraft.id));
  }

  return { draft, getDraft: () => latestDraft.current, updateDraft, removeDraft };
}

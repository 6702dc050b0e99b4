import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { draftRemoved, selectDrafts } from '../../features/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../features/store';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getDocumentSummaries } from '../../services/documentQueries/documentSummaries';

/**
 * Removes a draft that outlived its posting because the app stopped between the two writes.
 * Listed as unfinished, it would invite the user to enter the same sale again.
 */
export function usePostedDraftCleanup(): void {
  const dispatch = useAppDispatch();
  const draftIds = useAppSelector(state => selectDrafts(state).map(({ id }) => id), shallowEqual);
  const { data: postedDocuments } = useLedgerQuery(
    ['postedDrafts', draftIds],
    ledger => getDocumentSummaries(ledger, draftIds),
    { isEnabled: draftIds.length > 0 },
  );

  useEffect(() => {
    for (const { id } of postedDocuments ?? []) dispatch(draftRemoved(id));
  }, [postedDocuments, dispatch]);
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import {
  getDocumentDetail,
  type DocumentDetail,
} from '../../services/documentQueries/getDocumentDetail';

export function useDocumentDetail(documentId: string): UseQueryResult<DocumentDetail> {
  return useLedgerQuery(['documentDetail', documentId], ledger =>
    getDocumentDetail(ledger, documentId),
  );
}

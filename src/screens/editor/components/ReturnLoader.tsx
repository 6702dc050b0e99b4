import type { TradeDocumentType } from '../../../domain/documents';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { prepareReturn } from '../../../services/documentQueries/prepareReturn';
import { EditorLoadingScreen } from './EditorLoadingScreen';
import { ReturnEditor } from './ReturnEditor';

interface ReturnLoaderProps {
  type: TradeDocumentType;
  originalId: string;
  replacedDocumentId?: string;
}

export function ReturnLoader({ type, originalId, replacedDocumentId }: ReturnLoaderProps) {
  const query = useLedgerQuery(['preparedReturn', originalId, replacedDocumentId], ledger =>
    prepareReturn(ledger, originalId, replacedDocumentId),
  );
  if (!query.data) return <EditorLoadingScreen type={type} query={query} />;
  return <ReturnEditor {...query.data} />;
}

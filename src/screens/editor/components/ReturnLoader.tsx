import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation('editor');
  const query = useLedgerQuery(['preparedReturn', originalId, replacedDocumentId], ledger =>
    prepareReturn(ledger, originalId, replacedDocumentId),
  );
  if (!query.data) return <EditorLoadingScreen title={t(`types.${type}.title`)} query={query} />;
  return <ReturnEditor {...query.data} />;
}

import { useTranslation } from 'react-i18next';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import { getDocument } from '../../services/documents/getDocuments';
import { EditorLoadingScreen } from './components/EditorLoadingScreen';
import { StockCorrectionEditor } from './components/StockCorrectionEditor';

export function StockCorrectionScreen({ route }: RootScreenProps<'StockCorrection'>) {
  const { type, replacedDocumentId } = route.params;
  const { t } = useTranslation('editor');
  const query = useLedgerQuery(['replacedDocument', replacedDocumentId], ledger =>
    getDocument(ledger, replacedDocumentId),
  );
  if (!query.data) {
    return <EditorLoadingScreen title={t(`types.${type}.correctTitle`)} query={query} />;
  }
  return <StockCorrectionEditor key={replacedDocumentId} type={type} replaced={query.data} />;
}

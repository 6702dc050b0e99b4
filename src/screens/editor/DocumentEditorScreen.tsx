import { isReturnType } from '../../domain/documentTypes';
import type { RootScreenProps } from '../../navigation/types';
import { DraftLoader } from './components/DraftLoader';
import { ReturnLoader } from './components/ReturnLoader';

export function DocumentEditorScreen({
  route: { key, params },
}: RootScreenProps<'DocumentEditor'>) {
  const { type, referenceDocumentId, replacedDocumentId } = params;
  // Navigating to the open editor with other parameters starts it afresh.
  const editorKey = key + JSON.stringify(params);
  if (isReturnType(type) && referenceDocumentId) {
    return (
      <ReturnLoader
        key={editorKey}
        type={type}
        originalId={referenceDocumentId}
        replacedDocumentId={replacedDocumentId}
      />
    );
  }
  return <DraftLoader key={editorKey} editorKey={editorKey} params={params} />;
}

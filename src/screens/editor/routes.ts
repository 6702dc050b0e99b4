import type { StockDocumentType } from '../../domain/documents';
import type { DraftOrigin } from '../../services/documentQueries/prepareDraft';
import { DocumentEditorScreen } from './DocumentEditorScreen';
import { StockCorrectionScreen } from './StockCorrectionScreen';

export type EditorParamList = {
  /** With `draftId` the editor continues that stored draft. */
  DocumentEditor: DraftOrigin & { draftId?: string };
  StockCorrection: { type: StockDocumentType; replacedDocumentId: string };
};

export const editorRoutes = {
  DocumentEditor: DocumentEditorScreen,
  StockCorrection: StockCorrectionScreen,
};

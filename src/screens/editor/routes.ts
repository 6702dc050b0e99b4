import type { DraftOrigin } from '../../services/documentQueries/prepareDraft';
import { DocumentEditorScreen } from './DocumentEditorScreen';

export type EditorParamList = {
  /** With `draftId` the editor continues that stored draft. */
  DocumentEditor: DraftOrigin & { draftId?: string };
};

export const editorRoutes = { DocumentEditor: DocumentEditorScreen };

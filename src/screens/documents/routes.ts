import type { DocumentFilter } from '../../services/documentQueries/listDocuments';
import { DocumentConflictsScreen } from './DocumentConflictsScreen';
import { DocumentDetailScreen } from './DocumentDetailScreen';
import { DocumentListScreen } from './DocumentListScreen';
import { OrdersScreen } from './OrdersScreen';

export type DocumentsParamList = {
  DocumentDetail: { documentId: string; isJustSaved?: boolean };
  /** The documents behind a figure. `title` names that figure. */
  DocumentList: { title?: string; filter: DocumentFilter };
  DocumentConflicts: undefined;
  Orders: undefined;
};

export const documentsRoutes = {
  DocumentDetail: DocumentDetailScreen,
  DocumentList: DocumentListScreen,
  DocumentConflicts: DocumentConflictsScreen,
  Orders: OrdersScreen,
};

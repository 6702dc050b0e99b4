import type { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { DocumentSummary } from '../../../services/documentQueries/documentSummaries';

/** Returns the function that opens the document's own form on a copy, or null if it has none. */
export function getCorrectionOpener(
  summary: DocumentSummary,
  navigation: ReturnType<typeof useRootNavigation>,
): (() => void) | null {
  const { id: replacedDocumentId, type, partyId, orderStatus } = summary;
  switch (type) {
    case 'sale':
    case 'purchase':
      return () => navigation.push('DocumentEditor', { type, replacedDocumentId });
    case 'order': {
      // An online order is the customer's own record; its changes are made on the sale.
      const isEditable =
        summary.source !== 'online' && (orderStatus === 'pending' || orderStatus === 'accepted');
      return isEditable
        ? () => navigation.push('DocumentEditor', { type, replacedDocumentId })
        : null;
    }
    case 'saleReturn':
    case 'purchaseReturn': {
      const referenceDocumentId = summary.referenceDocumentId ?? undefined;
      return () =>
        navigation.push('DocumentEditor', { type, referenceDocumentId, replacedDocumentId });
    }
    case 'receipt':
    case 'payment':
      return partyId === null
        ? null
        : () => navigation.push('RecordPayment', { partyId, replacedDocumentId });
    case 'expense':
    case 'income':
    case 'transfer':
      return () => navigation.push('FundEntry', { type, replacedDocumentId });
    default:
      return null;
  }
}

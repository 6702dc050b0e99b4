import type { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { DocumentSummary } from '../../../services/documentQueries/documentSummaries';

/** Returns the function that opens the document's own form on a copy, or null if it has none. */
export function getCorrectionOpener(
  summary: DocumentSummary,
  navigation: ReturnType<typeof useRootNavigation>,
): (() => void) | null {
  const { id: replacedDocumentId, type, partyId, memberId, orderStatus } = summary;
  switch (type) {
    case 'sale':
    case 'purchase':
      return () => navigation.navigate('DocumentEditor', { type, replacedDocumentId });
    case 'order': {
      // An online order is the customer's own record; its changes are made on the sale.
      const isEditable =
        summary.source !== 'online' && (orderStatus === 'pending' || orderStatus === 'accepted');
      return isEditable
        ? () => navigation.navigate('DocumentEditor', { type, replacedDocumentId })
        : null;
    }
    case 'saleReturn':
    case 'purchaseReturn': {
      const referenceDocumentId = summary.referenceDocumentId ?? undefined;
      return () =>
        navigation.navigate('DocumentEditor', { type, referenceDocumentId, replacedDocumentId });
    }
    case 'receipt':
    case 'payment':
      return partyId === null
        ? null
        : () => navigation.navigate('RecordPayment', { partyId, replacedDocumentId });
    case 'expense':
    case 'income':
    case 'transfer':
      return () => navigation.navigate('FundEntry', { type, replacedDocumentId });
    case 'topUp':
      return memberId === null
        ? null
        : () => navigation.navigate('TopUp', { memberId, replacedDocumentId });
    case 'stocktake':
    case 'stockTransfer':
    case 'writeOff':
      return () => navigation.navigate('StockCorrection', { type, replacedDocumentId });
    case 'cashCount':
      // Its difference was measured against that moment's balance; counting again replaces it.
      return null;
  }
}

import { calculateDraftTotals, getDraftPayments, type Draft } from '../../domain/draft';
import type { TradeInput } from '../../services/documents/documentInput';

export function toTradeInput(draft: Draft): TradeInput {
  return {
    id: draft.id,
    type: draft.type,
    storeId: draft.storeId,
    businessDate: draft.businessDate ?? undefined,
    partyId: draft.partyId,
    memberId: draft.memberId,
    lines: draft.lines,
    discount: draft.discount,
    isTaxInclusive: draft.isTaxInclusive,
    payments: getDraftPayments(draft, calculateDraftTotals(draft).paid),
    note: draft.note,
    referenceDocumentId: draft.referenceDocumentId,
    replacedDocumentId: draft.replacedDocumentId,
  };
}

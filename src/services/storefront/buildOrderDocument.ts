import type { Schemas } from '../../api/operationTypes';
import type { LedgerDocument } from '../../domain/documents';
import { DEFAULT_STORE_ID } from '../../domain/masterRecords';
import { calculateTotals, NO_DISCOUNT } from '../../domain/totals';
import { QUANTITY_SCALE } from '../../domain/units';
import { EMPTY_CONTENT } from '../documents/buildDocument';

/**
 * Reads nothing but `order`: no clock, time zone, user or setting. Every device therefore builds
 * the same document, and sync treats the later copies as duplicates.
 */
export function buildOrderDocument(order: Schemas['OnlineOrderDetail']): LedgerDocument {
  const lines = order.lines.map(({ productId, name, unit, unitCount, unitPrice, taxRate }) => ({
    productId,
    name,
    unit,
    packFactor: QUANTITY_SCALE,
    quantity: unitCount * QUANTITY_SCALE,
    unitPrice,
    taxRate,
    countedLedgerTime: null,
    originalLineIndex: null,
  }));
  return {
    ...EMPTY_CONTENT,
    ...calculateTotals(lines, NO_DISCOUNT, order.isTaxInclusive),
    id: order.id,
    type: 'order',
    number: order.number,
    source: 'online',
    storeId: DEFAULT_STORE_ID,
    businessDate: order.businessDate,
    ledgerTime: order.createdAt,
    partyKind: null,
    isTaxInclusive: order.isTaxInclusive,
    paid: 0,
    payments: [],
    replacedDocumentId: null,
    contactName: order.contactName,
    contactPhone: order.contactPhone,
    note: order.note,
    createdAt: order.createdAt,
    createdBy: null,
    createdByName: order.contactName,
  };
}

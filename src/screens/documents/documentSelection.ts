import { toBusinessDate, type DateRange } from '../../domain/businessDate';
import type { DocumentType } from '../../domain/documents';
import { FUNDS_DOCUMENT_TYPES } from '../../domain/documentTypes';
import type { Draft } from '../../domain/draft';
import type { Party, Product } from '../../domain/masterRecords';
import { normalizeText, splitSearchTerms } from '../../domain/text';
import type { DocumentFilter, DocumentStatus } from '../../services/documentQueries/listDocuments';

export const TYPES_BY_GROUP = {
  all: undefined,
  sales: ['sale'],
  purchases: ['purchase'],
  orders: ['order'],
  returns: ['saleReturn', 'purchaseReturn'],
  payments: ['receipt', 'payment', 'topUp'],
  stock: ['stocktake', 'stockTransfer', 'writeOff'],
  funds: FUNDS_DOCUMENT_TYPES,
} satisfies Record<string, readonly DocumentType[] | undefined>;

export type TypeGroup = keyof typeof TYPES_BY_GROUP;

export type SelectedStatus = Exclude<DocumentStatus, 'open'> | 'draft';

/** What the user has chosen on the Documents tab. */
export interface DocumentSelection {
  query: string;
  group: TypeGroup;
  status: SelectedStatus | null;
  dateRange: DateRange | null;
  party: Pick<Party, 'id' | 'kind' | 'name'> | null;
  product: Pick<Product, 'id' | 'name'> | null;
}

export const NO_FILTERS = { status: null, dateRange: null, party: null, product: null };

export const EMPTY_SELECTION: DocumentSelection = { query: '', group: 'all', ...NO_FILTERS };

export function countFilters({ status, dateRange, party, product }: DocumentSelection): number {
  return [status, dateRange, party, product].filter(Boolean).length;
}

export function toDocumentFilter(selection: DocumentSelection): DocumentFilter {
  const { query, group, status, dateRange, party, product } = selection;
  return {
    query,
    types: TYPES_BY_GROUP[group],
    status: status === null || status === 'draft' ? undefined : status,
    dateRange: dateRange ?? undefined,
    partyId: party?.id,
    productId: product?.id,
  };
}

export function filterDrafts(drafts: readonly Draft[], filter: DocumentFilter): Draft[] {
  const { query = '', types, dateRange, partyId, productId } = filter;
  return drafts.filter(draft => {
    const date = draft.businessDate ?? toBusinessDate(draft.updatedAt);
    const searchText = normalizeText(`${draft.partyName ?? ''} ${draft.note}`);
    return (
      (!types || types.includes(draft.type)) &&
      (!dateRange || (date >= dateRange.from && date <= dateRange.to)) &&
      (!partyId || draft.partyId === partyId) &&
      (!productId || draft.lines.some(line => line.productId === productId)) &&
      splitSearchTerms(query).every(term => searchText.includes(term))
    );
  });
}

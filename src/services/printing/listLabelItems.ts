import { sumBy, toBaseQuantity } from '../../domain/arithmetic';
import { groupBy } from '../../domain/collections';
import { QUANTITY_SCALE } from '../../domain/units';
import { getDocument } from '../documents/getDocuments';
import type { Ledger } from '../ledger';

export interface LabelItem {
  productId: string;
  copyCount: number;
}

/** One label for each unit of a document. Goods in a fractional quantity are loose and get one. */
export async function listLabelItems(ledger: Ledger, documentId: string): Promise<LabelItem[]> {
  const { lines } = await getDocument(ledger, documentId);
  return [...groupBy(lines, line => line.productId)].map(([productId, productLines]) => {
    const unitCount = sumBy(productLines, toBaseQuantity) / QUANTITY_SCALE;
    return { productId, copyCount: Number.isInteger(unitCount) ? Math.max(1, unitCount) : 1 };
  });
}

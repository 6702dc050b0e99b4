import { sumBy, toBaseQuantity } from '../../domain/arithmetic';
import { groupBy } from '../../domain/collections';
import { isMeasuredUnit } from '../../domain/measuredUnits';
import { QUANTITY_SCALE } from '../../domain/units';
import { getDocument } from '../documents/getDocuments';
import type { Ledger } from '../ledger';

export interface LabelItem {
  productId: string;
  copyCount: number;
}

/** One label for each unit of a document. Loose goods get one. */
export async function listLabelItems(ledger: Ledger, documentId: string): Promise<LabelItem[]> {
  const { lines } = await getDocument(ledger, documentId);
  return [...groupBy(lines, line => line.productId)].map(([productId, productLines]) => {
    const unitCount = sumBy(productLines, toBaseQuantity) / QUANTITY_SCALE;
    const isLoose =
      !Number.isInteger(unitCount) || productLines.some(line => isMeasuredUnit(line.unit));
    return { productId, copyCount: isLoose ? 1 : Math.max(1, unitCount) };
  });
}

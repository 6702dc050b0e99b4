import { indexBy } from '../../domain/collections';
import type { DocumentLine, LedgerDocument } from '../../domain/documents';
import { listLineProductIds } from '../../domain/draft';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getRecords } from '../../services/records/getRecords';

/** Returns the function that gives the image file name of each line of `document`. */
export function useLineImages(document: LedgerDocument): (line: DocumentLine) => string | null {
  const { data: productsById } = useLedgerQuery(['lineProducts', document.id], async ledger => {
    const products = await getRecords(ledger, 'products', listLineProductIds(document.lines));
    return indexBy(products, product => product.id);
  });
  return line => productsById?.get(line.productId)?.imageFileName ?? null;
}

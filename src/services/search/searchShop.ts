import type { DocumentSummary } from '../documentQueries/documentSummaries';
import { listDocuments } from '../documentQueries/listDocuments';
import type { Ledger } from '../ledger';
import { listParties, type PartySummary } from '../parties/partyQueries';
import { findProductsByBarcode, type BarcodeMatch } from '../products/findProductsByBarcode';
import type { SellableProduct } from '../products/productQueries';
import { searchProducts } from '../products/searchProducts';

const RESULTS_PER_GROUP = 8;

export interface ShopSearchResults {
  /** The products or packs whose barcode is exactly the query. */
  barcodeMatches: BarcodeMatch[];
  products: SellableProduct[];
  parties: PartySummary[];
  documents: DocumentSummary[];
}

export async function searchShop(ledger: Ledger, query: string): Promise<ShopSearchResults> {
  const barcodeMatches = await findProductsByBarcode(ledger, query);
  const products = await searchProducts(ledger, query, { limit: RESULTS_PER_GROUP });
  const { documents } = await listDocuments(ledger, { query }, null, RESULTS_PER_GROUP);
  return {
    barcodeMatches,
    products: products.filter(({ id }) => !barcodeMatches.some(match => match.product.id === id)),
    parties: await listParties(ledger, { query }, 0, RESULTS_PER_GROUP),
    documents,
  };
}

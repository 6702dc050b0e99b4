import { sql } from 'kysely';
import { isNotVoid } from '../../database/expressions';
import { indexBy } from '../../domain/collections';
import type { PricingContext } from '../../domain/draftLines';
import { normalizeText } from '../../domain/text';
import type { BusinessDate, Money, Quantity } from '../../domain/units';
import { findProductsByName } from '../documents/resolveLineProducts';
import type { Ledger } from '../ledger';
import { getProducts } from '../products/getProducts';
import type { SellableProduct } from '../products/productQueries';
import { searchProducts } from '../products/searchProducts';

const CANDIDATE_COUNT = 30;

export interface LastPrice {
  unitPrice: Money;
  businessDate: BusinessDate;
}

interface LastPriceKey {
  partyId: string;
  productId: string;
  packFactor: Quantity;
  side: PricingContext['side'];
}

/** Returns the price on the party's latest sale or purchase of the product, voids left out. */
export async function findLastPrice(
  { database }: Ledger,
  { partyId, productId, packFactor, side }: LastPriceKey,
): Promise<LastPrice | null> {
  const line = await database
    .selectFrom('documents')
    .crossJoin('documentLines')
    .select(['unitPrice', 'businessDate'])
    .whereRef('documentLines.documentId', '=', 'documents.id')
    .where('partyId', '=', partyId)
    // The + keeps the lookup on the party's index.
    .where(sql`+type`, '=', side)
    .where('productId', '=', productId)
    .where('packFactor', '=', packFactor)
    .where(isNotVoid('documents.id'))
    .orderBy('businessDate', 'desc')
    .orderBy('ledgerTime', 'desc')
    .limit(1)
    .executeTakeFirst();
  return line ?? null;
}

/** Returns the active products that a free-text line of this name would reuse. */
export async function getProductsNamed(
  ledger: Ledger,
  name: string,
  storeId?: string,
): Promise<SellableProduct[]> {
  const products = (await findProductsByName(ledger, [name])).get(normalizeText(name)) ?? [];
  const productIds = products.map(product => product.id);
  return getProducts(ledger, productIds, storeId);
}

export interface LineCandidates {
  /** The products named exactly as the query come first. */
  products: SellableProduct[];
  exactMatchCount: number;
  isTruncated: boolean;
}

export async function findLineCandidates(
  ledger: Ledger,
  query: string,
  storeId?: string,
): Promise<LineCandidates> {
  const exactMatches = await getProductsNamed(ledger, query, storeId);
  const matches = await searchProducts(ledger, query, { storeId, limit: CANDIDATE_COUNT + 1 });
  const productsById = indexBy(
    [...exactMatches, ...matches.slice(0, CANDIDATE_COUNT)],
    product => product.id,
  );
  return {
    products: [...productsById.values()],
    exactMatchCount: exactMatches.length,
    isTruncated: matches.length > CANDIDATE_COUNT,
  };
}

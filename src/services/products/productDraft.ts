import type { Pack, Product } from '../../domain/masterRecords';
import type { Money } from '../../domain/units';

/** A product with the records that its form edits alongside it. */
export interface ProductDraft {
  product: Product;
  packs: readonly Pack[];
  /** By price level id. Null or absent means that the level has no price of its own. */
  levelPrices: Readonly<Record<string, Money | null>>;
}

import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import { toSqlList } from '../../database/expressions';
import type { Tables } from '../../database/tables';
import { groupBy } from '../../domain/collections';
import type { Pack, Product } from '../../domain/masterRecords';
import type { StockAlertKind } from '../../domain/stockAlerts';
import type { Money, Quantity } from '../../domain/units';
import type { Ledger } from '../ledger';

/** A product with its stock in one store. */
export interface StockedProduct extends Product {
  quantity: Quantity;
  alertKind: StockAlertKind | null;
  categoryName: string | null;
}

/** Everything that a line needs to price a product. */
export interface SellableProduct extends StockedProduct {
  packs: Pack[];
  /** By price level id. A level with no price of its own is absent. */
  levelPrices: Record<string, Money>;
}

type JoinedTables = Omit<Tables, 'stockLevels' | 'categories'> & {
  stockLevels: Nullable<Tables['stockLevels']>;
  categories: Nullable<Tables['categories']>;
};

type StockedProductQuery = SelectQueryBuilder<
  JoinedTables,
  'products' | 'stockLevels' | 'categories',
  StockedProduct
>;

export function selectStockedProducts(
  { database, actor }: Ledger,
  storeId = actor.storeId,
): StockedProductQuery {
  return database
    .selectFrom('products')
    .leftJoin('stockLevels', join =>
      join
        .onRef('stockLevels.productId', '=', 'products.id')
        .on('stockLevels.storeId', '=', storeId),
    )
    .leftJoin('categories', join =>
      join
        .onRef('categories.id', '=', 'products.categoryId')
        .on('categories.isDeleted', '=', false),
    )
    .selectAll('products')
    .select([
      sql<Quantity>`coalesce(stockLevels.quantity, 0)`.as('quantity'),
      'stockLevels.alertKind',
      'categories.name as categoryName',
    ]);
}

export async function addPacksAndPrices(
  { database }: Ledger,
  products: readonly StockedProduct[],
): Promise<SellableProduct[]> {
  if (products.length === 0) return [];
  const productIds = toSqlList(products.map(product => product.id));
  const packs = await database
    .selectFrom('packs')
    .selectAll()
    .where('productId', 'in', productIds)
    .where('isDeleted', '=', false)
    .orderBy('factor')
    .execute();
  const prices = await database
    .selectFrom('productPrices')
    .innerJoin('priceLevels', 'priceLevels.id', 'productPrices.priceLevelId')
    .select(['productId', 'priceLevelId', 'price'])
    .where('productId', 'in', productIds)
    .where('price', 'is not', null)
    .where('productPrices.isDeleted', '=', false)
    .where('priceLevels.isDeleted', '=', false)
    .$narrowType<{ price: Money }>()
    .execute();

  const packsByProduct = groupBy(packs, pack => pack.productId);
  const pricesByProduct = groupBy(prices, price => price.productId);
  return products.map(product => ({
    ...product,
    packs: packsByProduct.get(product.id) ?? [],
    levelPrices: Object.fromEntries(
      (pricesByProduct.get(product.id) ?? []).map(row => [row.priceLevelId, row.price]),
    ),
  }));
}

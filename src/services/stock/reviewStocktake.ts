import { sql } from 'kysely';
import { indexBy } from '../../domain/collections';
import { getStockValue, type UnitCost } from '../../domain/stockLedger';
import type { CountDifference, CountedLine } from '../../domain/stocktake';
import type { Quantity } from '../../domain/units';
import type { Ledger } from '../ledger';
import { getGoodsCounts } from '../products/getGoodsCounts';
import { getProducts } from '../products/getProducts';
import type { StockedProduct } from '../products/productQueries';

export interface ReviewedLine extends CountedLine, CountDifference {
  product: StockedProduct;
  /** The stock at the time of the count. */
  expectedQuantity: Quantity;
}

export interface StocktakeReview {
  lines: ReviewedLine[];
  uncountedCount: number;
}

interface LaterMovements {
  productId: string;
  quantityChange: Quantity;
  averageCost: UnitCost | null;
}

async function getLaterMovements(
  { database }: Ledger,
  storeId: string,
  lines: readonly CountedLine[],
): Promise<Map<string, LaterMovements>> {
  const { rows } = await sql<LaterMovements>`
    SELECT stock.productId, stock.averageCost, (
      SELECT coalesce(sum(quantityChange), 0) FROM stockEntries
      WHERE productId = stock.productId AND storeId = ${storeId}
        AND ledgerTime > line.value ->> 'countedLedgerTime'
    ) AS quantityChange
    FROM json_each(${JSON.stringify(lines)}) AS line
    CROSS JOIN productStocks AS stock ON stock.productId = line.value ->> 'productId'
  `.execute(database);
  return indexBy(rows, row => row.productId);
}

/** Compares each count with the stock at its own time. Products deleted since are left out. */
export async function reviewStocktake(
  ledger: Ledger,
  storeId: string,
  countedLines: readonly CountedLine[],
): Promise<StocktakeReview> {
  const products = await getProducts(
    ledger,
    countedLines.map(line => line.productId),
    storeId,
  );
  const productsById = indexBy(products, product => product.id);
  const laterMovements = await getLaterMovements(ledger, storeId, countedLines);

  const lines = countedLines.flatMap(line => {
    const product = productsById.get(line.productId);
    if (!product || product.isDeleted) return [];
    const { quantityChange = 0, averageCost = null } = laterMovements.get(product.id) ?? {};
    const expectedQuantity = product.quantity - quantityChange;
    const difference = line.quantity - expectedQuantity;
    const valueChange = averageCost === null ? null : getStockValue(difference, averageCost);
    return { ...line, product, expectedQuantity, difference, valueChange };
  });
  const { activeCount } = await getGoodsCounts(ledger);
  return {
    lines,
    uncountedCount: activeCount - lines.filter(line => !line.product.isArchived).length,
  };
}

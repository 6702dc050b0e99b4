import { sql } from 'kysely';
import { DomainError } from '../../domain/errors';
import { getProductPriceId } from '../../domain/ids';
import {
  RETAIL_LEVEL_ID,
  WHOLESALE_LEVEL_ID,
  type PriceLevel,
  type ProductPrice,
} from '../../domain/masterRecords';
import { normalizeText } from '../../domain/text';
import { requirePermission, runInTransaction, type Ledger } from '../ledger';
import { getRecords } from '../records/getRecords';
import { saveRecords, updateRecord } from '../records/saveRecords';

export interface PriceLevelSummary extends Omit<PriceLevel, 'isDeleted'> {
  customerCount: number;
}

/** The prices of these two levels are the product's own retail and wholesale prices. */
export function isBuiltInLevel(priceLevelId: string): boolean {
  return priceLevelId === RETAIL_LEVEL_ID || priceLevelId === WHOLESALE_LEVEL_ID;
}

/** Retail and Wholesale first, then the other shared levels, then customers' own quotes. */
export async function listPriceLevels({ database }: Ledger): Promise<PriceLevelSummary[]> {
  const levels = await database
    .selectFrom('priceLevels')
    .select(['id', 'name', 'partyId'])
    .where('isDeleted', '=', false)
    .orderBy(sql`partyId IS NOT NULL`)
    .orderBy('id')
    .execute();
  const counts = await database
    .selectFrom('parties')
    .select(({ fn }) => [
      fn.coalesce('priceLevelId', sql.val(RETAIL_LEVEL_ID)).as('levelId'),
      fn.countAll<number>().as('customerCount'),
    ])
    .where('kind', '=', 'customer')
    .where('isDeleted', '=', false)
    .groupBy('levelId')
    .execute();
  const countsByLevel = new Map(counts.map(row => [row.levelId, row.customerCount]));
  return levels.map(level => ({ ...level, customerCount: countsByLevel.get(level.id) ?? 0 }));
}

/** Creates or renames a level. Quotes are named after customers, so only shared names are unique. */
export function savePriceLevel(
  ledger: Ledger,
  { id, name, partyId }: Omit<PriceLevel, 'isDeleted'>,
): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    requirePermission(transaction, 'settings');
    const otherLevels = (await listPriceLevels(transaction)).filter(
      level => level.id !== id && level.partyId === null,
    );
    if (
      partyId === null &&
      otherLevels.some(level => normalizeText(level.name) === normalizeText(name))
    ) {
      throw new DomainError('stock.duplicateLevel');
    }
    await saveRecords(transaction, 'priceLevels', [{ id, name, partyId, isDeleted: false }]);
  });
}

/** The level's customers return to retail prices. */
export function deletePriceLevel(ledger: Ledger, priceLevelId: string): Promise<void> {
  return runInTransaction(ledger, async transaction => {
    requirePermission(transaction, 'settings');
    if (isBuiltInLevel(priceLevelId)) throw new DomainError('stock.builtInLevel');
    const rows = await transaction.database
      .selectFrom('parties')
      .select('id')
      .where('priceLevelId', '=', priceLevelId)
      .execute();
    const parties = await getRecords(
      transaction,
      'parties',
      rows.map(row => row.id),
    );
    await saveRecords(
      transaction,
      'parties',
      parties.map(party => ({ ...party, priceLevelId: null })),
    );
    await updateRecord(transaction, 'priceLevels', priceLevelId, { isDeleted: true });
  });
}

export async function setLevelPrice(
  ledger: Ledger,
  { productId, priceLevelId, price }: Omit<ProductPrice, 'id' | 'isDeleted'>,
): Promise<void> {
  requirePermission(ledger, 'settings');
  if (isBuiltInLevel(priceLevelId)) {
    const field = priceLevelId === RETAIL_LEVEL_ID ? 'retailPrice' : 'wholesalePrice';
    return updateRecord(ledger, 'products', productId, { [field]: price });
  }
  const id = getProductPriceId(productId, priceLevelId);
  return saveRecords(ledger, 'productPrices', [
    { id, productId, priceLevelId, price, isDeleted: false },
  ]);
}

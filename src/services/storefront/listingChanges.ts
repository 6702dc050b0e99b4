import { sql } from 'kysely';
import type { Schemas } from '../../api/operationTypes';
import { replaceRows } from '../../database/bulkWrite';
import { toSqlList } from '../../database/expressions';
import { hasPermission } from '../../domain/permissions';
import { resolveTaxRate } from '../../domain/pricing';
import { runInTransaction, type Ledger } from '../ledger';
import { getShopSettings } from '../shop/shopSettings';

const BATCH_SIZE = 500;

export interface ListingChanges {
  changedEntries: { entry: Schemas['ListingEntry']; fingerprint: string }[];
  removedProductIds: string[];
}

/** The condition on `products` under which a product belongs in the listing. */
export const IS_LISTED = sql<boolean>`(
  products.isPublishedOnline AND products.isDeleted = 0 AND products.isArchived = 0
  AND products.retailPrice IS NOT NULL
)`;

/** Over all stores, since any of them may fulfil an order. */
export const IS_SOLD_OUT = sql<boolean>`coalesce(
  (SELECT quantity FROM productStocks WHERE productId = products.id), 0
) <= 0`;

async function listChangedEntries(ledger: Ledger): Promise<ListingChanges['changedEntries']> {
  const settings = await getShopSettings(ledger);
  const categoryName = sql`(
    SELECT name FROM categories WHERE id = products.categoryId AND NOT isDeleted
  )`;
  // The server takes only availability from a user without the settings permission.
  // updatedAt reveals a reverted edit, which the back office may have written to the listing.
  const fingerprint = hasPermission(ledger.actor, 'settings')
    ? sql`json_array(
        ${IS_SOLD_OUT}, name, unit, retailPrice, ${categoryName}, imageFileName, taxRate, updatedAt,
        ${Number(settings.isTaxEnabled)}, ${settings.defaultTaxRate}
      )`
    : sql`json_array(${IS_SOLD_OUT})`;

  type Row = Omit<Schemas['ListingEntry'], 'taxRate'> & {
    taxRate: number | null;
    fingerprint: string;
  };
  const { rows } = await sql<Row>`
    SELECT id, name, unit, retailPrice AS price, taxRate, imageFileName,
      ${categoryName} AS categoryName, ${IS_SOLD_OUT} AS isSoldOut, ${fingerprint} AS fingerprint
    FROM products INDEXED BY publishedProducts
    LEFT JOIN uploadedListingEntries AS uploaded ON uploaded.productId = products.id
    WHERE ${IS_LISTED} AND uploaded.fingerprint IS NOT ${fingerprint}
    LIMIT ${sql.lit(BATCH_SIZE)}
  `.execute(ledger.database);
  return rows.map(({ fingerprint: rowFingerprint, ...entry }) => ({
    entry: { ...entry, taxRate: resolveTaxRate(settings, entry.taxRate) },
    fingerprint: rowFingerprint,
  }));
}

/** Only what this device uploaded, so books that lack a product never remove it. */
async function listRemovedProductIds({ database, actor }: Ledger): Promise<string[]> {
  if (!hasPermission(actor, 'settings')) return [];
  const rows = await database
    .selectFrom('uploadedListingEntries')
    .select('productId')
    .where(sql<boolean>`NOT EXISTS (SELECT 1 FROM products WHERE id = productId AND ${IS_LISTED})`)
    .limit(BATCH_SIZE)
    .execute();
  return rows.map(row => row.productId);
}

/**
 * Returns the next batch of differences from what this device has uploaded, or null without any.
 * It reads the published products and no document, so its cost does not grow with history.
 */
export async function findListingChanges(ledger: Ledger): Promise<ListingChanges | null> {
  const changedEntries = await listChangedEntries(ledger);
  const removedProductIds = await listRemovedProductIds(ledger);
  const hasChanges = changedEntries.length + removedProductIds.length > 0;
  return hasChanges ? { changedEntries, removedProductIds } : null;
}

/** Call before the upload: if its response is lost, the server may hold either version. */
export function markListingUnconfirmed(ledger: Ledger, changes: ListingChanges): Promise<void> {
  const changedIds = changes.changedEntries.map(({ entry }) => entry.id);
  const rows = [...changedIds, ...changes.removedProductIds].map(productId => ({
    productId,
    fingerprint: null,
  }));
  return runInTransaction(ledger, ({ database }) =>
    replaceRows(database, 'uploadedListingEntries', rows),
  );
}

export function markListingUploaded(ledger: Ledger, changes: ListingChanges): Promise<void> {
  const rows = changes.changedEntries.map(({ entry, fingerprint }) => ({
    productId: entry.id,
    fingerprint,
  }));
  return runInTransaction(ledger, async ({ database }) => {
    await replaceRows(database, 'uploadedListingEntries', rows);
    await database
      .deleteFrom('uploadedListingEntries')
      .where('productId', 'in', toSqlList(changes.removedProductIds))
      .execute();
  });
}

/** Makes the next upload send every listed product again. */
export async function invalidateUploadedListing({ database }: Ledger): Promise<void> {
  await database.updateTable('uploadedListingEntries').set({ fingerprint: null }).execute();
}

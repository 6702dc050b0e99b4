import { sql } from 'kysely';
import type { Party, PartyKind, Product } from '../../domain/masterRecords';
import type { Money, Quantity } from '../../domain/units';
import type { Ledger } from '../ledger';
import { CHUNK_SIZE, yieldToEventLoop } from './mapInChunks';

export interface StoredProduct extends Product {
  normalizedName: string;
  /** Over all stores. */
  quantity: Quantity;
  isInDocuments: boolean;
}

export interface StoredParty extends Party {
  normalizedName: string;
  balance: Money;
  isInDocuments: boolean;
}

/** Pages by id, which is the order of creation, and yields to the event loop between pages. */
export async function forEachPage<Row extends { id: string }>(
  readPage: (afterId: string) => Promise<Row[]>,
  handlePage: (rows: Row[]) => unknown,
): Promise<void> {
  let afterId = '';
  for (;;) {
    const rows = await readPage(afterId);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    await handlePage(rows);
    afterId = lastRow.id;
    await yieldToEventLoop();
  }
}

async function readAllPages<Row extends { id: string }>(
  readPage: (afterId: string) => Promise<Row[]>,
): Promise<Row[]> {
  const allRows: Row[] = [];
  await forEachPage(readPage, rows => allRows.push(...rows));
  return allRows;
}

/** Archived products are included. */
export function listStoredProducts({ database }: Ledger): Promise<StoredProduct[]> {
  return readAllPages(afterId =>
    database
      .selectFrom('products')
      .leftJoin('productStocks', 'productStocks.productId', 'products.id')
      .selectAll('products')
      .select([
        sql<Quantity>`coalesce(productStocks.quantity, 0)`.as('quantity'),
        sql<boolean>`EXISTS (
          SELECT 1 FROM documentLines WHERE documentLines.productId = products.id
        )`.as('isInDocuments'),
      ])
      .where('products.id', '>', afterId)
      .where(sql<boolean>`NOT products.isDeleted`)
      .orderBy('products.id')
      .limit(CHUNK_SIZE)
      .execute(),
  );
}

/** Archived parties are included. */
export function listStoredParties({ database }: Ledger, kind: PartyKind): Promise<StoredParty[]> {
  return readAllPages(afterId =>
    database
      .selectFrom('parties')
      .leftJoin('partyBalances', 'partyBalances.partyId', 'parties.id')
      .selectAll('parties')
      .select([
        sql<Money>`coalesce(partyBalances.balance, 0)`.as('balance'),
        sql<boolean>`EXISTS (
          SELECT 1 FROM documents WHERE documents.partyId = parties.id
        )`.as('isInDocuments'),
      ])
      .where('parties.id', '>', afterId)
      // The unary plus keeps SQLite on the primary key, which gives the order.
      .where(sql<boolean>`+parties.kind = ${kind} AND NOT parties.isDeleted`)
      .orderBy('parties.id')
      .limit(CHUNK_SIZE)
      .execute(),
  );
}

/** Levels that belong to one customer are left out. */
export function listSharedLevels({ database }: Ledger): Promise<{ id: string; name: string }[]> {
  return database
    .selectFrom('priceLevels')
    .select(['id', 'name'])
    .where('isDeleted', '=', false)
    .where('partyId', 'is', null)
    .orderBy('id')
    .execute();
}

/** Returns a lookup of the stored price of a product at a level. */
export async function loadLevelPrices({
  database,
}: Ledger): Promise<(productId: string, priceLevelId: string) => Money | null> {
  const rows = await readAllPages(afterId =>
    database
      .selectFrom('productPrices')
      .select(['id', 'productId', 'priceLevelId', 'price'])
      .where('id', '>', afterId)
      .where('isDeleted', '=', false)
      .orderBy('id')
      .limit(CHUNK_SIZE)
      .execute(),
  );
  const prices = new Map(rows.map(row => [row.productId + row.priceLevelId, row.price]));
  return (productId, priceLevelId) => prices.get(productId + priceLevelId) ?? null;
}

import { sql } from 'kysely';
import { toSqlList } from '../../database/expressions';
import { indexBy } from '../../domain/collections';
import type { LedgerDocument } from '../../domain/documents';
import { getStockMovements } from '../../domain/documentEffects';
import { listLineProductIds } from '../../domain/draft';
import type { Money, Quantity } from '../../domain/units';
import { getMemberBalance, getPartyBalance } from '../balances';
import { getDocument } from '../documents/getDocuments';
import { voidDocument } from '../documents/voidDocument';
import type { Ledger } from '../ledger';

/** What voiding a document would change, its returns included. */
export interface VoidEffects {
  stockChanges: { name: string; unit: string; storeName: string | null; change: Quantity }[];
  /** Products that a later stocktake counted: its difference changes, and their stock does not. */
  recountedProductCount: number;
  fundChanges: { name: string; change: Money }[];
  /** Null when the party's balance stays as it is. */
  newPartyBalance: Money | null;
  storedValueChange: Money;
  pointsChange: number;
}

async function readFigures(ledger: Ledger, { lines, partyId, memberId }: LedgerDocument) {
  const stockLevels = await ledger.database
    .selectFrom('stockLevels')
    .innerJoin('products', 'products.id', 'stockLevels.productId')
    .leftJoin('stores', 'stores.id', 'stockLevels.storeId')
    .select(['products.name', 'unit', 'stores.name as storeName', 'quantity'])
    .select(sql<string>`productId || storeId`.as('key'))
    .where('productId', 'in', toSqlList(listLineProductIds(lines)))
    .orderBy('normalizedName')
    .execute();
  const fundTotals = await ledger.database
    .selectFrom('fundAccounts')
    .leftJoin('fundTotals', 'fundTotals.fundAccountId', 'fundAccounts.id')
    .select(['id', 'name', sql<Money>`coalesce(entryTotal, 0)`.as('entryTotal')])
    .execute();
  return {
    stockLevels: indexBy(stockLevels, level => level.key),
    fundTotals: indexBy(fundTotals, account => account.id),
    partyBalance: await getPartyBalance(ledger, partyId ?? ''),
    ...(await getMemberBalance(ledger, memberId ?? '')),
  };
}

async function countRecountedProducts(ledger: Ledger, voided: LedgerDocument): Promise<number> {
  const movements = getStockMovements(voided);
  if (movements.length === 0) return 0;
  const rows = await ledger.database
    .selectFrom('stockEntries')
    .select('productId')
    .distinct()
    .where('productId', 'in', toSqlList(listLineProductIds(movements)))
    .where('ledgerTime', '>', voided.ledgerTime)
    .where('storeId', 'in', [voided.storeId, voided.destinationId ?? voided.storeId])
    .where('type', '=', 'stocktake')
    .execute();
  return rows.length;
}

async function measureVoid(transaction: Ledger, documentId: string): Promise<VoidEffects> {
  const voided = await getDocument(transaction, documentId);
  const before = await readFigures(transaction, voided);
  await voidDocument(transaction, { documentId });
  const after = await readFigures(transaction, voided);

  const stockChanges = [...before.stockLevels.values()].map(({ key, quantity, ...names }) => ({
    ...names,
    change: (after.stockLevels.get(key)?.quantity ?? 0) - quantity,
  }));
  const fundChanges = [...before.fundTotals.values()].map(({ id, name, entryTotal }) => ({
    name,
    change: (after.fundTotals.get(id)?.entryTotal ?? 0) - entryTotal,
  }));
  return {
    stockChanges: stockChanges.filter(({ change }) => change !== 0),
    recountedProductCount: await countRecountedProducts(transaction, voided),
    fundChanges: fundChanges.filter(({ change }) => change !== 0),
    newPartyBalance: after.partyBalance === before.partyBalance ? null : after.partyBalance,
    storedValueChange: after.storedValue - before.storedValue,
    pointsChange: after.points - before.points,
  };
}

/** Voids the document and rolls back, so that the preview cannot differ from the real void. */
export async function previewVoid(ledger: Ledger, documentId: string): Promise<VoidEffects> {
  const database = await ledger.database.startTransaction().execute();
  try {
    return await measureVoid({ ...ledger, database }, documentId);
  } finally {
    await database.rollback().execute();
  }
}

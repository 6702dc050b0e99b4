import { sql, type SqlBool } from 'kysely';
import { replaceRows } from '../../database/bulkWrite';
import { indexBy } from '../../domain/collections';
import { toLocalDate } from '../../domain/businessDate';
import type { Product } from '../../domain/masterRecords';
import type { StockAlertKind } from '../../domain/stockAlerts';
import type { Quantity } from '../../domain/units';
import { getToday, runInTransaction, type Ledger } from '../ledger';

export interface StockAlert extends Pick<
  Product,
  'name' | 'unit' | 'imageFileName' | 'safeMin' | 'safeMax'
> {
  productId: string;
  storeId: string;
  storeName: string | null;
  quantity: Quantity;
  alertKind: StockAlertKind;
}

export interface AlertCounts {
  lowCount: number;
  highCount: number;
}

/** The owner sees every store's alerts, and staff their own store's. */
function selectAlertLevels({ database, actor }: Ledger) {
  const levels = database.selectFrom('stockLevels').where('alertKind', 'is not', null);
  return actor.role === 'owner' ? levels : levels.where('storeId', '=', actor.storeId);
}

function selectAlerts(ledger: Ledger) {
  return selectAlertLevels(ledger)
    .innerJoin('products', 'products.id', 'stockLevels.productId')
    .leftJoin('stores', 'stores.id', 'stockLevels.storeId')
    .select([
      'stockLevels.productId',
      'storeId',
      'quantity',
      'alertKind',
      'stores.name as storeName',
      'products.name',
      'unit',
      'imageFileName',
      'safeMin',
      'safeMax',
    ])
    .$narrowType<{ alertKind: StockAlertKind }>();
}

export async function countAlerts(ledger: Ledger): Promise<AlertCounts> {
  const rows = await selectAlertLevels(ledger)
    .select(({ fn }) => ['alertKind', fn.countAll<number>().as('alertCount')])
    .groupBy('alertKind')
    .execute();
  const getCount = (kind: StockAlertKind) =>
    rows.find(row => row.alertKind === kind)?.alertCount ?? 0;
  return { lowCount: getCount('low'), highCount: getCount('high') };
}

/** Low stock first, then by name. */
export function listAlerts(ledger: Ledger, offset: number, limit: number): Promise<StockAlert[]> {
  return selectAlerts(ledger)
    .orderBy(sql`alertKind DESC, normalizedName, stockLevels.productId, storeId`)
    .limit(limit)
    .offset(offset)
    .execute();
}

/** The alerts raised today whose product the owner has not yet been told about today, one each. */
export async function listUnnotifiedAlerts(ledger: Ledger): Promise<StockAlert[]> {
  const today = getToday(ledger);
  const alerts = await selectAlerts(ledger)
    .where('alertRaisedAt', '>=', toLocalDate(today).getTime())
    .where(
      sql<SqlBool>`NOT EXISTS (
        SELECT 1 FROM alertNotifications AS notification
        WHERE notification.productId = stockLevels.productId AND notification.businessDate = ${today}
      )`,
    )
    .execute();
  return [...indexBy(alerts, alert => alert.productId).values()];
}

/** Records the unnotified alerts as notified and returns them, so that no two callers get one. */
export function claimUnnotifiedAlerts(ledger: Ledger): Promise<StockAlert[]> {
  return runInTransaction(ledger, async transaction => {
    const alerts = await listUnnotifiedAlerts(transaction);
    const businessDate = getToday(transaction);
    await replaceRows(
      transaction.database,
      'alertNotifications',
      alerts.map(({ productId }) => ({ productId, businessDate })),
    );
    return alerts;
  });
}

import type { Ledger } from '../ledger';

export interface GoodsCounts {
  activeCount: number;
  archivedCount: number;
  /** In the actor's store. */
  alertCount: number;
}

export async function getGoodsCounts({ database, actor }: Ledger): Promise<GoodsCounts> {
  const productCounts = await database
    .selectFrom('products')
    .select(({ fn }) => ['isArchived', fn.countAll<number>().as('productCount')])
    .where('isDeleted', '=', false)
    .groupBy('isArchived')
    .execute();
  const { alertCount } = await database
    .selectFrom('stockLevels')
    .select(({ fn }) => fn.countAll<number>().as('alertCount'))
    .where('alertKind', 'is not', null)
    .where('storeId', '=', actor.storeId)
    .executeTakeFirstOrThrow();
  return {
    activeCount: productCounts.find(row => !row.isArchived)?.productCount ?? 0,
    archivedCount: productCounts.find(row => row.isArchived)?.productCount ?? 0,
    alertCount,
  };
}

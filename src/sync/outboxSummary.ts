import type { Ledger } from '../services/ledger';

export interface OutboxSummary {
  pendingCount: number;
  rejectedCount: number;
}

export async function getOutboxSummary({ database }: Ledger): Promise<OutboxSummary> {
  const { totalCount, rejectedCount } = await database
    .selectFrom('outbox')
    .select(({ fn }) => [
      fn.countAll<number>().as('totalCount'),
      fn.count<number>('rejectionCode').as('rejectedCount'),
    ])
    .executeTakeFirstOrThrow();
  return { pendingCount: totalCount - rejectedCount, rejectedCount };
}

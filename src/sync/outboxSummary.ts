import type { Ledger } from '../services/ledger';

export interface OutboxSummary {
  pendingCount: number;
  rejectedCount: number;
  /** Rises with every queued change. Null when the outbox is empty. */
  lastSequence: number | null;
}

export async function getOutboxSummary({ database }: Ledger): Promise<OutboxSummary> {
  // As separate subqueries, each is answered from an index.
  const { totalCount, rejectedCount, lastSequence } = await database
    .selectNoFrom(({ selectFrom, fn }) => [
      selectFrom('outbox').select(fn.countAll<number>().as('count')).as('totalCount'),
      selectFrom('outbox')
        .select(fn.countAll<number>().as('count'))
        .where('rejectionCode', 'is not', null)
        .as('rejectedCount'),
      selectFrom('outbox')
        .select('sequence')
        .orderBy('sequence', 'desc')
        .limit(1)
        .as('lastSequence'),
    ])
    .$narrowType<{ totalCount: number; rejectedCount: number }>()
    .executeTakeFirstOrThrow();
  return { pendingCount: totalCount - rejectedCount, rejectedCount, lastSequence };
}

import { getLocalValue, setLocalValue } from '../database/localValues';
import type { Ledger } from '../services/ledger';

const POSITION_KEY = 'pullPosition';

export interface PullPosition {
  /** The ledger holds every change of the server up to this counter. */
  cursor: number;
  /** The permissions under which that is true; null before the first pull. */
  accessKey: string | null;
  /** The latest state of the server that this ledger has seen. Every sync request names it. */
  revisionId: string | null;
}

const INITIAL_POSITION: PullPosition = { cursor: 0, accessKey: null, revisionId: null };

export async function getPullPosition(ledger: Ledger): Promise<PullPosition> {
  return (await getLocalValue<PullPosition>(ledger.database, POSITION_KEY)) ?? INITIAL_POSITION;
}

/** `transaction` must be the one that stores the changes up to the new cursor. */
export async function updatePullPosition(
  transaction: Ledger,
  changes: Partial<PullPosition>,
): Promise<void> {
  await setLocalValue(transaction.database, POSITION_KEY, {
    ...(await getPullPosition(transaction)),
    ...changes,
  });
}

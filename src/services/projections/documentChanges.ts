import type { LedgerDocument } from '../../domain/documents';

/** Documents that take effect, and documents that cease to. */
export interface DocumentChanges {
  added: readonly LedgerDocument[];
  removed: readonly LedgerDocument[];
}

/** Maps each added item with sign 1, and each removed item with sign −1. */
export function mapWithSign<Item, Row>(
  { added, removed }: { added: readonly Item[]; removed: readonly Item[] },
  getRows: (item: Item, sign: 1 | -1) => Row[],
): Row[] {
  return [
    ...added.flatMap(item => getRows(item, 1)),
    ...removed.flatMap(item => getRows(item, -1)),
  ];
}

import { addLine, findRepeatedLine, insertLine, type DraftLine } from './draftLines';
import type { Tender } from './tenders';
import type { Timestamp } from './units';

export interface Cart {
  /** Becomes the sale's id, so that a retry or a restart during payment posts one document. */
  id: string;
  /** The line added or repeated last comes last. */
  lines: DraftLine[];
  memberId: string | null;
  /** The parts of a split payment that have been taken so far. */
  tenders: Tender[];
}

export interface SuspendedCart extends Cart {
  suspendedAt: Timestamp;
}

/** Something that the cashier has scanned or picked, and that is not in the cart yet. */
export type CartInput =
  { kind: 'barcode'; barcode: string } | { kind: 'product'; productId: string };

export interface CartAddition {
  line: DraftLine;
  /** Each weighed package is a line of its own, so that its total equals its label. */
  isWeighed: boolean;
}

export function createCart(id: string): Cart {
  return { id, lines: [], memberId: null, tenders: [] };
}

export function isCartEmpty(cart: Cart): boolean {
  return cart.lines.length === 0 && cart.memberId === null && cart.tenders.length === 0;
}

/** A repeated line moves to the end with its new quantity. Throws past a limit. */
export function addCartLine(
  lines: readonly DraftLine[],
  { line, isWeighed }: CartAddition,
): DraftLine[] {
  const repeatedLine = isWeighed ? undefined : findRepeatedLine(lines, line);
  if (!repeatedLine) return insertLine(lines, line, lines.length);
  return [...lines.filter(other => other !== repeatedLine), ...addLine([repeatedLine], line)];
}

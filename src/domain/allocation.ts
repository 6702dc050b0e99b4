import type { Money } from './units';

export interface Charge {
  /** How much the document raised the party's balance. */
  amount: Money;
  /** The sum of the receipts and returns that name the document. */
  namedCredit: Money;
}

/**
 * Credits settle the document that they name, then the oldest charges. What the party still owes
 * therefore lies on the newest charges, and the older history need not be read.
 * `remainder` is the part of `balance` that is older than all of `newestFirstCharges`.
 */
export function allocateBalance<Item extends Charge>(
  balance: Money,
  newestFirstCharges: readonly Item[],
): { openCharges: { charge: Item; outstanding: Money }[]; remainder: Money } {
  const openCharges = [];
  let remainder = Math.max(0, balance);
  for (const charge of newestFirstCharges) {
    const outstanding = Math.min(remainder, charge.amount - charge.namedCredit);
    if (outstanding <= 0) continue;
    openCharges.push({ charge, outstanding });
    remainder -= outstanding;
  }
  return { openCharges, remainder };
}

import { getFundChanges } from './documentEffects';
import type { LedgerDocument } from './documents';
import type { Money } from './units';

const MAX_EXPLANATION_COUNT = 3;

/** From the most to the least specific evidence. */
const REASONS = ['duplicate', 'voided', 'paidInCash', 'notPaidInCash'] as const;

export type CashDifferenceReason = (typeof REASONS)[number];

export interface CashCandidate {
  document: LedgerDocument;
  isVoid: boolean;
}

export interface CashExplanation {
  reason: CashDifferenceReason;
  document: LedgerDocument;
}

function getContentKey({
  type,
  partyId,
  memberId,
  total,
  category,
  lines,
}: LedgerDocument): string {
  const lineKeys = lines.map(line => `${line.productId}:${line.quantity}`).sort();
  return JSON.stringify([type, partyId, memberId, total, category, lineKeys]);
}

/**
 * Returns the documents that would each, alone, account for `difference` (counted less expected)
 * in the cash account `accountId`. `candidates` are in ledger order.
 */
export function explainCashDifference(
  difference: Money,
  accountId: string,
  candidates: readonly CashCandidate[],
): CashExplanation[] {
  if (difference === 0) return [];
  const seenContentKeys = new Set<string>();

  function findReason({ document, isVoid }: CashCandidate): CashDifferenceReason | null {
    const changes = getFundChanges(document);
    const cashChange = changes.get(accountId);
    if (isVoid) return cashChange === difference ? 'voided' : null;

    if (cashChange === -difference) {
      const contentKey = getContentKey(document);
      const isRepeated = seenContentKeys.has(contentKey);
      seenContentKeys.add(contentKey);
      return isRepeated ? 'duplicate' : 'notPaidInCash';
    }
    changes.delete(accountId);
    const isPaidElsewhere =
      document.type !== 'transfer' && [...changes.values()].includes(difference);
    return isPaidElsewhere ? 'paidInCash' : null;
  }

  const explanations = candidates.flatMap(candidate => {
    const reason = findReason(candidate);
    return reason ? [{ reason, document: candidate.document }] : [];
  });
  return explanations
    .reverse()
    .sort((first, second) => REASONS.indexOf(first.reason) - REASONS.indexOf(second.reason))
    .slice(0, MAX_EXPLANATION_COUNT);
}

/** Positive when the drawer holds more than it should. */
export function getCashDifference(counted: Money, expected: Money): Money {
  return counted - expected;
}

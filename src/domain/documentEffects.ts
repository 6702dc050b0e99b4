import { sumBy, toBaseQuantity } from './arithmetic';
import type { DocumentHeader, LedgerDocument } from './documents';
import { DOCUMENT_TYPE_RULES } from './documentTypes';
import type { StockMovement } from './stockLedger';
import { getNetAmount } from './totals';
import type { Money } from './units';

// What a document does to the books. Posting applies these effects and voiding removes them.

export function getStockMovements(document: LedgerDocument): StockMovement[] {
  const { id: documentId, type, storeId, destinationId, businessDate } = document;
  const { stockSign } = DOCUMENT_TYPE_RULES[type];
  if (stockSign === 0 && type !== 'stocktake') return [];

  return document.lines.flatMap((line, lineIndex) => {
    const baseQuantity = toBaseQuantity(line);
    const movement: StockMovement = {
      productId: line.productId,
      ledgerTime: line.countedLedgerTime ?? document.ledgerTime,
      documentId,
      lineIndex,
      storeId,
      businessDate,
      type,
      quantity: type === 'stocktake' ? baseQuantity : stockSign * baseQuantity,
      netAmount: getNetAmount(line, document.isTaxInclusive),
    };
    if (type !== 'stockTransfer' || destinationId === null) return [movement];
    return [movement, { ...movement, storeId: destinationId, quantity: baseQuantity }];
  });
}

/** Returns the change in each fund account's balance. */
export function getFundChanges(document: LedgerDocument): Map<string, Money> {
  const { fundSign } = DOCUMENT_TYPE_RULES[document.type];
  const changes = new Map<string, Money>();
  function addChange(fundAccountId: string, amount: Money): void {
    changes.set(fundAccountId, (changes.get(fundAccountId) ?? 0) + amount);
  }

  for (const { fundAccountId, amount } of document.payments) {
    if (fundAccountId !== null) addChange(fundAccountId, fundSign * amount);
  }
  if (document.type === 'transfer' && document.destinationId !== null) {
    addChange(document.destinationId, document.total);
  }
  return changes;
}

/** Positive when a customer owes the shop more, or the shop owes a supplier more. */
export function getPartyBalanceChange(
  document: Pick<DocumentHeader, 'type' | 'partyKind' | 'total' | 'paid'>,
): Money {
  if (document.partyKind === null) return 0;
  const { chargeSign, fundSign } = DOCUMENT_TYPE_RULES[document.type];
  const owedToShop = chargeSign * document.total - fundSign * document.paid;
  return (document.partyKind === 'customer' ? owedToShop : -owedToShop) || 0;
}

export function getStoredValueChange(document: LedgerDocument): Money {
  if (document.type === 'topUp') return document.total;
  const { fundSign } = DOCUMENT_TYPE_RULES[document.type];
  return sumBy(document.payments, ({ fundAccountId, amount }) =>
    fundAccountId === null ? -fundSign * amount : 0,
  );
}

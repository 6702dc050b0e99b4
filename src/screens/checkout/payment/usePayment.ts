import { useState } from 'react';
import { getMemberDiscount } from '../../../domain/memberDiscount';
import {
  evaluateTenders,
  getAmountDue,
  getUsableStoredValue,
  type TenderOutcome,
} from '../../../domain/tenders';
import { calculateTotals } from '../../../domain/totals';
import type { Money } from '../../../domain/units';
import { saleCompleted, tenderAdded } from '../../../features/cartSlice';
import { useAppDispatch, useAppSelector } from '../../../features/store';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { postCartSale } from '../../../services/checkout/postCartSale';
import { usePrint } from '../../printing';
import { useCartMember } from '../cart/useCartMember';
import { useTenderEntry, type TenderEntry } from './useTenderEntry';

export interface Payment {
  total: Money;
  amountDue: Money;
  usableStoredValue: Money;
  entry: TenderEntry;
  /** What the entered tender would leave. */
  outcome: TenderOutcome;
  isSplit: boolean;
  canSplit: boolean;
  /** The card has been refused for the entered amount. */
  isBalanceRefused: boolean;
  canSubmit: boolean;
  isPosting: boolean;
  isReceiptPrinted: boolean;
  startSplit: () => void;
  /** Takes all that is on the card as one part of a split payment. */
  takeStoredValue: () => void;
  /** Posts the sale if the entered tender settles it, and otherwise takes it as one part. */
  submitTender: () => void;
}

export function usePayment(onCompleted: () => void): Payment {
  const dispatch = useAppDispatch();
  const { isTaxInclusive } = useShopSettings();
  const { print, canPrintUnattended } = usePrint();
  const currentCart = useAppSelector(state => state.cart.current);
  const { data: member = null, isSuccess: isMemberLoaded } = useCartMember();
  const [isSplitStarted, setIsSplitStarted] = useState(false);
  const [refusedAmount, setRefusedAmount] = useState<Money | null>(null);
  const posting = useLedgerMutation(postCartSale, {
    onSuccess({ sale, change }) {
      dispatch(saleCompleted({ documentId: sale.id, total: sale.total, change }));
      onCompleted();
      if (canPrintUnattended) print({ documentId: sale.id });
    },
  });

  // The screen keeps showing the posted sale while it slides away.
  const { cart, discount } = posting.isSuccess
    ? posting.variables
    : { cart: currentCart, discount: getMemberDiscount(member) };
  const { total } = calculateTotals(cart.lines, discount, isTaxInclusive);
  const amountDue = getAmountDue(total, cart.tenders);
  const usableStoredValue = getUsableStoredValue(member?.storedValue ?? 0, cart.tenders);
  const entry = useTenderEntry(amountDue);
  const { tender, method, amount } = entry;
  const outcome = evaluateTenders(total, [
    ...cart.tenders,
    { method, amount, fundAccountId: null },
  ]);
  const isSplit = isSplitStarted || cart.tenders.length > 0;
  const isBalanceShort = method === 'storedValue' && amount > usableStoredValue;
  const hasSource = tender !== null && (method !== 'storedValue' || member !== null);
  const isPart = isSplit && outcome.kind === 'short' && amount > 0;

  function submitTender() {
    if (!tender) return;
    if (isBalanceShort) return setRefusedAmount(amount);
    if (outcome.kind === 'settled')
      return posting.mutate({ cart, finalTender: tender, discount, isTaxInclusive });
    dispatch(tenderAdded(tender));
    entry.selectMethod(method === 'cash' ? 'other' : 'cash');
  }

  return {
    total,
    amountDue,
    usableStoredValue,
    entry,
    outcome,
    isSplit,
    canSplit: !isSplit && method !== 'storedValue',
    isBalanceRefused: isBalanceShort && refusedAmount === amount,
    canSubmit:
      isMemberLoaded &&
      cart.lines.length > 0 &&
      hasSource &&
      (outcome.kind === 'settled' || isPart),
    isPosting: posting.isPending || posting.isSuccess,
    isReceiptPrinted: canPrintUnattended,
    startSplit: () => setIsSplitStarted(true),
    takeStoredValue() {
      dispatch(
        tenderAdded({ method: 'storedValue', fundAccountId: null, amount: usableStoredValue }),
      );
      entry.selectMethod('cash');
    },
    submitTender,
  };
}

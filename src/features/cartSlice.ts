import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  createCart,
  isCartEmpty,
  type Cart,
  type CartInput,
  type SuspendedCart,
} from '../domain/cart';
import type { DraftLine } from '../domain/draftLines';
import { createId } from '../domain/ids';
import { CASH_ACCOUNT_ID } from '../domain/masterRecords';
import type { Tender } from '../domain/tenders';
import type { Money, Timestamp } from '../domain/units';

export interface CompletedSale {
  documentId: string;
  total: Money;
  change: Money;
}

export type QueuedInput = CartInput & { id: string };

interface CartState {
  current: Cart;
  /** Oldest first. */
  suspended: SuspendedCart[];
  /** Resolved one at a time, so that scans made during a question or a payment are not lost. */
  inputQueue: QueuedInput[];
  lastSale: CompletedSale | null;
  isCameraShown: boolean;
  /** The hardware scanner's latest code ended with Enter or Tab, and not with a pause. */
  hasScannerTerminator: boolean;
  /** The drawer at this device. */
  cashAccountId: string;
}

function createInitialState(): CartState {
  return {
    current: createCart(createId()),
    suspended: [],
    inputQueue: [],
    lastSale: null,
    isCameraShown: true,
    hasScannerTerminator: false,
    cashAccountId: CASH_ACCOUNT_ID,
  };
}

type WithNextCartId<Payload> = PayloadAction<Payload & { nextCartId: string }>;

function addNextCartId<Payload extends object>(payload: Payload) {
  return { payload: { ...payload, nextCartId: createId() } };
}

function replaceCurrentCart(state: CartState, cart: Cart, suspendedAt: Timestamp): void {
  if (!isCartEmpty(state.current)) state.suspended.push({ ...state.current, suspendedAt });
  state.current = cart;
  state.lastSale = null;
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState: createInitialState,
  reducers: {
    inputQueued: {
      prepare: (input: CartInput) => ({ payload: { ...input, id: createId() } }),
      reducer(state, action: PayloadAction<QueuedInput>) {
        state.inputQueue.push(action.payload);
      },
    },
    inputRemoved(state, action: PayloadAction<string>) {
      state.inputQueue = state.inputQueue.filter(input => input.id !== action.payload);
    },
    linesChanged(state, action: PayloadAction<DraftLine[]>) {
      state.current.lines = action.payload;
      state.lastSale = null;
    },
    memberChanged(state, action: PayloadAction<string | null>) {
      const cart = state.current;
      if (cart.memberId === action.payload) return;
      cart.memberId = action.payload;
      cart.tenders = cart.tenders.filter(tender => tender.method !== 'storedValue');
    },
    tenderAdded(state, action: PayloadAction<Tender>) {
      state.current.tenders.push(action.payload);
    },
    tenderRemoved(state, action: PayloadAction<number>) {
      state.current.tenders.splice(action.payload, 1);
    },
    cartSuspended: {
      prepare: (time: Timestamp) => addNextCartId({ time }),
      reducer(state, { payload }: WithNextCartId<{ time: Timestamp }>) {
        replaceCurrentCart(state, createCart(payload.nextCartId), payload.time);
      },
    },
    /** Resumes a suspended cart or restores a discarded one. A cart in progress is suspended. */
    cartResumed(state, { payload }: PayloadAction<{ cart: Cart; time: Timestamp }>) {
      if (state.current.id === payload.cart.id) return;
      state.suspended = state.suspended.filter(cart => cart.id !== payload.cart.id);
      replaceCurrentCart(state, payload.cart, payload.time);
    },
    cartDiscarded: {
      prepare: (cartId: string) => addNextCartId({ cartId }),
      reducer(state, { payload }: WithNextCartId<{ cartId: string }>) {
        state.suspended = state.suspended.filter(cart => cart.id !== payload.cartId);
        if (state.current.id === payload.cartId) state.current = createCart(payload.nextCartId);
      },
    },
    saleCompleted: {
      prepare: (sale: CompletedSale) => addNextCartId({ sale }),
      reducer(state, { payload }: WithNextCartId<{ sale: CompletedSale }>) {
        if (state.current.id !== payload.sale.documentId) return;
        state.current = createCart(payload.nextCartId);
        state.lastSale = payload.sale;
      },
    },
    lastSaleDismissed(state) {
      state.lastSale = null;
    },
    cameraToggled(state) {
      state.isCameraShown = !state.isCameraShown;
    },
    scannerTerminatorObserved(state, action: PayloadAction<boolean>) {
      state.hasScannerTerminator = action.payload;
    },
    cashAccountSelected(state, action: PayloadAction<string>) {
      state.cashAccountId = action.payload;
    },
  },
});

export const {
  inputQueued,
  inputRemoved,
  linesChanged,
  memberChanged,
  tenderAdded,
  tenderRemoved,
  cartSuspended,
  cartResumed,
  cartDiscarded,
  saleCompleted,
  lastSaleDismissed,
  cameraToggled,
  scannerTerminatorObserved,
  cashAccountSelected,
} = cartSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../api/operationTypes';

/** The server's description of the signed-in user. The stored copy lets the app open offline. */
export type Account = Omit<Schemas['Account'], 'serverTime'>;

/** An account that has a shop. */
export type Session = { [Key in keyof Account]: NonNullable<Account[Key]> };

interface SessionState {
  /** Keeps this installation's document number series across sign-ins. */
  installationId: string;
  account: Account | null;
  /** The error code with which the server ended the last session. */
  expiryCode: string | null;
  /** A shop in this list whose ledger is empty has lost its file, and must not look new. */
  openedShopIds: string[];
}

function omitServerTime({ serverTime, ...account }: Schemas['Account']): { payload: Account } {
  return { payload: account };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({
    installationId: createUuid(),
    account: null,
    expiryCode: null,
    openedShopIds: [],
  }),
  reducers: {
    signedIn: {
      prepare: omitServerTime,
      reducer(state, action: PayloadAction<Account>) {
        state.account = action.payload;
        state.expiryCode = null;
      },
    },
    accountReceived: {
      prepare: omitServerTime,
      reducer(state, { payload: account }: PayloadAction<Account>) {
        // A response that arrives after sign-out must not restore the session.
        if (state.account?.user.id !== account.user.id) return;
        // Keeping the same object spares every screen a render and every query a refetch.
        if (JSON.stringify(state.account) !== JSON.stringify(account)) state.account = account;
      },
    },
    signedOut(state) {
      state.account = null;
      state.expiryCode = null;
    },
    sessionExpired(state, action: PayloadAction<string>) {
      if (state.account === null) return;
      state.account = null;
      state.expiryCode = action.payload;
    },
    shopOpened(state, action: PayloadAction<string>) {
      if (!state.openedShopIds.includes(action.payload)) state.openedShopIds.push(action.payload);
    },
  },
});

export const { signedIn, accountReceived, signedOut, sessionExpired, shopOpened } =
  sessionSlice.actions;

export function hasShop(account: Account): account is Session {
  return account.shop !== null && account.membership !== null && account.device !== null;
}

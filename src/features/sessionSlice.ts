import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import { REQUEST_TIMEOUT_MS } from '../api/createApiClient';
import type { Schemas } from '../api/operationTypes';
import type { Timestamp } from '../domain/units';

/** The server's description of the signed-in user. The stored copy lets the app open offline. */
export type Account = Omit<Schemas['Account'], 'serverTime'>;

/** An account that has a shop. */
export type Session = { [Key in keyof Account]: NonNullable<Account[Key]> };

interface SessionState {
  /** Keeps this installation's document number series across sign-ins. */
  installationId: string;
  account: Account | null;
  accountServerTime: Timestamp;
  /** How far the device's clock was ahead of the server's at the last response. */
  clockOffsetMs: number;
  /** The error code with which the server ended the last session. */
  expiryCode: string | null;
  /** A shop in this list whose ledger is empty has lost its file, and must not look new. */
  openedShopIds: string[];
}

interface AccountResponse {
  account: Account;
  serverTime: Timestamp;
  receivedAt: Timestamp;
}

function prepareResponse({ serverTime, ...account }: Schemas['Account']) {
  return { payload: { account, serverTime, receivedAt: Date.now() } };
}

function storeResponse(state: SessionState, response: AccountResponse): void {
  // Keeping the same object spares every screen a render.
  if (JSON.stringify(state.account) !== JSON.stringify(response.account))
    state.account = response.account;
  state.accountServerTime = response.serverTime;
  state.clockOffsetMs = response.receivedAt - response.serverTime;
  state.expiryCode = null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({
    installationId: createUuid(),
    account: null,
    accountServerTime: 0,
    clockOffsetMs: 0,
    expiryCode: null,
    openedShopIds: [],
  }),
  reducers: {
    signedIn: {
      prepare: prepareResponse,
      reducer: (state, action: PayloadAction<AccountResponse>) =>
        storeResponse(state, action.payload),
    },
    accountReceived: {
      prepare: prepareResponse,
      reducer(state, { payload }: PayloadAction<AccountResponse>) {
        // A response can arrive after sign-out, or after a newer response.
        const isSameUser = state.account?.user.id === payload.account.user.id;
        const age = state.accountServerTime - payload.serverTime;
        const isOvertaken = age > 0 && age < REQUEST_TIMEOUT_MS;
        if (isSameUser && !isOvertaken) storeResponse(state, payload);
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

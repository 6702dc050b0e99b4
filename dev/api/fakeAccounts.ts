import { Buffer } from 'buffer';
import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../src/api/operationTypes';
import type { FakeApiServer } from './FakeApiServer';

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

export const FREE_PLAN = {
  planId: 'free',
  planTier: 'free',
  planExpiresAt: null,
  storeLimit: 1,
  staffLimit: 0,
} satisfies Partial<Schemas['AccountShop']>;

export const PAID_PLAN = {
  planId: 'tillbook.pro.medium',
  planTier: 'pro',
  planExpiresAt: Date.now() + 30 * 86_400_000,
  storeLimit: 3,
  staffLimit: 10,
} satisfies Partial<Schemas['AccountShop']>;

export function findOrCreateAccount(server: FakeApiServer, address: string): Schemas['Account'] {
  const isEmail = address.includes('@');
  return (server.state.accountsByAddress[address] ??= {
    user: {
      id: createUuid(),
      phone: isEmail ? null : address,
      email: isEmail ? address : null,
      displayName: address.replace(/@.*/, ''),
    },
    shop: null,
    membership: null,
    device: null,
    invitations: [],
    serverTime: Date.now(),
  });
}

export function createShop(
  account: Schemas['Account'],
  request: Schemas['ShopCreationRequest'],
): Schemas['AccountShop'] {
  const { name, address, currency, storeName, ownerName } = request;
  account.user.displayName = ownerName ?? account.user.displayName;
  account.membership = { role: 'owner', isPrimaryOwner: true, storeId: null, permissions: [] };
  account.device = { id: createUuid(), seriesCode: '' };
  account.shop = {
    ...FREE_PLAN,
    id: createUuid(),
    name,
    address,
    currency,
    firstStoreName: storeName,
    hasOtherDevices: false,
    hasSyncedLedger: false,
  };
  return account.shop;
}

/** The access token is an unsigned JWT, since the app reads its expiry. */
export function issueTokens(server: FakeApiServer, address: string): Schemas['Tokens'] {
  const claims = { exp: Math.floor(Date.now() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS };
  const tokens = {
    accessToken: `fake.${Buffer.from(JSON.stringify(claims)).toString('base64')}.${createUuid()}`,
    refreshToken: createUuid(),
  };
  server.state.addressesByToken[tokens.accessToken] = address;
  server.state.addressesByToken[tokens.refreshToken] = address;
  return tokens;
}

import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
import { createFakeKeyValueStorage, createFakeTokenStorage } from '../../dev/fakes/fakeStorage';
import { type ApiClient, createApiClient } from '../../src/api/createApiClient';
import { hasShop, type Session } from '../../src/features/sessionSlice';
import { pollUntilDefined } from './startTestServer';

export interface SignedInClient {
  api: ApiClient;
  /** Another client on the same tokens, with its own transport. */
  createClient(httpAdapter: AxiosAdapter): ApiClient;
}

async function listCodes(apiUrl: string, address: string): Promise<string[]> {
  const response = await fetch(`${apiUrl}/dev/messages?${new URLSearchParams({ address })}`);
  const messages: { code: string | null }[] = await response.json();
  return messages.flatMap(({ code }) => code ?? []);
}

/** Signs a new installation in to the real server, with the code that its worker delivers. */
export async function signInThroughApi(apiUrl: string, address: string): Promise<SignedInClient> {
  const tokenStorage = createFakeTokenStorage(createFakeKeyValueStorage());
  function createClient(httpAdapter?: AxiosAdapter): ApiClient {
    return createApiClient({
      apiUrl,
      tokenStorage,
      httpAdapter,
      onSessionExpired(errorCode) {
        throw new Error(`The session ended with code=${errorCode}`);
      },
    });
  }

  const api = createClient();
  const earlierCodeCount = (await listCodes(apiUrl, address)).length;
  await api.post('/auth/code', { body: { address } });
  const code = await pollUntilDefined('a sign-in code', async () => {
    const codes = await listCodes(apiUrl, address);
    return codes.length > earlierCodeCount ? codes[0] : undefined;
  });
  const { tokens } = await api.post('/auth/verify', {
    body: { address, code, installationId: randomUUID(), deviceName: 'Test device' },
  });
  await tokenStorage.setTokens(tokens);
  return { api, createClient };
}

export async function fetchSession(api: ApiClient): Promise<Session> {
  const account = await api.get('/account');
  if (!hasShop(account)) throw new Error('The account has no shop');
  return account;
}

export async function grantPaidPlan(apiUrl: string, shopId: string): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/shops/${shopId}/plan`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ planId: 'tillbook.pro.medium' }),
  });
  if (!response.ok) throw new Error(`Granting the plan failed with status ${response.status}`);
}

/** Signs in as the owner of a new shop on a paid plan. */
export async function openPaidShop(apiUrl: string, address: string): Promise<SignedInClient> {
  const client = await signInThroughApi(apiUrl, address);
  await client.api.post('/shop', {
    body: { name: 'Test Shop', address: null, currency: 'USD', storeName: 'Main store' },
  });
  await grantPaidPlan(apiUrl, (await fetchSession(client.api)).shop.id);
  return client;
}

import { findOrCreateAccount, issueTokens } from '../../dev/api/fakeAccounts';
import { FakeApiServer } from '../../dev/api/FakeApiServer';
import { createFakeKeyValueStorage, createFakeTokenStorage } from '../../dev/fakes/fakeStorage';
import { createApiClient } from './createApiClient';

const EMAIL = 'sam@example.com';

async function createSignedInClient() {
  const server = new FakeApiServer();
  const tokenStorage = createFakeTokenStorage(createFakeKeyValueStorage());
  const onSessionExpired = jest.fn();
  const httpAdapter = jest.fn(server.adapter);
  findOrCreateAccount(server, EMAIL);
  const tokens = issueTokens(server, EMAIL);
  await tokenStorage.setTokens(tokens);

  const api = createApiClient({
    apiUrl: 'http://127.0.0.1',
    tokenStorage,
    httpAdapter,
    onSessionExpired,
  });
  const expireAccessToken = () => delete server.state.addressesByToken[tokens.accessToken];
  const countRefreshes = () => server.requests.filter(({ url }) => url === '/auth/refresh').length;
  return {
    api,
    server,
    tokens,
    tokenStorage,
    httpAdapter,
    onSessionExpired,
    expireAccessToken,
    countRefreshes,
  };
}

test('a request times out after 10 seconds', async () => {
  const { api, httpAdapter } = await createSignedInClient();

  await api.get('/account');

  expect(httpAdapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 10_000 }));
});

test('concurrent 401 responses share one refresh and are then repeated', async () => {
  const { api, expireAccessToken, countRefreshes } = await createSignedInClient();
  expireAccessToken();

  const accounts = await Promise.all([
    api.get('/account'),
    api.get('/account'),
    api.get('/account'),
  ]);

  expect(accounts.map(({ user }) => user.email)).toEqual([EMAIL, EMAIL, EMAIL]);
  expect(countRefreshes()).toBe(1);
});

test('a second 401 response is not refreshed again', async () => {
  const { api, server, countRefreshes } = await createSignedInClient();
  server.failRequests('/account', 401, 'invalid_token');

  await expect(api.get('/account')).rejects.toMatchObject({ status: 401 });

  expect(countRefreshes()).toBe(1);
});

test('a refused refresh ends the session with the reason of the server', async () => {
  const { api, server, tokenStorage, onSessionExpired, expireAccessToken } =
    await createSignedInClient();
  expireAccessToken();
  server.failRequests('/auth/refresh', 401, 'device_revoked');

  await expect(api.get('/account')).rejects.toMatchObject({ code: 'deviceRevoked' });

  expect(onSessionExpired.mock.calls).toEqual([['deviceRevoked']]);
  expect(await tokenStorage.getTokens()).toBeNull();
});

test('a 5xx response to a refresh keeps the session', async () => {
  const { api, server, tokens, tokenStorage, onSessionExpired, expireAccessToken } =
    await createSignedInClient();
  expireAccessToken();
  server.failRequests('/auth/refresh', 503, 'service_unavailable');

  await expect(api.get('/account')).rejects.toMatchObject({ code: 'serverUnreachable' });

  expect(onSessionExpired).not.toHaveBeenCalled();
  expect(await tokenStorage.getTokens()).toEqual(tokens);
});

test('a refresh that completes after sign-out stores no tokens', async () => {
  const { api, server, tokenStorage, httpAdapter, expireAccessToken } =
    await createSignedInClient();
  expireAccessToken();
  httpAdapter.mockImplementation(async config => {
    if (config.url === '/auth/refresh') await tokenStorage.clearTokens();
    return server.adapter(config);
  });

  await expect(api.get('/account')).rejects.toMatchObject({ code: 'sessionExpired' });

  expect(await tokenStorage.getTokens()).toBeNull();
});

test('an expired token is refreshed before it is given to the WebSocket', async () => {
  const { api, tokens } = await createSignedInClient();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);

  const accessToken = await api.getUnexpiredAccessToken();
  clock.mockRestore();

  expect(accessToken).not.toBe(tokens.accessToken);
});

test('a 403 response keeps the session and carries its code', async () => {
  const { api, server, onSessionExpired } = await createSignedInClient();
  server.failRequests('/account', 403, 'plan_required');

  await expect(api.get('/account')).rejects.toMatchObject({ code: 'planRequired', status: 403 });

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('a path parameter cannot change the route', async () => {
  const { api, server } = await createSignedInClient();
  server.failRequests('/devices/..%2Faccount/revoke', 404, 'not_found');

  const request = api.post('/devices/{device_id}/revoke', { path: { device_id: '../account' } });

  await expect(request).rejects.toMatchObject({ code: 'notFound' });
});

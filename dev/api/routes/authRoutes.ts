import { findOrCreateAccount, issueTokens } from '../fakeAccounts';
import { defineRoute, FakeHttpError } from '../fakeRoute';

export const authRoutes = [
  defineRoute('post', '/auth/code', ({ body, server }) => {
    const address = body.address.toLowerCase();
    server.sentCodes.push({ address, code: String(100_000 + Math.floor(Math.random() * 900_000)) });
    return { address, resendAfterSeconds: 60 };
  }),

  defineRoute('post', '/auth/verify', ({ body, server }) => {
    const lastSent = server.sentCodes.findLast(({ address }) => address === body.address);
    if (lastSent?.code !== body.code) throw new FakeHttpError(422, 'invalid_code');
    return {
      tokens: issueTokens(server, body.address),
      account: findOrCreateAccount(server, body.address),
    };
  }),

  defineRoute('post', '/auth/refresh', ({ body, server }) => {
    const address = server.state.addressesByToken[body.refreshToken];
    if (address === undefined) throw new FakeHttpError(401, 'invalid_token');
    return issueTokens(server, address);
  }),

  defineRoute('post', '/auth/sign-out', ({ body, server }) => {
    delete server.state.addressesByToken[body.refreshToken];
  }),
];

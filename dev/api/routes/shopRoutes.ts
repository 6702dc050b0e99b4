import { createShop } from '../fakeAccounts';
import { defineRoute } from '../fakeRoute';

export const shopRoutes = [
  defineRoute('get', '/account', ({ getAccount }) => getAccount()),

  defineRoute('patch', '/account', ({ body, getAccount }) => {
    getAccount().user.displayName = body.displayName;
    return getAccount();
  }),

  defineRoute('post', '/shop', ({ body, getAccount }) => {
    const account = getAccount();
    if (account.shop === null) createShop(account, body);
    return account;
  }),

  defineRoute('put', '/shop', ({ body, getShop }) => Object.assign(getShop(), body)),
];

import { createId } from '../../../src/domain/ids';
import { DEFAULT_STORE_ID } from '../../../src/domain/masterRecords';
import { createShop } from '../fakeAccounts';
import { defineRoute, FakeHttpError } from '../fakeRoute';

export const shopRoutes = [
  defineRoute('get', '/account', ({ getAccount }) => getAccount()),

  defineRoute('patch', '/account', ({ body, getAccount }) => {
    getAccount().user.displayName = body.displayName;
    return getAccount();
  }),

  defineRoute('post', '/account/invitations/{invitation_id}/accept', request => {
    const account = request.getAccount();
    const invitation = account.invitations.find(({ id }) => id === request.path.invitation_id);
    const shop = Object.values(request.server.state.accountsByAddress).find(
      other => other.shop?.name === invitation?.shopName,
    )?.shop;
    if (!invitation || !shop) throw new FakeHttpError(404, 'not_found');

    const { role } = invitation;
    account.shop = shop;
    account.membership = {
      role,
      isPrimaryOwner: false,
      storeId: DEFAULT_STORE_ID,
      permissions: [],
    };
    account.device = { id: createId(), seriesCode: 'B' };
    account.invitations = [];
    return account;
  }),

  defineRoute('post', '/shop', ({ body, getAccount }) => {
    const account = getAccount();
    if (account.shop === null) createShop(account, body);
    return account;
  }),

  defineRoute('put', '/shop', ({ body, getShop }) => Object.assign(getShop(), body)),
];

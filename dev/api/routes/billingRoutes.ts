import type { Schemas } from '../../../src/api/operationTypes';
import { createId } from '../../../src/domain/ids';
import { PAID_PLAN } from '../fakeAccounts';
import { defineRoute, FakeHttpError, type FakeRequestContext } from '../fakeRoute';

const PLANS: Schemas['PaidPlan'][] = [
  { id: 'tillbook.pro.small', storeLimit: 1, staffLimit: 2 },
  { id: 'tillbook.pro.medium', storeLimit: 3, staffLimit: 10 },
  { id: 'tillbook.pro.large', storeLimit: 10, staffLimit: 50 },
];

function getTokensByReceiptId({ server, getShop }: FakeRequestContext): Record<string, string> {
  return server.getAreaState(`receipts:${getShop().id}`, {});
}

/** `token` has FakeBilling's form, `fake:<planId>:<shopId>`. */
function checkReceipt(
  shop: Schemas['AccountShop'],
  token: string,
): Schemas['ReceiptState']['status'] {
  const [, planId, shopId] = token.split(':');
  const plan = PLANS.find(candidate => candidate.id === planId);
  if (!plan) return 'invalid';
  if (shopId !== shop.id) return 'wrong_shop';
  const { storeLimit, staffLimit } = plan;
  Object.assign(shop, PAID_PLAN, { planId, storeLimit, staffLimit });
  return 'active';
}

export const billingRoutes = [
  defineRoute('get', '/billing/plans', () => PLANS),

  defineRoute('post', '/billing/receipts', request => {
    const id = createId();
    getTokensByReceiptId(request)[id] = request.body.token;
    return { id, status: 'checking' };
  }),

  // A receipt gets its verdict when it is first read.
  defineRoute('get', '/billing/receipts/{receipt_id}', request => {
    const id = request.path.receipt_id;
    const token = getTokensByReceiptId(request)[id];
    if (token === undefined) throw new FakeHttpError(404, 'not_found');
    return { id, status: checkReceipt(request.getShop(), token) };
  }),
];

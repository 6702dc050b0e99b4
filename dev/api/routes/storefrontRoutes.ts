import type { Schemas } from '../../../src/api/operationTypes';
import type { FakeApiServer } from '../FakeApiServer';
import { defineRoute, FakeHttpError, type FakeRequestContext } from '../fakeRoute';

export const FAKE_STOREFRONT_URL = 'https://tillbook.example/s/harbour-street-k7m2qx';

export interface FakeStorefront {
  isOpen: boolean;
  profile: Schemas['ListingProfile'] | null;
  entriesById: Record<string, Schemas['ListingEntry']>;
  /** There are no customer pages, so a test appends orders here. */
  orders: Schemas['OnlineOrderDetail'][];
}

export function getFakeStorefront(server: FakeApiServer, shopId: string): FakeStorefront {
  return server.getAreaState<FakeStorefront>(`storefront:${shopId}`, {
    isOpen: false,
    profile: null,
    entriesById: {},
    orders: [],
  });
}

function getStorefront({ server, getShop }: FakeRequestContext): FakeStorefront {
  return getFakeStorefront(server, getShop().id);
}

function summarizeStorefront(request: FakeRequestContext): Schemas['StorefrontSummary'] {
  const { isOpen, entriesById } = getStorefront(request);
  return { url: FAKE_STOREFRONT_URL, isOpen, productCount: Object.keys(entriesById).length };
}

export const storefrontRoutes = [
  defineRoute('get', '/storefront', summarizeStorefront),

  defineRoute('put', '/storefront', request => {
    getStorefront(request).isOpen = request.body.isOpen;
    return summarizeStorefront(request);
  }),

  defineRoute('post', '/storefront/listing', request => {
    const storefront = getStorefront(request);
    storefront.profile = request.body.profile;
    for (const id of request.body.removedProductIds) delete storefront.entriesById[id];
    for (const entry of request.body.entries) storefront.entriesById[entry.id] = entry;
  }),

  defineRoute('delete', '/storefront/listing', request => {
    getStorefront(request).entriesById = {};
  }),

  defineRoute('get', '/storefront/orders', request => {
    const { orders } = getStorefront(request);
    return {
      shopId: request.getShop().id,
      orders: orders
        .slice(request.query?.since)
        .filter(({ status }) => status === 'pending' || status === 'accepted'),
      cursor: orders.length,
      hasMore: false,
    };
  }),

  defineRoute('put', '/storefront/orders/{order_id}/status', request => {
    const order = getStorefront(request).orders.find(({ id }) => id === request.path.order_id);
    if (!order) throw new FakeHttpError(404, 'not_found');
    order.status = request.body.status;
  }),
];

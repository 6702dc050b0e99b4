import { milliseconds } from 'date-fns';
import type { Schemas } from '../../api/operationTypes';
import { getDocument } from '../../services/documents/getDocuments';
import { acceptOrder, cancelOrder } from '../../services/documents/orderEvents';
import { storeDocuments } from '../../services/documents/storeDocuments';
import { voidDocument } from '../../services/documents/voidDocument';
import type { Ledger } from '../../services/ledger';
import { updateShopSettings } from '../../services/shop/shopSettings';
import { buildOrderDocument } from '../../services/storefront/buildOrderDocument';
import { buildLine, postTrade } from '../../../dev/testing/factories';
import {
  buildOnlineOrder,
  createListedProduct,
  createStorefrontShop,
} from '../../../dev/testing/storefrontFactories';
import { fetchOnlineOrders, reportOrderStatuses } from './transfers';

async function createShopWithOrder(fields: Partial<Schemas['OnlineOrderDetail']> = {}) {
  const shop = await createStorefrontShop();
  const { ledger } = shop.device;
  const product = await createListedProduct(ledger);
  const order = buildOnlineOrder(product, fields);
  shop.storefront.orders.push(order);
  const fulfilOrder = () =>
    postTrade(ledger, [buildLine(product, 2000, 1500)], { referenceDocumentId: order.id });
  return { ...shop, ledger, product, order, fulfilOrder, onOrdersStored: jest.fn() };
}

function listQueuedDocuments({ database }: Ledger) {
  return database
    .selectFrom('outbox')
    .select('documentId')
    .where('kind', '=', 'document')
    .execute();
}

describe('fetchOnlineOrders', () => {
  test('stores an order as a document with its tax', async () => {
    const { device, ledger, order } = await createShopWithOrder({ isTaxInclusive: false });
    order.lines = order.lines.map(line => ({ ...line, taxRate: 825 }));

    await fetchOnlineOrders(device, jest.fn());

    expect(await getDocument(ledger, order.id)).toMatchObject({
      type: 'order',
      number: 'OR-20250314-W001',
      source: 'online',
      createdBy: null,
      contactName: 'Maria Santos',
      contactPhone: '202 555 0142',
      subtotal: 3000,
      tax: 248,
      total: 3248,
      lines: [{ quantity: 2000, unitPrice: 1500 }],
    });
  });

  test('stores the same document on a device with other settings', async () => {
    const { device, ledger, order, addDevice } = await createShopWithOrder();
    const secondDevice = await addDevice({ seriesCode: 'B', name: 'Sam' });
    await updateShopSettings(secondDevice.ledger, { isTaxEnabled: true, defaultTaxRate: 2000 });

    await fetchOnlineOrders(device, jest.fn());
    await fetchOnlineOrders(secondDevice, jest.fn());

    const expected = await getDocument(ledger, order.id);
    expect(await getDocument(secondDevice.ledger, order.id)).toEqual(expected);
  });

  test('announces and queues an order once', async () => {
    const { device, ledger, order, onOrdersStored } = await createShopWithOrder();

    await fetchOnlineOrders(device, onOrdersStored);
    await fetchOnlineOrders(device, onOrdersStored);

    expect(onOrdersStored.mock.calls).toMatchObject([[[{ id: order.id }]]]);
    expect(await listQueuedDocuments(ledger)).toEqual([{ documentId: order.id }]);
  });

  test('announces an order that sync delivered first, without queueing it', async () => {
    const { device, ledger, order, onOrdersStored } = await createShopWithOrder();
    await storeDocuments(ledger, { documents: [buildOrderDocument(order)], events: [] });

    await fetchOnlineOrders(device, onOrdersStored);

    expect(onOrdersStored.mock.calls).toMatchObject([[[{ id: order.id }]]]);
    expect(await listQueuedDocuments(ledger)).toEqual([]);
  });

  test('does not announce an order that another device has accepted', async () => {
    const { device, onOrdersStored } = await createShopWithOrder({ status: 'accepted' });

    await fetchOnlineOrders(device, onOrdersStored);

    expect(onOrdersStored.mock.calls).toEqual([[[]]]);
  });

  test("refuses another shop's orders", async () => {
    const { device, ledger } = await createShopWithOrder();

    const fetching = fetchOnlineOrders({ ...device, shopId: 'another shop' }, jest.fn());

    await expect(fetching).rejects.toMatchObject({ code: 'sync.shopMismatch' });
    expect(await listQueuedDocuments(ledger)).toEqual([]);
  });
});

describe('reportOrderStatuses', () => {
  async function createShopWithStoredOrder(fields: Partial<Schemas['OnlineOrderDetail']> = {}) {
    const shop = await createShopWithOrder(fields);
    await fetchOnlineOrders(shop.device, jest.fn());
    return shop;
  }

  test('reports a cancellation', async () => {
    const { device, ledger, order } = await createShopWithStoredOrder();

    await cancelOrder(ledger, order.id);
    await reportOrderStatuses(device);

    expect(order.status).toBe('cancelled');
  });

  test('reports the order open again when its sale is voided', async () => {
    const { server, device, ledger, fulfilOrder } = await createShopWithStoredOrder();
    const sale = await fulfilOrder();
    await reportOrderStatuses(device);

    await voidDocument(ledger, { documentId: sale.id });
    await reportOrderStatuses(device);

    expect(server.requests.at(-1)?.body).toEqual({
      status: 'pending',
      previousStatus: 'fulfilled',
    });
  });

  test('reports a voided sale of an order that this device does not watch', async () => {
    const { server, device, ledger, order, fulfilOrder } = await createShopWithOrder();
    await storeDocuments(ledger, { documents: [buildOrderDocument(order)], events: [] });
    const sale = await fulfilOrder();

    await voidDocument(ledger, { documentId: sale.id });
    await reportOrderStatuses(device);
    await reportOrderStatuses(device);

    expect(server.requests.filter(({ method }) => method === 'put')).toMatchObject([
      { body: { status: 'pending', previousStatus: 'fulfilled' } },
    ]);
  });

  test('does not reopen an order that arrived by sync without its sale', async () => {
    const { device, ledger, order } = await createShopWithOrder({ status: 'fulfilled' });
    await storeDocuments(ledger, { documents: [buildOrderDocument(order)], events: [] });

    await reportOrderStatuses(device);

    expect(order.status).toBe('fulfilled');
  });

  test('does not undo an acceptance that this device lacks', async () => {
    const { device, order } = await createShopWithStoredOrder({ status: 'accepted' });

    await reportOrderStatuses(device);

    expect(order.status).toBe('accepted');
  });

  test('repeats a report that failed', async () => {
    const { server, device, ledger, order } = await createShopWithStoredOrder();
    await acceptOrder(ledger, order.id);
    const recover = server.failRequests(`/storefront/orders/${order.id}/status`, 503, 'down');
    await expect(reportOrderStatuses(device)).rejects.toMatchObject({ code: 'serverUnreachable' });

    recover();
    await reportOrderStatuses(device);

    expect(order.status).toBe('accepted');
  });

  test('gives up on an order that the server lacks', async () => {
    const { server, storefront, device, ledger, order } = await createShopWithStoredOrder();
    await acceptOrder(ledger, order.id);
    storefront.orders = [];

    await reportOrderStatuses(device);
    await reportOrderStatuses(device);

    expect(server.requests.filter(({ method }) => method === 'put')).toHaveLength(1);
  });

  test('stops watching an order that closed over 60 days ago', async () => {
    const { storefront, device, ledger, product, fulfilOrder } = await createShopWithStoredOrder();
    await fulfilOrder();
    await reportOrderStatuses(device);
    const laterOrder = buildOnlineOrder(product);
    storefront.orders.push(laterOrder);
    await fetchOnlineOrders(device, jest.fn());
    await acceptOrder(ledger, laterOrder.id);
    const getCurrentTime = () => ledger.getCurrentTime() + milliseconds({ days: 61 });

    await reportOrderStatuses({ ...device, ledger: { ...ledger, getCurrentTime } });

    const watched = await ledger.database.selectFrom('reportedOrders').selectAll().execute();
    expect(watched).toMatchObject([{ documentId: laterOrder.id }]);
  });
});

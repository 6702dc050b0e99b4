import { act, screen, waitFor } from '@testing-library/react-native';
import { getFakeStorefront } from '../../../dev/api/routes/storefrontRoutes';
import { createId } from '../../domain/ids';
import { createProduct } from '../../../dev/testing/factories';
import { createSignedInApp } from '../../../dev/testing/renderApp';
import { buildOnlineOrder, createListedProduct } from '../../../dev/testing/storefrontFactories';

async function createApp() {
  const app = await createSignedInApp();
  const storefront = getFakeStorefront(app.apiServer, app.session.shop.id);
  return { ...app, storefront, product: await createListedProduct(app.ledger) };
}

test('a signalled order reaches Home with one notification, also after a restart', async () => {
  const { start, restart, controls, storefront, product } = await createApp();
  await start();

  storefront.orders.push(buildOnlineOrder(product));
  await act(async () => controls.sendPushMessage({ type: 'orders' }));
  await screen.findByText('$30.00 waiting to be accepted');
  await restart();
  await screen.findByText('$30.00 waiting to be accepted');

  expect(controls.getState().notifications).toMatchObject([
    { title: 'New online order', body: 'Maria Santos · $30.00', route: 'Orders' },
  ]);
});

test('orders that waited while the app was closed share one notification', async () => {
  const { start, controls, storefront, product } = await createApp();
  storefront.orders.push(
    buildOnlineOrder(product),
    buildOnlineOrder(product, { contactName: 'Li Wei' }),
  );

  await start();

  await waitFor(() =>
    expect(controls.getState().notifications).toMatchObject([
      { title: '2 new online orders', body: 'Maria Santos, Li Wei · $60.00' },
    ]),
  );
});

test('an order accepted offline is reported on reconnecting', async () => {
  const { start, navigate, user, controls, storefront, product } = await createApp();
  const order = buildOnlineOrder(product);
  storefront.orders.push(order);
  await start();
  await screen.findByText('$30.00 waiting to be accepted');
  await act(async () => controls.setState({ isOnline: false }));
  await navigate('DocumentDetail', { documentId: order.id });
  await user.press(await screen.findByRole('button', { name: 'Accept order' }));
  await screen.findByText('Order accepted. No stock is set aside.');

  await act(async () => controls.setState({ isOnline: true }));

  await waitFor(() => expect(order.status).toBe('accepted'));
});

test('on the free plan only the pictures of published products leave the phone', async () => {
  const { start, ledger, services, session, apiServer } = await createApp();
  const [privateName, publishedName] = [`${createId()}.jpg`, `${createId()}.jpg`];
  for (const fileName of [privateName, publishedName])
    await services.files.writeText(services.files.getImagePath(session.shop.id, fileName), 'jpeg');
  await createProduct(ledger, { imageFileName: privateName });
  await createListedProduct(ledger, { imageFileName: publishedName });

  await start();

  await waitFor(() => {
    const urls = apiServer.requests.map(({ url }) => url);
    expect(urls.filter(url => url.startsWith('/images/'))).toEqual([`/images/${publishedName}`]);
  });
});

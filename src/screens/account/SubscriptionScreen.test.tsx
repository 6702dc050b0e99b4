import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { BillingOutcome } from '../../../dev/fakes/fakeDevice';
import { createId } from '../../domain/ids';
import { buildReceipt, listRequestBodies } from '../../../dev/testing/accountSteps';
import { pressButton } from '../../../dev/testing/editorSteps';
import { createStore } from '../../../dev/testing/factories';
import { createSignedInApp, renderApp } from '../../../dev/testing/renderApp';

async function subscribe(billingOutcome: BillingOutcome) {
  const app = await renderApp({ device: { billingOutcome } });
  await app.navigate('Subscription');
  await pressButton(app.user, 'Subscribe for $9.99 a month');
  return app;
}

describe('a purchase', () => {
  test("shows the chosen plan's limits once the server has granted it", async () => {
    const { user, navigate } = await renderApp();
    await navigate('Subscription');

    await user.press(await screen.findByRole('radio', { name: /Pro Team/ }));
    await pressButton(user, 'Subscribe for $24.99 a month');

    expect(await screen.findByText(/^Your plan is active/)).toBeOnTheScreen();
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('is finished after the grant is stored', async () => {
    const { services, session, user, start, navigate } = await createSignedInApp();
    const tiersAtFinish: string[] = [];
    services.billing.finishPurchase = async () => void tiersAtFinish.push(session.shop.planTier);
    await start();
    await navigate('Subscription');

    await pressButton(user, /^Subscribe for/);

    await screen.findByText(/^Your plan is active/);
    expect(tiersAtFinish).toEqual(['pro']);
  });

  test.each<[BillingOutcome, RegExp]>([
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The purchase didn't go through/],
    ['pending', /^Your payment is waiting for approval/],
  ])('that is %s says so and sends no receipt', async (billingOutcome, message) => {
    const { apiServer } = await subscribe(billingOutcome);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(listRequestBodies(apiServer, 'post', '/billing')).toEqual([]);
  });

  test('that the server cannot check stays unfinished and cannot be bought again', async () => {
    const { user, navigate, apiServer, controls } = await renderApp();
    apiServer.failRequests('/billing/receipts', 503, 'service_unavailable');
    await navigate('Subscription');

    await pressButton(user, /^Subscribe for/);

    await screen.findByText(/^Your purchase is safe/);
    expect(screen.queryByRole('button', { name: /^Subscribe for/ })).toBeNull();
    expect(controls.getState().finishedPurchases).toEqual([]);
  });

  test('that was pending takes effect when the app resumes after its approval', async () => {
    const { controls, session } = await subscribe('pending');
    await screen.findByText(/^Your payment is waiting/);

    await act(async () => controls.setState({ isOnline: false }));
    await act(async () =>
      controls.setState({ isOnline: true, entitlement: buildReceipt(session.shop.id) }),
    );

    expect(await screen.findByText(/^Your plan is active/)).toBeOnTheScreen();
  });

  test('that completed while the app was closed is granted and finished at launch', async () => {
    const { controls, session, start } = await createSignedInApp();
    const entitlement = buildReceipt(session.shop.id);
    controls.setState({ entitlement });

    await start();

    await waitFor(() => expect(controls.getState().finishedPurchases).toEqual([entitlement]));
    expect(await screen.findByText(/Synced$/)).toBeOnTheScreen();
  });
});

describe('Restore purchase', () => {
  async function restorePurchase(getShopId: ((shopId: string) => string) | null) {
    const { user, navigate, controls, session } = await renderApp();
    await navigate('Subscription');
    await screen.findByRole('radio', { name: /Pro Shop/ });
    controls.setState({ entitlement: getShopId && buildReceipt(getShopId(session.shop.id)) });
    await pressButton(user, 'Restore purchase');
    return controls;
  }

  test("activates this shop's subscription", async () => {
    await restorePurchase(shopId => shopId);

    expect(await screen.findByText(/^Your plan is active/)).toBeOnTheScreen();
  });

  test("leaves another shop's subscription unfinished", async () => {
    const controls = await restorePurchase(createId);

    await screen.findByText(/bought for another shop/);
    expect(controls.getState().finishedPurchases).toEqual([]);
  });

  test('says when there is nothing to restore', async () => {
    await restorePurchase(null);

    expect(await screen.findByText(/has no Tillbook subscription/)).toBeOnTheScreen();
  });
});

test('the prices appear when an offline device reconnects', async () => {
  const { navigate, controls } = await renderApp({ device: { isOnline: false } });
  await navigate('Subscription');
  await screen.findByText(/^Can't reach Tillbook's server/);

  await act(async () => controls.setState({ isOnline: true }));

  expect(await screen.findByRole('radio', { name: /Pro Shop/ })).toHaveTextContent(/\$9\.99/);
});

test('a lapsed shop with two stores is offered the smallest plan that holds both', async () => {
  const { navigate } = await renderApp({
    seed: async (ledger, { shop }) => {
      shop.planExpiresAt = new Date('2025-03-14T12:00').getTime();
      await createStore(ledger);
    },
  });
  await navigate('Subscription');

  expect(await screen.findByText('Your plan ended on Mar 14, 2025')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: /Pro Team/, checked: true })).toBeOnTheScreen();
});

test('a downgrade that the app store defers is not shown as active', async () => {
  const app = await createSignedInApp({ plan: 'pro' });
  const receipt = buildReceipt(app.session.shop.id, 'tillbook.pro.medium');
  app.controls.setState({ entitlement: receipt });
  app.services.billing.purchase = async () => ({ status: 'purchased', receipt });
  await app.start();
  await app.navigate('Subscription');

  await app.user.press(await screen.findByRole('radio', { name: /Pro Shop/ }));
  await pressButton(app.user, 'Switch for $9.99 a month');

  expect(await screen.findByText(/applies it by the next renewal/)).toBeOnTheScreen();
});

test('a plan from another app store account cannot be changed here', async () => {
  const { user, navigate } = await renderApp({ plan: 'pro' });
  await navigate('Subscription');

  await user.press(await screen.findByRole('radio', { name: /Pro Chain/ }));

  expect(screen.getByText(/bought with another phone/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Switch for/ })).toBeNull();
});

test("Manage or cancel opens the app store's subscriptions", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { user, navigate } = await renderApp({ plan: 'pro' });
  await navigate('Subscription');

  await pressButton(user, 'Manage or cancel');

  expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});

test("a paid owner can share the back office's address", async () => {
  const { user, navigate, controls, services } = await renderApp({ plan: 'pro' });
  await navigate('Subscription');

  await pressButton(user, /Use Tillbook on your computer/);

  await waitFor(() =>
    expect(controls.getState().shares).toMatchObject([{ message: `${services.apiUrl}/admin` }]),
  );
});

test('staff see the plan and cannot buy one', async () => {
  const { navigate } = await renderApp({ role: 'staff' });
  await navigate('Subscription');

  expect(await screen.findByText('Pro Team')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore purchase' })).toBeNull();
});

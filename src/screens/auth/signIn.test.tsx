import { screen } from '@testing-library/react-native';
import { createShop, findOrCreateAccount } from '../../../dev/api/fakeAccounts';
import { connectDevice, createPaidShop } from '../../../dev/testing/createSyncedDevices';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { renderSignedOutApp } from '../../../dev/testing/renderApp';
import { enterSentCode, requestEmailCode, signInByEmail } from '../../../dev/testing/signInSteps';

test('a new owner signs in by phone, opens a shop and reaches Home', async () => {
  const app = await renderSignedOutApp();

  await app.user.paste(screen.getByLabelText('Phone number'), '(202) 555-0142');
  await app.user.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByText('+1 202 555 0142');
  await enterSentCode(app);
  await app.user.paste(await screen.findByLabelText('Shop name'), 'Corner Hardware');
  await app.user.press(screen.getByRole('button', { name: 'Open my shop' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(await screen.findByRole('heading', { name: 'Corner Hardware' })).toBeOnTheScreen();
});

test('the chosen country completes a national number', async () => {
  const { user, apiServer } = await renderSignedOutApp();

  await user.press(screen.getByRole('button', { name: 'Country: United States' }));
  await user.paste(await screen.findByRole('searchbox'), 'kenya');
  await user.press(await screen.findByRole('radio', { name: /Kenya/ }));
  await user.paste(screen.getByLabelText('Phone number'), '0712 345678');
  await user.press(screen.getByRole('button', { name: 'Send code' }));

  await screen.findByLabelText('Six-digit code');
  expect(apiServer.sentCodes.map(({ address }) => address)).toEqual(['+254712345678']);
});

test('an incomplete number is refused without a request', async () => {
  const { user, apiServer } = await renderSignedOutApp();

  await user.paste(screen.getByLabelText('Phone number'), '555');
  await user.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByText('Check the number and the country.')).toBeOnTheScreen();
  expect(apiServer.requests).toEqual([]);
});

test('an unreachable server is reported and the address is kept', async () => {
  const app = await renderSignedOutApp({ device: { isOnline: false } });

  await requestEmailCode(app, 'sam@example.com');

  expect(await screen.findByText(/Can't reach Tillbook's server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('sam@example.com');
});

test('a wrong code is refused', async () => {
  const app = await renderSignedOutApp();
  await requestEmailCode(app, 'sam@example.com');

  await app.user.paste(await screen.findByLabelText('Six-digit code'), '000000');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

test('a new code can be requested once the countdown ends', async () => {
  const app = await renderSignedOutApp();
  await requestEmailCode(app, 'sam@example.com');
  await screen.findByText(/You can ask for a new code in/);

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  const resendButton = await screen.findByRole('button', { name: 'Send a new code' });
  clock.mockRestore();
  await app.user.press(resendButton);

  await screen.findByText('A new code is on its way.');
  expect(app.apiServer.sentCodes).toHaveLength(2);
});

test('returning to the code screen does not request a second code', async () => {
  const app = await renderSignedOutApp();
  await requestEmailCode(app, 'sam@example.com');

  await app.user.press(await screen.findByRole('button', { name: 'Back' }));
  await app.user.press(await screen.findByRole('button', { name: 'Send code' }));

  await screen.findByLabelText('Six-digit code');
  expect(app.apiServer.sentCodes).toHaveLength(1);
});

test('shop set-up needs a name', async () => {
  const app = await renderSignedOutApp();
  await signInByEmail(app, 'sam@example.com');

  await app.user.press(await screen.findByRole('button', { name: 'Open my shop' }));

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('an invitation is offered before shop set-up', async () => {
  const app = await renderSignedOutApp();
  findOrCreateAccount(app.apiServer, 'sam@example.com').invitations = [
    { id: 'invitation', shopName: 'Corner Hardware', role: 'staff' },
  ];

  await signInByEmail(app, 'sam@example.com');

  expect(await screen.findByRole('button', { name: 'Join Corner Hardware' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Shop name')).toBeNull();
});

test("joining a shop opens that shop's books", async () => {
  const app = await renderSignedOutApp();
  createPaidShop(app.apiServer);
  await (await connectDevice(app.apiServer, await createTestLedger())).push();
  findOrCreateAccount(app.apiServer, 'kim@example.com').invitations = [
    { id: 'invitation', shopName: 'Test Shop', role: 'staff' },
  ];
  await signInByEmail(app, 'kim@example.com');

  await app.user.press(await screen.findByRole('button', { name: 'Join Test Shop' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(await screen.findByRole('heading', { name: 'Test Shop' })).toBeOnTheScreen();
});

test('a second phone on the free plan says where the books are', async () => {
  const app = await renderSignedOutApp();
  const account = findOrCreateAccount(app.apiServer, 'sam@example.com');
  createShop(account, {
    name: 'Corner Hardware',
    address: null,
    currency: 'USD',
    storeName: 'Main',
  }).hasOtherDevices = true;

  await signInByEmail(app, 'sam@example.com');

  expect(await screen.findByText('Your books are on another phone')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

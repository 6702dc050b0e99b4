import { screen } from '@testing-library/react-native';
import { createSignedInApp } from '../../../dev/testing/renderApp';

async function startWithUnreadableDatabase() {
  const app = await createSignedInApp();
  jest
    .spyOn(app.services.databases, 'open')
    .mockRejectedValueOnce(new Error('file is not a database'));
  await app.start();
  await screen.findByText("Your books couldn't be opened");
  return app;
}

test('a database that failed to open is reported and opens intact on retry', async () => {
  const { user, controls } = await startWithUnreadableDatabase();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(controls.getState().crashReports).toHaveLength(1);
});

test('setting the file aside does not start empty books unasked', async () => {
  const { user } = await startWithUnreadableDatabase();

  await user.press(screen.getByRole('button', { name: 'Restore from a backup' }));
  await user.press(await screen.findByRole('button', { name: 'Set aside and continue' }));

  expect(await screen.findByText('Your books are not on this phone')).toBeOnTheScreen();
});

test('unreadable working state is reported, and the books open without it', async () => {
  const { user, services, session, start } = await createSignedInApp();
  await services.keyValueStorage.setItem(
    `persist:shop:${session.shop.id}:activeStore`,
    '{truncated',
  );
  await start();

  await screen.findByText("Your drafts couldn't be read");
  await user.press(screen.getByRole('button', { name: 'Continue without them' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a session that could not be read at first is still there on retry', async () => {
  const { user, services, start } = await createSignedInApp();
  jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await start();

  await screen.findByText("Your settings couldn't be read");
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a render error is reported and the app can be reopened', async () => {
  const { user, services, controls, start } = await createSignedInApp();
  const error = new Error('Unexpected failure');
  jest.spyOn(services.push, 'register').mockImplementationOnce(() => {
    throw error;
  });
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await start();
  consoleError.mockRestore();

  await user.press(await screen.findByRole('button', { name: 'Reopen Tillbook' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(controls.getState().crashReports).toEqual([error]);
});

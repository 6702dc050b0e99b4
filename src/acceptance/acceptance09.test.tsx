import { screen } from '@testing-library/react-native';
import { pressButton } from '../../dev/testing/editorSteps';
import { renderApp } from '../../dev/testing/renderApp';

test('acceptance 9: inviting staff on the free plan shows the upgrade screen and sends nothing', async () => {
  const { user, apiServer } = await renderApp({ plan: 'free' });

  await user.press(await screen.findByRole('tab', { name: 'More' }));
  await pressButton(user, /Staff & Stores/);
  await pressButton(user, 'Invite staff');

  expect(await screen.findByRole('heading', { name: 'Upgrade to invite staff' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
  expect(apiServer.requests.filter(({ url }) => url.startsWith('/staff'))).toEqual([]);
});

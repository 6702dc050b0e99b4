import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';

test.each([
  [[], 0],
  [['settings'], 1],
])('staff with permissions %j see %i Price levels row', async (permissions, expectedCount) => {
  const { user } = await renderApp({ role: 'staff', permissions });

  await user.press(await screen.findByRole('tab', { name: 'More' }));

  await screen.findByText('Preferences');
  expect(screen.queryAllByText('Price levels')).toHaveLength(expectedCount);
});

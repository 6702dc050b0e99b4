import { screen } from '@testing-library/react-native';
import { createProduct } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

test('a new level starts at the wholesale price and takes a price of its own', async () => {
  const { user, navigate } = await renderApp({
    seed: ledger => createProduct(ledger, { name: 'Cola', wholesalePrice: 800 }),
  });
  const press = async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name }));
  await navigate('PriceLevels');

  await press('New price level');
  await user.paste(await screen.findByLabelText('Level name'), 'VIP');
  await press('Save');
  await press('$8.00');
  await user.paste(await screen.findByLabelText('Price'), '7.25');
  await press('Save');

  expect(await screen.findByText('$7.25')).toBeOnTheScreen();
});

test('price levels are locked for staff without the settings permission', async () => {
  const { navigate } = await renderApp({ role: 'staff' });

  await navigate('PriceLevels');

  expect(await screen.findByText('Ask the owner')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { createProduct } from '../../dev/testing/factories';
import { renderApp } from '../../dev/testing/renderApp';

test('acceptance 5: a sale below the safe minimum shows an alert on Home and notifies once', async () => {
  const { user, controls } = await renderApp({
    seed: ledger =>
      createProduct(ledger, {
        name: 'Coffee beans',
        unit: 'bag',
        safeMin: 5000,
        openingQuantity: 6000,
      }),
  });

  await user.press(await screen.findByRole('button', { name: 'New Sale' }));
  await user.paste(
    await screen.findByRole('searchbox', { name: 'Search or type a new item' }),
    'coffee',
  );
  await user.press(await screen.findByRole('button', { name: /Coffee beans/ }));
  await user.press(await screen.findByRole('button', { name: 'More Coffee beans' }));
  await user.press(screen.getByRole('button', { name: 'Save sale' }));
  await screen.findByText('Sale saved');
  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('1 running low')).toBeOnTheScreen();
  await waitFor(() =>
    expect(controls.getState().notifications).toEqual([
      { title: 'Coffee beans is running low', body: '4 bags in stock', route: 'Alerts' },
    ]),
  );
});

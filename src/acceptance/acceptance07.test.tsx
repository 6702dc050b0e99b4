import { screen } from '@testing-library/react-native';
import { createProduct } from '../../dev/testing/factories';
import { renderApp } from '../../dev/testing/renderApp';

test('acceptance 7: counting 10 of 12 sets the stock to 10 and lists an adjustment of −2', async () => {
  const { user } = await renderApp({
    seed: ledger =>
      createProduct(ledger, { name: 'Olive oil', unit: 'bottle', openingQuantity: 12_000 }),
  });

  await user.press(await screen.findByRole('button', { name: 'Stocktake' }));
  await user.press(await screen.findByRole('button', { name: /Olive oil/ }));
  await user.paste(await screen.findByLabelText('Counted quantity'), '10');
  await user.press(screen.getByRole('button', { name: 'Done' }));
  await screen.findByRole('tab', { name: 'Counted 1' });
  await user.press(screen.getByRole('button', { name: 'Review' }));
  await user.press(await screen.findByRole('button', { name: 'Post 1 adjustment' }));
  await screen.findByText('Stocktake posted');
  await user.press(screen.getByRole('button', { name: 'Close' }));

  await user.press(await screen.findByRole('tab', { name: 'Goods' }));
  expect(await screen.findByText('10 bottles')).toBeOnTheScreen();
  await user.press(screen.getByRole('tab', { name: 'Documents' }));
  expect(await screen.findByText('Adjusted −2')).toBeOnTheScreen();
});

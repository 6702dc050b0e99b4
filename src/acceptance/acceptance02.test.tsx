import { act, screen } from '@testing-library/react-native';
import { editLine, pressButton } from '../../dev/testing/editorSteps';
import { createProduct } from '../../dev/testing/factories';
import { renderApp } from '../../dev/testing/renderApp';

test('acceptance 2: a scan on Stock In fills in the line, and saving 10 raises the stock by 10', async () => {
  const { user, controls } = await renderApp({
    seed: ledger =>
      createProduct(ledger, {
        name: 'Green tea',
        unit: 'box',
        barcode: '6901234567890',
        purchasePrice: 400,
        openingQuantity: 5000,
      }),
  });

  await pressButton(user, 'Stock In');
  await pressButton(user, 'Scan barcode');
  await screen.findByRole('button', { name: 'Turn light on' });
  await act(async () => controls.scanBarcode('6901234567890'));
  await screen.findByText('Green tea added (1)');
  await pressButton(user, 'Close');
  await editLine(user, 'Green tea', 'Quantity', '10');
  expect(screen.getByText('$4.00 / box · $40.00')).toBeOnTheScreen();
  await pressButton(user, 'Save purchase');

  await screen.findByText('Purchase saved');
  await pressButton(user, 'Done');
  await user.press(await screen.findByRole('tab', { name: 'Goods' }));
  expect(await screen.findByText('15 boxes')).toBeOnTheScreen();
});

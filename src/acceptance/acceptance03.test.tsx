import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../dev/testing/editorSteps';
import { renderApp } from '../../dev/testing/renderApp';

test('acceptance 3: an unknown barcode scanned offline opens a blank product form and says why', async () => {
  const { user, controls } = await renderApp({ device: { isOnline: false } });

  await pressButton(user, 'Stock In');
  await pressButton(user, 'Scan barcode');
  await screen.findByRole('button', { name: 'Turn light on' });
  await act(async () => controls.scanBarcode('6901234567891'));

  expect(await screen.findByText('Lookup unavailable offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('6901234567891');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

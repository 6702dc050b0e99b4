import { fireEvent, screen } from '@testing-library/react-native';
import { getShopSettings } from '../../services/shop/shopSettings';
import { renderApp } from '../../../dev/testing/renderApp';

test('the chosen layout is saved and reads a test label', async () => {
  const { user, ledger, navigate } = await renderApp();
  await navigate('ScaleLabels');
  fireEvent(await screen.findByLabelText('Read scale labels'), 'valueChange', true);
  await user.press(await screen.findByRole('tab', { name: 'Price' }));
  await user.paste(screen.getByLabelText('Try a label'), '2012345017504');

  expect(await screen.findByText('Item 12345 · $17.50')).toBeOnTheScreen();
  expect((await getShopSettings(ledger)).scaleLabelLayout).toBe('PPIIIIIMMMMMC');
});

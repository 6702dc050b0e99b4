import { screen } from '@testing-library/react-native';
import {
  fillField,
  findItemSearch,
  findSummaryRow,
  pressButton,
  submitSheet,
} from '../../dev/testing/editorSteps';
import { renderApp } from '../../dev/testing/renderApp';
import { lightColors } from '../theme/colors';

test('acceptance 1: a free-text line creates its product, whose stock is −2 in red', async () => {
  const { user } = await renderApp();

  await pressButton(user, 'New Sale');
  await user.paste(await findItemSearch(), 'Hex bolt M8');
  await pressButton(user, /Add "Hex bolt M8"/);
  await fillField(user, 'Unit', 'box');
  await fillField(user, 'Quantity', '2');
  await fillField(user, 'Price', '15');
  await submitSheet(user, 'Add item', 'Price');
  await pressButton(user, 'Save sale');

  await screen.findByText('Sale saved');
  expect(await findSummaryRow('Total', '$30.00')).toBeOnTheScreen();
  await pressButton(user, 'Close');
  await user.press(await screen.findByRole('tab', { name: 'Goods' }));
  expect(await screen.findByText('Hex bolt M8')).toBeOnTheScreen();
  expect(screen.getByText('−2 boxes')).toHaveStyle({ color: lightColors.danger });
  expect(screen.getByText('Negative')).toBeOnTheScreen();
});

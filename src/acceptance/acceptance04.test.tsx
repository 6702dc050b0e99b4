import { screen } from '@testing-library/react-native';
import { WHOLESALE_LEVEL_ID } from '../domain/masterRecords';
import { chooseParty, pickProduct, pressButton } from '../../dev/testing/editorSteps';
import { createParty, createProduct } from '../../dev/testing/factories';
import { renderApp } from '../../dev/testing/renderApp';

test('acceptance 4: a Wholesale customer gets the wholesale price', async () => {
  const { user } = await renderApp({
    async seed(ledger) {
      await createParty(ledger, { name: 'Customer A', priceLevelId: WHOLESALE_LEVEL_ID });
      await createProduct(ledger, { name: 'Product P', retailPrice: 1000, wholesalePrice: 800 });
    },
  });

  await pressButton(user, 'New Sale');
  await chooseParty(user, 'Customer A');
  await screen.findByText(/^Wholesale prices/);
  await pickProduct(user, 'Product P');

  expect(screen.getByText('$8.00 each · $8.00')).toBeOnTheScreen();
});

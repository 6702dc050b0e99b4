import { screen } from '@testing-library/react-native';
import { createProduct } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

test('lists both products under the barcode that they share', async () => {
  const { navigate } = await renderApp({
    seed: async ledger => {
      await createProduct(ledger, { name: 'Cola', barcode: '036000291452' });
      await createProduct(ledger, { name: 'Lemonade', barcode: '0036000291452' });
    },
  });

  await navigate('DuplicateBarcodes');

  expect(await screen.findByRole('heading', { name: '036000291452' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Cola|Lemonade/ })).toHaveLength(2);
});

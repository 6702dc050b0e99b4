import { screen, waitFor } from '@testing-library/react-native';
import { parseTspl } from '../../../../dev/fakes/printouts/parseTspl';
import { buildLine, createProduct, postTrade } from '../../../../dev/testing/factories';
import {
  chooseBluetoothPrinter,
  pickOption,
  pressButton,
} from '../../../../dev/testing/printSteps';
import { renderApp } from '../../../../dev/testing/renderApp';

async function setUpLabelPrinter() {
  const app = await renderApp();
  await chooseBluetoothPrinter(app, /Label printer/, /XP-365B/);
  const product = await createProduct(app.ledger, {
    name: 'Olive oil',
    retailPrice: 890,
    barcode: '6901234567890',
  });
  async function openLabelSheet() {
    await pressButton(app, 'More actions');
    await pressButton(app, /Print (a label|labels)/);
  }
  return { ...app, product, openLabelSheet };
}

test('a delivery prints a label for each item, at the retail price', async () => {
  const app = await setUpLabelPrinter();
  const delivery = await postTrade(app.ledger, [buildLine(app.product, 12_000, 500)], {
    type: 'purchase',
  });
  await app.navigate('DocumentDetail', { documentId: delivery.id });
  await app.openLabelSheet();
  await pickOption(app, /One for each item/);
  await pressButton(app, 'Print 12 labels');

  await waitFor(() => expect(app.controls.getState().prints).toHaveLength(1));
  expect(app.controls.getState().prints.flatMap(({ bytes }) => parseTspl(bytes))).toMatchObject([
    {
      copyCount: 12,
      items: [{ text: 'Olive oil' }, { text: '$8.90' }, { content: '6901234567890' }],
    },
  ]);
});

test('a barcode scanned into the number of labels is refused', async () => {
  const app = await setUpLabelPrinter();
  await app.navigate('ProductDetail', { productId: app.product.id });
  await app.openLabelSheet();
  await app.user.paste(await screen.findByLabelText('Number of labels'), '6901234567890');

  await screen.findByText('Print from 1 to 2000 labels at a time.');
  expect(screen.getByRole('button', { name: 'Print labels' })).toBeDisabled();
});

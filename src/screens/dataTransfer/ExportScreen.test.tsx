import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { createProduct } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

test('exporting twice shares the same complete file', async () => {
  const { user, controls, navigate } = await renderApp({
    seed: async ledger => void (await createProduct(ledger, { name: 'Green tea' })),
  });
  await navigate('Export');
  for (const shareCount of [1, 2]) {
    await user.press(
      await screen.findByRole('button', { name: 'Export 1 product', disabled: false }),
    );
    await waitFor(() => expect(controls.getState().shares).toHaveLength(shareCount));
  }
  const texts = controls
    .getState()
    .shares.flatMap(({ files }) => files.map(file => strFromU8(file.bytes)));
  expect(texts[0]).toMatch(/Name,Barcode.*\r\nGreen tea,/);
  expect(texts[1]).toBe(texts[0]);
});

test('staff without the reports permission are told to ask the owner', async () => {
  const { navigate } = await renderApp({ role: 'staff', permissions: [] });
  await navigate('Export');
  expect(await screen.findByText('Ask the owner')).toBeOnTheScreen();
});

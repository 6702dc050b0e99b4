import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../dev/testing/editorSteps';
import { createParty } from '../../dev/testing/factories';
import { postOnAccount } from '../../dev/testing/postOnAccount';
import { createSignedInApp } from '../../dev/testing/renderApp';

test('acceptance 6: a receipt of 60 takes the statement from 150 to 90, and the image lists both sales', async () => {
  const { user, ledger, controls, start } = await createSignedInApp();
  const customer = await createParty(ledger, { name: 'Customer A' });
  const firstSale = await postOnAccount(ledger, customer, 10_000);
  const secondSale = await postOnAccount(ledger, customer, 5000);
  await start();

  await user.press(await screen.findByRole('tab', { name: 'Contacts' }));
  await pressButton(user, /Customer A/);
  await screen.findByText('Total $150.00');
  expect(await screen.findByText('$150.00')).toBeOnTheScreen();

  await pressButton(user, 'Record Payment');
  await fillField(user, 'Amount', '60');
  await pressButton(user, 'Save payment');
  expect(await screen.findByText('$90.00')).toBeOnTheScreen();
  expect(await screen.findByText('Total $90.00')).toBeOnTheScreen();

  await pressButton(user, 'Share');
  await pressButton(user, 'Share as image');
  await waitFor(() =>
    expect(controls.getState().shares).toMatchObject([{ mimeType: 'image/png' }]),
  );
  const [imageText] = controls.getState().capturedTexts;
  expect(imageText).toContain(firstSale.number);
  expect(imageText).toContain(secondSale.number);
  expect(imageText).toMatch(/Balance due\s*\$90\.00/);
});

import { screen, waitFor } from '@testing-library/react-native';
import { listDebtors } from '../../services/planning/debtReminders';
import { pressButton } from '../../../dev/testing/editorSteps';
import { createParty } from '../../../dev/testing/factories';
import { renderApp } from '../../../dev/testing/renderApp';

async function sendReminder(isShareCancelled = false) {
  const app = await renderApp({
    device: { isShareCancelled },
    seed: ledger =>
      createParty(ledger, { name: 'Ana', openingBalance: 4000, openingDate: '2020-01-01' }),
  });
  await app.navigate('DebtReminders');
  await pressButton(app.user, 'Send statement to Ana');
  await waitFor(() => expect(app.controls.getState().capturedTexts).toHaveLength(1));
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Send statement to Ana' })).toBeEnabled(),
  );
  return app;
}

test('one tap shares the statement with a request for the balance', async () => {
  const { controls } = await sendReminder();

  expect(controls.getState().shares).toMatchObject([
    { mimeType: 'image/png', message: expect.stringContaining('The balance due is $40.00.') },
  ]);
});

test('a shared statement marks the customer as reminded', async () => {
  await sendReminder();

  expect(await screen.findByText('Reminded today')).toBeOnTheScreen();
});

test('a cancelled share is not a reminder', async () => {
  const { ledger } = await sendReminder(true);

  expect((await listDebtors(ledger, 30)).debtors).toMatchObject([{ remindedDate: null }]);
});

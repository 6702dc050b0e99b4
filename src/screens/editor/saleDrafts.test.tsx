import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'kysely';
import { createTeaShop } from '../../../dev/testing/createTeaShop';
import {
  chooseMenuAction,
  fillField,
  pressButton,
  submitSheet,
} from '../../../dev/testing/editorSteps';
import { buildLine, postTrade } from '../../../dev/testing/factories';

test('a double tap makes one sale', async () => {
  const { openSaleOfTea, listSaved } = await createTeaShop();
  await openSaleOfTea();

  const saveButton = screen.getByRole('button', { name: 'Save sale' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Sale saved');
  expect(await listSaved()).toHaveLength(1);
});

test('a failed save keeps the lines, and saving again works', async () => {
  const { user, ledger, openSaleOfTea, listSaved } = await createTeaShop();
  await openSaleOfTea();
  await sql`CREATE TRIGGER failWrite BEFORE INSERT ON outbox BEGIN SELECT RAISE(ABORT, 'disk full'); END`.execute(
    ledger.database,
  );

  await pressButton(user, 'Save sale');
  await screen.findByText(/^That wasn't saved/);
  await sql`DROP TRIGGER failWrite`.execute(ledger.database);
  await pressButton(user, 'Save sale');

  await screen.findByText('Sale saved');
  expect(await listSaved()).toMatchObject([{ total: 1000 }]);
});

test('the note is saved with the sale', async () => {
  const { user, openSaleOfTea, listSaved } = await createTeaShop();
  await openSaleOfTea();

  await chooseMenuAction(user, 'Date and note');
  await fillField(user, 'Note', 'Back door');
  await submitSheet(user, 'Done', 'Note');
  await pressButton(user, 'Save sale');

  await screen.findByText('Sale saved');
  expect(await listSaved()).toMatchObject([{ note: 'Back door' }]);
});

test('a draft survives a restart and is listed in Documents', async () => {
  const { user, restart, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();
  await pressButton(user, 'More Tea');

  await restart();
  await user.press(await screen.findByRole('tab', { name: 'Documents' }));
  await pressButton(user, 'Show');
  await pressButton(user, /Draft$/);

  expect(await screen.findByLabelText('Quantity of Tea: 2')).toBeOnTheScreen();
});

test('a draft that was posted just before a crash is not offered again', async () => {
  const { user, ledger, tea, services, session, restart, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();
  await pressButton(user, 'More Tea');
  await restart();
  const readStoredDrafts = async () => {
    const key = `persist:shop:${session.shop.id}:drafts`;
    return JSON.parse(JSON.parse((await services.keyValueStorage.getItem(key)) ?? '').drafts);
  };
  const [{ id }] = await readStoredDrafts();
  await postTrade(ledger, [buildLine(tea, 2000, 1000)], { id });

  await restart();

  await waitFor(async () => expect(await readStoredDrafts()).toEqual([]));
});

test('closing the editor during a slow save keeps the tabs and reports the sale', async () => {
  const { user, ledger, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();
  const blockingTransaction = await ledger.database.startTransaction().execute();

  await pressButton(user, 'Save sale');
  await pressButton(user, 'Close');
  await blockingTransaction.commit().execute();

  await screen.findByText(/^SO-\d{8}-001 saved$/);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('a saved sale leaves no draft', async () => {
  const { user, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();
  await pressButton(user, 'More Tea');

  await pressButton(user, 'Save sale');
  await pressButton(user, 'New sale');

  await screen.findByText('Your goods');
  expect(screen.queryByText('Unfinished draft')).toBeNull();
});

test('a discarded draft is no longer offered', async () => {
  const { user, openSaleOfTea } = await createTeaShop();
  await openSaleOfTea();
  await pressButton(user, 'More Tea');

  await chooseMenuAction(user, 'Discard draft');
  await pressButton(user, 'Discard');
  await pressButton(user, 'New Sale');

  await screen.findByText('Your goods');
  expect(screen.queryByText('Unfinished draft')).toBeNull();
});

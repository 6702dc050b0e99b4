import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { createTeaShop } from '../../testing/createTeaShop';
import { chooseMenuAction, fillField, pressButton, submitSheet } from '../../testing/editorSteps';
import { buildLine, postTrade } from '../../testing/factories';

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

test('a draft that was posted just before a crash opens as its document', async () => {
  const { user, ledger, tea, services, session, restart, navigate, openSaleOfTea } =
    await createTeaShop();
  await openSaleOfTea();
  await pressButton(user, 'More Tea');
  await restart();
  const storedState = await services.keyValueStorage.getItem(
    `persist:shop:${session.shop.id}:drafts`,
  );
  const [{ id }] = JSON.parse(JSON.parse(storedState ?? '').drafts);
  const sale = await postTrade(ledger, [buildLine(tea, 2000, 1000)], { id });

  await navigate('DocumentEditor', { type: 'sale', draftId: id });

  expect(await screen.findByRole('heading', { name: sale.number })).toBeOnTheScreen();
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

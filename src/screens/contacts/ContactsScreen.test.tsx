import { screen, waitFor } from '@testing-library/react-native';
import { WHOLESALE_LEVEL_ID } from '../../domain/masterRecords';
import { getParty, listParties } from '../../services/parties/partyQueries';
import { updateRecord } from '../../services/records/saveRecords';
import { fillField, pressButton } from '../../../dev/testing/editorSteps';
import { createParty } from '../../../dev/testing/factories';
import { postOnAccount } from '../../../dev/testing/postOnAccount';
import { createSignedInApp, renderApp } from '../../../dev/testing/renderApp';

const CONTACTS_TAB = { screen: 'Contacts' } as const;

test('a new customer is saved with a level, a credit and a limit', async () => {
  const { user, ledger, navigate } = await renderApp();
  await navigate('Tabs', CONTACTS_TAB);
  await screen.findByText('No customers yet');

  await pressButton(user, 'Add customer');
  await fillField(user, 'Name', 'Ana Ruiz');
  await pressButton(user, 'Price level: Retail');
  await user.press(await screen.findByRole('radio', { name: 'Wholesale' }));
  await fillField(user, 'Opening balance', '25');
  await user.press(screen.getByRole('tab', { name: 'In credit' }));
  await fillField(user, 'Credit limit', '500');
  await pressButton(user, 'Save customer');

  expect(await screen.findByRole('button', { name: /Ana Ruiz/ })).toHaveTextContent(
    /\$25\.00In credit/,
  );
  expect(await listParties(ledger, {})).toMatchObject([
    { priceLevelId: WHOLESALE_LEVEL_ID, openingBalance: -2500, creditLimit: 50_000 },
  ]);
});

test('the Suppliers tab lists suppliers only', async () => {
  const { user, ledger, start, navigate } = await createSignedInApp();
  await createParty(ledger, { name: 'Ana' });
  await createParty(ledger, { name: 'Northside', kind: 'supplier' });
  await start();
  await navigate('Tabs', CONTACTS_TAB);

  await user.press(await screen.findByRole('tab', { name: 'Suppliers' }));

  expect(await screen.findByText('Northside')).toBeOnTheScreen();
  expect(screen.queryByText('Ana')).toBeNull();
});

test('staff without reports do not see the total to collect', async () => {
  const { ledger, start, navigate } = await createSignedInApp({ role: 'staff', plan: 'pro' });
  await createParty(ledger, { name: 'Ana', openingBalance: 100 });
  await start();
  await navigate('Tabs', CONTACTS_TAB);

  await screen.findByText('Ana');
  expect(screen.queryByText(/To collect/)).toBeNull();
});

describe('editing a customer', () => {
  async function openForm({ hasDocuments = false } = {}) {
    const app = await createSignedInApp();
    const customer = await createParty(app.ledger, { name: 'Ana' });
    if (hasDocuments) await postOnAccount(app.ledger, customer, 1000);
    await app.start();
    await app.navigate('PartyForm', { kind: 'customer', partyId: customer.id });
    await screen.findByRole('button', { name: 'Save customer' });
    return { ...app, customer };
  }

  test('keeps a field that synced while the form was open', async () => {
    const { user, ledger, customer } = await openForm();
    await updateRecord(ledger, 'parties', customer.id, { phone: '555' });

    await fillField(user, 'Address', '4 Mill Quay');
    await pressButton(user, 'Save customer');

    await screen.findByText('Ana saved');
    expect(await getParty(ledger, customer.id)).toMatchObject({
      phone: '555',
      address: '4 Mill Quay',
    });
  });

  test('making their own quote saves the form and opens its prices', async () => {
    const { user, ledger, customer, navigationRef } = await openForm();

    await fillField(user, 'Phone', '555');
    await pressButton(user, /Make their own quote/);

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('PriceLevel'));
    expect(await getParty(ledger, customer.id)).toMatchObject({ phone: '555', isOwnQuote: true });
  });

  test('one with no documents can be deleted', async () => {
    const { user } = await openForm();

    await pressButton(user, 'Delete');
    await screen.findByText('Delete Ana?');
    await pressButton(user, 'Delete');

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });

  test('one with documents can only be archived', async () => {
    const { user } = await openForm({ hasDocuments: true });
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();

    await pressButton(user, 'Archive');
    await screen.findByText('Their balance of $10.00 stays in your books.');
    await pressButton(user, 'Archive');
    await pressButton(user, 'Archived');

    expect(await screen.findByRole('button', { name: /Ana/ })).toHaveTextContent(/Archived/);
  });
});

import { createTestLedger, type TestLedger } from '../../../dev/testing/createTestLedger';
import { createParty } from '../../../dev/testing/factories';
import { postOnAccount } from '../../../dev/testing/postOnAccount';
import { updateRecord } from '../records/saveRecords';
import { createPartyByName } from './createPartyByName';
import { getOwedTotal, listParties, type PartyFilter } from './partyQueries';

let ledger: TestLedger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

async function listNames(filter: PartyFilter) {
  return (await listParties(ledger, filter)).map(party => party.name);
}

describe('listParties', () => {
  test.each(['cafe river', '5550142', '(555) 014-2'])('finds a party by "%s"', async query => {
    await createParty(ledger, { name: 'Riverside Café', phone: '+1 555 0142' });
    await createParty(ledger, { name: 'Corner Bakery', phone: '+1 777 0199' });

    expect(await listNames({ query })).toEqual(['Riverside Café']);
  });

  test('lists those who owe by balance, archived ones included', async () => {
    await createParty(ledger, { name: 'Small', openingBalance: 100 });
    await createParty(ledger, { name: 'Large', openingBalance: 900, isArchived: true });
    await createParty(ledger, { name: 'In credit', openingBalance: -500 });

    expect(await listNames({ status: 'owing' })).toEqual(['Large', 'Small']);
  });

  test('lists a party that another device deleted as archived while it has documents', async () => {
    const customer = await createParty(ledger, { name: 'Sold to' });
    await postOnAccount(ledger, customer, 1000);
    await updateRecord(ledger, 'parties', customer.id, { isDeleted: true });
    await createParty(ledger, { name: 'Never used', isDeleted: true });

    expect(await listNames({ status: 'archived' })).toEqual(['Sold to']);
  });
});

test('getOwedTotal adds positive balances only', async () => {
  await createParty(ledger, { openingBalance: 10_000 });
  await createParty(ledger, { openingBalance: -6000 });
  await createParty(ledger, { kind: 'supplier', openingBalance: 500 });

  expect(await getOwedTotal(ledger, 'customer')).toEqual({ total: 10_000, partyCount: 1 });
});

describe('createPartyByName', () => {
  test('reuses a party whose name differs in case and spacing', async () => {
    const { id } = await createParty(ledger, { name: 'Ana Ruiz' });

    expect((await createPartyByName(ledger, { kind: 'customer', name: ' ana  ruiz' })).id).toBe(id);
  });

  test('does not reuse a supplier as a customer', async () => {
    await createParty(ledger, { kind: 'supplier', name: 'Ana' });
    await createPartyByName(ledger, { kind: 'customer', name: 'Ana' });

    expect(await listNames({ kind: 'customer' })).toEqual(['Ana']);
  });

  test('refuses a name above 60 characters', async () => {
    await expect(
      createPartyByName(ledger, { kind: 'customer', name: 'a'.repeat(61) }),
    ).rejects.toMatchObject({ code: 'nameTooLong' });
  });
});

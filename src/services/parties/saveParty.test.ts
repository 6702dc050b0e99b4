import { createTestLedger, type TestLedger } from '../../../dev/testing/createTestLedger';
import { createParty } from '../../../dev/testing/factories';
import { postOnAccount } from '../../../dev/testing/postOnAccount';
import { voidDocument } from '../documents/voidDocument';
import type { Ledger } from '../ledger';
import { assignOwnQuote, findOwnQuote } from './ownQuote';
import { getOwedTotal, getParty } from './partyQueries';
import { archiveParty, deleteParty, saveParty } from './saveParty';

const PERMISSION_DENIED = { code: 'ledger.permissionDenied' };

let ledger: TestLedger;
let staffLedger: Ledger;

beforeEach(async () => {
  ledger = await createTestLedger();
  staffLedger = { ...ledger, actor: { ...ledger.actor, role: 'staff' } };
});

test("staff can change a customer's phone number", async () => {
  const { id, kind } = await createParty(ledger, { creditLimit: 5000 });
  await saveParty(staffLedger, { id, kind, changes: { phone: '555' } });

  expect(await getParty(ledger, id)).toMatchObject({ phone: '555', creditLimit: 5000 });
});

test.each([{ creditLimit: null }, { openingBalance: 0 }])('staff cannot set %j', async changes => {
  const { id, kind } = await createParty(ledger, { creditLimit: 5000, openingBalance: 100 });

  await expect(saveParty(staffLedger, { id, kind, changes })).rejects.toMatchObject(
    PERMISSION_DENIED,
  );
});

test('staff cannot delete a party with an opening balance', async () => {
  const { id } = await createParty(ledger, { openingBalance: 100 });

  await expect(deleteParty(staffLedger, id)).rejects.toMatchObject(PERMISSION_DENIED);
});

test('a party whose only document is void cannot be deleted', async () => {
  const customer = await createParty(ledger);
  await voidDocument(ledger, { documentId: (await postOnAccount(ledger, customer, 100)).id });

  await expect(deleteParty(ledger, customer.id)).rejects.toMatchObject({
    code: 'contacts.hasDocuments',
  });
});

test('an archived party still counts in the total', async () => {
  await archiveParty(ledger, (await createParty(ledger, { openingBalance: 100 })).id);

  expect((await getOwedTotal(ledger, 'customer')).total).toBe(100);
});

describe("a customer's own quote", () => {
  test('becomes their price level', async () => {
    const { id } = await createParty(ledger);
    const priceLevelId = await assignOwnQuote(ledger, id);

    expect(await getParty(ledger, id)).toMatchObject({ priceLevelId, isOwnQuote: true });
  });

  test('is reused after a spell on another level', async () => {
    const { id, kind } = await createParty(ledger);
    const priceLevelId = await assignOwnQuote(ledger, id);
    await saveParty(ledger, { id, kind, changes: { priceLevelId: null } });

    expect(await assignOwnQuote(ledger, id)).toBe(priceLevelId);
  });

  test('follows their name', async () => {
    const { id, kind } = await createParty(ledger);
    await assignOwnQuote(ledger, id);
    await saveParty(ledger, { id, kind, changes: { name: 'Renamed' } });

    expect((await findOwnQuote(ledger, id))?.name).toBe('Renamed');
  });

  test('is deleted with them', async () => {
    const { id } = await createParty(ledger);
    await assignOwnQuote(ledger, id);
    await deleteParty(ledger, id);

    expect(await findOwnQuote(ledger, id)).toBeUndefined();
  });
});

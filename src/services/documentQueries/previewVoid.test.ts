import { createTestLedger } from '../../../dev/testing/createTestLedger';
import {
  buildLine,
  createMember,
  createParty,
  createProduct,
  postCount,
  postMoney,
  postReturn,
  postTrade,
} from '../../../dev/testing/factories';
import { getDatabaseSnapshot } from '../../../dev/testing/ledgerFigures';
import { previewVoid } from './previewVoid';

async function createShop() {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger, { name: 'Tea', openingQuantity: 12_000 });
  return { ledger, product, lines: [buildLine(product, 4000, 2500)] };
}

test('a preview writes nothing', async () => {
  const { ledger, lines } = await createShop();
  const sale = await postTrade(ledger, lines);
  const snapshot = await getDatabaseSnapshot(ledger);

  await previewVoid(ledger, sale.id);

  expect(await getDatabaseSnapshot(ledger)).toEqual(snapshot);
});

test('the effects are net of the returns that the void also voids', async () => {
  const { ledger, lines } = await createShop();
  const sale = await postTrade(ledger, lines);
  await postReturn(ledger, sale, 1000);

  expect(await previewVoid(ledger, sale.id)).toMatchObject({
    stockChanges: [{ name: 'Tea', change: 3000 }],
    fundChanges: [{ name: 'Cash', change: -7500 }],
  });
});

test('a later receipt leaves the customer in credit', async () => {
  const { ledger, lines } = await createShop();
  const { id: partyId } = await createParty(ledger);
  const sale = await postTrade(ledger, lines, { partyId });
  await postMoney(ledger, { type: 'receipt', amount: 6000, partyId });

  expect(await previewVoid(ledger, sale.id)).toMatchObject({
    newPartyBalance: -6000,
    fundChanges: [],
  });
});

test('a sale from before a count changes no stock', async () => {
  const { ledger, product, lines } = await createShop();
  const sale = await postTrade(ledger, lines);
  await postCount(ledger, product, 7000);

  expect(await previewVoid(ledger, sale.id)).toMatchObject({
    stockChanges: [],
    recountedProductCount: 1,
  });
});

test('a member gets stored value back and loses the points', async () => {
  const { ledger, lines } = await createShop();
  const { id: memberId } = await createMember(ledger);
  await postMoney(ledger, { type: 'topUp', amount: 10_000, memberId });
  const sale = await postTrade(ledger, lines, {
    memberId,
    payments: [{ fundAccountId: null, amount: 10_000 }],
  });

  expect(await previewVoid(ledger, sale.id)).toMatchObject({
    storedValueChange: 10_000,
    pointsChange: -100,
  });
});

test('a refused preview leaves the database usable', async () => {
  const { ledger, lines } = await createShop();
  const sale = await postTrade(ledger, lines);
  const staffLedger = { ...ledger, actor: { ...ledger.actor, role: 'staff' as const } };

  await expect(previewVoid(staffLedger, sale.id)).rejects.toMatchObject({
    code: 'ledger.permissionDenied',
  });

  expect((await postTrade(ledger, lines)).number).toBe('SO-20250314-002');
});

import { createTestLedger } from '../../../dev/testing/createTestLedger';
import {
  buildLine,
  createProduct,
  postCount,
  postMoney,
  postReturn,
  postTrade,
} from '../../../dev/testing/factories';
import { createId } from '../../domain/ids';
import { postDocument } from '../documents/postDocument';
import type { Ledger } from '../ledger';
import { getDocumentDetail } from './getDocumentDetail';

function asStaff(ledger: Ledger): Ledger {
  return { ...ledger, actor: { ...ledger.actor, role: 'staff' } };
}

test('a stocktake lists its differences first, with their value', async () => {
  const ledger = await createTestLedger();
  const tea = await createProduct(ledger, { name: 'Tea', openingQuantity: 5000 });
  const rice = await createProduct(ledger, {
    name: 'Rice',
    openingQuantity: 12_000,
    openingUnitCost: 300,
  });
  const lines = [
    { productId: tea.id, quantity: 5000 },
    { productId: rice.id, quantity: 10_000 },
  ];
  const count = await postDocument(ledger, { id: createId(), type: 'stocktake', lines });

  expect((await getDocumentDetail(ledger, count.id)).lines).toMatchObject([
    {
      name: 'Rice',
      adjustment: { expectedQuantity: 12_000, difference: -2000, valueChange: -600 },
    },
    { name: 'Tea', adjustment: { difference: 0 } },
  ]);
});

test('staff without the reports permission get no value of a difference', async () => {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger, { openingQuantity: 12_000, openingUnitCost: 300 });
  const count = await postCount(ledger, product, 10_000);

  const { lines } = await getDocumentDetail(asStaff(ledger), count.id);

  expect(lines[0]?.adjustment?.valueChange).toBeNull();
});

test('staff without the funds permission cannot open an expense', async () => {
  const ledger = await createTestLedger();
  const expense = await postMoney(ledger, { type: 'expense', amount: 500 });

  await expect(getDocumentDetail(asStaff(ledger), expense.id)).rejects.toMatchObject({
    code: 'ledger.permissionDenied',
  });
});

test('a sale that was returned in full links to its return and offers no other', async () => {
  const ledger = await createTestLedger();
  const sale = await postTrade(ledger, [buildLine(await createProduct(ledger), 2000, 500)]);
  await postReturn(ledger, sale, 2000);

  expect(await getDocumentDetail(ledger, sale.id)).toMatchObject({
    relatedDocuments: [{ number: 'SR-20250314-001' }],
    isReturnable: false,
  });
});

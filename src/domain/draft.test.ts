import { buildDraft, calculateDraftTotals, getDraftPayments, type Draft } from './draft';
import { createFreeTextLine } from './draftLines';

function buildSale(fields: Partial<Draft>): Draft {
  const line = createFreeTextLine(
    { name: 'Bolt', unitPrice: 3000 },
    { isTaxEnabled: false, defaultTaxRate: 0 },
  );
  return buildDraft({
    type: 'sale',
    storeId: 'store',
    isTaxInclusive: false,
    updatedAt: 0,
    lines: [line],
    ...fields,
  });
}

test('a draft is paid in full by default', () => {
  expect(calculateDraftTotals(buildSale({}))).toMatchObject({ paid: 3000, unpaid: 0 });
});

test('the amount paid falls with the total', () => {
  expect(calculateDraftTotals(buildSale({ paidAmount: 5000 }))).toMatchObject({
    paid: 3000,
    unpaid: 0,
  });
});

test('an order is neither paid nor owed', () => {
  expect(calculateDraftTotals(buildSale({ type: 'order' }))).toMatchObject({
    total: 3000,
    paid: 0,
    unpaid: 0,
  });
});

test("split payments are filled before the draft's own account", () => {
  const draft = buildSale({
    fundAccountId: 'cash',
    splitPayments: [{ fundAccountId: null, amount: 2000 }],
  });

  expect(getDraftPayments(draft, 2500)).toEqual([
    { fundAccountId: null, amount: 2000 },
    { fundAccountId: 'cash', amount: 500 },
  ]);
});

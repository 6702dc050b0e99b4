import { createId } from '../../domain/ids';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import {
  buildLine,
  createMember,
  createParty,
  createProduct,
  postCount,
  postMoney,
  postTrade,
} from '../../../dev/testing/factories';
import { acceptOrder, cancelOrder } from '../documents/orderEvents';
import { storeDocuments } from '../documents/storeDocuments';
import { voidDocument } from '../documents/voidDocument';
import type { Ledger } from '../ledger';
import { listDocuments, type DocumentCursor, type DocumentFilter } from './listDocuments';

async function listNumbers(ledger: Ledger, filter: DocumentFilter = {}): Promise<string[]> {
  const { documents } = await listDocuments(ledger, filter);
  return documents.map(({ number }) => number);
}

async function createShop() {
  const ledger = await createTestLedger();
  const product = await createProduct(ledger, { openingQuantity: 12_000 });
  const customer = await createParty(ledger, { name: 'Riverside Café' });
  return { ledger, product, partyId: customer.id, lines: [buildLine(product, 1000, 1000)] };
}

test('a backdated document is listed under its own day', async () => {
  const { ledger, lines } = await createShop();
  await postTrade(ledger, lines);
  await postTrade(ledger, lines, { businessDate: '2025-03-10' });
  await postTrade(ledger, lines);

  expect(await listNumbers(ledger)).toEqual([
    'SO-20250314-002',
    'SO-20250314-001',
    'SO-20250310-001',
  ]);
});

test('pages neither skip nor repeat documents that share a ledger time', async () => {
  const { ledger, lines } = await createShop();
  for (let index = 0; index < 5; index++)
    await postTrade(ledger, lines, { businessDate: '2025-03-10' });

  const pages: string[][] = [];
  let cursor: DocumentCursor | null = null;
  do {
    const page = await listDocuments(ledger, {}, cursor, 2);
    pages.push(page.documents.map(({ number }) => number.slice(-3)));
    cursor = page.nextCursor;
  } while (cursor);

  expect(pages).toEqual([['005', '004'], ['003', '002'], ['001']]);
});

describe('search', () => {
  test.each([
    ['a whole number', 'so-20250314-002', ['SO-20250314-002']],
    ['the end of a number', '001', ['SO-20250314-001']],
    ['the date and sequence of a number', '0314-002', ['SO-20250314-002']],
    ['the date of a number', '20250314 door', ['SO-20250314-002']],
    ['a name without its accent', 'cafe', ['SO-20250314-001']],
    ['a note', 'DOOR back', ['SO-20250314-002']],
    ['a member', 'maria', ['SO-20250314-003']],
    ['a name and a number together', '001 riverside', ['SO-20250314-001']],
    ['terms from two documents', 'riverside door', []],
    ['SQL wildcards and quotes as plain text', "%_'", []],
  ])('finds %s', async (_title, query, expectedNumbers) => {
    const { ledger, lines, partyId } = await createShop();
    const member = await createMember(ledger, { name: 'María', cardNumber: '77' });
    await postTrade(ledger, lines, { partyId });
    await postTrade(ledger, lines, { note: 'Back door' });
    await postTrade(ledger, lines, { memberId: member.id });

    expect(await listNumbers(ledger, { query })).toEqual(expectedNumbers);
  });

  test('a term with more matches than the candidate limit still finds the newest', async () => {
    const { ledger, lines, partyId } = await createShop();
    const sale = await postTrade(ledger, lines, { partyId, type: 'order' });
    const documents = Array.from({ length: 1100 }, (_, index) => ({
      ...sale,
      id: createId(),
      number: `OR-20250314-B${index}`,
      ledgerTime: sale.ledgerTime + index + 1,
    }));
    await storeDocuments(ledger, { documents, events: [] });

    const numbers = await listNumbers(ledger, { query: 'riverside', status: 'pending' });

    expect(numbers[0]).toBe('OR-20250314-B1099');
  });
});

describe('filters', () => {
  test.each([
    ['unpaid', ['SO-20250314-001']],
    ['paid', ['SO-20250314-002']],
    ['void', ['SO-20250314-003']],
    ['posted', ['SO-20250314-002', 'SO-20250314-001']],
  ] as const)('status %s', async (status, expectedNumbers) => {
    const { ledger, lines, partyId } = await createShop();
    await postTrade(ledger, lines, { partyId });
    await postTrade(ledger, lines);
    await voidDocument(ledger, { documentId: (await postTrade(ledger, lines)).id });

    expect(await listNumbers(ledger, { status })).toEqual(expectedNumbers);
  });

  test('open orders are the pending and accepted ones', async () => {
    const { ledger, lines } = await createShop();
    const postOrder = () => postTrade(ledger, lines, { type: 'order' });
    await postOrder();
    await acceptOrder(ledger, (await postOrder()).id);
    await cancelOrder(ledger, (await postOrder()).id);
    await postTrade(ledger, lines, { referenceDocumentId: (await postOrder()).id });

    expect(await listNumbers(ledger, { status: 'open' })).toEqual([
      'OR-20250314-002',
      'OR-20250314-001',
    ]);
  });

  test('a date range includes both of its ends', async () => {
    const { ledger, lines } = await createShop();
    for (const day of ['09', '10', '11', '12'])
      await postTrade(ledger, lines, { businessDate: `2025-03-${day}` });

    const dateRange = { from: '2025-03-10', to: '2025-03-11' };

    expect(await listNumbers(ledger, { dateRange })).toEqual([
      'SO-20250311-001',
      'SO-20250310-001',
    ]);
  });

  test('a null party selects walk-in documents', async () => {
    const { ledger, lines, partyId } = await createShop();
    await postTrade(ledger, lines, { partyId });
    await postTrade(ledger, lines);

    expect(await listNumbers(ledger, { partyId: null })).toEqual(['SO-20250314-002']);
  });

  test('a document with the product on two lines is listed once', async () => {
    const { ledger, product, lines } = await createShop();
    await postTrade(ledger, [...lines, ...lines]);
    await postTrade(ledger, [buildLine(await createProduct(ledger), 1000, 1000)]);

    expect(await listNumbers(ledger, { productId: product.id })).toEqual(['SO-20250314-001']);
  });
});

test('staff without the funds permission do not get expenses, even by asking for them', async () => {
  const { ledger } = await createShop();
  await postMoney(ledger, { type: 'expense', amount: 500 });
  const staffLedger: Ledger = { ...ledger, actor: { ...ledger.actor, role: 'staff' } };

  expect(await listNumbers(staffLedger, { types: ['expense'] })).toEqual([]);
});

test('a row has what is still owed after a later receipt', async () => {
  const { ledger, lines, partyId } = await createShop();
  await postTrade(ledger, lines, { partyId });
  await postMoney(ledger, { type: 'receipt', amount: 600, partyId });

  const { documents } = await listDocuments(ledger, { types: ['sale'] });

  expect(documents).toMatchObject([{ partyName: 'Riverside Café', outstanding: 400 }]);
});

test("a stocktake's row has its adjustment", async () => {
  const { ledger, product } = await createShop();
  await postCount(ledger, product, 10_000);

  const { documents } = await listDocuments(ledger);

  expect(documents).toMatchObject([{ adjustedLineCount: 1, adjustedQuantity: -2000 }]);
});

import Papa from 'papaparse';
import { createId } from '../../domain/ids';
import { WHOLESALE_LEVEL_ID } from '../../domain/masterRecords';
import { i18n, LANGUAGES, type Language } from '../../i18n';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import {
  buildLine,
  createParty,
  createProduct,
  postMoney,
  postTrade,
} from '../../../dev/testing/factories';
import { importText } from '../../../dev/testing/importSteps';
import { voidDocument } from '../documents/voidDocument';
import type { Ledger } from '../ledger';
import { saveCategory } from '../products/categories';
import { savePriceLevel, setLevelPrice } from '../products/priceLevels';
import { exportData, type ExportKind } from './exportData';

async function exportParts(ledger: Ledger, kind: ExportKind, language: Language = 'en') {
  const parts: string[] = [];
  const t = i18n.getFixedT(language, ['dataTransfer', 'common']);
  await exportData(ledger, kind, { t, appendText: async text => void parts.push(text) });
  return parts;
}

async function exportText(ledger: Ledger, kind: ExportKind, language?: Language) {
  return (await exportParts(ledger, kind, language)).join('');
}

function parseRecords(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true }).data;
}

function removeIds(text: string): string {
  return text.replace(/[0-9a-f-]{36}/g, '');
}

async function createShop() {
  const ledger = await createTestLedger();
  const categoryId = createId();
  const priceLevelId = createId();
  await saveCategory(ledger, { id: categoryId, name: '@Home > Garden, tools' });
  await savePriceLevel(ledger, { id: priceLevelId, name: 'VIP: gold (A)', partyId: null });
  const product = await createProduct(ledger, {
    name: '=SUM(A1), "big"',
    barcode: '0001234',
    sku: '-007',
    unit: 'pcs',
    categoryId,
    retailPrice: 100_000,
    wholesalePrice: 0,
    purchasePrice: 600,
    openingQuantity: 1234,
    openingUnitCost: 500,
    taxRate: 700,
    safeMin: 0,
    safeMax: 9000,
    isPublishedOnline: true,
  });
  await setLevelPrice(ledger, { productId: product.id, priceLevelId, price: 900 });
  await createProduct(ledger, { name: "'=quoted", sku: "'1", openingQuantity: -2000 });
  await createProduct(ledger, { name: '+1 refill', barcode: '0001234', isArchived: true });
  await createProduct(ledger, { name: 'Total' });
  await createProduct(ledger, { name: 'Total' });
  await createParty(ledger, {
    name: '@ana',
    phone: '+34 600 111 222',
    address: '-1 floor,\nCalle Sol',
    openingBalance: -1250,
    openingDate: '2024-12-31',
    creditLimit: 0,
    priceLevelId,
  });
  await createParty(ledger, {
    name: 'Bo',
    phone: '007',
    priceLevelId: WHOLESALE_LEVEL_ID,
    isArchived: true,
  });
  await createParty(ledger, { kind: 'supplier', name: 'Mill', openingBalance: 5000 });
  return { ledger, product };
}

const RECORD_KINDS = ['products', 'customers', 'suppliers'] as const;
const CASES = LANGUAGES.flatMap(language => RECORD_KINDS.map(kind => [kind, language] as const));

test.each(CASES)(
  '%s exported in %s import into an empty shop unchanged',
  async (kind, language) => {
    const text = await exportText((await createShop()).ledger, kind, language);
    const emptyLedger = await createTestLedger();
    expect((await importText(emptyLedger, text, kind)).problems).toEqual([]);
    expect(removeIds(await exportText(emptyLedger, kind, language))).toBe(removeIds(text));
  },
);

test.each(RECORD_KINDS)(
  '%s import into their own shop without a change, after trade',
  async kind => {
    const { ledger, product } = await createShop();
    const customer = await createParty(ledger);
    await postTrade(ledger, [buildLine(product, 1000, 700)], { partyId: customer.id });
    expect(await importText(ledger, await exportText(ledger, kind), kind)).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      problems: [],
    });
  },
);

test('a name edited in the export renames the same product', async () => {
  const ledger = await createTestLedger();
  await createProduct(ledger, { name: 'Tea' });
  const text = (await exportText(ledger, 'products')).replace('Tea', 'Green tea');
  expect(await importText(ledger, text)).toMatchObject({ createdCount: 0, updatedCount: 1 });
});

test('a product row holds its figures, with formulas escaped', async () => {
  const [record] = parseRecords(await exportText((await createShop()).ledger, 'products'));
  expect(record).toMatchObject({
    Name: `'=SUM(A1), "big"`,
    Barcode: '0001234',
    'Retail price': '1000',
    'Level price: VIP: gold (A)': '9',
    Stock: '1.234',
    'Tax rate (%)': '7',
  });
});

test('a document has a row for each line, and its total on the first', async () => {
  const ledger = await createTestLedger();
  const tea = await createProduct(ledger, { name: 'Tea' });
  const jam = await createProduct(ledger, { name: 'Jam' });
  const lines = [buildLine(tea, 2000, 150), buildLine(jam, 500, 400)];
  const sale = await postTrade(ledger, lines);
  await voidDocument(ledger, { documentId: sale.id });
  expect(parseRecords(await exportText(ledger, 'documents'))).toMatchObject([
    {
      Number: 'SO-20250314-001',
      Status: 'Void',
      Product: 'Tea',
      'Document total': '5',
      Account: 'Cash',
    },
    {
      Number: 'SO-20250314-001',
      Product: 'Jam',
      Quantity: '0.5',
      'Line amount': '2',
      'Document total': '',
    },
  ]);
});

test('documents are written in chunks, oldest first, each once', async () => {
  const ledger = await createTestLedger();
  for (let amount = 1; amount <= 201; amount++)
    await postMoney(ledger, { type: 'expense', amount: amount * 100 });
  const parts = await exportParts(ledger, 'documents');
  expect(parts).toHaveLength(3);
  expect(parseRecords(parts.join('')).map(record => record['Document total'])).toEqual(
    Array.from({ length: 201 }, (_, index) => String(index + 1)),
  );
});

test('staff without the funds permission get no expenses', async () => {
  const ledger = await createTestLedger();
  await postMoney(ledger, { type: 'expense', amount: 100 });
  const actor = { ...ledger.actor, role: 'staff', permissions: ['reports'] } as const;
  expect(parseRecords(await exportText({ ...ledger, actor }, 'documents'))).toEqual([]);
});

test.each([...RECORD_KINDS, 'documents'] as const)(
  'exporting %s needs the reports permission',
  async kind => {
    const ledger = await createTestLedger();
    const actor = { ...ledger.actor, role: 'staff' } as const;
    await expect(exportText({ ...ledger, actor }, kind)).rejects.toMatchObject({
      code: 'ledger.permissionDenied',
    });
  },
);

import fc from 'fast-check';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { DomainError } from '../../domain/errors';
import { textSchemas } from '../../domain/fieldSchemas';
import { assignColumn, SELECTABLE_FIELDS } from '../../domain/importing/importFields';
import { MAX_AMOUNT, MAX_QUANTITY } from '../../domain/limits';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { importRecords } from './importRecords';
import { readImportFile } from './readImportFile';
import { readRows } from './readRows';
import { listStoredParties, listStoredProducts } from './storedRecords';

const HEADERS = [
  'Name',
  'Handle',
  'Type',
  'Parent',
  'Option 1 value',
  'Level price: A',
  'Tillbook ID',
];
const REPEATED_TEXTS = [
  '',
  'Tea',
  'tea',
  'Total',
  '1',
  '01',
  '1,500',
  '-2.5',
  'variable',
  'variation',
  'Y',
  '9'.repeat(70),
];

const cellArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...REPEATED_TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }) },
  { weight: 1, arbitrary: fc.double().map(String) },
);

const fileArbitrary = fc.constantFrom('products', 'customers').chain(kind =>
  fc.record({
    kind: fc.constant(kind),
    headers: fc.shuffledSubarray(HEADERS, { minLength: 4 }),
    rows: fc.array(fc.array(cellArbitrary, { maxLength: 5 }), { minLength: 1, maxLength: 12 }),
    nameColumn: fc.nat(3),
    assignments: fc.array(fc.tuple(fc.constantFrom(...SELECTABLE_FIELDS[kind]), fc.nat(4))),
  }),
);

test('any cells under any mapping give valid records, account for every row and import once', () =>
  fc.assert(
    fc.asyncProperty(fileArbitrary, async ({ kind, headers, rows, nameColumn, assignments }) => {
      fc.pre(rows.some(cells => cells.join('').trim() !== ''));
      const source = await readImportFile(strToU8(Papa.unparse([headers, ...rows])), kind);
      const mapping = assignments.reduce(
        (result, [field, column]) => assignColumn(result, field, column),
        source.mapping,
      );
      const importRows = await readRows({
        ...source,
        mapping: assignColumn(mapping, 'name', nameColumn),
      });
      const ledger = await createTestLedger();
      const { createdCount, skippedCount } = await importRecords(ledger, { rows: importRows });

      const products = await listStoredProducts(ledger);
      const parties = await listStoredParties(ledger, 'customer');
      expect(createdCount + skippedCount).toBe(source.table.rows.length);
      expect(products.length + parties.length).toBe(createdCount);
      for (const { name } of [...products, ...parties])
        expect(textSchemas.name.parse(name)).toBe(name);
      for (const { quantity } of products)
        expect(Math.abs(quantity)).toBeLessThanOrEqual(MAX_QUANTITY);
      for (const { balance } of parties) expect(Math.abs(balance)).toBeLessThanOrEqual(MAX_AMOUNT);
      expect(await importRecords(ledger, { rows: importRows })).toMatchObject({
        createdCount: 0,
        updatedCount: 0,
      });
      await ledger.database.destroy();
    }),
    { numRuns: 150 },
  ));

test('arbitrary bytes are read or refused, and never crash', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', 'Name,Price\n', 'PK\x03\x04'),
      fc.uint8Array({ max: 127 }),
      async (prefix, bytes) => {
        const outcome = await readImportFile(
          Uint8Array.from([...strToU8(prefix), ...bytes]),
          'products',
        )
          .then(readRows)
          .catch((error: unknown) => error);
        expect(outcome instanceof DomainError || !(outcome instanceof Error)).toBe(true);
      },
    ),
  ));

import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { DomainError } from '../../src/domain/errors';
import { MAX_FILE_SIZE } from '../../src/domain/importing/sheet';
import { i18n } from '../../src/i18n';
import { createFormatters } from '../../src/i18n/formatters';
import { getErrorMessage } from '../../src/i18n/getErrorMessage';
import { assertFileSize } from '../../src/platform/assertFileSize';
import { previewImport } from '../../src/services/dataTransfer/importRecords';
import { readImportFile } from '../../src/services/dataTransfer/readImportFile';
import { createTestLedger } from '../testing/createTestLedger';

/** Previews the file's import into an empty shop in memory. */
async function previewProducts(filePath: string) {
  assertFileSize((await stat(filePath)).size, MAX_FILE_SIZE);
  const source = await readImportFile(await readFile(filePath), 'products');
  const { rows, plan, problems } = await previewImport(await createTestLedger(), source);

  // A record's opening quantity is 0 for a blank cell, which the output gives as null.
  const readings = rows.kind === 'product' ? rows.readings : [];
  const stockByRow = new Map(readings.map(({ rowNumber, values }) => [rowNumber, values?.stock]));
  return {
    products: plan.products.map(({ rowNumber, record }) => ({
      name: record.name,
      barcode: record.barcode,
      retailPrice: record.retailPrice,
      purchasePrice: record.purchasePrice,
      openingQuantity: stockByRow.get(rowNumber) ?? null,
    })),
    validationErrors: problems.map(({ rowNumber, code, column, value }) => ({
      rowNumber,
      message: i18n.t(`dataTransfer:problems.${code}`, { column, value }),
    })),
  };
}

function describeError(error: Error): string {
  if (!(error instanceof DomainError)) return error.message;
  const t = i18n.getFixedT('en', 'common');
  return getErrorMessage(
    error,
    createFormatters({ locale: 'en-US', currency: 'USD', language: 'en', t }),
  );
}

const [fileName] = process.argv.slice(2);
if (fileName === undefined) {
  console.error('Usage: npm run -s import:dry-run -- FILE');
  process.exit(2);
}

// npm runs scripts from the project's root, and names the caller's directory in INIT_CWD.
previewProducts(path.resolve(process.env.INIT_CWD ?? '', fileName)).then(
  result => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.error(describeError(error));
    process.exitCode = 1;
  },
);

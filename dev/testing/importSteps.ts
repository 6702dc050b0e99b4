import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { escapeHtml } from '../../src/domain/escapeHtml';
import type { ImportKind } from '../../src/domain/importing/importFields';
import type { ImportProblem } from '../../src/domain/importing/importProblem';
import type { PartyValues } from '../../src/domain/importing/readPartyRow';
import type { ProductValues } from '../../src/domain/importing/readProductRow';
import type { Cell } from '../../src/domain/importing/sheet';
import { listValidRows } from '../../src/services/dataTransfer/importPlan';
import { importRecords, type ImportSummary } from '../../src/services/dataTransfer/importRecords';
import { readImportFile } from '../../src/services/dataTransfer/readImportFile';
import { readRows, type ImportRows } from '../../src/services/dataTransfer/readRows';
import type { Ledger } from '../../src/services/ledger';

export function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, 'importFixtures', fileName), 'utf8');
}

export async function parseFile(file: string | Uint8Array, kind: ImportKind): Promise<ImportRows> {
  return readRows(await readImportFile(typeof file === 'string' ? strToU8(file) : file, kind));
}

/** Returns the values of the rows that would be imported, and each problem as `row:code`. */
export async function readValues(
  file: string | Uint8Array,
  kind: ImportKind = 'products',
): Promise<{ values: (ProductValues | PartyValues)[]; problems: string[] }> {
  const { readings } = await parseFile(file, kind);
  return {
    values: listValidRows<ProductValues | PartyValues>(readings).map(row => row.values),
    problems: listProblemCodes(readings.flatMap(reading => reading.problems)),
  };
}

export function listProblemCodes(problems: readonly ImportProblem[]): string[] {
  return problems.map(({ rowNumber, code }) => `${rowNumber}:${code}`);
}

export async function importText(
  ledger: Ledger,
  text: string,
  kind: ImportKind = 'products',
): Promise<ImportSummary> {
  return importRecords(ledger, { rows: await parseFile(text, kind) });
}

export function buildSheetXml(rows: Cell[][]): string {
  const buildCell = (cell: Cell, address: string) =>
    typeof cell === 'number'
      ? `<c r="${address}"><v>${cell}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${escapeHtml(cell)}</t></is></c>`;
  const buildRow = (cells: Cell[], rowNumber: number) =>
    cells.map((cell, index) => buildCell(cell, String.fromCharCode(65 + index) + rowNumber));
  return rows
    .map((cells, index) => `<row r="${index + 1}">${buildRow(cells, index + 1).join('')}</row>`)
    .join('');
}

/** Builds a minimal workbook from each sheet's `<row>` elements. */
export function buildXlsx(
  rowsXmlByName: Record<string, string>,
  sharedStrings: string[] = [],
): Uint8Array {
  const sheets = Object.entries(rowsXmlByName);
  const namespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const sheetList = sheets.map(([name], index) => `<sheet name="${name}" r:id="s${index}"/>`);
  const relationships = sheets.map(
    (_, index) =>
      `<Relationship Id="s${index}" Type="${namespace}/worksheet" Target="worksheets/${index}.xml"/>`,
  );
  const entries = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${namespace}"><sheets>${sheetList.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    [
      'xl/sharedStrings.xml',
      `<sst>${sharedStrings.map(text => `<si><t>${text}</t></si>`).join('')}</sst>`,
    ],
    ...sheets.map(([, rowsXml], index) => [
      `xl/worksheets/${index}.xml`,
      `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(entries.map(([name, xml = '']) => [name, strToU8(xml)])));
}

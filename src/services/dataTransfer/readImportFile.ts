import { DomainError } from '../../domain/errors';
import { findTable } from '../../domain/importing/findTable';
import type { ColumnMapping, ImportKind } from '../../domain/importing/importFields';
import { matchTable } from '../../domain/importing/matchTable';
import { parseCsv } from '../../domain/importing/parseCsv';
import { MAX_FILE_SIZE, type Table } from '../../domain/importing/sheet';
import { isZipFile } from '../../domain/importing/workbookArchive';
import type { DecimalSeparator } from '../../domain/numberInput';
import { parseXlsx } from './parseXlsx';

/** A parsed file and the choices about how to read it. */
export interface ImportSource {
  kind: ImportKind;
  table: Table;
  /** Set when the workbook has other sheets, which are not read. */
  sheetName: string | null;
  mapping: ColumnMapping;
  /** The user's choice for the columns whose separator the file leaves open. */
  decimalSeparator?: DecimalSeparator;
}

/** Reads a CSV or XLSX file, whatever its name, and matches its columns. */
export async function readImportFile(bytes: Uint8Array, kind: ImportKind): Promise<ImportSource> {
  if (bytes.length > MAX_FILE_SIZE) {
    throw new DomainError('fileTooLarge', { megabytes: MAX_FILE_SIZE / 2 ** 20 });
  }
  const { rows, sheetName } = isZipFile(bytes)
    ? await parseXlsx(bytes, kind)
    : { rows: parseCsv(bytes, kind), sheetName: null };
  const table = findTable(rows, kind);
  return { kind, table, sheetName, mapping: matchTable(table, kind) };
}

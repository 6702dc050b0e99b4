import { DomainError } from '../../domain/errors';
import { hasNameColumn } from '../../domain/importing/importFields';
import { detectSeparators } from '../../domain/importing/numberCells';
import { readPartyRow, type PartyValues } from '../../domain/importing/readPartyRow';
import { readProductRow, type ProductValues } from '../../domain/importing/readProductRow';
import type { MappedTable, RowReading } from '../../domain/importing/rowReader';
import { createVariantResolver } from '../../domain/importing/variants';
import type { PartyKind } from '../../domain/masterRecords';
import { mapInChunks, yieldToEventLoop } from './mapInChunks';
import type { ImportSource } from './readImportFile';

/** One reading for each row below the header. */
export type ImportRows =
  | { kind: 'product'; readings: RowReading<ProductValues>[] }
  | { kind: PartyKind; readings: RowReading<PartyValues>[] };

export async function readRows(source: ImportSource): Promise<ImportRows> {
  const { mapping, decimalSeparator } = source;
  if (!hasNameColumn(mapping)) throw new DomainError('dataTransfer.noNameColumn');
  await yieldToEventLoop();
  const separators = detectSeparators(source.table.rows, mapping);
  for (const [index, separator] of separators) separators.set(index, separator ?? decimalSeparator);
  const table: MappedTable = { ...source.table, mapping, separators };

  if (source.kind === 'products') {
    await yieldToEventLoop();
    const resolveVariant = createVariantResolver(table);
    const readings = await mapInChunks(table.rows, row =>
      readProductRow(table, row, resolveVariant(row)),
    );
    return { kind: 'product', readings };
  }
  const kind = source.kind === 'customers' ? 'customer' : 'supplier';
  return { kind, readings: await mapInChunks(table.rows, row => readPartyRow(table, row, kind)) };
}

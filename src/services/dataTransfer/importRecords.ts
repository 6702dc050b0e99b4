import { splitIntoChunks } from '../../domain/collections';
import { isRowSkipped, type ImportProblem } from '../../domain/importing/importProblem';
import type { MasterRecordsByTable, MasterTableName } from '../../domain/masterRecords';
import { requirePermission, runInTransaction, type Ledger } from '../ledger';
import { saveRecords } from '../records/saveRecords';
import { listValidRows, type ImportPlan, type PlannedRow } from './importPlan';
import { CHUNK_SIZE, yieldToEventLoop } from './mapInChunks';
import { planParties } from './planParties';
import { planProducts } from './planProducts';
import type { ImportSource } from './readImportFile';
import { readRows, type ImportRows } from './readRows';

/** The four counts add up to the number of non-blank rows below the header. */
export interface ImportSummary {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  skippedCount: number;
  /** Skipped rows first, then by row number. */
  problems: ImportProblem[];
}

export interface ImportPreview extends ImportSummary {
  rows: ImportRows;
  plan: ImportPlan;
}

export interface ImportRequest {
  rows: ImportRows;
  /** Receives the fraction written so far, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

function planImport(ledger: Ledger, rows: ImportRows): Promise<ImportPlan> {
  requirePermission(ledger, 'settings');
  return rows.kind === 'product'
    ? planProducts(ledger, listValidRows(rows.readings))
    : planParties(ledger, rows.kind, listValidRows(rows.readings));
}

function summarizeImport({ readings }: ImportRows, plan: ImportPlan): ImportSummary {
  const plannedRows = [...plan.products, ...plan.parties];
  const countRows = (action: string) => plannedRows.filter(row => row.action === action).length;
  const problems = [...readings, ...plannedRows]
    .flatMap(row => row.problems)
    .sort((first, second) => first.rowNumber - second.rowNumber);
  const skippedRows = problems.filter(isRowSkipped);
  return {
    createdCount: countRows('create'),
    updatedCount: countRows('update'),
    unchangedCount: countRows('none'),
    skippedCount: skippedRows.length,
    problems: [...skippedRows, ...problems.filter(problem => !isRowSkipped(problem))],
  };
}

/** Works out what importing `source` would do, and writes nothing. */
export async function previewImport(ledger: Ledger, source: ImportSource): Promise<ImportPreview> {
  const rows = await readRows(source);
  const plan = await planImport(ledger, rows);
  return { rows, plan, ...summarizeImport(rows, plan) };
}

function listChangedRecords<Record>(rows: readonly PlannedRow<Record>[]): Record[] {
  return rows.filter(row => row.action !== 'none').map(row => row.record);
}

async function savePlan(ledger: Ledger, plan: ImportPlan, onProgress: ImportRequest['onProgress']) {
  const products = listChangedRecords(plan.products);
  const parties = listChangedRecords(plan.parties);
  const { categories, priceLevels, productPrices } = plan;
  const totalCount = [categories, priceLevels, products, productPrices, parties].flat().length;
  let savedCount = 0;

  async function saveInChunks<Table extends MasterTableName>(
    table: Table,
    records: MasterRecordsByTable[Table][],
  ) {
    for (const chunk of splitIntoChunks(records, CHUNK_SIZE)) {
      await yieldToEventLoop();
      await saveRecords(ledger, table, chunk);
      savedCount += chunk.length;
      onProgress?.(savedCount / totalCount);
    }
  }

  // A record is queued for sync after those that it refers to.
  await saveInChunks('categories', categories);
  await saveInChunks('priceLevels', priceLevels);
  await saveInChunks('products', products);
  await saveInChunks('productPrices', productPrices);
  await saveInChunks('parties', parties);
}

/** Writes everything or nothing. It plans again, since a sync may have followed the preview. */
export function importRecords(
  ledger: Ledger,
  { rows, onProgress }: ImportRequest,
): Promise<ImportSummary> {
  return runInTransaction(ledger, async transaction => {
    const plan = await planImport(transaction, rows);
    await savePlan(transaction, plan, onProgress);
    return summarizeImport(rows, plan);
  });
}

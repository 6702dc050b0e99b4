import type { DateRange } from '../../domain/businessDate';
import { toMoneyCell } from '../../domain/csv';
import type { CsvExport } from '../../hooks/useShareCsv';
import { listProfitLines } from '../../services/reports/listProfitLines';
import { getBreakdown, type BreakdownName } from './breakdowns';
import { tabulateRows } from './breakdowns/breakdown';
import type { ReportContext } from './useReportContext';

export type ReportExportName = BreakdownName | 'profitAndLoss';

function getBaseName(title: string, { from, to }: DateRange): string {
  return from === to ? `${title} ${to}` : `${title} ${from} ${to}`;
}

function createProfitExport({ t, scope }: ReportContext): CsvExport {
  const title = t('sections.profitAndLoss');
  return {
    title,
    baseName: getBaseName(title, scope.range),
    readRows: async ledger =>
      tabulateRows(await listProfitLines(ledger, scope), [
        [t('columns.item'), line => t(`figures.${line.type}`)],
        [t('common:fields.amount'), line => toMoneyCell(line.amount)],
      ]),
  };
}

/** The file holds every row, however few the screen shows. */
export function createReportExport(name: ReportExportName, context: ReportContext): CsvExport {
  if (name === 'profitAndLoss') return createProfitExport(context);
  const { t, scope } = context;
  const breakdown = getBreakdown(name);
  const title = t(`breakdowns.${name}`);
  return {
    title,
    baseName: getBaseName(title, breakdown.isCurrentState ? context.todayRange : scope.range),
    readRows: async ledger => breakdown.toCsvRows(await breakdown.listRows(ledger, scope), context),
  };
}

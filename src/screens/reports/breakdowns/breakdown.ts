import type { ReactNode } from 'react';
import type { BadgeProps } from '../../../components';
import type { CsvCell } from '../../../domain/csv';
import type { Ledger } from '../../../services/ledger';
import type { ReportScope, RowPage } from '../../../services/reports/reportScope';
import type { ReportContext } from '../useReportContext';

export interface RowDescription {
  key: string;
  leading?: ReactNode;
  title: string;
  subtitle: string;
  value?: string;
  isNegative?: boolean;
  badge?: BadgeProps;
  /** In a ranking, the row's bar has this length relative to the first row's. */
  weight?: number;
  onPress: () => void;
}

export type CsvColumn<Row> = [header: string, getCell: (row: Row) => CsvCell];

/** One list of report rows, described once for its section, its full screen and its CSV file. */
export interface Breakdown<Row = unknown> {
  /** It shows today's state, whatever dates are chosen. */
  isCurrentState?: boolean;
  listRows(ledger: Ledger, scope: ReportScope, page?: RowPage): Promise<Row[]>;
  describeRow(row: Row, context: ReportContext): RowDescription;
  toCsvRows(rows: Row[], context: ReportContext): CsvCell[][];
}

export function tabulateRows<Row>(rows: Row[], columns: CsvColumn<Row>[]): CsvCell[][] {
  return [
    columns.map(([header]) => header),
    ...rows.map(row => columns.map(([, getCell]) => getCell(row))),
  ];
}

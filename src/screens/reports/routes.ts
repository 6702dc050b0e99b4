import type { Figure } from '../../services/reports/figureSources';
import type { ReportScope } from '../../services/reports/reportScope';
import type { BreakdownName } from './breakdowns';
import { ReportBreakdownScreen } from './ReportBreakdownScreen';
import { ReportFigureScreen } from './ReportFigureScreen';
import { ReportsScreen } from './ReportsScreen';

export type ReportsParamList = {
  Reports: undefined;
  ReportBreakdown: { name: BreakdownName; scope: ReportScope };
  ReportFigure: { figure: Figure; scope: ReportScope; title: string };
};

export const reportsRoutes = {
  Reports: ReportsScreen,
  ReportBreakdown: ReportBreakdownScreen,
  ReportFigure: ReportFigureScreen,
};

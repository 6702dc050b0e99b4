import type { ReportPeriod } from '../../../domain/reportPeriods';
import type { ReportScope } from '../../../services/reports/reportScope';

export interface ReportTabProps {
  scope: ReportScope;
  /** Null for dates that the user chose. */
  period: ReportPeriod | null;
  onChooseDates: () => void;
}

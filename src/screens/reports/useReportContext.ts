import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../context/FormatContext';
import type { DateRange } from '../../domain/businessDate';
import { useLedger } from '../../hooks/useLedger';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Formatters } from '../../i18n/formatters';
import { getToday } from '../../services/ledger';
import type { Figure } from '../../services/reports/figureSources';
import type { ReportScope } from '../../services/reports/reportScope';

const NAMESPACES = ['reports', 'common', 'contacts'] as const;

/** What a report needs to word its figures and to open what lies behind them. */
export interface ReportContext extends Formatters {
  t: TFunction<typeof NAMESPACES>;
  scope: ReportScope;
  todayRange: DateRange;
  navigation: ReturnType<typeof useRootNavigation>;
  /** The values of a plural message that shows `{{formattedCount}}`. */
  getCountValues: (count: number) => { count: number; formattedCount: string };
  /** Opens the documents that add up to `figure`, over `range` or else the scope's. */
  openFigure: (figure: Figure, title: string, range?: DateRange) => void;
}

export function useReportContext(scope: ReportScope): ReportContext {
  const { t } = useTranslation(NAMESPACES);
  const formatters = useFormatters();
  const navigation = useRootNavigation();
  const today = getToday(useLedger());
  return {
    ...formatters,
    t,
    scope,
    todayRange: { from: today, to: today },
    navigation,
    getCountValues: count => ({ count, formattedCount: formatters.formatCount(count) }),
    openFigure: (figure, title, range = scope.range) =>
      navigation.push('ReportFigure', { figure, title, scope: { ...scope, range } }),
  };
}

import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { usePermission } from '../../../hooks/usePermission';
import { getTrend } from '../../../services/reports/getTrend';
import { BreakdownSection } from '../components/BreakdownSection';
import { EmptyPeriod } from '../components/EmptyPeriod';
import { ProfitStatement } from '../components/ProfitStatement';
import { TrendCard } from '../components/TrendCard';
import { UncostedSalesNotice } from '../components/UncostedSalesNotice';
import type { ReportTabProps } from './tabProps';

export function ProfitTab({ scope, period, onChooseDates }: ReportTabProps) {
  const { t } = useTranslation('reports');
  const canSeeFunds = usePermission('funds');
  const query = useLedgerQuery(['profitTrend', scope, period], ledger =>
    getTrend(ledger, scope, period, 'grossProfit'),
  );
  return (
    <QueryState query={query}>
      {trend =>
        Object.values(trend.totals).every(total => total === 0) ? (
          <EmptyPeriod onChooseDates={onChooseDates} />
        ) : (
          <>
            <TrendCard trend={trend} measure="grossProfit" scope={scope} period={period} />
            <UncostedSalesNotice amount={trend.totals.uncostedSales} />
            <ProfitStatement scope={scope} />
            <BreakdownSection
              name="profitByProduct"
              scope={scope}
              title={t('sections.mostProfitable')}
            />
            {canSeeFunds && (
              <BreakdownSection name="expensesByCategory" scope={scope} rowCount={5} />
            )}
          </>
        )
      }
    </QueryState>
  );
}

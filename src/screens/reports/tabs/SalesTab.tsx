import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { getTrend } from '../../../services/reports/getTrend';
import { BreakdownSection } from '../components/BreakdownSection';
import { EmptyPeriod } from '../components/EmptyPeriod';
import { TrendCard } from '../components/TrendCard';
import { UncostedSalesNotice } from '../components/UncostedSalesNotice';
import type { ReportTabProps } from './tabProps';

export function SalesTab({ scope, period, onChooseDates }: ReportTabProps) {
  const { t } = useTranslation('reports');
  const query = useLedgerQuery(['salesTrend', scope, period], ledger =>
    getTrend(ledger, scope, period, 'netSales'),
  );
  return (
    <QueryState query={query}>
      {trend =>
        trend.totals.saleCount + trend.totals.returnCount === 0 ? (
          <EmptyPeriod onChooseDates={onChooseDates} />
        ) : (
          <>
            <TrendCard trend={trend} measure="netSales" scope={scope} period={period} />
            <UncostedSalesNotice amount={trend.totals.uncostedSales} />
            <BreakdownSection
              name="salesByProduct"
              scope={scope}
              title={t('sections.topProducts')}
            />
            <BreakdownSection
              name="salesByCustomer"
              scope={scope}
              title={t('sections.topCustomers')}
            />
            <BreakdownSection name="salesByDay" scope={scope} rowCount={7} />
          </>
        )
      }
    </QueryState>
  );
}

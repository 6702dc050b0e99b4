import { EmptyState, HeadlineCard, QueryState } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { getReceivablesAgeing } from '../../../services/reports/ageingReport';
import { AgeingBar } from '../../contacts/statement/AgeingBar';
import { BreakdownSection } from '../components/BreakdownSection';
import { useReportContext } from '../useReportContext';
import type { ReportTabProps } from './tabProps';

export function AgeingTab({ scope }: ReportTabProps) {
  const { t, formatMoney } = useReportContext(scope);
  const query = useLedgerQuery(['receivablesAgeing', scope], getReceivablesAgeing);
  return (
    <QueryState query={query}>
      {({ total, buckets }) =>
        total === 0 ? (
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('empty.debtsTitle')}
            message={t('empty.debtsMessage')}
          />
        ) : (
          <>
            <HeadlineCard label={t('figures.receivable')} value={formatMoney(total)}>
              <AgeingBar ageing={buckets} />
            </HeadlineCard>
            <BreakdownSection
              name="ageingByCustomer"
              scope={scope}
              title={t('sections.largestDebts')}
              rowCount={10}
            />
          </>
        )
      }
    </QueryState>
  );
}

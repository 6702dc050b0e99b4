import { HeadlineCard, QueryState } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { getCashFlow } from '../../../services/reports/cashReport';
import { BreakdownSection } from '../components/BreakdownSection';
import { EmptyPeriod } from '../components/EmptyPeriod';
import { useReportContext } from '../useReportContext';
import type { ReportTabProps } from './tabProps';

export function CashTab({ scope, onChooseDates }: ReportTabProps) {
  const { t, formatMoney, formatSignedMoney } = useReportContext(scope);
  const query = useLedgerQuery(['cashFlow', scope], ledger => getCashFlow(ledger, scope));
  return (
    <QueryState query={query}>
      {({ moneyIn, moneyOut, netChange }) =>
        moneyIn === 0 && moneyOut === 0 ? (
          <EmptyPeriod onChooseDates={onChooseDates} />
        ) : (
          <>
            <HeadlineCard
              label={t('figures.netChange')}
              value={formatSignedMoney(netChange)}
              isNegative={netChange < 0}
              caption={t('notices.transfers')}
              statistics={[
                { label: t('figures.moneyIn'), value: formatMoney(moneyIn) },
                { label: t('figures.moneyOut'), value: formatMoney(moneyOut) },
              ]}
            />
            <BreakdownSection name="cashByAccount" scope={scope} rowCount={10} />
          </>
        )
      }
    </QueryState>
  );
}

import { HeadlineCard, QueryState } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { getTaxSummary } from '../../../services/reports/taxReport';
import { BreakdownSection } from '../components/BreakdownSection';
import { useReportContext } from '../useReportContext';
import type { ReportTabProps } from './tabProps';

export function TaxTab({ scope }: ReportTabProps) {
  const { t, formatMoney } = useReportContext(scope);
  const query = useLedgerQuery(['taxSummary', scope], ledger => getTaxSummary(ledger, scope));
  return (
    <QueryState query={query}>
      {({ salesTax, purchasesTax, difference }) => (
        <>
          <HeadlineCard
            label={t(difference < 0 ? 'figures.taxToReclaim' : 'figures.taxToPay')}
            value={formatMoney(Math.abs(difference))}
            statistics={[
              { label: t('figures.salesTax'), value: formatMoney(salesTax) },
              { label: t('figures.purchasesTax'), value: formatMoney(purchasesTax) },
            ]}
          />
          <BreakdownSection name="taxByRate" scope={scope} rowCount={10} />
        </>
      )}
    </QueryState>
  );
}

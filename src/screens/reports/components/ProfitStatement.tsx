import { Fragment } from 'react';
import { Card, Divider, QueryState, SectionTitle, SummaryRow } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { listProfitLines } from '../../../services/reports/listProfitLines';
import type { ReportScope } from '../../../services/reports/reportScope';
import { useReportContext } from '../useReportContext';

export function ProfitStatement({ scope }: { scope: ReportScope }) {
  const { t, formatMoney, openFigure } = useReportContext(scope);
  const query = useLedgerQuery(['profitLines', scope], ledger => listProfitLines(ledger, scope));
  return (
    <>
      <SectionTitle title={t('sections.profitAndLoss')} />
      <QueryState query={query}>
        {lines => (
          <Card gap="lg">
            {lines.map(({ type, amount }) => {
              const label = t(`figures.${type}`);
              const isTotal = type === 'grossProfit' || type === 'netProfit';
              return (
                <Fragment key={type}>
                  {isTotal && <Divider />}
                  <SummaryRow
                    label={label}
                    value={formatMoney(amount)}
                    valueColor={isTotal && amount < 0 ? 'danger' : 'text'}
                    isTotal={isTotal}
                    onPress={type === 'netProfit' ? undefined : () => openFigure({ type }, label)}
                  />
                </Fragment>
              );
            })}
          </Card>
        )}
      </QueryState>
    </>
  );
}

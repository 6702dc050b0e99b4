import { ListSkeleton, QueryState, RowGroup, SectionTitle } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import type { ReportScope } from '../../../services/reports/reportScope';
import { getBreakdown, type BreakdownName } from '../breakdowns';
import { useReportContext } from '../useReportContext';
import { BreakdownRow } from './BreakdownRow';

interface BreakdownSectionProps {
  name: BreakdownName;
  scope: ReportScope;
  /** Defaults to the breakdown's own title. */
  title?: string;
  rowCount?: number;
}

/** The first rows of a breakdown, with a link to the rest. Without rows it draws nothing. */
export function BreakdownSection({ name, scope, title, rowCount = 3 }: BreakdownSectionProps) {
  const context = useReportContext(scope);
  const { t, navigation } = context;
  const breakdown = getBreakdown(name);
  const query = useLedgerQuery(['reportSection', name, scope, rowCount], ledger =>
    breakdown.listRows(ledger, scope, { offset: 0, limit: rowCount + 1 }),
  );
  const seeAllAction = {
    label: t('common:seeAll'),
    onPress: () => navigation.push('ReportBreakdown', { name, scope }),
  };

  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {rows => {
        const descriptions = rows
          .slice(0, rowCount)
          .map(row => breakdown.describeRow(row, context));
        if (descriptions.length === 0) return null;
        return (
          <>
            <SectionTitle
              title={title ?? t(`breakdowns.${name}`)}
              action={rows.length > rowCount ? seeAllAction : undefined}
            />
            <RowGroup>
              {descriptions.map(description => (
                <BreakdownRow
                  key={description.key}
                  description={description}
                  topWeight={descriptions[0]?.weight}
                />
              ))}
            </RowGroup>
          </>
        );
      }}
    </QueryState>
  );
}

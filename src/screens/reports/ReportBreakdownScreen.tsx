import { CardList, Screen } from '../../components';
import { useLedgerList } from '../../hooks/useLedgerList';
import { useShareCsv } from '../../hooks/useShareCsv';
import type { RootScreenProps } from '../../navigation/types';
import { getBreakdown } from './breakdowns';
import { BreakdownRow } from './components/BreakdownRow';
import { createReportExport } from './reportExports';
import { useReportContext } from './useReportContext';
import { useScopeLabel } from './useScopeLabel';

// Each page sums the whole range again, so pages are large.
const PAGE_SIZE = 200;

export function ReportBreakdownScreen({ navigation, route }: RootScreenProps<'ReportBreakdown'>) {
  const { name, scope } = route.params;
  const context = useReportContext(scope);
  const { t, todayRange } = context;
  const shareCsv = useShareCsv();
  const breakdown = getBreakdown(name);
  const list = useLedgerList(
    ['reportBreakdown', name, scope],
    (ledger, offset, limit) => breakdown.listRows(ledger, scope, { offset, limit }),
    PAGE_SIZE,
  );

  return (
    <Screen
      title={t(`breakdowns.${name}`)}
      subtitle={useScopeLabel(breakdown.isCurrentState ? { ...scope, range: todayRange } : scope)}
      layout="fill"
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'download-outline',
          label: t('exportCsv'),
          onPress: () => shareCsv.mutate(createReportExport(name, context)),
        },
      ]}
    >
      <CardList
        {...list}
        getKey={(_row, index) => String(index)}
        renderItem={row => <BreakdownRow description={breakdown.describeRow(row, context)} />}
        empty={{
          icon: 'bar-chart-outline',
          title: t('empty.title'),
          message: t('empty.listMessage'),
        }}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Column,
  IconTile,
  Notice,
  QueryState,
  Screen,
  SummaryRow,
} from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import { getCashCountReport, type CashCountReport } from '../../services/cashCount/getCashSummary';
import { CashCountActions } from './cashCount/CashCountActions';
import { CashSummaryCard } from './cashCount/CashSummaryCard';
import { useCashLabels } from './cashCount/useCashLabels';

function CashCountResult({ report }: { report: CashCountReport }) {
  const { t } = useTranslation(['checkout', 'ledger']);
  const { formatMoney, formatSignedMoney, formatDateTime } = useFormatters();
  const { document, difference } = report;
  const { describeDifference, listDepositRows } = useCashLabels();
  const { label, tone } = describeDifference(difference);
  return (
    <>
      <Column align="center" gap="xs">
        <IconTile
          icon={difference === 0 ? 'checkmark' : 'calculator-outline'}
          tone={tone}
          size={56}
        />
        <AppText variant="title" role="heading" align="center">
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {[report.accountName, formatDateTime(document.createdAt), document.createdByName].join(
            ' · ',
          )}
        </AppText>
      </Column>
      {report.isVoid && <Notice tone="danger" message={t('ledger:errors.documentVoid')} />}
      <CashSummaryCard summary={report}>
        <SummaryRow label={t('cashCount.counted')} value={formatMoney(report.counted)} />
        <SummaryRow
          label={t('cashCount.difference')}
          value={formatSignedMoney(difference)}
          valueColor={tone}
        />
      </CashSummaryCard>
      {report.deposit && (
        <Card>
          {listDepositRows(report).map(row => (
            <SummaryRow key={row.label} {...row} />
          ))}
        </Card>
      )}
      {document.note !== '' && (
        <Notice tone="neutral" icon="document-text-outline" message={document.note} />
      )}
    </>
  );
}

export function CashCountSummaryScreen({ navigation, route }: RootScreenProps<'CashCountSummary'>) {
  const { documentId } = route.params;
  const { t } = useTranslation('checkout');
  const query = useLedgerQuery(['cashCountReport', documentId], ledger =>
    getCashCountReport(ledger, documentId),
  );
  return (
    <Screen
      title={t('cashCount.title')}
      subtitle={query.data?.document.number}
      onClose={navigation.goBack}
      footer={query.data && <CashCountActions report={query.data} />}
    >
      <QueryState query={query}>
        {report => (
          <>
            <CashCountResult report={report} />
            <Button
              variant="text"
              label={t('cashCount.openDocument')}
              onPress={() => navigation.navigate('DocumentDetail', { documentId })}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

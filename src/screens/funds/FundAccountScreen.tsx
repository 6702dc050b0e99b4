import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  DateRangeChip,
  Divider,
  HeadlineCard,
  PendingScreen,
  Row,
  Screen,
  SectionTitle,
  SummaryRow,
} from '../../components';
import { useFormatters } from '../../context/FormatContext';
import type { DateRange } from '../../domain/businessDate';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/types';
import { getFundLedger, type FundLedger } from '../../services/funds/fundLedger';
import { FundActions } from './components/FundActions';
import { FundEntryList } from './components/FundEntryList';
import { FundsGate } from './components/FundsGate';

function RangeSummary({ range, flow, broughtForward, closingBalance }: FundLedger) {
  const { t } = useTranslation('funds');
  const { formatMoney, formatSignedMoney, formatDate } = useFormatters();
  if (!range || !flow) return null;
  return (
    <>
      <Divider />
      <SummaryRow label={t('ledger.broughtForward')} value={formatMoney(broughtForward)} />
      <SummaryRow
        label={t('ledger.moneyIn')}
        value={formatSignedMoney(flow.moneyIn)}
        valueColor="success"
      />
      <SummaryRow label={t('ledger.moneyOut')} value={formatMoney(-flow.moneyOut)} />
      <SummaryRow
        label={t('ledger.balanceOn', { date: formatDate(range.to) })}
        value={formatMoney(closingBalance)}
      />
    </>
  );
}

function AccountLedger({ fundAccountId }: { fundAccountId: string }) {
  const { t } = useTranslation(['funds', 'common']);
  const { formatMoney } = useFormatters();
  const navigation = useRootNavigation();
  const today = useToday();
  const [range, setRange] = useState<DateRange | null>(null);
  const query = useLedgerQuery(
    ['fundLedger', fundAccountId, range],
    ledger => getFundLedger(ledger, fundAccountId, range),
    { shouldKeepPreviousData: true },
  );
  if (!query.data)
    return <PendingScreen title={t('account')} query={query} onBack={navigation.goBack} />;

  const { account, balance } = query.data;
  return (
    <Screen
      layout="fill"
      title={account.name}
      subtitle={account.isArchived ? t('common:archived') : t('title')}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'create-outline',
          label: t('form.editTitle'),
          onPress: () => navigation.navigate('FundAccountForm', { fundAccountId }),
        },
      ]}
      footer={!account.isArchived && <FundActions fundAccountId={fundAccountId} />}
    >
      <FundEntryList
        fundLedger={query.data}
        header={
          <>
            <HeadlineCard
              label={t('ledger.balance')}
              value={formatMoney(balance)}
              isNegative={balance < 0}
            >
              <RangeSummary {...query.data} />
            </HeadlineCard>
            <Row>
              <Column isFlexible>
                <SectionTitle title={t('ledger.activity')} />
              </Column>
              <DateRangeChip value={range} today={today} onChange={setRange} />
            </Row>
          </>
        }
      />
    </Screen>
  );
}

export function FundAccountScreen({ route }: RootScreenProps<'FundAccount'>) {
  const { t } = useTranslation('funds');
  return (
    <FundsGate title={t('title')}>
      <AccountLedger fundAccountId={route.params.fundAccountId} />
    </FundsGate>
  );
}

import { useTranslation } from 'react-i18next';
import {
  HeadlineCard,
  ListRow,
  QueryState,
  Row,
  RowGroup,
  Screen,
  SectionTitle,
  StatCard,
} from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getFundsOverview, type FundsOverview } from '../../services/funds/getFundsOverview';
import type { FundAccountSummary } from '../../services/funds/listFundAccounts';
import { FundAccountTile } from './components/FundAccountTile';
import { FundActions } from './components/FundActions';
import { FundsGate } from './components/FundsGate';
import { NegativeCashNotice } from './components/NegativeCashNotice';
import { RecentFundDocuments } from './components/RecentFundDocuments';

function AccountRow({ account }: { account: FundAccountSummary }) {
  const { t } = useTranslation(['funds', 'common']);
  const { formatMoney } = useFormatters();
  const navigation = useRootNavigation();
  const balance = account.balance ?? 0;
  const caption = account.isArchived ? t('common:archived') : t(`kinds.${account.kind}`);
  return (
    <ListRow
      leading={<FundAccountTile account={account} />}
      title={account.name}
      subtitle={caption === account.name ? undefined : caption}
      value={formatMoney(balance)}
      valueColor={balance < 0 ? 'danger' : 'text'}
      onPress={() => navigation.navigate('FundAccount', { fundAccountId: account.id })}
    />
  );
}

function Overview({ accounts, totalBalance, month, monthExpenses, monthIncome }: FundsOverview) {
  const { t } = useTranslation(['funds', 'common']);
  const { formatMoney } = useFormatters();
  const navigation = useRootNavigation();
  const monthTotals = [
    { type: 'expense', amount: monthExpenses },
    { type: 'income', amount: monthIncome },
  ] as const;

  return (
    <>
      <HeadlineCard
        label={t('overview.total')}
        value={formatMoney(totalBalance)}
        isNegative={totalBalance < 0}
      />
      <NegativeCashNotice accounts={accounts} />
      <Row align="stretch">
        {monthTotals.map(({ type, amount }) => (
          <StatCard
            key={type}
            label={t(`overview.${type}`)}
            value={formatMoney(amount)}
            caption={t('common:dateRange.thisMonth')}
            onPress={() =>
              navigation.navigate('DocumentList', {
                title: t(`overview.${type}`),
                filter: { types: [type], dateRange: month },
              })
            }
          />
        ))}
      </Row>
      <SectionTitle
        title={t('overview.accounts')}
        action={{ label: t('addAccount'), onPress: () => navigation.navigate('FundAccountForm') }}
      />
      <RowGroup>
        {accounts.map(account => (
          <AccountRow key={account.id} account={account} />
        ))}
      </RowGroup>
      <RecentFundDocuments />
    </>
  );
}

function PermittedFunds() {
  const { t } = useTranslation(['funds', 'common']);
  const navigation = useRootNavigation();
  const query = useLedgerQuery(['fundsOverview'], getFundsOverview);
  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'calculator-outline',
          label: t('common:documentTypes.cashCount'),
          onPress: () => navigation.navigate('CashCount'),
        },
      ]}
      footer={<FundActions />}
    >
      <QueryState query={query}>{overview => <Overview {...overview} />}</QueryState>
    </Screen>
  );
}

export function FundsScreen() {
  const { t } = useTranslation('funds');
  return (
    <FundsGate title={t('title')}>
      <PermittedFunds />
    </FundsGate>
  );
}

import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { FundAccountSummary } from '../../../services/funds/listFundAccounts';

/** Cash cannot be negative in reality; the usual cause is a missing opening balance. */
export function NegativeCashNotice({ accounts }: { accounts: readonly FundAccountSummary[] }) {
  const { t } = useTranslation('funds');
  const navigation = useRootNavigation();
  const account = accounts.find(({ kind, balance }) => kind === 'cash' && (balance ?? 0) < 0);
  if (!account) return null;
  return (
    <Notice
      tone="warning"
      message={t('overview.negativeCash', { name: account.name })}
      action={{
        label: t('overview.setOpeningBalance'),
        onPress: () => navigation.navigate('FundAccountForm', { fundAccountId: account.id }),
      }}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListRow, Notice, RowGroup } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { usePermission } from '../../../hooks/usePermission';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { FundAccountTile } from '../../funds/components/FundAccountTile';
import { CartMemberCard } from '../cart/CartMemberCard';
import type { Payment } from './usePayment';

interface TenderSourceProps {
  payment: Payment;
  onFindMember: () => void;
}

function StoredValueSource({ payment, onFindMember }: TenderSourceProps) {
  const { t } = useTranslation(['checkout', 'ledger']);
  const { formatMoney } = useFormatters();
  const { isBalanceRefused, usableStoredValue, takeStoredValue } = payment;
  const amount = formatMoney(usableStoredValue);
  return (
    <>
      <CartMemberCard onFindMember={onFindMember} />
      {isBalanceRefused && (
        <Notice
          tone="danger"
          title={t('ledger:errors.insufficientBalance')}
          message={t('payment.cardCovers', { amount })}
        />
      )}
      {isBalanceRefused && usableStoredValue > 0 && (
        <Button
          variant="secondary"
          label={t('payment.useStoredValue', { amount })}
          onPress={takeStoredValue}
        />
      )}
    </>
  );
}

function OtherAccountSource({ payment: { entry } }: Pick<TenderSourceProps, 'payment'>) {
  const { t } = useTranslation(['checkout', 'funds']);
  const navigation = useRootNavigation();
  const canAddAccount = usePermission('funds');
  if (entry.accounts.length === 0) {
    return (
      <EmptyState
        icon="business-outline"
        title={t('payment.noAccountTitle')}
        message={canAddAccount ? t('payment.noAccountMessage') : t('payment.noAccountStaffMessage')}
        action={
          canAddAccount
            ? {
                variant: 'secondary',
                label: t('funds:addAccount'),
                onPress: () => navigation.navigate('FundAccountForm'),
              }
            : undefined
        }
      />
    );
  }
  return (
    <RowGroup>
      {entry.accounts.map(account => (
        <ListRow
          key={account.id}
          leading={<FundAccountTile account={account} />}
          title={account.name}
          isSelected={account.id === entry.tender?.fundAccountId}
          onPress={() => entry.selectAccount(account.id)}
        />
      ))}
    </RowGroup>
  );
}

/** The card or account that the selected method uses. The drawer is chosen in the header. */
export function TenderSource({ payment, onFindMember }: TenderSourceProps) {
  const { method } = payment.entry;
  if (method === 'storedValue')
    return <StoredValueSource payment={payment} onFindMember={onFindMember} />;
  return method === 'other' ? <OtherAccountSource payment={payment} /> : null;
}

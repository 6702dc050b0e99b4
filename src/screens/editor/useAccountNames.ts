import { useTranslation } from 'react-i18next';
import { useFundAccounts } from '../funds/useFundAccounts';

/** Returns the function that names a payment's source. A null id is a member's stored value. */
export function useAccountNames(): (fundAccountId: string | null) => string {
  const { t } = useTranslation('documents');
  const { data: accounts = [] } = useFundAccounts({ isArchivedIncluded: true });
  return fundAccountId =>
    fundAccountId === null
      ? t('storedValue')
      : (accounts.find(({ id }) => id === fundAccountId)?.name ?? '');
}

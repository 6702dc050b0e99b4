import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import { useAppSelector } from '../../features/store';
import { useFundAccounts } from '../funds/useFundAccounts';

/** The cash drawer at this device, or the default Cash account once that drawer is archived. */
export function useCashAccountId(): string {
  const selectedId = useAppSelector(state => state.cart.cashAccountId);
  const { data: accounts } = useFundAccounts();
  const isUsable = accounts?.some(({ id, kind }) => id === selectedId && kind === 'cash') ?? true;
  return isUsable ? selectedId : CASH_ACCOUNT_ID;
}

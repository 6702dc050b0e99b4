import type { Option } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { listStores } from '../../../services/shop/shopSettings';

/** The shop's stores as options. Empty while they load. */
export function useStoreOptions(): Option<string>[] {
  const { data: stores = [] } = useLedgerQuery(['stores'], listStores);
  return stores.map(({ id, name }) => ({ value: id, label: name }));
}

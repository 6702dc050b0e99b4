import { SelectField } from '../../../components';
import { useLedger } from '../../../hooks/useLedger';
import { useStoreOptions } from './useStoreOptions';

interface StoreFieldProps {
  label: string;
  value: string;
  onChange: (storeId: string) => void;
}

/** Staff work in their own store, so they are offered no other. */
export function StoreField(props: StoreFieldProps) {
  const { actor } = useLedger();
  const options = useStoreOptions().filter(
    store => actor.role === 'owner' || store.value === actor.storeId,
  );
  return <SelectField {...props} options={options} icon="storefront-outline" />;
}

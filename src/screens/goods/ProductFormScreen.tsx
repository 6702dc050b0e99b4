import { useTranslation } from 'react-i18next';
import { Button, PendingScreen, Screen } from '../../components';
import { useToast } from '../../context/ToastContext';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RootScreenProps } from '../../navigation/types';
import { getProductFormData } from '../../services/products/getProductFormData';
import { ProductFields } from './form/ProductFields';
import { ShopOptionsLink } from './form/ShopOptionsLink';
import { useProductForm, type ProductFormOptions } from './form/useProductForm';

function LoadedProductForm({
  title,
  ...options
}: Omit<ProductFormOptions, 'onSaved'> & { title: string }) {
  const { t } = useTranslation('goods');
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const { control, data, productId, isDirty, isSaving, submit } = useProductForm({
    ...options,
    onSaved: ({ name }) => {
      showToast({ message: t('form.saved', { name }) });
      allowLeave();
      navigation.goBack();
    },
  });
  const allowLeave = useUnsavedChangesGuard(isDirty);
  return (
    <Screen
      title={title}
      subtitle={data.original?.product.name}
      onClose={navigation.goBack}
      footer={<Button label={t('form.save')} isLoading={isSaving} onPress={submit} />}
    >
      <ProductFields control={control} data={data} productId={productId} />
      <ShopOptionsLink />
    </Screen>
  );
}

export function ProductFormScreen({ route, navigation }: RootScreenProps<'ProductForm'>) {
  const { t } = useTranslation('goods');
  const { productId, barcode = null } = route.params ?? {};
  const query = useLedgerQuery(
    ['productForm', productId],
    ledger => getProductFormData(ledger, productId),
    { shouldKeepPreviousData: true },
  );
  const title = productId ? t('form.editTitle') : t('form.newTitle');
  if (query.data)
    return <LoadedProductForm title={title} data={query.data} prefill={{ barcode }} />;
  return <PendingScreen title={title} query={query} onClose={navigation.goBack} />;
}

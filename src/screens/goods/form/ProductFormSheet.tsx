import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, ErrorState, Notice, Sheet } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { getProductFormData } from '../../../services/products/getProductFormData';
import { ProductFields } from './ProductFields';
import { useProductForm, type ProductFormOptions } from './useProductForm';

interface ProductFormSheetProps extends Omit<ProductFormOptions, 'data'> {
  /** Shown above the fields, such as the outcome of a barcode lookup. */
  notice?: string;
  onClose: () => void;
}

function LoadedProductFormSheet({
  notice,
  onClose,
  ...options
}: ProductFormSheetProps & ProductFormOptions) {
  const { t } = useTranslation(['goods', 'common']);
  const { control, data, productId, isDirty, isSaving, submit } = useProductForm(options);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  return (
    <Sheet
      title={t('form.newTitle')}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
      footer={<Button label={t('form.save')} isLoading={isSaving} onPress={submit} />}
    >
      {notice !== undefined && <Notice message={notice} />}
      <ProductFields control={control} data={data} productId={productId} />
      <ConfirmSheet
        isVisible={isConfirmingClose}
        isDestructive
        title={t('common:unsavedChanges.title')}
        message={t('common:unsavedChanges.message')}
        confirmLabel={t('common:discard')}
        cancelLabel={t('common:unsavedChanges.keepEditing')}
        onConfirm={onClose}
        onClose={() => setIsConfirmingClose(false)}
      />
    </Sheet>
  );
}

/** Creates a product without leaving the current screen. Mount only while open. */
export function ProductFormSheet(props: ProductFormSheetProps) {
  const { t } = useTranslation('goods');
  const { data, error, refetch } = useLedgerQuery(['productForm'], ledger =>
    getProductFormData(ledger),
  );
  if (data) return <LoadedProductFormSheet {...props} data={data} />;
  return (
    <Sheet isVisible={error !== null} title={t('form.newTitle')} onClose={props.onClose}>
      <ErrorState error={error} onRetry={() => void refetch()} />
    </Sheet>
  );
}

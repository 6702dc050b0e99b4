import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { usePlatform } from '../../../context/PlatformContext';
import { DomainError } from '../../../domain/errors';
import type { Product } from '../../../domain/masterRecords';
import { buildProduct } from '../../../domain/recordDefaults';
import { useLedger } from '../../../hooks/useLedger';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useSession } from '../../../hooks/useSession';
import { useShowError } from '../../../hooks/useShowError';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { Ledger } from '../../../services/ledger';
import type { ProductFormData } from '../../../services/products/getProductFormData';
import type { ProductDraft } from '../../../services/products/productDraft';
import type { SellableProduct } from '../../../services/products/productQueries';
import { saveProduct } from '../../../services/products/saveProduct';
import { createProductFormSchema, type ProductFormOutput } from './productFormSchema';
import { toFormValues, toProductDraft, type ProductFormControl } from './productFormValues';

export interface ProductFormOptions {
  data: ProductFormData;
  /** Starting values of a new product. */
  prefill?: Partial<Product>;
  onSaved: (product: SellableProduct) => void;
}

export interface ProductForm {
  control: ProductFormControl;
  /** As it was when the form opened. */
  data: ProductFormData;
  productId: string;
  isDirty: boolean;
  isSaving: boolean;
  submit: () => void;
}

function getBarcodeFieldName(values: ProductFormOutput, barcode: string) {
  const packIndex = values.packs.map(pack => pack.barcode).lastIndexOf(barcode);
  return packIndex < 0 ? 'barcode' : (`packs.${packIndex}.barcode` as const);
}

export function useProductForm({ prefill, onSaved, ...options }: ProductFormOptions): ProductForm {
  const { files } = usePlatform();
  const { shop } = useSession();
  const { actor } = useLedger();
  const showError = useShowError();
  const formatters = useFormatters();
  // Edits are measured against these first values, so later refetches must not replace them.
  const [data] = useState(options.data);
  const [initialDraft] = useState<ProductDraft>(
    () =>
      data.original ?? {
        product: buildProduct({ name: '', openingStoreId: actor.storeId, ...prefill }),
        packs: [],
        levelPrices: {},
      },
  );
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createProductFormSchema(useFieldSchemas())),
    defaultValues: toFormValues(
      initialDraft,
      data.priceLevels.map(level => level.id),
      formatters,
    ),
  });

  async function saveValues(ledger: Ledger, values: ProductFormOutput) {
    if (values.image?.pickedPath)
      await files.copy(values.image.pickedPath, files.getImagePath(shop.id, values.image.fileName));
    return saveProduct(ledger, {
      draft: toProductDraft(values, initialDraft),
      original: data.original,
    });
  }

  function handleSaveError(error: Error, values: ProductFormOutput) {
    const barcode = error instanceof DomainError ? error.values.barcode : undefined;
    if (typeof barcode !== 'string') return showError(error);
    const message = getErrorMessage(error, formatters);
    setError(
      getBarcodeFieldName(values, barcode),
      { type: 'translated', message },
      { shouldFocus: true },
    );
  }

  const mutation = useLedgerMutation(saveValues, {
    onSuccess: product => onSaved(product),
    onError: handleSaveError,
  });
  const submit = handleSubmit(values => mutation.mutate(values));

  return {
    control,
    data,
    productId: initialDraft.product.id,
    isDirty: formState.isDirty,
    // Stays true after success, so that a second tap cannot land while the form closes.
    isSaving: formState.isSubmitting || mutation.isPending || mutation.isSuccess,
    submit: () => void submit(),
  };
}

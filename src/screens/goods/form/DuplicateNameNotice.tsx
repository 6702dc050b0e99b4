import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { normalizeText } from '../../../domain/text';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { findProductsByName } from '../../../services/documents/resolveLineProducts';
import type { ProductForm } from './useProductForm';

/** Names need not be unique, so this warns without blocking the save. */
export function DuplicateNameNotice({
  control,
  productId,
}: Pick<ProductForm, 'control' | 'productId'>) {
  const { t } = useTranslation('goods');
  const name = useWatch({ control, name: 'name' });
  const { data: productsByName } = useLedgerQuery(['productsByName', name], ledger =>
    findProductsByName(ledger, [name]),
  );
  const matches = productsByName?.get(normalizeText(name)) ?? [];
  if (matches.every(({ id }) => id === productId)) return null;
  return <Notice tone="warning" message={t('form.duplicateName')} />;
}

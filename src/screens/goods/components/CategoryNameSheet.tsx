import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSheet } from '../../../components';
import { textSchemas } from '../../../domain/fieldSchemas';
import { createId } from '../../../domain/ids';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { saveCategory, type CategorySummary } from '../../../services/products/categories';

interface CategoryNameSheetProps {
  /** Omit it to create a category. */
  category?: CategorySummary;
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function CategoryNameSheet({
  category,
  onSaved,
  onClose,
  children,
}: CategoryNameSheetProps) {
  const { t } = useTranslation(['goods', 'common']);
  const [id] = useState(() => category?.id ?? createId());
  const [saveError, setSaveError] = useState<Error>();
  const save = useLedgerMutation(saveCategory, {
    onSuccess: () => {
      onSaved?.(id);
      onClose();
    },
    onError: error => setSaveError(error),
  });
  return (
    <TextSheet
      title={category ? t('categories.edit') : t('categories.add')}
      label={t('categories.name')}
      initialText={category?.name ?? ''}
      schema={textSchemas.name}
      submitLabel={t('common:save')}
      submitError={saveError}
      isLoading={save.isPending}
      onSubmit={name => save.mutate({ id, name })}
      onClose={onClose}
    >
      {children}
    </TextSheet>
  );
}

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet, PickerField } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { listCategories } from '../../../services/products/categories';
import { CategoryNameSheet } from '../components/CategoryNameSheet';
import type { ProductFormControl } from './productFormValues';

const NO_CATEGORY = '';

export function CategoryField({ control }: { control: ProductFormControl }) {
  const { t } = useTranslation('goods');
  const { value, onChange } = useController({ control, name: 'categoryId' }).field;
  const { data: categories = [] } = useLedgerQuery(['categories'], listCategories);
  const [openSheet, setOpenSheet] = useState<'options' | 'newCategory' | null>(null);
  const selected = categories.find(category => category.id === value);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <PickerField
        label={t('form.category')}
        text={selected?.name}
        placeholder={t('noCategory')}
        onPress={() => setOpenSheet('options')}
      />
      <OptionSheet
        isVisible={openSheet === 'options'}
        title={t('form.category')}
        options={[
          { value: NO_CATEGORY, label: t('noCategory') },
          ...categories.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={selected?.id ?? NO_CATEGORY}
        onChange={categoryId => onChange(categoryId === NO_CATEGORY ? null : categoryId)}
        onClose={closeSheet}
        footer={
          <Button
            label={t('categories.add')}
            icon="add"
            variant="secondary"
            onPress={() => setOpenSheet('newCategory')}
          />
        }
      />
      {openSheet === 'newCategory' && <CategoryNameSheet onSaved={onChange} onClose={closeSheet} />}
    </>
  );
}

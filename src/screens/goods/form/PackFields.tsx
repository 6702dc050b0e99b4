import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  FormBarcodeField,
  FormNumberField,
  FormTextField,
  SectionTitle,
} from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { createId } from '../../../domain/ids';
import { usePermission } from '../../../hooks/usePermission';
import type { ProductFormControl } from './productFormValues';

const BLANK_PACK = {
  name: '',
  factor: '',
  barcode: '',
  retailPrice: '',
  wholesalePrice: '',
  purchasePrice: '',
};

function PackPriceFields({ control, index }: { control: ProductFormControl; index: number }) {
  const { t } = useTranslation('goods');
  const isCostVisible = usePermission('reports');
  return (
    <>
      <FormNumberField
        control={control}
        name={`packs.${index}.retailPrice`}
        label={t('packs.retailPrice')}
      />
      <FormNumberField
        control={control}
        name={`packs.${index}.wholesalePrice`}
        label={t('packs.wholesalePrice')}
      />
      {isCostVisible && (
        <FormNumberField
          control={control}
          name={`packs.${index}.purchasePrice`}
          label={t('packs.purchasePrice')}
          hint={t('packs.priceHint')}
        />
      )}
    </>
  );
}

export function PackFields({ control }: { control: ProductFormControl }) {
  const { t } = useTranslation(['goods', 'common']);
  const { formatUnit } = useFormatters();
  const { fields: packs, append, remove } = useFieldArray({ control, name: 'packs' });
  const unit = useWatch({ control, name: 'unit' });
  const canEditPrices = usePermission('settings');
  return (
    <>
      <SectionTitle title={t('packs.title')} />
      {packs.length === 0 && (
        <AppText variant="caption" color="textMuted">
          {t('packs.hint')}
        </AppText>
      )}
      {packs.map((pack, index) => (
        <Card key={pack.id} gap="lg">
          <FormTextField
            control={control}
            name={`packs.${index}.name`}
            label={t('packs.name')}
            placeholder={formatUnit('carton')}
            autoCapitalize="none"
          />
          <FormNumberField
            control={control}
            name={`packs.${index}.factor`}
            label={t('packs.factor')}
            suffix={formatUnit(unit, 0)}
          />
          <FormBarcodeField
            control={control}
            name={`packs.${index}.barcode`}
            label={t('packs.barcode')}
            placeholder={t('common:optional')}
          />
          {canEditPrices && <PackPriceFields control={control} index={index} />}
          <Button
            label={t('packs.remove')}
            variant="dangerSecondary"
            size="small"
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      <Button
        label={t('packs.add')}
        icon="add"
        variant="secondary"
        onPress={() => append({ ...BLANK_PACK, packId: createId() })}
      />
    </>
  );
}

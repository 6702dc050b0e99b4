import { useTranslation } from 'react-i18next';
import { Card, FormTextField, FormUnitField } from '../../../components';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { BarcodeField } from './BarcodeField';
import { CategoryField } from './CategoryField';
import { PackFields } from './PackFields';
import { PictureField } from './PictureField';
import { PriceFields } from './PriceFields';
import { StockFields } from './StockFields';
import type { ProductForm } from './useProductForm';

export function ProductFields({ control, data }: Pick<ProductForm, 'control' | 'data'>) {
  const { t } = useTranslation(['goods', 'common']);
  const { isPacksEnabled } = useShopSettings();
  return (
    <>
      <Card gap="lg">
        <PictureField control={control} />
        <FormTextField control={control} name="name" label={t('common:fields.name')} />
        <BarcodeField control={control} name="barcode" label={t('common:fields.barcode')} />
        <FormUnitField control={control} name="unit" label={t('common:fields.unit')} />
        <CategoryField control={control} />
        <FormTextField
          control={control}
          name="sku"
          label={t('form.sku')}
          placeholder={t('common:optional')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <PriceFields control={control} data={data} />
      <StockFields control={control} data={data} />
      {isPacksEnabled && <PackFields control={control} />}
    </>
  );
}

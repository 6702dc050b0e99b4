import { useTranslation } from 'react-i18next';
import {
  Card,
  FormBarcodeField,
  FormTextField,
  FormUnitField,
  Row,
  SectionTitle,
} from '../../../components';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { CategoryField } from './CategoryField';
import { DuplicateNameNotice } from './DuplicateNameNotice';
import { PackFields } from './PackFields';
import { PictureField } from './PictureField';
import { PriceFields } from './PriceFields';
import { StockFields } from './StockFields';
import type { ProductForm } from './useProductForm';

export function ProductFields({
  control,
  data,
  productId,
}: Pick<ProductForm, 'control' | 'data' | 'productId'>) {
  const { t } = useTranslation(['goods', 'common']);
  const { isPacksEnabled } = useShopSettings();
  return (
    <>
      <Card gap="lg">
        <Row align="flex-start">
          <PictureField control={control} />
          <FormTextField isFlexible control={control} name="name" label={t('common:fields.name')} />
        </Row>
        <DuplicateNameNotice control={control} productId={productId} />
        <FormBarcodeField
          control={control}
          name="barcode"
          label={t('common:fields.barcode')}
          placeholder={t('common:optional')}
        />
        <FormUnitField control={control} name="unit" label={t('common:fields.unit')} />
      </Card>
      <PriceFields control={control} data={data} />
      <StockFields control={control} data={data} />
      <SectionTitle title={t('detail.details')} />
      <Card gap="lg">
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
      {isPacksEnabled && <PackFields control={control} />}
    </>
  );
}

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormNumberField,
  Notice,
  Row,
  SectionTitle,
  useFieldSchemas,
} from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { usePermission } from '../../../hooks/usePermission';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { MarginNotice } from '../components/MarginNotice';
import type { ProductFormControl } from './productFormValues';
import type { ProductForm } from './useProductForm';

function LiveMargin({ control }: { control: ProductFormControl }) {
  const { optionalMoney, optionalRate } = useFieldSchemas();
  const [retailPrice, purchasePrice, taxRate] = useWatch({
    control,
    name: ['retailPrice', 'purchasePrice', 'taxRate'],
  });
  return (
    <MarginNotice
      retailPrice={optionalMoney.safeParse(retailPrice).data ?? null}
      purchasePrice={optionalMoney.safeParse(purchasePrice).data ?? null}
      taxRate={optionalRate.safeParse(taxRate).data ?? null}
    />
  );
}

export function PriceFields({ control, data }: Pick<ProductForm, 'control' | 'data'>) {
  const { t } = useTranslation('goods');
  const { formatRate } = useFormatters();
  const { isTaxEnabled, defaultTaxRate } = useShopSettings();
  const hasSettingsAccess = usePermission('settings');
  const isNew = data.original === null;
  const isCostVisible = usePermission('reports') || isNew;
  const isDisabled = !hasSettingsAccess && !isNew;
  const priceLevels = hasSettingsAccess ? data.priceLevels : [];
  return (
    <>
      <SectionTitle title={t('form.prices')} />
      <Card gap="lg">
        {isDisabled && <Notice icon="lock-closed-outline" message={t('form.pricesLocked')} />}
        <Row align="flex-start">
          <FormNumberField
            isFlexible
            control={control}
            name="retailPrice"
            label={t('form.retailPrice')}
            isDisabled={isDisabled}
          />
          <FormNumberField
            isFlexible
            control={control}
            name="wholesalePrice"
            label={t('form.wholesalePrice')}
            isDisabled={isDisabled}
          />
        </Row>
        {isCostVisible && (
          <FormNumberField
            control={control}
            name="purchasePrice"
            label={t('form.purchasePrice')}
            isDisabled={isDisabled}
          />
        )}
        {isCostVisible && <LiveMargin control={control} />}
        {priceLevels.map((level, index) => (
          <FormNumberField
            key={level.id}
            control={control}
            name={`levelPrices.${index}.price`}
            label={t('form.levelPrice', { name: level.name })}
            hint={index === priceLevels.length - 1 ? t('form.levelPriceHint') : undefined}
          />
        ))}
        {isTaxEnabled && (
          <FormNumberField
            control={control}
            name="taxRate"
            label={t('form.taxRate')}
            suffix="%"
            hint={t('form.taxRateHint', { rate: formatRate(defaultTaxRate) })}
            isDisabled={isDisabled}
          />
        )}
      </Card>
    </>
  );
}

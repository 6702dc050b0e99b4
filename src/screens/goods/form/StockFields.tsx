import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Column,
  FormNumberField,
  FormSelectField,
  Row,
  SectionTitle,
} from '../../../components';
import { useLedger } from '../../../hooks/useLedger';
import { usePermission } from '../../../hooks/usePermission';
import type { ProductForm } from './useProductForm';

export function StockFields({ control, data }: Pick<ProductForm, 'control' | 'data'>) {
  const { t } = useTranslation(['goods', 'common']);
  const { actor } = useLedger();
  const isCostVisible = usePermission('reports') || data.original === null;
  return (
    <>
      <SectionTitle title={t('form.stock')} />
      <Card gap="lg">
        <Column gap="xs">
          <Row align="flex-start">
            <FormNumberField
              isFlexible
              control={control}
              name="openingQuantity"
              label={t('form.openingQuantity')}
              placeholder="0"
              isDisabled={data.hasDocuments}
            />
            {isCostVisible && (
              <FormNumberField
                isFlexible
                control={control}
                name="openingUnitCost"
                label={t('form.openingUnitCost')}
                placeholder={t('common:optional')}
              />
            )}
          </Row>
          {data.hasDocuments && (
            <AppText variant="caption" color="textMuted">
              {t('form.openingLocked')}
            </AppText>
          )}
        </Column>
        {data.stores.length > 1 && actor.role === 'owner' && !data.hasDocuments && (
          <FormSelectField
            control={control}
            name="openingStoreId"
            label={t('form.openingStore')}
            options={data.stores.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
        <Column gap="xs">
          <Row align="flex-start">
            <FormNumberField
              isFlexible
              control={control}
              name="safeMin"
              label={t('form.safeMin')}
            />
            <FormNumberField
              isFlexible
              control={control}
              name="safeMax"
              label={t('form.safeMax')}
            />
          </Row>
          <AppText variant="caption" color="textMuted">
            {t('form.safeRangeHint')}
          </AppText>
        </Column>
      </Card>
    </>
  );
}

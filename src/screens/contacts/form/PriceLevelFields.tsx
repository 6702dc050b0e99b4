import { useTranslation } from 'react-i18next';
import {
  Card,
  FormSelectField,
  IconTile,
  ListRow,
  RowGroup,
  SectionTitle,
} from '../../../components';
import { usePermission } from '../../../hooks/usePermission';
import type { PriceLevelSummary } from '../../../services/products/priceLevels';
import type { PartyFormControl } from './partyFormSchema';

interface PriceLevelFieldsProps {
  control: PartyFormControl;
  priceLevels: readonly PriceLevelSummary[];
  onOpenQuote: () => void;
}

export function PriceLevelFields({ control, priceLevels, onOpenQuote }: PriceLevelFieldsProps) {
  const { t } = useTranslation('contacts');
  const canEditPrices = usePermission('settings');
  const hasQuote = priceLevels.some(level => level.partyId !== null);
  return (
    <>
      <SectionTitle title={t('form.prices')} />
      <Card>
        <FormSelectField
          control={control}
          name="priceLevelId"
          label={t('form.priceLevel')}
          options={priceLevels.map(level => ({
            value: level.id,
            label: level.partyId === null ? level.name : t('ownQuote'),
          }))}
        />
      </Card>
      {canEditPrices && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="pricetags-outline" />}
            title={t(hasQuote ? 'form.editQuote' : 'form.createQuote')}
            subtitle={t('form.quoteHint')}
            hasChevron
            onPress={onOpenQuote}
          />
        </RowGroup>
      )}
    </>
  );
}

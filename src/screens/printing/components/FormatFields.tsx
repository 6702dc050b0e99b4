import { Card, SelectField } from '../../../components';
import type { PrintFormat } from '../../../domain/masterRecords';
import { labelSizeSelected, threePartSizeSelected } from '../../../features/printersSlice';
import { useAppDispatch, useAppSelector } from '../../../features/store';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { usePermission } from '../../../hooks/usePermission';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { LABEL_SIZES, type LabelSize, type ThreePartSize } from '../../../printing/papers';
import { updateShopSettings } from '../../../services/shop/shopSettings';
import { useWording } from '../hooks/useWording';

const FORMATS: PrintFormat[] = ['receipt58', 'receipt80', 'A4', 'threePart', 'label'];
const THREE_PART_SIZES: ThreePartSize[] = ['full', 'half', 'third'];
const LABEL_SIZE_NAMES: LabelSize[] = ['40x30', '50x30', '60x40'];

export function FormatFields() {
  const { t } = useWording();
  const { printFormat } = useShopSettings();
  const { labelSize, threePartSize, printersByRole } = useAppSelector(state => state.printers);
  const { mutate: saveSettings } = useLedgerMutation(updateShopSettings);
  const canEdit = usePermission('settings');
  const dispatch = useAppDispatch();

  return (
    <Card>
      <SelectField
        label={t('settings.format')}
        hint={canEdit ? t(`formatHints.${printFormat}`) : t('settings.ownerOnly')}
        options={FORMATS.map(value => ({
          value,
          label: t(`formats.${value}`),
          description: t(`formatHints.${value}`),
        }))}
        value={printFormat}
        isDisabled={!canEdit}
        onChange={format => saveSettings({ printFormat: format })}
      />
      {printFormat === 'threePart' && (
        <SelectField
          label={t('settings.threePartSize')}
          options={THREE_PART_SIZES.map(value => ({ value, label: t(`threePartSizes.${value}`) }))}
          value={threePartSize}
          onChange={size => dispatch(threePartSizeSelected(size))}
        />
      )}
      {(printFormat === 'label' || printersByRole.label !== null) && (
        <SelectField
          label={t('settings.labelSize')}
          options={LABEL_SIZE_NAMES.map(value => ({
            value,
            label: t('settings.millimetres', LABEL_SIZES[value]),
          }))}
          value={labelSize}
          onChange={size => dispatch(labelSizeSelected(size))}
        />
      )}
    </Card>
  );
}

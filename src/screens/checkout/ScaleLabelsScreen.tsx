import { useTranslation } from 'react-i18next';
import { IconTile, LockedState, Notice, RowGroup, Screen, SwitchRow } from '../../components';
import {
  buildScaleLayout,
  parseScaleLayout,
  SCALE_LABEL_PATTERNS,
  type ScaleLabelFormat,
} from '../../domain/scaleLabel';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { usePermission } from '../../hooks/usePermission';
import { useShopSettings } from '../../hooks/useShopSettings';
import type { RootScreenProps } from '../../navigation/types';
import { updateShopSettings } from '../../services/shop/shopSettings';
import { ScaleFormatPicker } from './scaleLabels/ScaleFormatPicker';
import { ScaleLabelTest } from './scaleLabels/ScaleLabelTest';

const DEFAULT_FORMAT: ScaleLabelFormat = { pattern: SCALE_LABEL_PATTERNS[0], valueKind: 'weight' };

export function ScaleLabelsScreen({ navigation }: RootScreenProps<'ScaleLabels'>) {
  const { t } = useTranslation('checkout');
  const canEdit = usePermission('settings');
  const { scaleLabelLayout } = useShopSettings();
  const { mutate: saveFormat } = useLedgerMutation((ledger, format: ScaleLabelFormat | null) =>
    updateShopSettings(ledger, { scaleLabelLayout: format && buildScaleLayout(format) }),
  );

  const header = { title: t('scale.title'), onBack: navigation.goBack };
  if (!canEdit) {
    return (
      <Screen {...header}>
        <LockedState />
      </Screen>
    );
  }
  return (
    <Screen {...header}>
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon="scale-outline" />}
          title={t('scale.enable')}
          subtitle={t('scale.enableHint')}
          value={scaleLabelLayout !== null}
          onChange={isEnabled => saveFormat(isEnabled ? DEFAULT_FORMAT : null)}
        />
      </RowGroup>
      <Notice message={t('scale.itemCodeHint')} />
      {scaleLabelLayout !== null && (
        <>
          <ScaleLabelTest layout={scaleLabelLayout} />
          <ScaleFormatPicker format={parseScaleLayout(scaleLabelLayout)} onChange={saveFormat} />
        </>
      )}
    </Screen>
  );
}

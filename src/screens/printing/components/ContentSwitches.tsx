import { useState } from 'react';
import { ListRow, RowGroup, SwitchRow } from '../../../components';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { usePermission } from '../../../hooks/usePermission';
import { useShopSettings } from '../../../hooks/useShopSettings';
import { updateShopSettings } from '../../../services/shop/shopSettings';
import { useWording } from '../hooks/useWording';
import { QrContentSheet } from './QrContentSheet';

export function ContentSwitches() {
  const { t } = useWording();
  const settings = useShopSettings();
  const isDisabled = !usePermission('settings');
  const { mutate: saveSettings } = useLedgerMutation(updateShopSettings);
  const [isEditingQrContent, setIsEditingQrContent] = useState(false);

  function getSwitchProps(name: 'isAddressPrinted' | 'isNotePrinted' | 'isQrCodePrinted') {
    return {
      value: settings[name],
      isDisabled,
      onChange: (value: boolean) => saveSettings({ [name]: value }),
    };
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('common:fields.address')}
          subtitle={settings.address ?? t('settings.noAddress')}
          {...getSwitchProps('isAddressPrinted')}
        />
        <SwitchRow
          title={t('common:fields.note')}
          subtitle={t('settings.noteHint')}
          {...getSwitchProps('isNotePrinted')}
        />
        <SwitchRow title={t('settings.qrCode')} {...getSwitchProps('isQrCodePrinted')} />
        {settings.isQrCodePrinted && (
          <ListRow
            title={t('settings.qrContent')}
            subtitle={settings.qrCodeContent ?? t('settings.qrContentDefault')}
            hasChevron
            isDisabled={isDisabled}
            onPress={() => setIsEditingQrContent(true)}
          />
        )}
      </RowGroup>
      {isEditingQrContent && <QrContentSheet onClose={() => setIsEditingQrContent(false)} />}
    </>
  );
}

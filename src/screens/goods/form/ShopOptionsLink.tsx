import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../../components';
import { usePermission } from '../../../hooks/usePermission';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useShopSettings } from '../../../hooks/useShopSettings';

/** The pack and tax fields are hidden by default, so the form links to their switches. */
export function ShopOptionsLink() {
  const { t } = useTranslation(['goods', 'settings']);
  const navigation = useRootNavigation();
  const { isPacksEnabled, isTaxEnabled } = useShopSettings();
  const canEditSettings = usePermission('settings');
  if (!canEditSettings || isPacksEnabled || isTaxEnabled) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="layers-outline" />}
        title={t('settings:shop.optionsSection')}
        subtitle={t('form.optionsHint')}
        hasChevron
        onPress={() => navigation.navigate('ShopDetails')}
      />
    </RowGroup>
  );
}

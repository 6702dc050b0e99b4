import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components';
import { usePermission } from '../../../hooks/usePermission';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useStoreOptions } from '../../stock/components/useStoreOptions';

export function GoodsMenu({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation(['goods', 'stock', 'planning', 'dataTransfer', 'common']);
  const navigation = useRootNavigation();
  const hasSettingsAccess = usePermission('settings');
  const hasSeveralStores = useStoreOptions().length > 1;
  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('title')}
      onClose={onClose}
      actions={[
        {
          label: t('common:documentTypes.stocktake'),
          icon: 'clipboard-outline',
          onPress: () => navigation.navigate('Stocktake'),
        },
        {
          label: t('common:documentTypes.writeOff'),
          icon: 'trash-bin-outline',
          onPress: () => navigation.navigate('WriteOff'),
        },
        hasSeveralStores && {
          label: t('common:documentTypes.stockTransfer'),
          icon: 'git-compare-outline',
          onPress: () => navigation.navigate('StockTransfer'),
        },
        {
          label: t('planning:reorder.title'),
          icon: 'cart-outline',
          onPress: () => navigation.navigate('Reorder'),
        },
        {
          label: t('categories.title'),
          icon: 'folder-outline',
          onPress: () => navigation.navigate('Categories'),
        },
        hasSettingsAccess && {
          label: t('stock:levels.title'),
          icon: 'pricetags-outline',
          onPress: () => navigation.navigate('PriceLevels'),
        },
        hasSettingsAccess && {
          label: t('dataTransfer:import.titles.products'),
          icon: 'download-outline',
          onPress: () => navigation.navigate('Import', { kind: 'products' }),
        },
      ]}
    />
  );
}

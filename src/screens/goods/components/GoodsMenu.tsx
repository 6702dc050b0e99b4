import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

export function GoodsMenu({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['goods', 'stock', 'common']);
  const navigation = useRootNavigation();
  return (
    <ActionSheet
      title={t('title')}
      onClose={onClose}
      actions={[
        {
          label: t('categories.title'),
          icon: 'folder-outline',
          onPress: () => navigation.navigate('Categories'),
        },
      ]}
    />
  );
}

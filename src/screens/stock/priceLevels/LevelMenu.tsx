import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, ConfirmSheet } from '../../../components';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import {
  deletePriceLevel,
  isBuiltInLevel,
  type PriceLevelSummary,
} from '../../../services/products/priceLevels';
import { LevelNameSheet } from './LevelNameSheet';

interface LevelMenuProps {
  level: PriceLevelSummary;
  isVisible: boolean;
  onClose: () => void;
}

export function LevelMenu({ level, isVisible, onClose }: LevelMenuProps) {
  const { t } = useTranslation(['stock', 'goods', 'common']);
  const navigation = useRootNavigation();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const deletion = useLedgerMutation(deletePriceLevel, {
    onSuccess: () => {
      closeSheet();
      navigation.goBack();
    },
  });
  const customerEffects =
    level.customerCount > 0
      ? [t('levels.deleteCustomerEffect', { count: level.customerCount })]
      : [];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={level.name}
        onClose={onClose}
        actions={[
          {
            label: t('levels.rename'),
            icon: 'create-outline',
            onPress: () => setOpenSheet('rename'),
          },
          !isBuiltInLevel(level.id) && {
            label: t('levels.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {openSheet === 'rename' && <LevelNameSheet level={level} onClose={closeSheet} />}
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        isDestructive
        title={t('goods:removal.deleteTitle', { name: level.name })}
        effects={[t('levels.deletePriceEffect'), ...customerEffects]}
        confirmLabel={t('common:delete')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(level.id)}
        onClose={closeSheet}
      />
    </>
  );
}

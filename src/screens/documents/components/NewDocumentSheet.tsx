import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components';
import type { TradeDocumentType } from '../../../domain/documents';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { APPEARANCE_BY_TYPE } from '../documentAppearance';

const TYPES: TradeDocumentType[] = ['sale', 'purchase', 'order', 'saleReturn', 'purchaseReturn'];

export function NewDocumentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('documents');
  const navigation = useRootNavigation();
  return (
    <ActionSheet
      title={t('new.title')}
      onClose={onClose}
      actions={TYPES.map(type => ({
        label: t(`new.${type}`),
        description: t(`new.hints.${type}`),
        icon: APPEARANCE_BY_TYPE[type].icon,
        onPress: () => navigation.navigate('DocumentEditor', { type }),
      }))}
    />
  );
}

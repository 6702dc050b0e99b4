import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, ConfirmSheet } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { ProductDetail } from '../../../services/products/getProductDetail';
import { archiveProduct, deleteProduct } from '../../../services/products/removeProduct';
import { LabelSheet } from '../../printing';

type Removal = 'delete' | 'archive';

interface RemovalSheetProps {
  removal: Removal;
  detail: ProductDetail;
  onClose: () => void;
}

function RemovalSheet({ removal, detail, onClose }: RemovalSheetProps) {
  const { id, name, unit } = detail.product;
  const { t } = useTranslation(['goods', 'common']);
  const { formatQuantity } = useFormatters();
  const { showToast } = useToast();
  const navigation = useRootNavigation();
  const mutation = useLedgerMutation(removal === 'delete' ? deleteProduct : archiveProduct, {
    onSuccess: () => {
      onClose();
      showToast({ message: t(`removal.${removal}Done`, { name }) });
      navigation.goBack();
    },
  });
  const effects: string[] = [t(`removal.${removal}Effect`)];
  if (detail.totalQuantity !== 0)
    effects.push(
      t(`removal.${removal}StockEffect`, { stock: formatQuantity(detail.totalQuantity, unit) }),
    );

  return (
    <ConfirmSheet
      title={t(`removal.${removal}Title`, { name })}
      message={detail.hasDocuments ? t('removal.archiveOnly') : undefined}
      effects={effects}
      confirmLabel={t(`common:${removal}`)}
      isDestructive={removal === 'delete'}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(id)}
      onClose={onClose}
    />
  );
}

interface ProductMenuProps {
  detail: ProductDetail;
  isVisible: boolean;
  onClose: () => void;
}

export function ProductMenu({ detail, isVisible, onClose }: ProductMenuProps) {
  const { product, hasDocuments } = detail;
  const { t } = useTranslation(['goods', 'common']);
  const navigation = useRootNavigation();
  const [removal, setRemoval] = useState<Removal | null>(null);
  const [isLabelOpen, setIsLabelOpen] = useState(false);
  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={product.name}
        onClose={onClose}
        actions={[
          {
            label: t('detail.history'),
            icon: 'time-outline',
            onPress: () => navigation.navigate('StockHistory', { productId: product.id }),
          },
          {
            label: t('detail.printLabel'),
            icon: 'pricetag-outline',
            onPress: () => setIsLabelOpen(true),
          },
          !product.isArchived && {
            label: t('common:archive'),
            icon: 'archive-outline',
            onPress: () => setRemoval('archive'),
          },
          !hasDocuments && {
            label: t('common:delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setRemoval('delete'),
          },
        ]}
      />
      {isLabelOpen && (
        <LabelSheet source={{ productId: product.id }} onClose={() => setIsLabelOpen(false)} />
      )}
      {removal && (
        <RemovalSheet removal={removal} detail={detail} onClose={() => setRemoval(null)} />
      )}
    </>
  );
}

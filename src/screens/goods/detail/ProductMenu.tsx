import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { ProductDetail } from '../../../services/products/getProductDetail';
import { archiveProduct, deleteProduct } from '../../../services/products/removeProduct';
import { LabelSheet } from '../../printing';
import { RemovalSheet, type Removal } from '../components/RemovalSheet';

interface ProductRemovalSheetProps {
  removal: Removal;
  detail: ProductDetail;
  onClose: () => void;
}

function ProductRemovalSheet({ removal, detail, onClose }: ProductRemovalSheetProps) {
  const { id, name, unit } = detail.product;
  const { t } = useTranslation('goods');
  const { formatQuantity } = useFormatters();
  const navigation = useRootNavigation();
  const removeProduct = removal === 'delete' ? deleteProduct : archiveProduct;
  const effects: string[] = [t(`removal.${removal}Effect`)];
  if (detail.totalQuantity !== 0)
    effects.push(
      t(`removal.${removal}StockEffect`, { stock: formatQuantity(detail.totalQuantity, unit) }),
    );

  return (
    <RemovalSheet
      removal={removal}
      title={t(`removal.${removal}Title`, { name })}
      message={detail.hasDocuments ? t('removal.archiveOnly') : undefined}
      effects={effects}
      successMessage={t(`removal.${removal}Done`, { name })}
      removeRecord={ledger => removeProduct(ledger, id)}
      onRemoved={navigation.goBack}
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
        <ProductRemovalSheet removal={removal} detail={detail} onClose={() => setRemoval(null)} />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, ListRow, Row } from '../../../components';
import { spacing } from '../../../theme';
import type { SupplierOrder } from '../reorderEdits';

interface SupplierOrderHeaderProps {
  order: SupplierOrder;
  onShare: () => void;
  onStockIn: () => void;
}

export function SupplierOrderHeader({ order, onShare, onStockIn }: SupplierOrderHeaderProps) {
  const { t } = useTranslation('planning');
  const name = order.supplier?.name ?? t('reorder.noSupplier');
  const isEmpty = order.lines.length === 0;
  return (
    <ListRow
      title={t('reorder.productCount', { count: order.lines.length })}
      trailing={
        <Row gap="sm" style={styles.actions}>
          <IconButton
            variant="tinted"
            icon="share-social-outline"
            label={t('reorder.shareWith', { name })}
            isDisabled={isEmpty}
            onPress={onShare}
          />
          <Button
            size="small"
            label={t('reorder.stockIn')}
            accessibilityLabel={t('reorder.stockInFrom', { name })}
            isDisabled={isEmpty}
            onPress={onStockIn}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ actions: { paddingVertical: spacing.md } });

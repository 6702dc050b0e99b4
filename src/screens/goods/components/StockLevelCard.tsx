import { useTranslation } from 'react-i18next';
import { AppText, Badge, Card, Column, Icon, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { StockedProduct } from '../../../services/products/productQueries';
import { ProductImage } from './ProductImage';
import { useSafeRangeText } from './useSafeRangeText';
import { useStockBadge } from './useStockBadge';

interface StockLevelCardProps {
  product: StockedProduct;
  onHistoryPress?: () => void;
}

export function StockLevelCard({ product, onHistoryPress }: StockLevelCardProps) {
  const { t } = useTranslation('goods');
  const { formatQuantity } = useFormatters();
  const badge = useStockBadge(product);
  const safeRange = useSafeRangeText(product);
  return (
    <Card onPress={onHistoryPress}>
      <Row gap="lg">
        <ProductImage product={product} size={80} />
        <Column gap="none" isFlexible>
          <Row justify="space-between" gap="sm">
            <AppText variant="label" color="textMuted">
              {t('detail.inStock')}
            </AppText>
            {badge && <Badge {...badge} />}
          </Row>
          <AppText variant="figure" color={product.quantity < 0 ? 'danger' : 'text'}>
            {formatQuantity(product.quantity, product.unit)}
          </AppText>
          {safeRange !== undefined && (
            <AppText variant="caption" color="textMuted">
              {safeRange}
            </AppText>
          )}
          {onHistoryPress && (
            <Row gap="none">
              <AppText variant="captionStrong" color="primary">
                {t('detail.history')}
              </AppText>
              <Icon name="chevron-forward" size={14} color="primary" />
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

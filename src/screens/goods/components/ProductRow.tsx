import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { StockedProduct } from '../../../services/products/productQueries';
import { ProductImage } from './ProductImage';
import { useStockBadge } from './useStockBadge';

interface ProductRowProps {
  product: StockedProduct;
  /** Defaults to the retail price and category. */
  subtitle?: string;
  onPress: () => void;
}

export function ProductRow({ product, subtitle, onPress }: ProductRowProps) {
  const { t } = useTranslation('goods');
  const { formatMoney, formatQuantity } = useFormatters();
  const badge = useStockBadge(product);
  const price = product.retailPrice === null ? t('noPrice') : formatMoney(product.retailPrice);
  return (
    <ListRow
      leading={<ProductImage product={product} />}
      title={product.name}
      subtitle={subtitle ?? [price, product.categoryName].filter(Boolean).join(' · ')}
      value={formatQuantity(product.quantity, product.unit)}
      valueColor={product.quantity < 0 ? 'danger' : 'text'}
      badge={badge}
      onPress={onPress}
    />
  );
}

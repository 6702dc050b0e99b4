import { useTranslation } from 'react-i18next';
import { AppText, Badge, Card, Column, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { getPackPrices } from '../../../domain/pricing';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { BarcodeMatch } from '../../../services/products/findProductsByBarcode';
import { ProductImage } from '../../goods/components/ProductImage';

export function PriceCheckCard({ match: { product, pack } }: { match: BarcodeMatch }) {
  const { t } = useTranslation('search');
  const { formatMoney, formatQuantity } = useFormatters();
  const navigation = useRootNavigation();
  const { retailPrice, wholesalePrice } = pack ? getPackPrices(product, pack) : product;
  return (
    <Card onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}>
      <Row>
        <ProductImage product={product} size={72} />
        <Column gap="none" isFlexible>
          <AppText variant="heading">
            {pack ? `${product.name} · ${pack.name}` : product.name}
          </AppText>
          <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {retailPrice === null ? t('noPrice') : formatMoney(retailPrice)}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" style={{ flexWrap: 'wrap' }}>
        <Badge
          tone={product.quantity > 0 ? 'success' : 'danger'}
          label={t('inStock', { quantity: formatQuantity(product.quantity, product.unit) })}
        />
        {wholesalePrice !== null && (
          <Badge
            tone="neutral"
            label={t('wholesalePrice', { amount: formatMoney(wholesalePrice) })}
          />
        )}
      </Row>
    </Card>
  );
}

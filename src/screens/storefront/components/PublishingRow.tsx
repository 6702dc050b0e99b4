import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import {
  setProductsPublished,
  type PublishableProduct,
} from '../../../services/storefront/publishing';
import { ProductImage } from '../../goods/components/ProductImage';

export function PublishingRow({ product }: { product: PublishableProduct }) {
  const { t } = useTranslation('storefront');
  const { formatMoney, formatUnit } = useFormatters();
  const publish = useLedgerMutation(setProductsPublished);
  const { id, retailPrice } = product;

  function describeOffer(): string {
    if (retailPrice === null) return t('products.needsPrice');
    const price = `${formatMoney(retailPrice)} / ${formatUnit(product.unit)}`;
    return product.isSoldOut ? `${price} · ${t('products.soldOut')}` : price;
  }

  return (
    <SwitchRow
      leading={<ProductImage product={product} />}
      title={product.name}
      subtitle={describeOffer()}
      value={product.isListed}
      isDisabled={retailPrice === null}
      onChange={isPublished => publish.mutate({ productIds: [id], isPublished })}
    />
  );
}

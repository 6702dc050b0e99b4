import { useState } from 'react';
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
  // A native switch springs back unless its value follows at once, before the list is read again.
  const [choice, setChoice] = useState<{ product: PublishableProduct; isPublished: boolean }>();
  const isChoiceCurrent = choice?.product === product && !publish.isError;
  const { id, retailPrice } = product;

  function setPublished(isPublished: boolean): void {
    setChoice({ product, isPublished });
    publish.mutate({ productIds: [id], isPublished });
  }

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
      value={isChoiceCurrent ? choice.isPublished : product.isListed}
      isDisabled={retailPrice === null}
      onChange={setPublished}
    />
  );
}

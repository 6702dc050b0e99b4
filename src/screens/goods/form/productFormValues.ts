import type { Control } from 'react-hook-form';
import type { Prices } from '../../../domain/masterRecords';
import type { Formatters } from '../../../i18n/formatters';
import type { ProductDraft } from '../../../services/products/productDraft';
import type { ProductFormOutput, ProductFormValues } from './productFormSchema';

export type ProductFormControl = Control<ProductFormValues, unknown, ProductFormOutput>;

export function toFormValues(
  { product, packs, levelPrices }: ProductDraft,
  priceLevelIds: readonly string[],
  formatters: Formatters,
): ProductFormValues {
  const { formatMoneyInput, formatQuantityInput, formatRateInput } = formatters;
  const formatPrices = (prices: Prices) => ({
    retailPrice: formatMoneyInput(prices.retailPrice),
    wholesalePrice: formatMoneyInput(prices.wholesalePrice),
    purchasePrice: formatMoneyInput(prices.purchasePrice),
  });
  return {
    name: product.name,
    barcode: product.barcode ?? '',
    sku: product.sku ?? '',
    unit: product.unit,
    categoryId: product.categoryId,
    image: product.imageFileName ? { fileName: product.imageFileName, pickedPath: null } : null,
    ...formatPrices(product),
    levelPrices: priceLevelIds.map(priceLevelId => ({
      priceLevelId,
      price: formatMoneyInput(levelPrices[priceLevelId] ?? null),
    })),
    taxRate: formatRateInput(product.taxRate),
    openingStoreId: product.openingStoreId,
    openingQuantity: formatQuantityInput(product.openingQuantity || null),
    openingUnitCost: formatMoneyInput(product.openingUnitCost),
    safeMin: formatQuantityInput(product.safeMin),
    safeMax: formatQuantityInput(product.safeMax),
    packs: packs.map(pack => ({
      packId: pack.id,
      name: pack.name,
      factor: formatQuantityInput(pack.factor),
      barcode: pack.barcode ?? '',
      ...formatPrices(pack),
    })),
  };
}

export function toProductDraft(
  { image, levelPrices, packs, ...fields }: ProductFormOutput,
  { product }: ProductDraft,
): ProductDraft {
  return {
    product: { ...product, ...fields, imageFileName: image?.fileName ?? null },
    packs: packs.map(({ packId, ...pack }) => ({
      ...pack,
      id: packId,
      productId: product.id,
      isDeleted: false,
    })),
    levelPrices: Object.fromEntries(levelPrices.map(level => [level.priceLevelId, level.price])),
  };
}

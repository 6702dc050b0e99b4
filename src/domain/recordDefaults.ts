import { createId } from './ids';
import { DEFAULT_STORE_ID, type Party, type Product } from './masterRecords';

export const DEFAULT_UNIT = 'piece';

/** Returns a new product whose other fields are blank. */
export function buildProduct(fields: Pick<Product, 'name'> & Partial<Product>): Product {
  return {
    id: createId(),
    barcode: null,
    sku: null,
    unit: DEFAULT_UNIT,
    categoryId: null,
    imageFileName: null,
    retailPrice: null,
    wholesalePrice: null,
    purchasePrice: null,
    taxRate: null,
    safeMin: null,
    safeMax: null,
    openingStoreId: DEFAULT_STORE_ID,
    openingQuantity: 0,
    openingUnitCost: null,
    isArchived: false,
    isPublishedOnline: false,
    isDeleted: false,
    ...fields,
  };
}

/** Returns a new customer or supplier whose other fields are blank. */
export function buildParty(
  fields: Pick<Party, 'kind' | 'name' | 'openingDate'> & Partial<Party>,
): Party {
  return {
    id: createId(),
    phone: null,
    address: null,
    priceLevelId: null,
    openingBalance: 0,
    creditLimit: null,
    isArchived: false,
    isDeleted: false,
    ...fields,
  };
}

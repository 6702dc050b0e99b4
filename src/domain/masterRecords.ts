import type { BusinessDate, Money, Quantity, Rate } from './units';

// Default records have constant ids, so that two offline devices create the same ones.
export const SHOP_SETTINGS_ID = '00000000-0000-7000-8000-000000000001';
export const DEFAULT_STORE_ID = '00000000-0000-7000-8000-000000000002';
export const CASH_ACCOUNT_ID = '00000000-0000-7000-8000-000000000003';
export const RETAIL_LEVEL_ID = '00000000-0000-7000-8000-000000000004';
export const WHOLESALE_LEVEL_ID = '00000000-0000-7000-8000-000000000005';

export type PrintFormat = 'receipt58' | 'receipt80' | 'label' | 'A4' | 'threePart';
export type PartyKind = 'customer' | 'supplier';
export type FundAccountKind = 'cash' | 'bank' | 'wallet';

/** Master data is editable, merged per field by the server and deleted by tombstone. */
export interface MasterRecord {
  id: string;
  isDeleted: boolean;
}

export interface ShopSettings extends MasterRecord {
  name: string;
  address: string | null;
  /** ISO 4217 code. */
  currency: string;
  isPacksEnabled: boolean;
  isTaxEnabled: boolean;
  isTaxInclusive: boolean;
  /** Applies to products whose own `taxRate` is null. */
  defaultTaxRate: Rate;
  printFormat: PrintFormat;
  isQrCodePrinted: boolean;
  isAddressPrinted: boolean;
  isNotePrinted: boolean;
  qrCodeContent: string | null;
  /** One letter per digit of a scale label, such as `PPIIIIIWWWWWC`; null disables scale labels. */
  scaleLabelLayout: string | null;
}

export interface Store extends MasterRecord {
  name: string;
  isDefault: boolean;
}

export interface Category extends MasterRecord {
  name: string;
}

export interface Prices {
  retailPrice: Money | null;
  wholesalePrice: Money | null;
  purchasePrice: Money | null;
}

export interface Product extends MasterRecord, Prices {
  name: string;
  barcode: string | null;
  /** The shop's own item code. */
  sku: string | null;
  unit: string;
  categoryId: string | null;
  /** `<uuid>.jpg` or `<uuid>.png` in the shop's image directory. A file is never overwritten. */
  imageFileName: string | null;
  taxRate: Rate | null;
  safeMin: Quantity | null;
  safeMax: Quantity | null;
  openingStoreId: string;
  openingQuantity: Quantity;
  openingUnitCost: Money | null;
  isArchived: boolean;
  isPublishedOnline: boolean;
}

export interface Pack extends MasterRecord, Prices {
  productId: string;
  name: string;
  /** Base units in one pack. */
  factor: Quantity;
  barcode: string | null;
}

export interface PriceLevel extends MasterRecord {
  name: string;
  /** Set when the level is one customer's own quote. */
  partyId: string | null;
}

export interface ProductPrice extends MasterRecord {
  productId: string;
  priceLevelId: string;
  price: Money | null;
}

export interface Party extends MasterRecord {
  kind: PartyKind;
  name: string;
  phone: string | null;
  address: string | null;
  priceLevelId: string | null;
  /** Positive when a customer owes the shop, or the shop owes a supplier. */
  openingBalance: Money;
  /** The date from which `openingBalance` ages. */
  openingDate: BusinessDate;
  creditLimit: Money | null;
  isArchived: boolean;
}

export interface Member extends MasterRecord {
  cardNumber: string;
  name: string;
  phone: string | null;
  partyId: string | null;
  /** The fraction paid: 9000 is 10% off. */
  discountRate: Rate;
  isArchived: boolean;
}

export interface FundAccount extends MasterRecord {
  name: string;
  kind: FundAccountKind;
  openingBalance: Money;
  isArchived: boolean;
}

export interface MasterRecordsByTable {
  shopSettings: ShopSettings;
  stores: Store;
  categories: Category;
  products: Product;
  packs: Pack;
  priceLevels: PriceLevel;
  productPrices: ProductPrice;
  parties: Party;
  members: Member;
  fundAccounts: FundAccount;
}

export type MasterTableName = keyof MasterRecordsByTable;

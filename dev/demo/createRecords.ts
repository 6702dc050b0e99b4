import { createId } from '../../src/domain/ids';
import {
  CASH_ACCOUNT_ID,
  WHOLESALE_LEVEL_ID,
  type FundAccountKind,
  type Product,
} from '../../src/domain/masterRecords';
import { buildParty } from '../../src/domain/recordDefaults';
import type { Money } from '../../src/domain/units';
import { getToday, type Ledger } from '../../src/services/ledger';
import { saveRecords, updateRecord } from '../../src/services/records/saveRecords';
import { updateShopSettings } from '../../src/services/shop/shopSettings';
import { CATALOG, getCatalogBarcode } from './catalog';
import { CUSTOMERS, getFictionalPhone, MEMBERS, SUPPLIERS } from './contacts';
import { createProducts, type ImageWriter } from './createProducts';
import { findByName, type DemoRecords } from './demoShop';

export interface DemoOptions {
  writeImage: ImageWriter;
  /** Turns on what a shop does not see by default: tax, packs and a second store. */
  hasOptionalFeatures?: boolean;
}

async function createAccount(
  ledger: Ledger,
  name: string,
  kind: FundAccountKind,
  openingBalance: Money,
): Promise<string> {
  const id = createId();
  const account = { id, name, kind, openingBalance, isArchived: false, isDeleted: false };
  await saveRecords(ledger, 'fundAccounts', [account]);
  return id;
}

/** Returns the id of the second store. */
async function enableOptionalFeatures(ledger: Ledger, products: Product[]): Promise<string> {
  const store = { id: createId(), name: 'Market stall', isDefault: false, isDeleted: false };
  const carton = {
    id: createId(),
    productId: findByName(products, 'Olive oil 500 ml').id,
    name: 'carton',
    factor: 12_000,
    barcode: getCatalogBarcode(CATALOG.length),
    retailPrice: 9900,
    wholesalePrice: 8900,
    purchasePrice: 7200,
    isDeleted: false,
  };
  await updateShopSettings(ledger, {
    isPacksEnabled: true,
    isTaxEnabled: true,
    defaultTaxRate: 500,
  });
  await saveRecords(ledger, 'stores', [store]);
  await saveRecords(ledger, 'packs', [carton]);
  return store.id;
}

export async function createRecords(ledger: Ledger, options: DemoOptions): Promise<DemoRecords> {
  const openingDate = getToday(ledger);
  const { categories, products } = await createProducts(ledger, options.writeImage);
  const customers = CUSTOMERS.map((customer, index) =>
    buildParty({
      ...customer,
      kind: 'customer',
      openingDate,
      phone: getFictionalPhone(10 + index),
      priceLevelId: WHOLESALE_LEVEL_ID,
    }),
  );
  const suppliers = SUPPLIERS.map(({ categoryNames, ...supplier }, index) => ({
    party: buildParty({
      ...supplier,
      kind: 'supplier',
      openingDate,
      phone: getFictionalPhone(40 + index),
    }),
    products: products.filter(({ categoryId }) =>
      categoryNames.some(name => findByName(categories, name).id === categoryId),
    ),
  }));
  const members = MEMBERS.map((member, index) => ({
    ...member,
    id: createId(),
    cardNumber: String(128 + index).padStart(6, '0'),
    phone: getFictionalPhone(60 + index),
    partyId: null,
    isArchived: false,
    isDeleted: false,
  }));

  await updateRecord(ledger, 'fundAccounts', CASH_ACCOUNT_ID, { openingBalance: 30_000 });
  await saveRecords(ledger, 'parties', [...customers, ...suppliers.map(({ party }) => party)]);
  await saveRecords(ledger, 'members', members);
  return {
    products,
    customers,
    suppliers,
    members,
    bankAccountId: await createAccount(ledger, 'Business account', 'bank', 850_000),
    walletAccountId: await createAccount(ledger, 'Mobile wallet', 'wallet', 0),
    secondStoreId: options.hasOptionalFeatures
      ? await enableOptionalFeatures(ledger, products)
      : null,
  };
}

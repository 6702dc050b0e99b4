import {
  CASH_ACCOUNT_ID,
  DEFAULT_STORE_ID,
  RETAIL_LEVEL_ID,
  SHOP_SETTINGS_ID,
  WHOLESALE_LEVEL_ID,
  type FundAccount,
  type ShopSettings,
} from '../../domain/masterRecords';
import { runInTransaction, type Ledger } from '../ledger';
import { getRecords } from '../records/getRecords';
import { saveRecords } from '../records/saveRecords';

export interface ShopSetup extends Pick<ShopSettings, 'name' | 'address' | 'currency'> {
  storeName: string;
  cashAccountName: string;
  retailLevelName: string;
  wholesaleLevelName: string;
}

/** Every device creates the default records, so any real edit must be newer than they are. */
const DEFAULT_RECORD_EDIT_TIME = 0;

/** Creates the default records of a shop. It does nothing if they exist. */
export function initializeLedger(ledger: Ledger, setup: ShopSetup): Promise<void> {
  const settings: ShopSettings = {
    id: SHOP_SETTINGS_ID,
    name: setup.name,
    address: setup.address,
    currency: setup.currency,
    isPacksEnabled: false,
    isTaxEnabled: false,
    isTaxInclusive: true,
    defaultTaxRate: 0,
    printFormat: 'receipt58',
    isQrCodePrinted: false,
    isAddressPrinted: true,
    isNotePrinted: true,
    qrCodeContent: null,
    scaleLabelLayout: null,
    isDeleted: false,
  };
  const store = { id: DEFAULT_STORE_ID, name: setup.storeName, isDefault: true, isDeleted: false };
  const cashAccount: FundAccount = {
    id: CASH_ACCOUNT_ID,
    name: setup.cashAccountName,
    kind: 'cash',
    openingBalance: 0,
    isArchived: false,
    isDeleted: false,
  };
  const priceLevels = [
    { id: RETAIL_LEVEL_ID, name: setup.retailLevelName, partyId: null, isDeleted: false },
    { id: WHOLESALE_LEVEL_ID, name: setup.wholesaleLevelName, partyId: null, isDeleted: false },
  ];

  return runInTransaction(ledger, async transaction => {
    const storedSettings = await getRecords(transaction, 'shopSettings', [SHOP_SETTINGS_ID]);
    if (storedSettings.length > 0) return;
    await saveRecords(transaction, 'shopSettings', [settings], DEFAULT_RECORD_EDIT_TIME);
    await saveRecords(transaction, 'stores', [store], DEFAULT_RECORD_EDIT_TIME);
    await saveRecords(transaction, 'fundAccounts', [cashAccount], DEFAULT_RECORD_EDIT_TIME);
    await saveRecords(transaction, 'priceLevels', priceLevels, DEFAULT_RECORD_EDIT_TIME);
  });
}

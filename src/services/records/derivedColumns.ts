import type { Tables, VersionedRecord } from '../../database/tables';
import { getBarcodeKey } from '../../domain/barcode';
import type { MasterTableName } from '../../domain/masterRecords';
import { normalizeText } from '../../domain/text';

const DERIVED_COLUMN_NAMES = ['normalizedName', 'searchText', 'barcodeKey'];

function getSearchColumns(name: string, codes: (string | null | undefined)[]) {
  const normalizedName = normalizeText(name);
  const searchText = [normalizedName, ...codes.map(code => normalizeText(code ?? ''))];
  return { normalizedName, searchText: searchText.filter(Boolean).join(' ') };
}

function getBarcodeColumns({ barcode }: { barcode: string | null }) {
  return { barcodeKey: barcode === null ? null : getBarcodeKey(barcode) };
}

function getPhoneDigits({ phone }: { phone: string | null }): string | undefined {
  return phone?.replace(/\D/g, '');
}

const rowBuilders: {
  [Table in MasterTableName]: (record: VersionedRecord<Table>) => Tables[Table];
} = {
  shopSettings: record => record,
  stores: record => record,
  categories: record => record,
  priceLevels: record => record,
  productPrices: record => record,
  fundAccounts: record => record,
  products: record => ({
    ...record,
    ...getSearchColumns(record.name, [record.barcode, record.sku]),
    ...getBarcodeColumns(record),
  }),
  packs: record => ({ ...record, ...getBarcodeColumns(record) }),
  parties: record => ({ ...record, ...getSearchColumns(record.name, [getPhoneDigits(record)]) }),
  members: record => ({
    ...record,
    ...getSearchColumns(record.name, [record.cardNumber, getPhoneDigits(record)]),
  }),
};

export function addDerivedColumns<Table extends MasterTableName>(
  table: Table,
  record: VersionedRecord<Table>,
): Tables[Table] {
  return rowBuilders[table](record);
}

export function removeDerivedColumns<Table extends MasterTableName>(
  row: object,
): VersionedRecord<Table> {
  const fields = Object.entries(row).filter(([name]) => !DERIVED_COLUMN_NAMES.includes(name));
  return Object.fromEntries(fields) as VersionedRecord<Table>;
}

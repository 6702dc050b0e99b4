import { isValid } from 'date-fns';
import { toLocalDate } from '../businessDate';
import { MAX_ADDRESS_LENGTH, MAX_AMOUNT, MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '../limits';
import type { PartyKind } from '../masterRecords';
import { cleanName } from '../text';
import type { BusinessDate, Money } from '../units';
import type { ColumnMapping } from './importFields';
import {
  createRowReader,
  getFirstText,
  listTexts,
  type MappedTable,
  type RowReader,
  type RowReading,
} from './rowReader';
import type { SheetRow } from './sheet';
import { findSkipCode, skipRow } from './skippedRows';
import { shortenText } from './textCells';

/** A field is undefined when its column is absent or its cell is blank or bad. */
export interface PartyValues {
  name: string;
  id?: string;
  phone?: string;
  address?: string;
  balance?: Money;
  openingDate?: BusinessDate;
  creditLimit?: Money;
  priceLevel?: string;
  isArchived?: boolean;
}

const CHINESE_NAME_PATTERN = /^[\u3400-\u9FFF]+$/;

function getFullName(mapping: ColumnMapping, row: SheetRow, kind: PartyKind): string {
  const firstName = cleanName(listTexts(row, mapping.firstName).join(' '));
  const lastName = getFirstText(row, mapping.lastName);
  const personName = CHINESE_NAME_PATTERN.test(lastName + firstName)
    ? lastName + firstName
    : cleanName(`${firstName} ${lastName}`);
  const company = getFirstText(row, mapping.company);
  // A shop buys from the company, whoever its contact there is.
  const fallbackName = kind === 'supplier' ? company || personName : personName || company;
  return getFirstText(row, mapping.name) || fallbackName;
}

function getAddress(mapping: ColumnMapping, row: SheetRow): string {
  return (
    listTexts(row, mapping.address).join(', ') || listTexts(row, mapping.homeAddress).join(', ')
  );
}

/** Positive when a customer owes the shop, or the shop owes a supplier. */
function readBalance(
  reader: RowReader,
  mapping: ColumnMapping,
  kind: PartyKind,
): Money | undefined {
  if (mapping.balance) return reader.readNumber('balance');
  const receivable = reader.readNumber('receivable');
  const payable = reader.readNumber('payable');
  if (receivable === undefined && payable === undefined) return undefined;
  const [owed = 0, credit = 0] =
    kind === 'customer' ? [receivable, payable] : [payable, receivable];
  if (Math.abs(owed - credit) <= MAX_AMOUNT) return owed - credit;
  reader.report('numberTooLarge', 'receivable');
  return undefined;
}

/** Only the ISO form is read, since `01/02/2025` is two different dates. */
function readOpeningDate(reader: RowReader, text: string): BusinessDate | undefined {
  if (/^(19|20)\d\d-\d\d-\d\d$/.test(text) && isValid(toLocalDate(text))) return text;
  if (text !== '') reader.report('invalidDate', 'openingDate');
  return undefined;
}

export function readPartyRow(
  table: MappedTable,
  row: SheetRow,
  kind: PartyKind,
): RowReading<PartyValues> {
  const { mapping } = table;
  const fullName = getFullName(mapping, row, kind);
  const skipCode = findSkipCode(table, row) ?? (fullName === '' ? 'missingName' : undefined);
  if (skipCode) return skipRow(row, skipCode, fullName);

  const name = shortenText(fullName, MAX_NAME_LENGTH);
  const reader = createRowReader(table, row, name);
  if (name !== fullName) {
    const [columnIndex = -1] = mapping.name ?? mapping.firstName ?? mapping.company ?? [];
    const column = table.headers[columnIndex];
    reader.problems.push({ rowNumber: row.rowNumber, code: 'shortened', name, column });
  }
  const values: PartyValues = {
    name,
    id: getFirstText(row, mapping.id) || undefined,
    phone: reader.readCode('phone', MAX_PHONE_LENGTH),
    address: reader.shorten(getAddress(mapping, row), 'address', MAX_ADDRESS_LENGTH),
    balance: readBalance(reader, mapping, kind),
    openingDate: readOpeningDate(reader, getFirstText(row, mapping.openingDate)),
    creditLimit: reader.readNumber('creditLimit'),
    priceLevel: reader.shorten(
      getFirstText(row, mapping.priceLevel),
      'priceLevel',
      MAX_NAME_LENGTH,
    ),
    isArchived: reader.readFlag('isArchived'),
  };
  return { rowNumber: row.rowNumber, values, problems: reader.problems };
}

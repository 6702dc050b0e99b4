import type { ShopSettings } from '../domain/masterRecords';

export interface PrintField {
  label: string;
  value: string;
  isStrong?: boolean;
}

/**
 * In each row the first cell is the description and the last is the amount. Forms give every cell
 * a column; receipts put the cells between on one line, joined by `detailSeparator`.
 */
export interface PrintTable {
  headings: string[];
  rows: string[][];
  detailSeparator?: string;
}

/** What a document, statement or summary says, already translated and formatted. */
export interface PrintContent {
  /** `Sale`, `Statement` */
  title: string;
  /** A document number or a party's name. With the title, it names files and print jobs. */
  reference: string;
  /** A status that must not be missed, such as `Void`. */
  stamp?: string;
  details: PrintField[];
  table?: PrintTable;
  totals: PrintField[];
  note?: string;
}

/** Everything that a printout shows. The encoders and the on-screen receipt only draw it. */
export interface PrintLayout {
  shopName: string;
  shopAddress: string;
  title: string;
  reference: string;
  stamp: string;
  details: PrintField[];
  table: Required<PrintTable>;
  totals: PrintField[];
  note: string;
  qrCodeContent: string;
}

export type PrintSettings = Pick<
  ShopSettings,
  'name' | 'address' | 'isAddressPrinted' | 'isNotePrinted' | 'isQrCodePrinted' | 'qrCodeContent'
>;

/** A printer would execute a control character, so each run of them becomes one space. */
export function cleanPrintText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\p{Cc}+/gu, ' ')
    .trim();
}

function cleanFields(fields: PrintField[]): PrintField[] {
  return fields.map(field => ({
    ...field,
    label: cleanPrintText(field.label),
    value: cleanPrintText(field.value),
  }));
}

export function buildPrintLayout(content: PrintContent, settings: PrintSettings): PrintLayout {
  const { headings = [], rows = [], detailSeparator = ' · ' } = content.table ?? {};
  const qrCodeContent = settings.qrCodeContent ?? content.reference;
  return {
    shopName: cleanPrintText(settings.name),
    shopAddress: settings.isAddressPrinted ? cleanPrintText(settings.address ?? '') : '',
    title: cleanPrintText(content.title),
    reference: cleanPrintText(content.reference),
    stamp: cleanPrintText(content.stamp ?? ''),
    details: cleanFields(content.details),
    table: { headings, rows: rows.map(row => row.map(cleanPrintText)), detailSeparator },
    totals: cleanFields(content.totals),
    note: settings.isNotePrinted ? cleanPrintText(content.note ?? '') : '',
    qrCodeContent: settings.isQrCodePrinted ? cleanPrintText(qrCodeContent) : '',
  };
}

export interface ReceiptRow {
  description: string;
  detail: string;
  amount: string;
}

export function getReceiptRows({ rows, detailSeparator }: PrintLayout['table']): ReceiptRow[] {
  return rows.map(([description = '', ...cells]) => ({
    description,
    detail: cells.slice(0, -1).filter(Boolean).join(detailSeparator),
    amount: cells.at(-1) ?? '',
  }));
}

/** A file name without extension that every system and messenger accepts. */
export function getFileBaseName({ title, reference }: PrintLayout): string {
  const name = `${title} ${reference}`.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  // File systems allow 255 bytes, and a character takes up to four.
  return [...name].slice(0, 55).join('');
}

import type { TFunction } from 'i18next';
import { sumBy } from '../domain/arithmetic';
import { toBusinessDate } from '../domain/businessDate';
import { groupBy } from '../domain/collections';
import type { LedgerDocument } from '../domain/documents';
import type { FundAccount } from '../domain/masterRecords';
import type { Money, Quantity } from '../domain/units';
import type { Formatters } from '../i18n/formatters';
import type { PrintContent, PrintField, PrintTable } from './printLayout';

/** A document with the names behind its ids. A name is null when the document has no such id. */
export interface PrintableDocument {
  document: LedgerDocument;
  isVoid: boolean;
  partyName: string | null;
  memberCardNumber: string | null;
  /** Null too when the shop has one store only. */
  storeName: string | null;
  destinationName: string | null;
  referenceNumber: string | null;
  accountsById: ReadonlyMap<string, FundAccount>;
  /** On a stocktake, each line's difference from the books. */
  differencesByLineIndex: ReadonlyMap<number, Quantity>;
}

export interface Wording {
  t: TFunction<['printing', 'common']>;
  formatters: Formatters;
}

function omitEmptyFields(fields: [label: string, value: string | null][]): PrintField[] {
  return fields.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function buildDetails(printable: PrintableDocument, { t, formatters }: Wording): PrintField[] {
  const { document } = printable;
  const date = formatters.formatDate(document.businessDate, 'full');
  const isBackdated = toBusinessDate(document.createdAt) !== document.businessDate;
  return omitEmptyFields([
    [
      t('common:fields.date'),
      isBackdated ? date : `${date} ${formatters.formatTime(document.createdAt)}`,
    ],
    [t(`paper.${document.partyKind ?? 'customer'}`), printable.partyName ?? document.contactName],
    [t('common:fields.phone'), document.contactPhone],
    [t('paper.member'), printable.memberCardNumber],
    [t('paper.store'), printable.storeName],
    [t('paper.destination'), printable.destinationName],
    [t('paper.reference'), printable.referenceNumber],
    [t(document.type === 'writeOff' ? 'paper.reason' : 'paper.category'), document.category],
    [t('paper.author'), document.createdByName],
  ]);
}

function buildTable(
  { document, differencesByLineIndex }: PrintableDocument,
  { t, formatters }: Wording,
): PrintTable {
  const { formatMoney, formatQuantity, formatSignedQuantity } = formatters;
  const { lines, type } = document;
  if (type === 'stocktake') {
    return {
      headings: [t('paper.item'), t('paper.counted'), t('paper.difference')],
      rows: lines.map((line, lineIndex) => {
        const difference = differencesByLineIndex.get(lineIndex);
        return [
          line.name,
          formatQuantity(line.quantity, line.unit),
          difference === undefined ? '' : formatSignedQuantity(difference),
        ];
      }),
    };
  }
  if (type === 'stockTransfer' || type === 'writeOff') {
    return {
      headings: [t('paper.item'), t('common:fields.quantity')],
      rows: lines.map(line => [line.name, formatQuantity(line.quantity, line.unit)]),
    };
  }
  return {
    headings: [
      t('paper.item'),
      t('common:fields.quantity'),
      t('common:fields.price'),
      t('common:fields.amount'),
    ],
    rows: lines.map(line => [
      line.name,
      formatQuantity(line.quantity, line.unit),
      formatMoney(line.unitPrice),
      formatMoney(line.lineTotal),
    ]),
    detailSeparator: ' × ',
  };
}

function buildTaxFields(document: LedgerDocument, { t, formatters }: Wording): PrintField[] {
  const linesByRate = groupBy(
    document.lines.filter(line => line.taxRate > 0),
    line => line.taxRate,
  );
  return [...linesByRate].map(([rate, lines]) => ({
    label: t(document.isTaxInclusive ? 'paper.taxIncluded' : 'paper.tax', {
      rate: formatters.formatRate(rate),
    }),
    value: formatters.formatMoney(sumBy(lines, line => line.taxAmount)),
  }));
}

function getChange({ document, accountsById }: PrintableDocument): Money {
  if (document.cashAmount === null) return 0;
  const cashPayments = document.payments.filter(
    ({ fundAccountId }) =>
      fundAccountId !== null && accountsById.get(fundAccountId)?.kind === 'cash',
  );
  return Math.max(0, document.cashAmount - sumBy(cashPayments, payment => payment.amount));
}

function buildTotals(printable: PrintableDocument, wording: Wording): PrintField[] {
  const { document, accountsById } = printable;
  const { t, formatters } = wording;
  const { type, subtotal, discount, total, paid, cashAmount } = document;
  const formatUnlessZero = (amount: number) =>
    amount === 0 ? null : formatters.formatMoney(amount);
  if (type === 'stocktake' || type === 'stockTransfer' || type === 'writeOff') return [];
  if (type === 'cashCount') {
    return [
      { label: t('paper.expected'), value: formatters.formatMoney((cashAmount ?? 0) - total) },
      { label: t('paper.counted'), value: formatters.formatMoney(cashAmount ?? 0) },
      { label: t('paper.difference'), value: formatters.formatSignedMoney(total), isStrong: true },
    ];
  }

  const taxFields = buildTaxFields(document, wording);
  const paymentFields = document.payments.map(({ fundAccountId, amount }) => ({
    label:
      fundAccountId === null
        ? t('paper.storedValue')
        : (accountsById.get(fundAccountId)?.name ?? t('common:statuses.paid')),
    value: formatters.formatMoney(amount),
  }));
  const change = getChange(printable);
  return [
    ...omitEmptyFields([
      [
        t('common:fields.subtotal'),
        subtotal === total && discount === 0 ? null : formatters.formatMoney(subtotal),
      ],
      [t('common:fields.discount'), formatUnlessZero(-discount)],
    ]),
    ...(document.isTaxInclusive ? [] : taxFields),
    { label: t('common:fields.total'), value: formatters.formatMoney(total), isStrong: true },
    ...(document.isTaxInclusive ? taxFields : []),
    ...paymentFields,
    ...omitEmptyFields([
      [t('paper.tendered'), change > 0 ? formatUnlessZero(cashAmount ?? 0) : null],
      [t('paper.change'), formatUnlessZero(change)],
      [t('paper.onAccount'), type === 'order' ? null : formatUnlessZero(total - paid)],
    ]),
  ];
}

/** Decides what a document shows, in every format. */
export function buildDocumentContent(printable: PrintableDocument, wording: Wording): PrintContent {
  const { document, isVoid } = printable;
  return {
    title: wording.t(`common:documentTypes.${document.type}`),
    reference: document.number,
    stamp: isVoid ? wording.t('common:statuses.void') : undefined,
    details: buildDetails(printable, wording),
    table: buildTable(printable, wording),
    totals: buildTotals(printable, wording),
    note: document.note,
  };
}

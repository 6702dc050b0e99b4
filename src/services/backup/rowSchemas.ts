import { z } from 'zod';
import type { VersionedRecord } from '../../database/tables';
import { sumBy } from '../../domain/arithmetic';
import type { DocumentEvent, DocumentType, LedgerDocument } from '../../domain/documents';
import { DOCUMENT_TYPE_RULES } from '../../domain/documentTypes';
import { MAX_LINE_COUNT } from '../../domain/limits';
import { type MasterTableName, SHOP_SETTINGS_ID } from '../../domain/masterRecords';
import { RATE_SCALE } from '../../domain/units';

// Text lengths are not checked: a limit that changes must never make an old backup unreadable.
const text = z.string();
const id = z.guid();
const integer = z.int();
const unsigned = z.int().nonnegative();
const factor = z.int().positive();
const rate = unsigned.max(RATE_SCALE);
const businessDate = z.iso.date();
const partyKind = z.enum(['customer', 'supplier']);

/** The name becomes part of a path, so nothing else may pass. */
export const imageFileNameSchema = z.string().regex(/^[0-9a-f-]{36}\.(jpg|png)$/);

const version = { id, isDeleted: z.boolean(), updatedAt: unsigned };
const namedVersion = { ...version, name: text };
const prices = {
  retailPrice: unsigned.nullable(),
  wholesalePrice: unsigned.nullable(),
  purchasePrice: unsigned.nullable(),
};

export const recordSchemas: { [Table in MasterTableName]: z.ZodType<VersionedRecord<Table>> } = {
  shopSettings: z.strictObject({
    ...namedVersion,
    id: z.literal(SHOP_SETTINGS_ID),
    address: text.nullable(),
    currency: text.regex(/^[A-Z]{3}$/),
    isPacksEnabled: z.boolean(),
    isTaxEnabled: z.boolean(),
    isTaxInclusive: z.boolean(),
    defaultTaxRate: rate,
    printFormat: z.enum(['receipt58', 'receipt80', 'label', 'A4', 'threePart']),
    isQrCodePrinted: z.boolean(),
    isAddressPrinted: z.boolean(),
    isNotePrinted: z.boolean(),
    qrCodeContent: text.nullable(),
    scaleLabelLayout: text.nullable(),
  }),
  stores: z.strictObject({ ...namedVersion, isDefault: z.boolean() }),
  fundAccounts: z.strictObject({
    ...namedVersion,
    kind: z.enum(['cash', 'bank', 'wallet']),
    openingBalance: integer,
    isArchived: z.boolean(),
  }),
  priceLevels: z.strictObject({ ...namedVersion, partyId: id.nullable() }),
  categories: z.strictObject(namedVersion),
  products: z.strictObject({
    ...namedVersion,
    ...prices,
    barcode: text.nullable(),
    sku: text.nullable(),
    unit: text,
    categoryId: id.nullable(),
    imageFileName: imageFileNameSchema.nullable(),
    taxRate: rate.nullable(),
    safeMin: integer.nullable(),
    safeMax: integer.nullable(),
    openingStoreId: id,
    openingQuantity: integer,
    openingUnitCost: unsigned.nullable(),
    isArchived: z.boolean(),
    isPublishedOnline: z.boolean(),
  }),
  packs: z.strictObject({
    ...namedVersion,
    ...prices,
    productId: id,
    factor,
    barcode: text.nullable(),
  }),
  productPrices: z.strictObject({
    ...version,
    productId: id,
    priceLevelId: id,
    price: unsigned.nullable(),
  }),
  parties: z.strictObject({
    ...namedVersion,
    kind: partyKind,
    phone: text.nullable(),
    address: text.nullable(),
    priceLevelId: id.nullable(),
    openingBalance: integer,
    openingDate: businessDate,
    creditLimit: unsigned.nullable(),
    isArchived: z.boolean(),
  }),
  members: z.strictObject({
    ...namedVersion,
    cardNumber: text,
    phone: text.nullable(),
    partyId: id.nullable(),
    discountRate: rate,
    isArchived: z.boolean(),
  }),
};

/** In the order in which a backup holds them. */
export const MASTER_TABLE_NAMES = Object.keys(recordSchemas) as MasterTableName[];

const authorship = { createdAt: unsigned, createdBy: id.nullable(), createdByName: text };

const lineSchema = z.strictObject({
  productId: id,
  name: text,
  unit: text,
  packFactor: factor,
  quantity: unsigned,
  unitPrice: unsigned,
  lineTotal: unsigned,
  discountShare: unsigned,
  taxRate: rate,
  taxAmount: unsigned,
  countedLedgerTime: unsigned.nullable(),
  originalLineIndex: unsigned.nullable(),
});

/** Checks the sums among the invariants of `DocumentHeader`. */
function hasConsistentAmounts(document: LedgerDocument): boolean {
  const { lines, payments, subtotal, discount, tax } = document;
  const matchesLines =
    subtotal === sumBy(lines, line => line.lineTotal) &&
    discount === sumBy(lines, line => line.discountShare) &&
    tax === sumBy(lines, line => line.taxAmount);
  return (
    (lines.length === 0 || matchesLines) &&
    document.total === subtotal - discount + (document.isTaxInclusive ? 0 : tax) &&
    document.paid === sumBy(payments, payment => payment.amount)
  );
}

export const documentSchema: z.ZodType<LedgerDocument> = z
  .strictObject({
    ...authorship,
    id,
    type: z.enum(Object.keys(DOCUMENT_TYPE_RULES) as DocumentType[]),
    number: text,
    source: z.enum(['app', 'pos', 'online']),
    storeId: id,
    businessDate,
    ledgerTime: unsigned,
    partyId: id.nullable(),
    partyKind: partyKind.nullable(),
    memberId: id.nullable(),
    subtotal: integer,
    discount: unsigned,
    tax: unsigned,
    isTaxInclusive: z.boolean(),
    total: integer,
    paid: integer,
    cashAmount: unsigned.nullable(),
    destinationId: id.nullable(),
    referenceDocumentId: id.nullable(),
    replacedDocumentId: id.nullable(),
    category: text.nullable(),
    contactName: text.nullable(),
    contactPhone: text.nullable(),
    note: text,
    lines: z.array(lineSchema).max(MAX_LINE_COUNT),
    payments: z.array(z.strictObject({ fundAccountId: id.nullable(), amount: integer })),
  })
  .refine(hasConsistentAmounts);

export const eventSchema: z.ZodType<DocumentEvent> = z.strictObject({
  ...authorship,
  id,
  documentId: id,
  type: z.enum(['void', 'accept', 'cancel']),
  reason: text.nullable(),
});

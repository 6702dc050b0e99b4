import { indexBy } from '../../domain/collections';
import type { DocumentLine, LedgerDocument, TradeDocumentType } from '../../domain/documents';
import { buildDraft, getPricingSide, listLineProductIds, type Draft } from '../../domain/draft';
import { createProductLine, type DraftLine, type PricingContext } from '../../domain/draftLines';
import { createId } from '../../domain/ids';
import { CASH_ACCOUNT_ID } from '../../domain/masterRecords';
import type { Quantity } from '../../domain/units';
import { getDocument } from '../documents/getDocuments';
import type { Ledger } from '../ledger';
import { getParty } from '../parties/partyQueries';
import { getProducts } from '../products/getProducts';
import { getRecords } from '../records/getRecords';
import { getShopSettings } from '../shop/shopSettings';

export interface DraftOrigin {
  type: TradeDocumentType;
  partyId?: string;
  /** Starts the draft with these products, in base units, at their list prices. */
  lines?: readonly { productId: string; quantity: Quantity }[];
  /** The order that a sale fulfils, or the original of a return. */
  referenceDocumentId?: string;
  /** The document to correct. */
  replacedDocumentId?: string;
}

async function createListedLines(
  ledger: Ledger,
  lines: NonNullable<DraftOrigin['lines']>,
  context: PricingContext,
): Promise<DraftLine[]> {
  const products = indexBy(await getProducts(ledger, listLineProductIds(lines)), ({ id }) => id);
  return lines.flatMap(({ productId, quantity }) => {
    const product = products.get(productId);
    return product ? createProductLine(product, null, context, quantity) : [];
  });
}

/** The copied prices were agreed, so they count as overrides. */
async function copyLines(ledger: Ledger, lines: readonly DocumentLine[]): Promise<DraftLine[]> {
  const products = indexBy(await getProducts(ledger, listLineProductIds(lines)), ({ id }) => id);
  return lines.map(({ productId, name, unit, packFactor, quantity, unitPrice, taxRate }) => {
    const product = products.get(productId);
    const pack = product?.packs.find(item => item.name === unit && item.factor === packFactor);
    return {
      id: createId(),
      productId,
      packId: pack?.id ?? null,
      name,
      imageFileName: product?.imageFileName ?? null,
      unit,
      packFactor,
      quantity,
      unitPrice,
      priceSource: 'override',
      taxRate,
    };
  });
}

async function copyContent(ledger: Ledger, source: LedgerDocument): Promise<Partial<Draft>> {
  const [party] = await getRecords(ledger, 'parties', source.partyId ? [source.partyId] : []);
  return {
    partyId: source.partyId,
    partyName: party?.name ?? null,
    memberId: source.memberId,
    lines: await copyLines(ledger, source.lines),
    discount: { kind: 'amount', amount: source.discount },
    isTaxInclusive: source.isTaxInclusive,
    note: source.note,
  };
}

function copyPayments({ payments, paid, total }: LedgerDocument): Partial<Draft> {
  const lastPayment = payments.at(-1);
  return {
    paidAmount: paid === total ? null : paid,
    fundAccountId: lastPayment ? lastPayment.fundAccountId : CASH_ACCOUNT_ID,
    splitPayments: payments.slice(0, -1),
  };
}

/** Returns a new draft: blank, with given lines, a copy of an order, or a correction. */
export async function prepareDraft(ledger: Ledger, origin: DraftOrigin): Promise<Draft> {
  const { type, partyId, lines = [], referenceDocumentId, replacedDocumentId } = origin;
  const settings = await getShopSettings(ledger);
  const draft = buildDraft({
    type,
    storeId: ledger.actor.storeId,
    isTaxInclusive: settings.isTaxInclusive,
    updatedAt: ledger.getCurrentTime(),
  });

  if (replacedDocumentId) {
    const replaced = await getDocument(ledger, replacedDocumentId);
    return {
      ...draft,
      ...(await copyContent(ledger, replaced)),
      ...copyPayments(replaced),
      storeId: replaced.storeId,
      businessDate: replaced.businessDate,
      referenceDocumentId: replaced.referenceDocumentId,
      replacedDocumentId,
    };
  }
  if (referenceDocumentId) {
    const order = await getDocument(ledger, referenceDocumentId);
    return { ...draft, ...(await copyContent(ledger, order)), referenceDocumentId };
  }

  const party = partyId ? await getParty(ledger, partyId) : null;
  const priceLevelId = party?.priceLevelId ?? null;
  const context = { side: getPricingSide(type), priceLevelId, settings };
  return {
    ...draft,
    partyId: party?.id ?? null,
    partyName: party?.name ?? null,
    lines: await createListedLines(ledger, lines, context),
  };
}

import { multiplyPrice } from '../../src/domain/arithmetic';
import type { DocumentPayment, LedgerDocument } from '../../src/domain/documents';
import { createId } from '../../src/domain/ids';
import { CASH_ACCOUNT_ID } from '../../src/domain/masterRecords';
import type { FundAccount, Member, Party, Product, Store } from '../../src/domain/masterRecords';
import { buildParty, buildProduct } from '../../src/domain/recordDefaults';
import type { Money, Quantity } from '../../src/domain/units';
import type {
  MoneyInput,
  TradeInput,
  TradeLineInput,
} from '../../src/services/documents/documentInput';
import { postDocument } from '../../src/services/documents/postDocument';
import { getToday, type Ledger } from '../../src/services/ledger';
import { saveRecords } from '../../src/services/records/saveRecords';

export async function createProduct(ledger: Ledger, fields: Partial<Product> = {}) {
  const product = buildProduct({ name: 'Product', retailPrice: 1000, ...fields });
  await saveRecords(ledger, 'products', [product]);
  return product;
}

export async function createParty(ledger: Ledger, fields: Partial<Party> = {}) {
  const openingDate = getToday(ledger);
  const party = buildParty({ kind: 'customer', name: 'Customer', openingDate, ...fields });
  await saveRecords(ledger, 'parties', [party]);
  return party;
}

export async function createMember(ledger: Ledger, fields: Partial<Member> = {}) {
  const member: Member = {
    id: createId(),
    cardNumber: '000001',
    name: 'Member',
    phone: null,
    partyId: null,
    discountRate: 10_000,
    isArchived: false,
    isDeleted: false,
    ...fields,
  };
  await saveRecords(ledger, 'members', [member]);
  return member;
}

export async function createFundAccount(ledger: Ledger, fields: Partial<FundAccount> = {}) {
  const account: FundAccount = {
    id: createId(),
    name: 'Bank',
    kind: 'bank',
    openingBalance: 0,
    isArchived: false,
    isDeleted: false,
    ...fields,
  };
  await saveRecords(ledger, 'fundAccounts', [account]);
  return account;
}

export async function createStore(ledger: Ledger, name = 'Second store') {
  const store: Store = { id: createId(), name, isDefault: false, isDeleted: false };
  await saveRecords(ledger, 'stores', [store]);
  return store;
}

export function buildLine(product: Product, quantity: Quantity, unitPrice: Money): TradeLineInput {
  return { productId: product.id, name: product.name, unit: product.unit, quantity, unitPrice };
}

export function payCash(amount: Money): DocumentPayment[] {
  return [{ fundAccountId: CASH_ACCOUNT_ID, amount }];
}

/** Posts a sale unless `type` says otherwise: unpaid with a party, else paid in full in cash. */
export function postTrade(
  ledger: Ledger,
  lines: TradeLineInput[],
  fields: Partial<TradeInput> = {},
): Promise<LedgerDocument> {
  const total = lines.reduce((sum, line) => sum + multiplyPrice(line.unitPrice, line.quantity), 0);
  const payments = fields.partyId ? [] : payCash(total);
  return postDocument(ledger, { id: createId(), type: 'sale', lines, payments, ...fields });
}

/** Posts a money document through Cash unless `fundAccountId` says otherwise. */
export function postMoney(
  ledger: Ledger,
  fields: Pick<MoneyInput, 'type' | 'amount'> & Partial<MoneyInput>,
): Promise<LedgerDocument> {
  return postDocument(ledger, { id: createId(), fundAccountId: CASH_ACCOUNT_ID, ...fields });
}

export function postCount(
  ledger: Ledger,
  product: Product,
  quantity: Quantity,
  countedLedgerTime?: number,
): Promise<LedgerDocument> {
  const lines = [{ productId: product.id, quantity, countedLedgerTime }];
  return postDocument(ledger, { id: createId(), type: 'stocktake', lines });
}

/** Returns `quantity` of one line of `original`, with the default refund. */
export function postReturn(
  ledger: Ledger,
  original: LedgerDocument,
  quantity: Quantity,
  originalLineIndex = 0,
): Promise<LedgerDocument> {
  return postDocument(ledger, {
    id: createId(),
    type: original.type === 'sale' ? 'saleReturn' : 'purchaseReturn',
    referenceDocumentId: original.id,
    returnedLines: [{ originalLineIndex, quantity }],
  });
}

import { incrementRows } from '../../database/bulkWrite';
import type { Database } from '../../database/openDatabase';
import type { RollupTables } from '../../database/projectionTables';
import { getMonth } from '../../domain/businessDate';
import type { DocumentType, LedgerDocument } from '../../domain/documents';
import { getPurchasesSign, getSalesSign } from '../../domain/documentTypes';
import { getQuarterOfMonth, getYearOfMonth } from '../../domain/rollupPeriods';
import type { StockEntry } from '../../domain/stockLedger';
import { getNetAmount } from '../../domain/totals';
import { mapWithSign, type DocumentChanges } from './documentChanges';

type DailyTotals = RollupTables['dailyTotals'];

const DAILY_KEY = ['businessDate', 'storeId'] as const;

const ZERO_DAILY_TOTALS: DailyTotals = {
  businessDate: '',
  storeId: '',
  saleCount: 0,
  returnCount: 0,
  netSales: 0,
  netPurchases: 0,
  expenses: 0,
  income: 0,
  cashDifference: 0,
  costOfGoods: 0,
  uncostedSales: 0,
  stockLoss: 0,
};

function getDailyIncrement(document: LedgerDocument, sign: number): DailyTotals {
  const { type, businessDate, storeId, total, tax } = document;
  const countIfType = (countedType: DocumentType): number => (type === countedType ? sign : 0);
  return {
    ...ZERO_DAILY_TOTALS,
    businessDate,
    storeId,
    saleCount: countIfType('sale'),
    returnCount: countIfType('saleReturn'),
    netSales: sign * getSalesSign(type) * (total - tax),
    netPurchases: sign * getPurchasesSign(type) * (total - tax),
    expenses: countIfType('expense') * total,
    income: countIfType('income') * total,
    cashDifference: countIfType('cashCount') * total,
  };
}

function getPartyIncrements(
  document: LedgerDocument,
  sign: number,
): RollupTables['monthlyPartyTotals'][] {
  if (getSalesSign(document.type) === 0) return [];
  const { businessDate, storeId, saleCount, netSales } = getDailyIncrement(document, sign);
  const partyId = document.partyId ?? '';
  return [{ month: getMonth(businessDate), partyId, storeId, saleCount, netSales }];
}

function getTaxIncrements(
  { type, businessDate, storeId, lines, isTaxInclusive }: LedgerDocument,
  sign: number,
): RollupTables['dailyTaxTotals'][] {
  const lineSign = sign * (getSalesSign(type) || getPurchasesSign(type));
  if (lineSign === 0) return [];
  return lines.map(line => ({
    businessDate,
    storeId,
    side: getSalesSign(type) === 0 ? 'purchases' : 'sales',
    taxRate: line.taxRate,
    netAmount: lineSign * getNetAmount(line, isTaxInclusive),
    taxAmount: lineSign * line.taxAmount,
  }));
}

export async function updateDocumentRollups(
  database: Database,
  changes: DocumentChanges,
): Promise<void> {
  const dailyRows = mapWithSign(changes, (document, sign) => [getDailyIncrement(document, sign)]);
  const partyRows = mapWithSign(changes, getPartyIncrements);
  const taxRows = mapWithSign(changes, getTaxIncrements);
  await incrementRows(database, 'dailyTotals', DAILY_KEY, dailyRows);
  await incrementRows(database, 'monthlyPartyTotals', ['month', 'partyId', 'storeId'], partyRows);
  await incrementRows(database, 'dailyTaxTotals', [...DAILY_KEY, 'side', 'taxRate'], taxRows);
}

function getProductIncrement(
  entry: StockEntry,
  sign: number,
): RollupTables['monthlyProductTotals'] {
  const salesSign = sign * getSalesSign(entry.type);
  return {
    month: getMonth(entry.businessDate),
    productId: entry.productId,
    storeId: entry.storeId,
    soldQuantity: salesSign * Math.abs(entry.quantityChange),
    netSales: salesSign * entry.netAmount,
    costOfGoods: sign * entry.costOfGoods,
    uncostedSales: entry.averageCost === null ? salesSign * entry.netAmount : 0,
    quantityIn: sign * Math.max(0, entry.quantityChange),
    quantityOut: sign * Math.max(0, -entry.quantityChange),
  };
}

function getDailyCostIncrement(entry: StockEntry, sign: number): DailyTotals {
  const { storeId, costOfGoods, uncostedSales } = getProductIncrement(entry, sign);
  const { businessDate } = entry;
  const stockLoss = sign * entry.stockLoss;
  return { ...ZERO_DAILY_TOTALS, businessDate, storeId, costOfGoods, uncostedSales, stockLoss };
}

/** An entry that a replay changed is in both `removed` (as it was) and `added` (as it is). */
export async function updateStockRollups(
  database: Database,
  changes: { added: readonly StockEntry[]; removed: readonly StockEntry[] },
): Promise<void> {
  const dailyRows = mapWithSign(changes, (entry, sign) => [getDailyCostIncrement(entry, sign)]);
  const productRows = mapWithSign(changes, (entry, sign) => [getProductIncrement(entry, sign)]);
  const quarterlyRows = productRows.map(({ month, ...row }) => ({
    ...row,
    quarter: getQuarterOfMonth(month),
  }));
  const yearlyRows = productRows.map(({ month, ...row }) => ({
    ...row,
    year: getYearOfMonth(month),
  }));
  const productKey = ['productId', 'storeId'] as const;
  await incrementRows(database, 'dailyTotals', DAILY_KEY, dailyRows);
  await incrementRows(database, 'monthlyProductTotals', ['month', ...productKey], productRows);
  await incrementRows(
    database,
    'quarterlyProductTotals',
    ['quarter', ...productKey],
    quarterlyRows,
  );
  await incrementRows(database, 'yearlyProductTotals', ['year', ...productKey], yearlyRows);
}

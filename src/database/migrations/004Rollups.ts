function buildProductTotalsStatement(table: string, periodColumn: string): string {
  return `CREATE TABLE ${table} (
    ${periodColumn} TEXT NOT NULL,
    productId TEXT NOT NULL,
    storeId TEXT NOT NULL,
    soldQuantity INTEGER NOT NULL,
    netSales INTEGER NOT NULL,
    costOfGoods INTEGER NOT NULL,
    uncostedSales INTEGER NOT NULL,
    quantityIn INTEGER NOT NULL,
    quantityOut INTEGER NOT NULL,
    PRIMARY KEY (${periodColumn}, productId, storeId)
  ) STRICT, WITHOUT ROWID`;
}

export const rollupStatements = [
  `CREATE TABLE dailyTotals (
    businessDate TEXT NOT NULL,
    storeId TEXT NOT NULL,
    saleCount INTEGER NOT NULL,
    returnCount INTEGER NOT NULL,
    netSales INTEGER NOT NULL,
    netPurchases INTEGER NOT NULL,
    expenses INTEGER NOT NULL,
    income INTEGER NOT NULL,
    cashDifference INTEGER NOT NULL,
    costOfGoods INTEGER NOT NULL,
    uncostedSales INTEGER NOT NULL,
    stockLoss INTEGER NOT NULL,
    PRIMARY KEY (businessDate, storeId)
  ) STRICT, WITHOUT ROWID`,
  buildProductTotalsStatement('monthlyProductTotals', 'month'),
  buildProductTotalsStatement('quarterlyProductTotals', 'quarter'),
  buildProductTotalsStatement('yearlyProductTotals', 'year'),
  `CREATE TABLE monthlyPartyTotals (
    month TEXT NOT NULL,
    partyId TEXT NOT NULL,
    storeId TEXT NOT NULL,
    saleCount INTEGER NOT NULL,
    netSales INTEGER NOT NULL,
    PRIMARY KEY (month, partyId, storeId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE dailyTaxTotals (
    businessDate TEXT NOT NULL,
    storeId TEXT NOT NULL,
    side TEXT NOT NULL,
    taxRate INTEGER NOT NULL,
    netAmount INTEGER NOT NULL,
    taxAmount INTEGER NOT NULL,
    PRIMARY KEY (businessDate, storeId, side, taxRate)
  ) STRICT, WITHOUT ROWID`,
];

export const projectionStatements = [
  `CREATE TABLE voidDocuments (
    documentId TEXT NOT NULL,
    PRIMARY KEY (documentId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE orderStates (
    documentId TEXT NOT NULL,
    status TEXT NOT NULL,
    PRIMARY KEY (documentId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX orderStatesByStatus ON orderStates (status)`,
  `CREATE TABLE documentConflicts (
    documentId TEXT NOT NULL,
    kind TEXT NOT NULL,
    PRIMARY KEY (documentId, kind)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE documentTexts (
    documentId TEXT NOT NULL,
    searchText TEXT NOT NULL,
    PRIMARY KEY (documentId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE duplicateBarcodes (
    barcodeKey TEXT NOT NULL,
    PRIMARY KEY (barcodeKey)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE stockEntries (
    productId TEXT NOT NULL,
    ledgerTime INTEGER NOT NULL,
    documentId TEXT NOT NULL,
    lineIndex INTEGER NOT NULL,
    storeId TEXT NOT NULL,
    businessDate TEXT NOT NULL,
    type TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    netAmount INTEGER NOT NULL,
    quantityChange INTEGER NOT NULL,
    storeQuantity INTEGER NOT NULL,
    averageCost REAL,
    valueChange INTEGER NOT NULL,
    costOfGoods INTEGER NOT NULL,
    stockLoss INTEGER NOT NULL,
    PRIMARY KEY (productId, ledgerTime, documentId, lineIndex, storeId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX stockEntriesByDate
    ON stockEntries (businessDate, type, quantityChange, netAmount, costOfGoods, averageCost)`,
  `CREATE INDEX purchaseEntries ON stockEntries (productId)
    WHERE type = 'purchase'`,
  `CREATE TABLE productStocks (
    productId TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    averageCost REAL,
    stockValue INTEGER NOT NULL,
    openingStoreId TEXT NOT NULL,
    openingQuantity INTEGER NOT NULL,
    startingCost REAL,
    PRIMARY KEY (productId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE stockLevels (
    productId TEXT NOT NULL,
    storeId TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    entryCount INTEGER NOT NULL,
    alertKind TEXT,
    alertRaisedAt INTEGER,
    PRIMARY KEY (productId, storeId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX stockLevelsByAlert ON stockLevels (alertKind, storeId)
    WHERE alertKind IS NOT NULL`,
  `CREATE TABLE partyEntries (
    partyId TEXT NOT NULL,
    businessDate TEXT NOT NULL,
    ledgerTime INTEGER NOT NULL,
    documentId TEXT NOT NULL,
    amount INTEGER NOT NULL,
    referenceDocumentId TEXT,
    PRIMARY KEY (partyId, businessDate, ledgerTime, documentId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX partyEntriesByDocument ON partyEntries (documentId)`,
  `CREATE INDEX partyEntriesByReference ON partyEntries (referenceDocumentId, amount)
    WHERE referenceDocumentId IS NOT NULL`,
  `CREATE TABLE partyBalances (
    partyId TEXT NOT NULL,
    kind TEXT,
    entryTotal INTEGER NOT NULL,
    balance INTEGER NOT NULL,
    PRIMARY KEY (partyId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX partyBalancesByKind ON partyBalances (kind, balance)`,
  `CREATE TABLE openItems (
    id TEXT NOT NULL,
    partyId TEXT NOT NULL,
    businessDate TEXT NOT NULL,
    outstanding INTEGER NOT NULL,
    PRIMARY KEY (id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX openItemsByParty ON openItems (partyId, businessDate, outstanding)`,
  `CREATE TABLE fundEntries (
    fundAccountId TEXT NOT NULL,
    businessDate TEXT NOT NULL,
    ledgerTime INTEGER NOT NULL,
    documentId TEXT NOT NULL,
    amount INTEGER NOT NULL,
    PRIMARY KEY (fundAccountId, businessDate, ledgerTime, documentId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE fundTotals (
    fundAccountId TEXT NOT NULL,
    entryTotal INTEGER NOT NULL,
    PRIMARY KEY (fundAccountId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE memberBalances (
    memberId TEXT NOT NULL,
    storedValue INTEGER NOT NULL,
    points INTEGER NOT NULL,
    PRIMARY KEY (memberId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX overdrawnMembers ON memberBalances (storedValue)
    WHERE storedValue < 0`,
];

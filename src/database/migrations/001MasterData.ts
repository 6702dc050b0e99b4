// No table has a foreign key to master data: sync may deliver a record after its dependents.
export const masterDataStatements = [
  `CREATE TABLE shopSettings (
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    address TEXT,
    currency TEXT NOT NULL,
    isPacksEnabled INTEGER NOT NULL,
    isTaxEnabled INTEGER NOT NULL,
    isTaxInclusive INTEGER NOT NULL,
    defaultTaxRate INTEGER NOT NULL,
    printFormat TEXT NOT NULL,
    isQrCodePrinted INTEGER NOT NULL,
    isAddressPrinted INTEGER NOT NULL,
    isNotePrinted INTEGER NOT NULL,
    qrCodeContent TEXT,
    scaleLabelLayout TEXT,
    isDeleted INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (id)
  ) STRICT`,
  `CREATE TABLE stores (
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    isDefault INTEGER NOT NULL,
    isDeleted INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (id)
  ) STRICT`,
  `CREATE TABLE categories (
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    isDeleted INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (id)
  ) STRICT`,
  `CREATE TABLE products (
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    barcode TEXT,
    sku TEXT,
    unit TEXT NOT NULL,
    categoryId TEXT,
    imageFileName TEXT,
    retailPrice INTEGER,
    wholesalePrice INTEGER,
    purchasePrice INTEGER,
    taxRate INTEGER,
    safeMin INTEGER,
    safeMax INTEGER,
    openingStoreId TEXT NOT NULL,
    openingQuantity INTEGER NOT NULL,
    openingUnitCost INTEGER,
    isArchived INTEGER NOT NULL,
    isPublishedOnline INTEGER NOT NULL,
    normalizedName TEXT NOT NULL,
    searchText TEXT NOT NULL,
    barcodeKey TEXT,
    isDeleted INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (id)
  ) STRICT`,
  `CREATE INDEX productsByName ON products (isDeleted, isArchived, normalizedName, id, searchText)`,
  `CREATE INDEX productsByCategory ON products (categoryId, isDeleted, isArchived, normalizedName, id)`,
  `CREATE INDEX productsByBarcode ON products (barcodeKey)
    WHERE barcodeKey IS NOT NULL`,
  `CREATE INDEX productsBySku ON products (sku)
    WHERE sku IS NOT NULL`,
  // Holds every searchText that a product has had, so a reader must check the product's current one.
  `CREATE VIRTUAL TABLE productSearchIndex USING fts5 (
    searchText, productId UNINDEXED, tokenize = 'trigram case_sensitive 1', columnsize = 0
  )`,
  `CREATE TRIGGER indexProductSearchText BEFORE INSERT ON products
    WHEN NEW.searchText IS NOT (SELECT searchText FROM products WHERE id = NEW.id)
    BEGIN
      INSERT INTO productSearchIndex (searchText, productId) VALUES (NEW.searchText, NEW.id);
    END`,
  `CREATE TABLE packs (
    id TEXT NOT NULL,
    productId TEXT NOT NULL,
    name TEXT NOT NULL,
    factor INTEGER NOT NULL,
    barcode TEXT,
    retailPrice INTEGER,
    wholesalePrice INTEGER,
    purchasePrice INTEGER,
    barcodeKey TEXT,
    isDeleted INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (id)
  ) STRICT`,
  `CREATE INDEX packsByProduct ON packs (productId)`,
  `CREATE INDEX packsByBarcode ON packs (barcodeKey)
    WHERE barcodeKey IS NOT NULL`,
  `CREATE TABLE priceLevels (
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    partyId TEXT,
    isDeleted INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (id)
  ) STRICT`,
  `CREATE TABLE productPrices (
    id TEXT NOT NULL,
    productId TEXT NOT NULL,
    priceLevelId TEXT NOT NULL,
    price INTEGER,
    isDeleted INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (id)
  ) STRICT`,
  `CREATE INDEX productPricesByProduct ON productPrices (productId, priceLevelId)`,
  `CREATE TABLE parties (
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    phone TEXT,
    address TEXT,
    priceLevelId TEXT,
    openingBalance INTEGER NOT NULL,
    openingDate TEXT NOT NULL,
    creditLimit INTEGER,
    isArchived INTEGER NOT NULL,
    normalizedName TEXT NOT NULL,
    searchText TEXT NOT NULL,
    isDeleted INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (id)
  ) STRICT`,
  `CREATE INDEX partiesByName ON parties (kind, isDeleted, isArchived, normalizedName, id, searchText)`,
  `CREATE TABLE members (
    id TEXT NOT NULL,
    cardNumber TEXT NOT NULL,
    name TEXT NOT NULL,
    phone TEXT,
    partyId TEXT,
    discountRate INTEGER NOT NULL,
    isArchived INTEGER NOT NULL,
    normalizedName TEXT NOT NULL,
    searchText TEXT NOT NULL,
    isDeleted INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (id)
  ) STRICT`,
  `CREATE INDEX membersByCardNumber ON members (cardNumber)`,
  `CREATE INDEX membersByName ON members (isDeleted, isArchived, normalizedName, id, searchText)`,
  `CREATE TABLE fundAccounts (
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    openingBalance INTEGER NOT NULL,
    isArchived INTEGER NOT NULL,
    isDeleted INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (id)
  ) STRICT`,
];

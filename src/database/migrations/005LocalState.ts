export const localStateStatements = [
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    queuedAt INTEGER NOT NULL,
    tableName TEXT,
    recordId TEXT,
    fields TEXT,
    editedAt INTEGER,
    documentId TEXT,
    eventId TEXT,
    rejectionCode TEXT
  ) STRICT`,
  `CREATE INDEX outboxByRecord ON outbox (recordId)
    WHERE recordId IS NOT NULL`,
  `CREATE INDEX rejectedChanges ON outbox (sequence)
    WHERE rejectionCode IS NOT NULL`,
  `CREATE TABLE localValues (
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (key)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE alertNotifications (
    productId TEXT NOT NULL,
    businessDate TEXT NOT NULL,
    PRIMARY KEY (productId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE uploadedListingEntries (
    productId TEXT NOT NULL,
    fingerprint TEXT,
    PRIMARY KEY (productId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX publishedProducts ON products (isDeleted, isArchived, id)
    WHERE isPublishedOnline`,
  `CREATE TABLE reportedOrders (
    documentId TEXT NOT NULL,
    status TEXT NOT NULL,
    reportedAt INTEGER NOT NULL,
    PRIMARY KEY (documentId)
  ) STRICT, WITHOUT ROWID`,
];

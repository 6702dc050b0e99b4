import type { Generated } from 'kysely';
import type {
  DocumentEvent,
  DocumentHeader,
  DocumentLine,
  DocumentPayment,
  OrderStatus,
} from '../domain/documents';
import type { MasterRecordsByTable, MasterTableName } from '../domain/masterRecords';
import type { BusinessDate, Timestamp } from '../domain/units';
import type { ProjectionTables } from './projectionTables';

interface SearchColumns {
  normalizedName: string;
  searchText: string;
}

interface BarcodeColumns {
  barcodeKey: string | null;
}

/** Local columns that are computed from a record's own fields. They are never synced. */
export interface DerivedColumnsByTable {
  products: SearchColumns & BarcodeColumns;
  packs: BarcodeColumns;
  parties: SearchColumns;
  members: SearchColumns;
}

export type VersionedRecord<Table extends MasterTableName> = MasterRecordsByTable[Table] & {
  updatedAt: Timestamp;
};

type MasterTables = {
  [Table in MasterTableName]: VersionedRecord<Table> &
    (Table extends keyof DerivedColumnsByTable ? DerivedColumnsByTable[Table] : unknown);
};

interface DocumentTables {
  documents: DocumentHeader;
  documentLines: DocumentLine & { documentId: string; lineIndex: number };
  documentPayments: DocumentPayment & { documentId: string; paymentIndex: number };
  documentEvents: DocumentEvent;
}

export interface OutboxTable {
  sequence: Generated<number>;
  /** The change id, by which the server applies a change once. */
  id: string;
  kind: 'record' | 'document' | 'event' | 'correction';
  queuedAt: Timestamp;
  tableName: MasterTableName | null;
  recordId: string | null;
  /** The changed fields, as a JSON object. */
  fields: string | null;
  editedAt: Timestamp | null;
  documentId: string | null;
  eventId: string | null;
  rejectionCode: string | null;
}

/** State of this installation. It is neither synced nor derived. */
interface LocalTables {
  outbox: OutboxTable;
  localValues: { key: string; value: string };
  /** The last day on which the owner was notified of each product's stock alert. */
  alertNotifications: { productId: string; businessDate: BusinessDate };
  /** What this device has put in the storefront's listing. Null while an upload is unconfirmed. */
  uploadedListingEntries: { productId: string; fingerprint: string | null };
  /** The status that this device last reported for each open or recent online order. */
  reportedOrders: { documentId: string; status: OrderStatus; reportedAt: Timestamp };
}

export type Tables = MasterTables & DocumentTables & ProjectionTables & LocalTables;

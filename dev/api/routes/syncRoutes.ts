import { Buffer } from 'buffer';
import type { Schemas } from '../../../src/api/operationTypes';
import type { FakeApiServer } from '../FakeApiServer';
import { defineRoute, FakeHttpError, type FakeRequestContext } from '../fakeRoute';

type Change = Schemas['PushRequest']['changes'][number];
type RecordsByTable = Schemas['RecordsByTable'];

const MAX_PAGE_SIZE = 500;

interface FakeLedger {
  /** A change's counter is its index plus one. */
  changes: Change[];
  recordsByKey: Record<string, object>;
}

interface SyncSwitches {
  /** While set, every pushed change is rejected with this code. */
  rejectionCode: Schemas['ChangeResult']['code'];
}

export function getSyncSwitches(server: FakeApiServer): SyncSwitches {
  return server.getAreaState<SyncSwitches>('syncSwitches', { rejectionCode: null });
}

function getLedger({ server, getShop }: FakeRequestContext): FakeLedger {
  if (getShop().planTier !== 'pro') throw new FakeHttpError(403, 'plan_required');
  return server.getAreaState<FakeLedger>(`ledger:${getShop().id}`, {
    changes: [],
    recordsByKey: {},
  });
}

/** The id of the latest change names the revision. */
function getRevisionId(ledger: FakeLedger): string | null {
  return ledger.changes.at(-1)?.id ?? null;
}

function checkRevision(ledger: FakeLedger, revisionId: string | null | undefined): void {
  if (revisionId && !ledger.changes.some(({ id }) => id === revisionId))
    throw new FakeHttpError(409, 'unknown_revision');
}

function getImages({ server, getShop }: FakeRequestContext): Record<string, string> {
  return server.getAreaState(`images:${getShop().id}`, {});
}

function listRecords(ledger: FakeLedger, changes: Change[]): RecordsByTable {
  const records: Record<keyof RecordsByTable, unknown[]> = {
    shopSettings: [],
    stores: [],
    categories: [],
    products: [],
    packs: [],
    priceLevels: [],
    productPrices: [],
    parties: [],
    members: [],
    fundAccounts: [],
  };
  for (const change of changes) {
    const record =
      change.kind === 'record' && ledger.recordsByKey[`${change.table}:${change.recordId}`];
    if (record) records[change.table].push(record);
  }
  return records as RecordsByTable;
}

function storeChange(ledger: FakeLedger, change: Change): void {
  ledger.changes.push(change);
  if (change.kind !== 'record') return;
  const key = `${change.table}:${change.recordId}`;
  const storedRecord = ledger.recordsByKey[key];
  // A creation carries `isDeleted` among all its fields. An edit of an unknown record is dropped.
  if (storedRecord || ('isDeleted' in change.fields && Object.keys(change.fields).length > 1)) {
    ledger.recordsByKey[key] = {
      ...storedRecord,
      ...change.fields,
      id: change.recordId,
      updatedAt: change.editedAt,
    };
  }
}

export const syncRoutes = [
  defineRoute('post', '/sync/push', request => {
    const ledger = getLedger(request);
    const { changes, revisionId } = request.body;
    checkRevision(ledger, revisionId);
    const previousCursor = ledger.changes.length;
    const { rejectionCode: code } = getSyncSwitches(request.server);
    if (code === null) changes.forEach(change => storeChange(ledger, change));
    request.getShop().hasSyncedLedger = ledger.changes.length > 0;
    return {
      results: changes.map(({ id }) => ({
        id,
        status: code ? ('rejected' as const) : ('accepted' as const),
        code,
        message: null,
      })),
      records: listRecords(ledger, changes),
      previousCursor,
      cursor: ledger.changes.length,
      revisionId: getRevisionId(ledger),
    };
  }),

  defineRoute('get', '/sync/pull', request => {
    const ledger = getLedger(request);
    const { since, revisionId } = request.query;
    checkRevision(ledger, revisionId);
    const limit = Math.min(request.query.limit ?? MAX_PAGE_SIZE, MAX_PAGE_SIZE);
    const changes = ledger.changes.slice(since, since + limit);
    const cursor = since + changes.length;
    return {
      records: listRecords(ledger, changes),
      documents: changes.flatMap(change => ('document' in change ? [change.document] : [])),
      events: changes.flatMap(change => ('event' in change ? [change.event] : [])),
      cursor,
      latestCursor: ledger.changes.length,
      revisionId: getRevisionId(ledger),
      hasMore: cursor < ledger.changes.length,
      accessKey: 'all',
      isFundsWithheld: false,
      serverTime: Date.now(),
    };
  }),

  defineRoute('put', '/images/{file_name}', request => {
    const form = Buffer.from(request.body as ArrayBuffer);
    const content = form.subarray(form.indexOf('\r\n\r\n') + 4, form.lastIndexOf('\r\n--'));
    getImages(request)[request.path.file_name] = Buffer.from(content).toString('base64');
  }),

  defineRoute('get', '/images/{file_name}', request => {
    const content = getImages(request)[request.path.file_name];
    if (content === undefined) throw new FakeHttpError(404, 'not_found');
    return new Uint8Array(Buffer.from(content, 'base64')).buffer;
  }),
];

import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { createRandom } from '../../dev/random';
import { DEFAULT_STORE_ID } from '../../src/domain/masterRecords';
import { PERMISSIONS } from '../../src/domain/permissions';
import { initializeShopLedger } from '../../src/features/initializeShopLedger';
import { getToday } from '../../src/services/ledger';
import { discardRejectedChange, retryRejectedChanges } from '../../src/sync/rejectedChanges';
import { createTradingShop, runTradeStep, tradeStepArbitrary } from '../../dev/testing/randomTrade';
import { TEST_TODAY } from '../../dev/testing/createTestLedger';
import { fetchSession } from '../support/apiSignIn';
import type { TestServer } from '../support/startTestServer';
import { assertDocumentIds, assertSameLedger, listDocumentIds } from './assertConvergence';
import { createFaultyAdapter } from './createFaultyAdapter';
import { editMasterData } from './editMasterData';
import type { ShopClients } from './provisionShop';
import { SimulatedDevice } from './SimulatedDevice';
import { syncUntilSettled } from './syncUntilSettled';

const STEP_COUNT = 120;
const CLOCK_OFFSETS_MS = [0, 600_000, -600_000, 2 * 86_400_000, -2 * 86_400_000];
const BATCH_SIZES = [1, 3, 10, 500];
/** A restart takes seconds, so only some seeds have one. */
const SEEDS_PER_RESTART = 3;
const SEEDS_PER_RESTORE = 5;
const BACKUP_STEP = 30;
const RESTORE_STEP = 90;

export interface SimulationCounts {
  documents: number;
  failedSyncs: number;
  discardedChanges: number;
  restarts: number;
  restores: number;
}

/** Runs one seed and throws unless every device ends with the books that the server holds. */
export async function simulateShop(
  server: TestServer,
  clients: ShopClients,
  seed: number,
): Promise<SimulationCounts> {
  const random = createRandom(seed);
  const openDevice = (client: ShopClients['staff']) =>
    SimulatedDevice.open(client, {
      clockOffsetMs: random.pickItem(CLOCK_OFFSETS_MS),
      maxBatchSize: random.pickItem(BATCH_SIZES),
    });
  const firstOwner = await openDevice(clients.firstOwner);
  const secondOwner = await openDevice(clients.secondOwner);
  const staff = await openDevice(clients.staff);
  const devices = [firstOwner, secondOwner, staff];
  const postedDocumentIds = new Set<string>();
  const counts: SimulationCounts = {
    documents: 0,
    failedSyncs: 0,
    discardedChanges: 0,
    restarts: 0,
    restores: 0,
  };

  // Both of the owner's devices start offline, so each creates the default records.
  const { shop } = await fetchSession(firstOwner.client.api);
  await initializeShopLedger(firstOwner.ledger, shop);
  await initializeShopLedger(secondOwner.ledger, shop);
  const tradingShop = await createTradingShop(firstOwner.ledger);
  for (const device of devices) await device.sync();

  async function changeLedger({ ledger }: SimulatedDevice): Promise<void> {
    const step = random.pickItem(
      fc.sample(tradeStepArbitrary, {
        seed: random.getInteger(0, 2 ** 30),
        numRuns: 1,
        unbiased: true,
      }),
    );
    const businessDate = step.businessDate === TEST_TODAY ? getToday(ledger) : step.businessDate;
    const document = random.hasChance(0.3)
      ? await editMasterData(ledger, random)
      : await runTradeStep({ ...tradingShop, ledger }, { ...step, businessDate });
    if (document) postedDocumentIds.add(document.id);
    // Correcting a document also posts its returns again.
    const entries = await ledger.database.selectFrom('outbox').select('documentId').execute();
    for (const { documentId } of entries) if (documentId) postedDocumentIds.add(documentId);
  }

  async function syncWithFaults(device: SimulatedDevice): Promise<void> {
    const adapter = createFaultyAdapter(createRandom(random.getInteger(0, 2 ** 30)), () =>
      changeLedger(device),
    );
    if (!(await device.trySync(device.client.createClient(adapter)))) counts.failedSyncs += 1;
  }

  async function changeStaffPermissions(): Promise<void> {
    const permissions = PERMISSIONS.filter(() => random.hasChance(0.5));
    await firstOwner.client.api.put('/staff/members/{user_id}', {
      path: { user_id: staff.ledger.actor.userId },
      body: { role: 'staff', storeId: DEFAULT_STORE_ID, permissions },
    });
    // A device that is offline goes on working with the permissions that it last saw.
    if (random.hasChance(0.5)) await staff.refreshActor();
  }

  async function discardRejectedChanges({ ledger }: SimulatedDevice): Promise<void> {
    const entries = await ledger.database
      .selectFrom('outbox')
      .selectAll()
      .where('rejectionCode', 'is not', null)
      .execute();
    for (const { sequence, documentId } of entries) {
      await discardRejectedChange(ledger, sequence);
      if (documentId) postedDocumentIds.delete(documentId);
    }
    counts.discardedChanges += entries.length;
  }

  async function restartDuringSync(): Promise<void> {
    await Promise.all([
      ...devices.map(syncWithFaults),
      sleep(random.getInteger(0, 40)).then(server.restart),
    ]);
    counts.restarts += 1;
  }

  const restartStep = seed % SEEDS_PER_RESTART === 0 ? random.getInteger(1, STEP_COUNT) : null;
  const hasRestore = seed % SEEDS_PER_RESTORE === 0;
  let restoredDocumentIds: string[] = [];
  let restoreBackup: (() => Promise<void>) | undefined;
  for (let stepNumber = 1; stepNumber <= STEP_COUNT; stepNumber++) {
    await changeLedger(random.pickItem(devices));
    if (random.hasChance(0.2)) await syncWithFaults(random.pickItem(devices));
    if (random.hasChance(0.03)) await Promise.all(devices.map(syncWithFaults));
    if (random.hasChance(0.04)) await changeStaffPermissions();
    if (random.hasChance(0.02)) await retryRejectedChanges(staff.ledger, 'all');
    if (random.hasChance(0.02)) await discardRejectedChanges(staff);
    if (stepNumber === restartStep) await restartDuringSync();
    if (stepNumber === BACKUP_STEP && hasRestore) restoreBackup = await server.backUp();
    if (stepNumber === RESTORE_STEP && restoreBackup) {
      // A clerk may not be allowed to send everything again, so an owner's device must hold it.
      await firstOwner.sync();
      restoredDocumentIds = await listDocumentIds(firstOwner.ledger);
      await restoreBackup();
      counts.restores += 1;
    }
  }

  await staff.refreshActor();
  await syncUntilSettled(devices, () => discardRejectedChanges(staff));

  // A new device shows what the server holds for a user, and has an empty outbox.
  const newOwner = await SimulatedDevice.open(clients.firstOwner);
  const newStaff = await SimulatedDevice.open(clients.staff);
  await newOwner.sync();
  await newStaff.sync();
  // The clerk's Discard does not remove what the owner's device sends again.
  for (const id of restoredDocumentIds) postedDocumentIds.add(id);
  await assertDocumentIds(newOwner.ledger, postedDocumentIds);
  await assertSameLedger('the first owner device', firstOwner.ledger, newOwner.ledger);
  await assertSameLedger('the second owner device', secondOwner.ledger, newOwner.ledger);
  await assertSameLedger('the staff device', staff.ledger, newStaff.ledger);

  for (const { ledger } of [...devices, newOwner, newStaff]) await ledger.database.destroy();
  return { ...counts, documents: postedDocumentIds.size };
}

import { getOutboxSummary } from '../../src/sync/outboxSummary';
import type { SimulatedDevice } from './SimulatedDevice';

const MAX_ROUND_COUNT = 10;

async function areOutboxesEmpty(devices: readonly SimulatedDevice[]): Promise<boolean> {
  const summaries = await Promise.all(devices.map(({ ledger }) => getOutboxSummary(ledger)));
  return summaries.every(({ lastSequence }) => lastSequence === null);
}

/**
 * Syncs every device until a whole round neither sends nor queues anything. One round is not
 * enough, because a pull can queue the restoration of a deleted record.
 */
export async function syncUntilSettled(
  devices: readonly SimulatedDevice[],
  resolveRejections: () => Promise<void>,
): Promise<void> {
  for (let round = 1; round <= MAX_ROUND_COUNT; round++) {
    const wasEmpty = await areOutboxesEmpty(devices);
    for (const device of devices) await device.sync();
    if (wasEmpty && (await areOutboxesEmpty(devices))) return;
    await resolveRejections();
  }
  throw new Error(`The devices were still changing after ${MAX_ROUND_COUNT} rounds`);
}

import { openMemoryConnection } from '../../dev/database/openMemoryConnection';
import { isServerUnreachable } from '../../src/api/ApiError';
import type { ApiClient } from '../../src/api/createApiClient';
import { openDatabase } from '../../src/database/openDatabase';
import { createActor } from '../../src/features/createActor';
import type { Ledger } from '../../src/services/ledger';
import { type BatchSizer, createBatchSizer } from '../../src/sync/createBatchSizer';
import { syncLedger } from '../../src/sync/syncLedger';
import { fetchSession, type SignedInClient } from '../support/apiSignIn';

interface DeviceOptions {
  clockOffsetMs?: number;
  maxBatchSize?: number;
}

/** One installation of the app without its screens: a real ledger and the real sync code. */
export class SimulatedDevice {
  private constructor(
    readonly client: SignedInClient,
    readonly ledger: Ledger,
    private readonly batchSizer: BatchSizer,
  ) {}

  static async open(
    client: SignedInClient,
    { clockOffsetMs = 0, maxBatchSize }: DeviceOptions = {},
  ): Promise<SimulatedDevice> {
    const ledger: Ledger = {
      database: await openDatabase(await openMemoryConnection()),
      actor: createActor(await fetchSession(client.api), null),
      getCurrentTime: () => Date.now() + clockOffsetMs,
    };
    return new SimulatedDevice(client, ledger, createBatchSizer(maxBatchSize));
  }

  async refreshActor(): Promise<void> {
    this.ledger.actor = createActor(await fetchSession(this.client.api), null);
  }

  async sync(api: ApiClient = this.client.api): Promise<void> {
    await syncLedger({ ledger: this.ledger, api, batchSizer: this.batchSizer });
  }

  /** Returns false if the network failed. Any other error is a fault of the app or the server. */
  async trySync(api: ApiClient): Promise<boolean> {
    try {
      await this.sync(api);
      return true;
    } catch (error) {
      if (isServerUnreachable(error)) return false;
      throw error;
    }
  }
}

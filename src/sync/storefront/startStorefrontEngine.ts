import type { LedgerDocument } from '../../domain/documents';
import { DomainError } from '../../domain/errors';
import type { PlatformServices } from '../../platform/platformServices';
import { createImageSync } from '../createImageSync';
import { createScheduler } from '../createScheduler';
import {
  fetchOnlineOrders,
  reportOrderStatuses,
  uploadListing,
  type StorefrontContext,
} from './transfers';

interface StorefrontEngineOptions extends Omit<StorefrontContext, 'signal'> {
  platform: Pick<PlatformServices, 'files' | 'crashReporter'>;
  /** False while sync runs, which uploads every picture itself. */
  shouldUploadImages: boolean;
  onOrdersStored: (pendingOrders: LedgerDocument[]) => void;
  onListingUploaded: () => void;
}

export interface StorefrontEngine {
  requestFetch(): void;
  /** Sends the order statuses and listing changes that are due. */
  requestUpload(): void;
  stop(): void;
}

/** Works on every plan. It fetches at once, which also verifies the shop before any upload. */
export function startStorefrontEngine(options: StorefrontEngineOptions): StorefrontEngine {
  const { ledger, api, shopId, platform } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  const context = { ledger, api, shopId, signal };
  const dueSteps = new Set<'fetch' | 'upload'>();
  let areImagesDue = true;

  function onFailure(error: unknown, failureCount: number): void {
    if (failureCount === 1 && !(error instanceof DomainError))
      platform.crashReporter.recordError(error);
  }

  const requestImageUpload = createScheduler({
    signal,
    onFailure,
    runTask: createImageSync({ ...context, files: platform.files, isPublishedOnly: true }),
  });

  async function uploadChanges(): Promise<void> {
    await reportOrderStatuses(context);
    if (await uploadListing(context)) {
      areImagesDue = true;
      options.onListingUploaded();
    }
    if (areImagesDue && options.shouldUploadImages) requestImageUpload();
    areImagesDue = false;
  }

  /** A request made while the step runs makes it due again, and so does a failure. */
  async function runIfDue(step: 'fetch' | 'upload', runStep: () => Promise<void>): Promise<void> {
    if (!dueSteps.delete(step)) return;
    try {
      await runStep();
    } catch (error) {
      dueSteps.add(step);
      throw error;
    }
  }

  const requestRun = createScheduler({
    signal,
    onFailure,
    async runTask() {
      await runIfDue('fetch', () => fetchOnlineOrders(context, options.onOrdersStored));
      await runIfDue('upload', uploadChanges);
    },
  });

  function requestStep(step: 'fetch' | 'upload'): void {
    dueSteps.add(step);
    requestRun();
  }

  requestStep('fetch');
  return {
    requestFetch: () => requestStep('fetch'),
    requestUpload: () => requestStep('upload'),
    stop: () => abortController.abort(),
  };
}

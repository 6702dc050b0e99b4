import { createHash } from 'node:crypto';
import { existsSync, renameSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { SeededShop } from '../../dev/preview/launchOptions';
import { PROJECT_DIRECTORY } from '../support/environment';

// Posting the demo shop takes seconds, so the browser's storage is saved once and then reused.

/** A snapshot holds for one build of the preview, which its ETag identifies, and for one day. */
export async function getSnapshotPath(page: Page, shop: SeededShop): Promise<string> {
  const response = await page.request.head('/phone.html');
  const inputs = [response.url(), response.headers().etag, new Date().toDateString(), shop];
  const key = createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
  return path.join(PROJECT_DIRECTORY, 'build/demo-snapshots', `${key}.json`);
}

/** Resolves false when the snapshot does not exist. */
export async function loadSnapshot(page: Page, snapshotPath: string): Promise<boolean> {
  if (!existsSync(snapshotPath)) return false;
  await page.goto('about:blank');
  await page.context().setStorageState(snapshotPath);
  return true;
}

export async function saveSnapshot(page: Page, snapshotPath: string): Promise<void> {
  // The rename keeps a concurrent run from reading a partial file.
  const temporaryPath = `${snapshotPath}.${process.pid}`;
  await page.context().storageState({ path: temporaryPath, indexedDB: true });
  renameSync(temporaryPath, snapshotPath);
}

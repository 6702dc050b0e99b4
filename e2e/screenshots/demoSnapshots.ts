import { existsSync, renameSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { hashSources } from '../../dev/hashSources';
import type { SeededShop } from '../../dev/preview/launchOptions';
import { PREVIEW_URL, PROJECT_DIRECTORY } from '../support/environment';

// Posting the demo shop takes seconds, so the browser's storage is saved once and then reused.

const SOURCE_DIRECTORIES = ['dev/demo', 'src/database/migrations', 'src/services/projections'];

function getSnapshotPath(shop: SeededShop): string {
  const key = hashSources(SOURCE_DIRECTORIES, [shop, PREVIEW_URL, new Date().toDateString()]);
  return path.join(PROJECT_DIRECTORY, 'build/demo-snapshots', `${key}.json`);
}

/** Resolves false when no snapshot of `shop` exists. */
export async function loadSnapshot(page: Page, shop: SeededShop): Promise<boolean> {
  const snapshotPath = getSnapshotPath(shop);
  if (!existsSync(snapshotPath)) return false;
  await page.goto('about:blank');
  await page.context().setStorageState(snapshotPath);
  return true;
}

export async function saveSnapshot(page: Page, shop: SeededShop): Promise<void> {
  const snapshotPath = getSnapshotPath(shop);
  // The rename keeps a concurrent run from reading a partial file.
  const temporaryPath = `${snapshotPath}.${process.pid}`;
  await page.context().storageState({ path: temporaryPath, indexedDB: true });
  renameSync(temporaryPath, snapshotPath);
}

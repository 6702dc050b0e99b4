import { createFakeFileService } from '../fakes/fakeFiles';
import type { BackupInput } from '../../src/services/backup/backupAccess';
import { createBackup } from '../../src/services/backup/createBackup';
import type { Ledger } from '../../src/services/ledger';

export const SHOP_ID = '00000000-0000-7000-8000-0000000000b1';
export const OTHER_SHOP_ID = '00000000-0000-7000-8000-0000000000b2';
export const IMAGE_FILE_NAME = '00000000-0000-7000-8000-0000000000c1.jpg';

/** A device with no files. */
export function createBackupInput(shopId = SHOP_ID): BackupInput {
  const files = createFakeFileService(new Map());
  return { files, path: files.getCachePath('backup.tillbook'), shopId };
}

/** Returns the content of a new backup of `ledger`. */
export async function getBackupBytes(
  ledger: Ledger,
  input = createBackupInput(),
): Promise<Uint8Array> {
  await createBackup(ledger, input);
  return input.files.readBytes(input.path);
}

/** Another device, which holds only the backup file. */
export async function receiveBackup(bytes: Uint8Array, shopId = SHOP_ID): Promise<BackupInput> {
  const input = createBackupInput(shopId);
  await input.files.writeBytes(input.path, bytes);
  return input;
}

import {
  createBackupInput,
  getBackupBytes,
  IMAGE_FILE_NAME,
  receiveBackup,
} from '../../../dev/testing/backupSteps';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { createProduct } from '../../../dev/testing/factories';
import { getBackupStatus, recordBackup } from './backupStatus';
import { createBackup } from './createBackup';
import { inspectBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';

async function createChangedLedger() {
  const ledger = await createTestLedger();
  await createProduct(ledger);
  return ledger;
}

test('createBackup skips a picture that has not been downloaded', async () => {
  const ledger = await createTestLedger();
  await createProduct(ledger, { imageFileName: IMAGE_FILE_NAME });
  const input = createBackupInput();

  await createBackup(ledger, input);

  expect((await inspectBackup(ledger, input)).counts.images.totalCount).toBe(0);
});

test('createBackup leaves no partial file when a write fails', async () => {
  const input = createBackupInput();
  jest.spyOn(input.files, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));

  await expect(createBackup(await createTestLedger(), input)).rejects.toThrow('ENOSPC');

  expect(await input.files.exists(input.path)).toBe(false);
});

test('staff cannot create a backup', async () => {
  const ledger = await createTestLedger({ role: 'staff', permissions: ['settings'] });

  await expect(getBackupBytes(ledger)).rejects.toMatchObject({ code: 'ledger.permissionDenied' });
});

describe('a backup is due', () => {
  test.each([
    ['2025-03-21T11:59', false],
    ['2025-03-21T12:00', true],
  ])('at %s for a change made on 14 March at noon: %s', async (localTime, isDue) => {
    const ledger = await createChangedLedger();

    ledger.setCurrentTime(localTime);

    expect(await getBackupStatus(ledger)).toMatchObject({ isDue });
  });

  test('never in a shop that has only its default records', async () => {
    const ledger = await createTestLedger();

    ledger.setCurrentTime('2026-01-01T12:00');

    expect(await getBackupStatus(ledger)).toMatchObject({ isDue: false });
  });

  test('counting from the first change after the last backup', async () => {
    const ledger = await createChangedLedger();
    await recordBackup(ledger, await createBackup(ledger, createBackupInput()));
    ledger.setCurrentTime('2025-04-01T12:00');
    await createProduct(ledger);

    expect(await getBackupStatus(ledger)).toMatchObject({
      isDue: false,
      oldestChangeTime: new Date('2025-04-01T12:00').getTime(),
    });
  });

  test.each([
    ['an unchanged', createTestLedger, false],
    ['a changed', createChangedLedger, true],
  ])('long after a restore into %s shop', async (_name, createLedger, isDue) => {
    const ledger = await createLedger();
    await restoreBackup(
      ledger,
      await receiveBackup(await getBackupBytes(await createChangedLedger())),
    );

    ledger.setCurrentTime('2026-01-01T12:00');

    expect(await getBackupStatus(ledger)).toMatchObject({ isDue });
  });
});

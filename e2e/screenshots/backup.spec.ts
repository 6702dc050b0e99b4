import { expect, MAIN_VARIANTS, test } from './fixtures';

const DAY_MS = 86_400_000;

test('backup and restore', async ({ phone, page }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  const pickSharedBackup = (length?: number) =>
    page.evaluate(end => {
      const { controls } = window.phone;
      const [file] = controls.getState().shares[0]?.files ?? [];
      controls.setState({ nextFile: file && { ...file, bytes: file.bytes.slice(0, end) } });
    }, length);

  await phone.openDemoShop();
  await phone.executeSql(`UPDATE outbox SET queuedAt = ${Date.now() - 9 * DAY_MS}`);
  await phone.navigate('Backup');
  await expect(page.getByText('Overdue', { exact: true })).toBeVisible();
  await phone.capture('due', [...MAIN_VARIANTS, 'chinese']);
  await pressButton('Save a backup');
  await expect(page.getByText('Up to date')).toBeVisible();
  await phone.capture('saved');

  await pickSharedBackup(5000);
  await pressButton(/Restore a backup/);
  await expect(page.getByText(/^The end of the file is missing/)).toBeVisible();
  await phone.capture('refused', ['narrow']);

  await phone.executeSql(`DELETE FROM members`);
  await pickSharedBackup();
  await pressButton('Choose another file');
  await expect(page.getByText('In this backup')).toBeVisible();
  await phone.capture('contents', MAIN_VARIANTS);

  await phone.setSqlFault({ type: 'fail', pattern: 'INTO members' });
  await pressButton('Restore this backup');
  await expect(page.getByText(/Nothing was changed/)).toBeVisible();
  await phone.capture('failed');
  await phone.setSqlFault({ type: 'block', pattern: 'INTO members' });
  await pressButton('Restore this backup');
  await expect(page.getByText('Restoring your books')).toBeVisible();
  await phone.capture('restoring');
});

test('a new shop', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('Backup');
  await expect(page.getByText('None yet')).toBeVisible();
  await phone.capture('empty');
  await phone.setSqlFault({ type: 'block', pattern: 'from "documentEvents" where' });
  await page.getByRole('button', { name: 'Save a backup' }).click();
  await expect(page.getByText('Writing your backup')).toBeVisible();
  await phone.capture('saving');
});

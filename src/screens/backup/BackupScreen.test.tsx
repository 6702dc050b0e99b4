import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import type { FakeFile } from '../../../dev/fakes/fakeDevice';
import { SEEDED_EMAIL } from '../../../dev/api/seedSignedInShop';
import { createShop, findOrCreateAccount } from '../../../dev/api/fakeAccounts';
import type { Ledger } from '../../services/ledger';
import { createBackupInput, getBackupBytes, OTHER_SHOP_ID } from '../../../dev/testing/backupSteps';
import { createTestLedger } from '../../../dev/testing/createTestLedger';
import { pressButton } from '../../../dev/testing/editorSteps';
import { buildLine, createProduct, postTrade } from '../../../dev/testing/factories';
import { createSignedInApp, createTestApp, renderApp } from '../../../dev/testing/renderApp';
import { signInByEmail } from '../../../dev/testing/signInSteps';

const EIGHT_DAYS_MS = 8 * 86_400_000;
const SALE_NUMBER = /SO-20250314-001/;

/** The backup of a shop with one sale. */
async function createBackupFile(shopId: string): Promise<FakeFile> {
  const ledger = await createTestLedger();
  await postTrade(ledger, [buildLine(await createProduct(ledger), 1000, 1500)]);
  const bytes = await getBackupBytes(ledger, createBackupInput(shopId));
  return { name: 'backup.tillbook', bytes };
}

function createOldProduct(ledger: Ledger) {
  return createProduct({ ...ledger, getCurrentTime: () => Date.now() - EIGHT_DAYS_MS });
}

describe('saving', () => {
  test('shares one file and shows that the backup is up to date', async () => {
    const { user, navigate, controls } = await renderApp({ seed: ledger => createProduct(ledger) });
    await navigate('Backup');

    await pressButton(user, 'Save a backup');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    expect(controls.getState().shares).toMatchObject([
      { files: [{ name: expect.stringMatching(/^backup-\d{4}-\d\d-\d\d\.tillbook$/) }] },
    ]);
  });

  test('does not count when the share sheet is cancelled', async () => {
    const { user, navigate } = await renderApp({ device: { isShareCancelled: true } });
    await navigate('Backup');

    await pressButton(user, 'Save a backup');

    await screen.findByRole('button', { name: 'Save a backup', busy: false });
    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });
});

describe("Home's reminder", () => {
  test('appears on the free plan after a week, and goes with a backup', async () => {
    const { user } = await renderApp({ seed: createOldProduct });

    await pressButton(user, /Time for a backup/);
    await pressButton(user, 'Save a backup');
    await screen.findByText('Up to date');
    await pressButton(user, 'Back');

    await screen.findByRole('button', { name: 'New Sale' });
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('does not appear on a paid plan', async () => {
    await renderApp({ seed: createOldProduct, plan: 'pro', device: { isOnline: false } });

    await screen.findByRole('button', { name: 'New Sale' });
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

describe('restoring', () => {
  async function pickFile(getFile: (shopId: string) => Promise<FakeFile>) {
    const app = await renderApp({ seed: ledger => createProduct(ledger) });
    app.controls.setState({ nextFile: await getFile(app.session.shop.id) });
    await app.navigate('Backup');
    await pressButton(app.user, /Restore a backup/);
    return app;
  }

  test('shows what the file adds, and then shows it on Home', async () => {
    const { user } = await pickFile(createBackupFile);
    expect(await screen.findAllByText('1 to add')).toHaveLength(2);

    await pressButton(user, 'Restore this backup');

    expect(await screen.findByRole('button', { name: SALE_NUMBER })).toBeOnTheScreen();
  });

  test("refuses another shop's backup with the reason", async () => {
    await pickFile(() => createBackupFile(OTHER_SHOP_ID));

    expect(await screen.findByText(/^It belongs to another shop, Test Shop/)).toBeOnTheScreen();
  });

  test('accepts another file after a refusal', async () => {
    const csvFile = { name: 'goods.csv', bytes: strToU8('name,price') };
    const { user, controls, session } = await pickFile(async () => csvFile);
    await screen.findByText(/^It is not a Tillbook backup/);
    controls.setState({ nextFile: await createBackupFile(session.shop.id) });

    await pressButton(user, 'Choose another file');

    expect(await screen.findByText('In this backup')).toBeOnTheScreen();
  });

  test('can be tried again after a failure', async () => {
    const { user, services } = await pickFile(createBackupFile);
    await screen.findByText('In this backup');
    jest.spyOn(services.files, 'readBytes').mockRejectedValueOnce(new Error('EIO'));
    await pressButton(user, 'Restore this backup');
    await screen.findByText(/Nothing was changed/);

    await pressButton(user, 'Restore this backup');

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  test('on a second phone opens the shop with its books', async () => {
    const app = createTestApp();
    const setup = { name: 'Test Shop', address: null, currency: 'USD', storeName: 'Main store' };
    const shop = createShop(findOrCreateAccount(app.apiServer, SEEDED_EMAIL), setup);
    shop.hasOtherDevices = true;
    app.controls.setState({ nextFile: await createBackupFile(shop.id) });
    await app.start();
    await signInByEmail(app, SEEDED_EMAIL);

    await pressButton(app.user, 'Restore a backup');
    await screen.findByText('In this backup');
    await pressButton(app.user, 'Restore this backup');

    expect(await screen.findByRole('button', { name: SALE_NUMBER })).toBeOnTheScreen();
  });

  test('after the database could not be opened brings the books back', async () => {
    const { user, services, controls, session, start } = await createSignedInApp();
    jest.spyOn(services.databases, 'open').mockRejectedValueOnce(new Error('not a database'));
    controls.setState({ nextFile: await createBackupFile(session.shop.id) });
    await start();

    await pressButton(user, 'Restore from a backup');
    await pressButton(user, 'Set aside and continue');
    await pressButton(user, 'Restore a backup');
    await screen.findByText('In this backup');
    await pressButton(user, 'Restore this backup');

    expect(await screen.findByRole('button', { name: SALE_NUMBER })).toBeOnTheScreen();
  });
});

test('staff cannot open Backup', async () => {
  const { navigate } = await renderApp({ role: 'staff', permissions: ['settings'] });
  await navigate('Backup');

  expect(await screen.findByText('Ask the owner')).toBeOnTheScreen();
});

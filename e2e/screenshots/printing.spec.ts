import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { drawPrintout } from '../../dev/fakes/printouts/drawPrintout';
import { PROJECT_DIRECTORY } from '../support/environment';
import { expect, MAIN_VARIANTS, test } from './fixtures';
import type { ScreenshotPhone } from './ScreenshotPhone';

const PRINTOUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots/printing/printouts');
const FOREIGN_NAMES = ['Phở bò đặc biệt', 'أرز بسمتي ممتاز', '不锈钢六角螺栓 M8'];

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const pickOption = (page: Page, name: RegExp) => page.getByRole('radio', { name }).click();

async function selectOption(phone: ScreenshotPhone, field: RegExp, option: RegExp) {
  await phone.page.evaluate(() =>
    window.phone.navigation.navigate('PrintSettings', undefined, { pop: true }),
  );
  await pressButton(phone.page, field);
  await pickOption(phone.page, option);
}

async function listLongestDocumentIds(phone: ScreenshotPhone, type: string): Promise<string[]> {
  const rows = await phone.executeSql(
    `SELECT id FROM documents JOIN documentLines ON documentId = id WHERE type = '${type}'
     GROUP BY id ORDER BY count(*) DESC, id LIMIT 3`,
  );
  return rows.map(row => String(row.id));
}

function savePrintout(fileName: string, content: string | Uint8Array) {
  mkdirSync(PRINTOUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(PRINTOUT_DIRECTORY, fileName), content);
}

/** Runs `action`, and returns the entry that it adds to one of the fake device's recordings. */
async function recordOutput<Name extends 'prints' | 'pdfs' | 'shares'>(
  phone: ScreenshotPhone,
  name: Name,
  action: () => Promise<void>,
) {
  await phone.setDeviceState({ [name]: [] });
  await action();
  await expect.poll(async () => (await phone.getDeviceState())[name].length).toBe(1);
  const [entry] = (await phone.getDeviceState())[name];
  return entry as Awaited<ReturnType<ScreenshotPhone['getDeviceState']>>[Name][number];
}

test('print settings', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('PrintSettings');
  await phone.capture('settings-no-printer');
  await pressButton(page, /Receipt printer/);
  await expect(page.getByRole('radio', { name: /XP-365B/ })).toBeVisible();
  await phone.capture('picker', ['narrow']);
  await pressButton(page, 'Add cloud printer');
  await page.getByLabel('Name', { exact: true }).fill('Counter printer');
  await pressButton(page, 'Get a new code');
  await expect(page.getByText(/cloudprnt\//)).toBeVisible();
  await phone.capture('add-cloud-printer', ['narrow']);
  await pressButton(page, 'Add printer');
  await selectOption(phone, /Label printer/, /XP-365B/);
  await phone.capture('settings', MAIN_VARIANTS);

  await page.getByRole('switch', { name: /QR code/ }).click();
  await page.getByRole('button', { name: /QR code content/ }).scrollIntoViewIfNeeded();
  await phone.capture('settings-content', ['narrow']);
  await pressButton(page, /QR code content/);
  await phone.capture('qr-content');
  await pressButton(page, 'Close');
  for (const [name, option] of Object.entries({ form: /Three-part/, label: /^Label/ })) {
    await selectOption(phone, /^Format/, option);
    await page.getByRole('figure').scrollIntoViewIfNeeded();
    await phone.capture(`settings-${name}`, ['narrow']);
  }

  await page.evaluate(() => window.phone.controls.setPermission('bluetooth', 'blocked'));
  await pressButton(page, /Receipt printer/);
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await phone.capture('picker-denied');
  await pressButton(page, 'Close');
  await page.evaluate(() => window.phone.controls.setPermission('bluetooth', 'granted'));
  await phone.setDeviceState({ isOnline: false, isBluetoothOn: false });
  await pressButton(page, /Receipt printer/);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('picker-offline');
});

test('print queue and sheets', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('PrintQueue');
  await phone.capture('queue-empty');
  await selectOption(phone, /Receipt printer/, /MTP-II/);
  await recordOutput(phone, 'prints', () => pressButton(page, 'Test print'));
  await phone.setDeviceState({ isPrinterOn: false });
  for (const documentId of await listLongestDocumentIds(phone, 'sale')) {
    await phone.navigate('DocumentDetail', { documentId });
    await pressButton(page, 'Print');
    await page.getByText('Receipt not printed').last().scrollIntoViewIfNeeded();
  }
  await phone.capture('document-not-printed');
  await pressButton(page, 'Share');
  await phone.capture('share');
  await pressButton(page, 'Close');
  await phone.navigate('PrintQueue');
  await expect(page.getByText("Can't reach the printer").filter({ visible: true })).toHaveCount(3, {
    timeout: 10_000,
  });
  await phone.capture('queue', MAIN_VARIANTS);

  const [deliveryId = ''] = await listLongestDocumentIds(phone, 'purchase');
  await phone.navigate('DocumentDetail', { documentId: deliveryId });
  await pressButton(page, 'More actions');
  await pressButton(page, /Print labels/);
  await expect(page.getByRole('figure')).toBeVisible();
  await phone.capture('labels', ['narrow']);
});

test('printouts in every format', async ({ phone, page }) => {
  test.slow();
  await phone.openDemoShop({ hasOptionalFeatures: true });
  const [documentId = ''] = await listLongestDocumentIds(phone, 'purchase');
  await selectOption(phone, /Receipt printer/, /MTP-II/);
  await selectOption(phone, /Label printer/, /XP-365B/);
  await page.getByRole('switch', { name: /QR code/ }).click();

  async function printInFormat(format: RegExp) {
    await selectOption(phone, /^Format/, format);
    await phone.navigate('DocumentDetail', { documentId });
    await pressButton(page, 'Print');
  }

  for (const script of ['latin', 'foreign']) {
    for (const [name, format] of Object.entries({ 58: /^58/, 80: /^80/, labels: /^Label/ })) {
      const { bytes } = await recordOutput(phone, 'prints', () => printInFormat(format));
      savePrintout(`${name}-${script}.svg`, drawPrintout(bytes));
    }
    for (const [lineIndex, name] of FOREIGN_NAMES.entries()) {
      const line = `documentId = '${documentId}' AND lineIndex = ${lineIndex}`;
      await phone.executeSql(`UPDATE documentLines SET name = '${name}' WHERE ${line}`);
      await phone.executeSql(
        `UPDATE products SET name = '${name}' WHERE id IN (SELECT productId FROM documentLines WHERE ${line})`,
      );
    }
  }

  const converter = await page.context().newPage();
  for (const [name, format] of Object.entries({ a4: /^A4/, 'three-part': /^Three-part/ })) {
    const { html } = await recordOutput(phone, 'pdfs', () => printInFormat(format));
    await converter.setContent(html);
    savePrintout(`${name}.pdf`, await converter.pdf({ preferCSSPageSize: true }));
  }

  await pressButton(page, 'Share');
  const { files } = await recordOutput(phone, 'shares', () => pressButton(page, 'Share as image'));
  files.forEach(({ bytes }, index) => savePrintout(`shared-${index + 1}.png`, bytes));
});

import UPNG from 'upng-js';
import { pollAsCloudPrinter } from '../../dev/fakes/pollAsCloudPrinter';
import { expect, test } from './fixtures';

test('a cloud print fails for paper, then succeeds on Retry', async ({ phone, page }) => {
  await phone.openNewShop();
  await phone.navigate('PrintSettings');
  await phone.pressButton(/Receipt printer/);
  await phone.pressButton('Add cloud printer');
  await phone.fillField('Name', 'Counter');
  await phone.pressButton('Get a new code');
  const serverUrl = await page.getByText(/\/cloudprnt\//).innerText();
  await phone.pressButton('Add printer');
  await expect(page.getByText('Counter · Cloud')).toBeVisible();
  await pollAsCloudPrinter(serverUrl, 'ready');

  await phone.pressButton('Test print');
  await phone.pressButton(/Print queue/);
  await expect(page.getByText(/Waiting for the printer/)).toBeVisible();
  await pollAsCloudPrinter(serverUrl, 'outOfPaper');
  await expect(page.getByRole('button', { name: /Test print.*out of paper/ })).toBeVisible();

  await phone.pressButton('Retry');
  await expect(async () => {
    const receipt = await pollAsCloudPrinter(serverUrl, 'ready');
    expect(receipt && UPNG.decode(receipt.slice().buffer)).toMatchObject({ width: 576, depth: 1 });
  }).toPass({ intervals: [500], timeout: 30_000 });

  await expect(page.getByText(/Sent to printer/)).toBeVisible();
  expect(await pollAsCloudPrinter(serverUrl, 'ready')).toBeNull();
});

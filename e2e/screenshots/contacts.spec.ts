import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../support/environment';
import { expect, MAIN_VARIANTS, test } from './fixtures';

test('list and form', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Tabs', { screen: 'Contacts' });
  await expect(page.getByRole('button', { name: /^Riverside Café/ })).toBeVisible();
  await phone.capture('customers', MAIN_VARIANTS);
  await page.getByRole('tab', { name: 'Suppliers' }).click();
  await expect(page.getByRole('button', { name: /^Northside Wholesale/ })).toBeVisible();
  await phone.capture('suppliers');
  await page.getByRole('searchbox', { name: 'Name or phone' }).fill('zzz');
  await expect(page.getByText('No results')).toBeVisible();
  await phone.capture('no-results');

  const partyId = await phone.findRecordId('parties', 'Riverside Café');
  await phone.navigate('PartyForm', { kind: 'customer', partyId });
  await expect(page.getByRole('button', { name: 'Save customer' })).toBeVisible();
  await phone.capture('form', MAIN_VARIANTS);
  await page.getByRole('textbox', { name: 'Opening balance' }).fill('120');
  await page.getByRole('button', { name: 'Archive', exact: true }).scrollIntoViewIfNeeded();
  await phone.capture('form-account');
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await phone.capture('archive');
});

test('statement and payment', async ({ phone, page }) => {
  await phone.openDemoShop();
  await phone.navigate('Statement', {
    partyId: await phone.findRecordId('parties', 'Riverside Café'),
  });
  await expect(page.getByRole('tab', { name: 'Unpaid' })).toBeVisible();
  await phone.capture('statement', [...MAIN_VARIANTS, 'chinese']);
  await page.getByRole('tab', { name: 'All activity' }).click();
  await expect(page.getByText('Brought forward')).toBeVisible();
  await phone.capture('statement-activity', ['narrow']);
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByRole('button', { name: 'Share as image' })).toBeVisible();
  await phone.capture('statement-share');
  await page.getByRole('button', { name: 'Share as image' }).click();
  await expect(page.getByRole('button', { name: 'Share as image' })).toBeHidden();
  const [share] = (await phone.getDeviceState()).shares;
  share?.files.forEach(({ bytes }, index) =>
    writeFileSync(
      path.join(PROJECT_DIRECTORY, `screenshots/contacts/statement-image-${index + 1}.png`),
      bytes,
    ),
  );

  await page.getByRole('button', { name: 'Record Payment' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('60');
  await phone.capture('payment', MAIN_VARIANTS);
  await page.getByRole('button', { name: /^Settles/ }).click();
  await phone.capture('payment-target');
});

test('long names and large amounts', async ({ phone, page }) => {
  await phone.openEmptyShop();
  await phone.navigate('Tabs', { screen: 'Contacts' });
  await expect(page.getByText('No customers yet')).toBeVisible();
  await phone.capture('empty');

  const name = 'International Wholesale and Retail Provisions Company 华南分公司';
  await page.getByRole('button', { name: 'Add customer' }).click();
  await page.getByRole('button', { name: 'Save customer' }).click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await phone.capture('form-invalid');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Opening balance' }).fill('9999999.99');
  await page.getByRole('textbox', { name: 'Credit limit' }).fill('5000');
  await page.getByRole('button', { name: 'Save customer' }).click();
  await expect(page.getByText('To collect · 1 customer')).toBeVisible();
  await expect(page.getByText(`${name} saved`)).toBeHidden();
  await phone.capture('customers-long', ['narrow']);
  await phone.navigate('Statement', { partyId: await phone.findRecordId('parties', name) });
  await expect(page.getByText('Over the credit limit of')).toBeVisible();
  await phone.capture('statement-long', ['narrow']);
});

test('statement loading and error', async ({ phone, page }) => {
  await phone.openDemoShop();
  const partyId = await phone.findRecordId('parties', 'The Anchor Inn');
  await phone.setSqlFault({ type: 'fail', pattern: 'from "openItems"' });
  await phone.navigate('Statement', { partyId });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('statement-error');
  await phone.setSqlFault({ type: 'block', pattern: 'from "openItems"' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await phone.capture('statement-loading');
  await phone.setSqlFault(null);
  await expect(page.getByRole('tab', { name: 'Unpaid' })).toBeVisible();
  await phone.capture('statement-overdue');
});

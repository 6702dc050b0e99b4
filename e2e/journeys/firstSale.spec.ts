import { expect, test } from './fixtures';

test('a new owner signs in, loses the API, sells, restarts and finds the sale', async ({
  phone,
  page,
}) => {
  await phone.openNewShop();
  await expect(page.getByText('Add your first product or just start a sale.')).toBeVisible();
  await phone.disconnectApi();

  await phone.pressButton('New Sale');
  await page.getByRole('searchbox').fill('Hex bolt M8');
  await phone.pressButton(/Add "Hex bolt M8"/);
  await phone.fillField('Unit', 'box');
  await phone.fillField('Quantity', '2');
  await phone.fillField('Price', '15');
  await phone.pressButton('Add item');
  await phone.pressButton('Save sale');
  await expect(page.getByText('Sale saved')).toBeVisible();

  await phone.restart();

  await expect(page.getByRole('button', { name: /Today's sales.*\$30\.00/i })).toBeVisible();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(page.getByRole('button', { name: /Walk-in.*SO-\d{8}-001.*\$30\.00/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Goods' }).click();
  await expect(page.getByRole('button', { name: /Hex bolt M8.*−2 boxes/ })).toBeVisible();
});

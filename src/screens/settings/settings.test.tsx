import { fireEvent, screen } from '@testing-library/react-native';
import { getShopSettings, updateShopSettings } from '../../services/shop/shopSettings';
import { renderApp } from '../../../dev/testing/renderApp';

async function openShopDetails(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.navigate('ShopDetails');
  const save = async () => {
    await app.user.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByText('Shop details saved');
  };
  return { ...app, save };
}

test('a shop is renamed offline and Home shows the new name', async () => {
  const { user, save } = await openShopDetails({ device: { isOnline: false } });

  await user.paste(screen.getByLabelText('Shop name'), 'Quay Stores');
  await save();

  expect(await screen.findByRole('heading', { name: 'Quay Stores' })).toBeOnTheScreen();
});

test('tax is switched on with its mode and default rate', async () => {
  const { user, ledger, save } = await openShopDetails();

  fireEvent(screen.getByLabelText('Charge tax'), 'valueChange', true);
  await user.press(await screen.findByRole('tab', { name: 'Tax is added' }));
  await user.paste(screen.getByLabelText('Default tax rate'), '7.5');
  await save();

  expect(await getShopSettings(ledger)).toMatchObject({
    isTaxEnabled: true,
    isTaxInclusive: false,
    defaultTaxRate: 750,
  });
});

test('a field that changed while the form was open survives the save', async () => {
  const { user, ledger, save } = await openShopDetails();

  await updateShopSettings(ledger, { address: '3 Quay Road' });
  await user.paste(screen.getByLabelText('Shop name'), 'Quay Stores');
  await save();

  expect(await getShopSettings(ledger)).toMatchObject({
    name: 'Quay Stores',
    address: '3 Quay Road',
  });
});

test('the currency can be chosen before the first document', async () => {
  const { user, ledger, save } = await openShopDetails();

  await screen.findByText('It is fixed once you save your first document.');
  await user.press(screen.getByRole('button', { name: /^Currency/ }));
  await user.paste(await screen.findByRole('searchbox'), 'EUR');
  await user.press(await screen.findByRole('radio', { name: /Euro/ }));
  await save();

  expect((await getShopSettings(ledger)).currency).toBe('EUR');
});

test('leaving with unsaved changes asks first', async () => {
  const { user } = await openShopDetails();
  await user.paste(screen.getByLabelText('Shop name'), 'Quay Stores');

  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(screen.getByLabelText('Shop name')).toHaveDisplayValue('Quay Stores');
});

test('discarding unsaved changes leaves the shop as it was', async () => {
  const { user } = await openShopDetails();
  await user.paste(screen.getByLabelText('Shop name'), 'Quay Stores');

  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(await screen.findByRole('heading', { name: 'Harbour Street Stores' })).toBeOnTheScreen();
});

test('staff without the settings permission cannot edit the shop', async () => {
  await openShopDetails({ role: 'staff' });

  expect(screen.getByText('Ask the owner')).toBeOnTheScreen();
});

test('the chosen theme survives a restart', async () => {
  const { user, navigate, restart } = await renderApp();
  await navigate('Preferences');
  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  await restart();
  await navigate('Preferences');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

import { act, screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { updateShopSettings } from '../../../services/shop/shopSettings';
import {
  BREAD_BARCODE,
  findButton,
  OIL_BARCODE,
  renderCheckout,
  scanWithHardware,
} from '../../../../dev/testing/checkoutSteps';
import { createProduct } from '../../../../dev/testing/factories';

describe('a hardware scanner', () => {
  it.each(['Enter', 'CR LF', 'Tab', 'nothing'] as const)(
    'adds one for each scan that ends with %s',
    async terminator => {
      await renderCheckout();
      await scanWithHardware([OIL_BARCODE], terminator);
      await findButton('Quantity of Oil: 1');
      await scanWithHardware([OIL_BARCODE], terminator);
      expect(await findButton('Quantity of Oil: 2')).toBeOnTheScreen();
    },
  );

  it('loses and merges none of 50 scans in a burst', async () => {
    await renderCheckout();
    const barcodes = Array.from({ length: 50 }, (_value, index) =>
      index % 5 === 0 ? BREAD_BARCODE : OIL_BARCODE,
    );
    await scanWithHardware(barcodes);
    expect(await findButton('Quantity of Oil: 40')).toBeOnTheScreen();
    expect(await findButton('Quantity of Bread: 10')).toBeOnTheScreen();
  });

  it('does not split a code at a 300 ms stall, once it has sent Enter', async () => {
    await renderCheckout();
    await scanWithHardware([OIL_BARCODE]);
    await findButton('Quantity of Oil: 1');

    jest.useFakeTimers();
    await scanWithHardware([BREAD_BARCODE.slice(0, 8)], 'nothing');
    act(() => jest.advanceTimersByTime(300));
    jest.useRealTimers();
    await scanWithHardware([BREAD_BARCODE.slice(8)]);

    expect(await screen.findByText('Bread added')).toBeOnTheScreen();
  });

  it('listens without raising the keyboard', async () => {
    await renderCheckout();
    const input = await screen.findByLabelText('Scanner gun input');
    expect(input.props).toMatchObject({ autoFocus: true, showSoftInputOnFocus: false });
  });
});

describe('the camera', () => {
  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  it('counts a code that stays in view once', async () => {
    const { controls } = await renderCheckout();
    await screen.findByTestId('camera');
    await act(async () => {
      [OIL_BARCODE, OIL_BARCODE, OIL_BARCODE, BREAD_BARCODE].forEach(controls.scanBarcode);
    });
    await screen.findByText('Bread added');
    expect(await findButton('Quantity of Oil: 1')).toBeOnTheScreen();
  });

  it('does not count a code again that is still in view after Payment', async () => {
    const { user, controls } = await renderCheckout();
    await screen.findByTestId('camera');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await act(async () => controls.scanBarcode(OIL_BARCODE));
    await user.press(await findButton('Charge $7.00'));
    clock.mockReturnValue(Date.now() + 60_000);
    await user.press(await findButton('Back'));

    await screen.findByTestId('camera');
    await act(async () => [OIL_BARCODE, BREAD_BARCODE].forEach(controls.scanBarcode));

    await screen.findByText('Bread added');
    expect(await findButton('Quantity of Oil: 1')).toBeOnTheScreen();
  });

  it('offers the system settings when it is denied', async () => {
    const { user, controls } = await renderCheckout({
      device: {
        permissions: { camera: 'blocked', bluetooth: 'granted', notifications: 'granted' },
      },
    });
    await user.press(await findButton('Open settings'));
    expect(controls.getState().settingsOpenCount).toBe(1);
  });

  it('is replaced by a typed code when it is denied', async () => {
    const { user } = await renderCheckout({
      device: {
        permissions: { camera: 'blocked', bluetooth: 'granted', notifications: 'granted' },
      },
    });
    await user.press(await findButton('Search goods'));
    await user.paste(await screen.findByRole('searchbox'), OIL_BARCODE);
    await user.press(await findButton('Use this code'));
    expect(await screen.findByText('Oil added')).toBeOnTheScreen();
  });
});

describe('an unknown code', () => {
  it('vibrates differently from a found one', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    await renderCheckout();
    await scanWithHardware([OIL_BARCODE]);
    await screen.findByText('Oil added');
    await scanWithHardware(['99990001']);
    await screen.findByText('New item');
    expect(vibrate.mock.calls).toEqual([[[0]], [[0, 600]]]);
  });

  it('asks for the product, then carries on with the scans behind it', async () => {
    const { user } = await renderCheckout();
    await scanWithHardware(['99990001', '99990001', OIL_BARCODE]);
    await user.paste(await screen.findByLabelText('Name'), 'Matches');
    await user.paste(screen.getByLabelText('Price'), '0.50');
    await user.press(await findButton('Add to cart'));
    expect(await findButton('Charge $8.00')).toBeOnTheScreen();
  });
});

test('a product with no price asks for one', async () => {
  const { user } = await renderCheckout({
    seed: ledger => createProduct(ledger, { name: 'Soap', barcode: '77770001', retailPrice: null }),
  });
  await scanWithHardware(['77770001']);
  await user.paste(await screen.findByLabelText('Price per piece'), '2');
  await user.press(await findButton('Add to cart'));
  expect(await findButton('Charge $2.00')).toBeOnTheScreen();
});

test('a barcode that two products share lets the cashier choose', async () => {
  const { user } = await renderCheckout({
    seed: ledger =>
      createProduct(ledger, {
        name: 'Vinegar',
        openingQuantity: 5000,
        barcode: OIL_BARCODE,
        retailPrice: 300,
      }),
  });
  await scanWithHardware([OIL_BARCODE]);
  await user.press(await screen.findByText('5 pieces'));
  expect(await findButton('Charge $3.00')).toBeOnTheScreen();
});

test('a scale label adds its weight', async () => {
  await renderCheckout({
    async seed(ledger) {
      await updateShopSettings(ledger, { scaleLabelLayout: 'PPIIIIIWWWWWC' });
      await createProduct(ledger, { name: 'Tomatoes', sku: '12345', unit: 'kg', retailPrice: 400 });
    },
  });
  await scanWithHardware(['2012345017504']);
  expect(await findButton('Quantity of Tomatoes: 1.75')).toBeOnTheScreen();
});

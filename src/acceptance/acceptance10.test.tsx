import { screen } from '@testing-library/react-native';
import { getMemberBalance } from '../services/balances';
import {
  BREAD_BARCODE,
  createFundedMember,
  findButton,
  renderCheckout,
  scanWithHardware,
} from '../../dev/testing/checkoutSteps';

test('acceptance 10: a member payment above the stored value is refused', async () => {
  const memberId = '00000000-0000-7000-8000-000000000128';
  const { user, ledger } = await renderCheckout({
    seed: shop =>
      createFundedMember(shop, 2000, { id: memberId, cardNumber: '000128', discountRate: 9000 }),
  });

  await scanWithHardware([BREAD_BARCODE, '000128']);
  await user.press(await findButton('Charge $27.00'));
  await user.press(await screen.findByRole('tab', { name: 'Stored value' }));
  await user.press(await findButton('Finish sale'));

  expect(await screen.findByText('Insufficient balance')).toBeOnTheScreen();
  expect(await getMemberBalance(ledger, memberId)).toEqual({ storedValue: 2000, points: 0 });
});

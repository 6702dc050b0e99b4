import { act, screen } from '@testing-library/react-native';
import { getMemberBalance } from '../../services/balances';
import { findMember } from '../../services/members/memberQueries';
import { createFundedMember, findButton } from '../../../dev/testing/checkoutSteps';
import { createMember, createParty } from '../../../dev/testing/factories';
import { createSignedInApp, renderApp } from '../../../dev/testing/renderApp';

async function renderMembers() {
  const app = await createSignedInApp();
  const member = await createMember(app.ledger, { name: 'Maria', cardNumber: '000128' });
  await createFundedMember(app.ledger, 2000, { name: 'Tom', cardNumber: '000129' });
  await app.start();
  await app.navigate('Members');
  return { ...app, member };
}

test('a discount typed as 10% off is stored as the fraction paid', async () => {
  const { user, ledger, navigate } = await renderApp();
  await navigate('Members');
  await user.press(await findButton('New member'));
  await user.paste(await screen.findByLabelText('Name'), 'Maria');
  await user.paste(screen.getByLabelText('Discount'), '10');
  await user.press(await findButton('Save member'));

  await screen.findByText('10% off');
  expect(await findMember(ledger, '000001')).toMatchObject({ name: 'Maria', discountRate: 9000 });
});

test('a card number in use is refused beside its field', async () => {
  const { user } = await renderMembers();
  await user.press(await findButton(/Maria/));
  await user.press(await findButton('Edit'));
  await user.paste(await screen.findByLabelText('Card number'), '000129');
  await user.press(await findButton('Save member'));
  expect(await screen.findByText('Tom already has this number.')).toBeOnTheScreen();
});

test('a member can be linked to a customer', async () => {
  const { user, ledger, navigate, member } = await renderMembers();
  const customer = await createParty(ledger, { name: 'Riverside Café' });
  await navigate('MemberForm', { memberId: member.id });
  await user.press(await findButton('Customer: None'));
  await user.press(await screen.findByText('Riverside Café'));
  await findButton('Customer: Riverside Café');
  await user.press(await findButton('Save member'));

  await findButton(/Tom/);
  expect(await findMember(ledger, '000128')).toMatchObject({ partyId: customer.id });
});

test('scanning a card opens its member with their history', async () => {
  const { user, controls } = await renderMembers();
  await user.press(await findButton('Scan barcode'));
  await screen.findByTestId('camera');
  await act(async () => controls.scanBarcode('000129'));
  expect(await screen.findByText('+$20.00 on card')).toBeOnTheScreen();
});

test('a top-up goes onto the card', async () => {
  const { user, ledger, member } = await renderMembers();
  await user.press(await findButton(/Maria/));
  await user.press(await findButton('Top up'));
  await user.paste(await screen.findByLabelText('Amount'), '50');
  await user.press(await findButton('Save top-up'));
  await screen.findByRole('heading', { name: /^TU-/ });
  expect(await getMemberBalance(ledger, member.id)).toEqual({ storedValue: 5000, points: 0 });
});

test('an archived member moves to the Archived filter', async () => {
  const { user } = await renderMembers();
  await user.press(await findButton(/Tom/));
  await user.press(await findButton('More actions'));
  await user.press(await findButton('Archive'));
  await screen.findByText(/This card is archived/);
  await user.press(await findButton('Back'));
  await user.press(await findButton('Archived 1'));
  expect(await findButton(/Tom/)).toBeOnTheScreen();
});

test('a card that was never used can be deleted', async () => {
  const { user } = await renderMembers();
  await user.press(await findButton(/Maria/));
  await user.press(await findButton('More actions'));
  await user.press(await findButton('Delete'));
  await screen.findByText('Delete Maria?');
  await user.press(await findButton('Delete'));
  expect(await findButton('All 1')).toBeOnTheScreen();
});

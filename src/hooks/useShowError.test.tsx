import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../dev/testing/editorSteps';
import { renderApp } from '../../dev/testing/renderApp';

async function inviteWithRefusal(errorCode: string): Promise<void> {
  const { user, navigate, apiServer } = await renderApp({ plan: 'pro' });
  apiServer.failRequests('/staff/invitations', 403, errorCode);
  await navigate('StaffAndStores', { tab: 'staff' });
  await pressButton(user, 'Invite staff');
  await fillField(user, 'Name', 'Sam Lee');
  await fillField(user, 'Phone number', '2025550142');
  await pressButton(user, 'Send invitation');
}

test('a 403 with plan_required opens Subscription', async () => {
  await inviteWithRefusal('plan_required');

  expect(await screen.findByRole('heading', { name: 'Subscription' })).toBeOnTheScreen();
});

test('a 403 with permission_denied stays on the form', async () => {
  await inviteWithRefusal('permission_denied');

  await screen.findByText("Ask the shop's owner for access to this.");
  expect(screen.queryByRole('heading', { name: 'Subscription' })).toBeNull();
});

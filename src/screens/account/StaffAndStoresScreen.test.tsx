import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { type FakeStaffState, getFakeStaffState } from '../../../dev/api/routes/staffRoutes';
import { createId } from '../../domain/ids';
import { buildStaffMember, listRequestBodies } from '../../../dev/testing/accountSteps';
import { fillField, pressButton } from '../../../dev/testing/editorSteps';
import { createStore } from '../../../dev/testing/factories';
import { createSignedInApp, renderApp } from '../../../dev/testing/renderApp';
import type { StaffAndStoresTab } from './StaffAndStoresScreen';

/** A paid shop with a second store, Depot. */
async function openTab(tab: StaffAndStoresTab, state: Partial<FakeStaffState> = {}) {
  const app = await createSignedInApp({ plan: 'pro' });
  const depot = await createStore(app.ledger, 'Depot');
  const staffState = Object.assign(getFakeStaffState(app.apiServer, app.session.shop.id), state);
  await app.start();
  await app.navigate('StaffAndStores', { tab });
  return { ...app, depot, staffState };
}

async function fillInvitation(phone: string, state: Partial<FakeStaffState> = {}) {
  const app = await openTab('staff', state);
  await pressButton(app.user, 'Invite staff');
  await fillField(app.user, 'Name', 'Sam Lee');
  await fillField(app.user, 'Phone number', phone);
  return app;
}

describe('an invitation', () => {
  test('carries the number, store and permissions, and is listed', async () => {
    const { user, staffState, depot } = await fillInvitation('(202) 555-0142');
    await pressButton(user, 'Works in: Main store');
    await user.press(await screen.findByRole('radio', { name: /Depot/ }));
    fireEvent(screen.getByRole('switch', { name: 'Void' }), 'valueChange', true);

    await pressButton(user, 'Send invitation');

    expect(await screen.findByRole('button', { name: /Sam Lee/ })).toHaveTextContent(/Invited/);
    expect(staffState.invitations).toMatchObject([
      { phone: '+12025550142', role: 'staff', storeId: depot.id, permissions: ['void'] },
    ]);
  });

  test('for an owner names no store', async () => {
    const { user, staffState } = await fillInvitation('2025550142');
    await user.press(screen.getByRole('tab', { name: 'Owner' }));

    await pressButton(user, 'Send invitation');

    await waitFor(() =>
      expect(staffState.invitations).toMatchObject([{ role: 'owner', storeId: null }]),
    );
  });

  test('with an incomplete number is not sent', async () => {
    const { user, apiServer } = await fillInvitation('202555');

    await pressButton(user, 'Send invitation');

    await screen.findByText('Enter a full phone number.');
    expect(listRequestBodies(apiServer, 'post', '/staff')).toEqual([]);
  });

  test("to a member's number is refused beside the field", async () => {
    const { user } = await fillInvitation('2025550142', { members: [buildStaffMember()] });

    await pressButton(user, 'Send invitation');

    expect(await screen.findByText('This person already belongs to a shop.')).toBeOnTheScreen();
  });

  test('that fails keeps what was typed', async () => {
    const { user, apiServer } = await fillInvitation('2025550142');
    apiServer.failRequests('/staff/invitations', 503, 'service_unavailable');

    await pressButton(user, 'Send invitation');

    await screen.findByText(/^Can't reach Tillbook's server/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam Lee');
  });

  test('can be withdrawn', async () => {
    const { user } = await fillInvitation('2025550142');
    await pressButton(user, 'Send invitation');

    await pressButton(user, /Invited/);
    await pressButton(user, 'Withdraw invitation');
    await pressButton(user, 'Withdraw invitation');

    expect(await screen.findByText('Share the work')).toBeOnTheScreen();
  });

  test('beyond the staff limit offers the next plan', async () => {
    const members = Array.from({ length: 10 }, () => buildStaffMember());
    const { user } = await openTab('staff', { members });
    await screen.findByText('10 of 10');

    await pressButton(user, 'Invite staff');

    expect(await screen.findByRole('radio', { name: /Chain/, checked: true })).toBeOnTheScreen();
  });
});

describe('a member', () => {
  test('shows a granted permission in the list', async () => {
    const { user } = await openTab('staff', { members: [buildStaffMember()] });
    await pressButton(user, /Sam Lee/);

    fireEvent(await screen.findByRole('switch', { name: 'Reports' }), 'valueChange', true);
    await pressButton(user, 'Save');

    expect(await screen.findByText(/^Main store · Reports/)).toBeOnTheScreen();
  });

  test('is removed after a confirmation that shows the last sync', async () => {
    const lastSyncedAt = new Date('2025-03-14T09:38').getTime();
    const { user, staffState } = await openTab('staff', {
      members: [buildStaffMember({ lastSyncedAt })],
    });
    await pressButton(user, /Sam Lee/);

    await pressButton(user, 'Remove from shop');
    await screen.findByText(/^Last synced: Mar 14, 2025 9:38/);
    await pressButton(user, 'Remove from shop');

    await screen.findByText('Sam Lee was removed');
    expect(staffState.members).toEqual([]);
  });
});

describe('a store', () => {
  test('can be added within the limit', async () => {
    const { user } = await openTab('stores');

    await pressButton(user, 'Add store');
    await fillField(user, 'Store name', 'Market stall');
    await pressButton(user, 'Save');

    expect(await screen.findByRole('radio', { name: /Market stall/ })).toBeOnTheScreen();
  });

  test('can be renamed', async () => {
    const { user } = await openTab('stores');

    await pressButton(user, 'Rename Depot');
    await fillField(user, 'Store name', 'Warehouse');
    await pressButton(user, 'Save');

    expect(await screen.findByRole('radio', { name: /Warehouse/ })).toBeOnTheScreen();
  });

  test('that is switched to shows on Home', async () => {
    const { user } = await openTab('stores');

    await user.press(await screen.findByRole('radio', { name: /Depot/ }));
    await pressButton(user, 'Back');

    expect(await screen.findByText(/^Depot · /)).toBeOnTheScreen();
  });

  test('cannot be added on the free plan', async () => {
    const { user, navigate } = await renderApp();
    await navigate('StaffAndStores', { tab: 'stores' });

    await pressButton(user, 'Add store');

    expect(await screen.findByText('Upgrade to add a store')).toBeOnTheScreen();
  });
});

describe('a device', () => {
  const openDevices = (revokedAt: number | null) =>
    openTab('devices', {
      devices: [
        {
          id: createId(),
          name: 'iPhone',
          seriesCode: 'B',
          userId: createId(),
          userName: 'Sam Lee',
          lastSyncedAt: null,
          revokedAt,
          isCurrent: false,
        },
      ],
    });

  test('is revoked after a confirmation', async () => {
    const { user } = await openDevices(null);

    await pressButton(user, 'Revoke iPhone');
    await screen.findByText('Sam Lee · Not synced yet');
    await pressButton(user, 'Revoke device');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  });

  test('that was revoked can be restored', async () => {
    const { user } = await openDevices(1);

    await pressButton(user, 'Restore iPhone');

    expect(await screen.findByRole('button', { name: 'Revoke iPhone' })).toBeOnTheScreen();
  });
});

test('staff cannot open Staff & Stores', async () => {
  const { navigate } = await renderApp({ role: 'staff', permissions: ['settings'] });
  await navigate('StaffAndStores');

  expect(await screen.findByText('Ask the owner')).toBeOnTheScreen();
});

import type { Schemas } from '../../../src/api/operationTypes';
import { createId } from '../../../src/domain/ids';
import type { FakeApiServer } from '../FakeApiServer';
import { defineRoute, FakeHttpError, type FakeRequestContext } from '../fakeRoute';

/** The shop's people and devices, other than the caller and the caller's device. */
export interface FakeStaffState {
  members: Schemas['StaffMember'][];
  invitations: Schemas['StaffInvitation'][];
  devices: Schemas['DeviceSummary'][];
}

export function getFakeStaffState(server: FakeApiServer, shopId: string): FakeStaffState {
  return server.getAreaState<FakeStaffState>(`staff:${shopId}`, {
    members: [],
    invitations: [],
    devices: [],
  });
}

function getState({ server, getShop }: FakeRequestContext): FakeStaffState {
  return getFakeStaffState(server, getShop().id);
}

function getItem<Item>(items: Item[], isMatch: (item: Item) => boolean): Item {
  const item = items.find(isMatch);
  if (item === undefined) throw new FakeHttpError(404, 'not_found');
  return item;
}

function removeItem<Item>(items: Item[], isMatch: (item: Item) => boolean): void {
  items.splice(items.indexOf(getItem(items, isMatch)), 1);
}

export const staffRoutes = [
  defineRoute('get', '/staff', request => {
    const { members, invitations } = getState(request);
    const { user, membership } = request.getAccount();
    if (membership === null) throw new FakeHttpError(403, 'permission_denied');
    const { id: userId, ...contact } = user;
    const caller = { userId, ...contact, ...membership, lastSyncedAt: Date.now() };
    return { members: [caller, ...members], invitations };
  }),

  defineRoute('post', '/staff/invitations', request => {
    const state = getState(request);
    const { phone, displayName, role, storeId, permissions } = request.body;
    if (state.members.some(member => member.phone === phone))
      throw new FakeHttpError(409, 'already_member');
    const access = { role, storeId, permissions };
    const invitation = { id: createId(), phone, displayName, ...access, createdAt: Date.now() };
    state.invitations = [...state.invitations.filter(other => other.phone !== phone), invitation];
    return invitation;
  }),

  defineRoute('delete', '/staff/invitations/{invitation_id}', request =>
    removeItem(getState(request).invitations, ({ id }) => id === request.path.invitation_id),
  ),

  defineRoute('put', '/staff/members/{user_id}', request => {
    const { members } = getState(request);
    const member = getItem(members, ({ userId }) => userId === request.path.user_id);
    Object.assign(member, request.body);
  }),

  defineRoute('delete', '/staff/members/{user_id}', request =>
    removeItem(getState(request).members, ({ userId }) => userId === request.path.user_id),
  ),

  defineRoute('get', '/devices', request => {
    const { user, device } = request.getAccount();
    if (device === null) throw new FakeHttpError(403, 'permission_denied');
    const currentDevice = {
      ...device,
      name: 'Pixel 8',
      userId: user.id,
      userName: user.displayName,
      lastSyncedAt: request.getShop().planTier === 'pro' ? Date.now() : null,
      revokedAt: null,
      isCurrent: true,
    };
    return [currentDevice, ...getState(request).devices];
  }),

  defineRoute('post', '/devices/{device_id}/revoke', request => {
    const { devices } = getState(request);
    getItem(devices, ({ id }) => id === request.path.device_id).revokedAt = Date.now();
  }),

  defineRoute('post', '/devices/{device_id}/restore', request => {
    const { devices } = getState(request);
    getItem(devices, ({ id }) => id === request.path.device_id).revokedAt = null;
  }),

  defineRoute('delete', '/account', ({ server, getAccount }) => {
    const { phone, email } = getAccount().user;
    delete server.state.accountsByAddress[phone ?? email ?? ''];
  }),
];

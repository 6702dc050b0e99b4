import type { FakeApiServer } from '../api/FakeApiServer';
import type { Schemas } from '../../src/api/operationTypes';
import { createId } from '../../src/domain/ids';
import { DEFAULT_STORE_ID } from '../../src/domain/masterRecords';
import type { PurchaseReceipt } from '../../src/platform/billingService';

export function buildStaffMember(
  fields: Partial<Schemas['StaffMember']> = {},
): Schemas['StaffMember'] {
  return {
    userId: createId(),
    displayName: 'Sam Lee',
    phone: '+12025550142',
    email: null,
    role: 'staff',
    storeId: DEFAULT_STORE_ID,
    permissions: [],
    isPrimaryOwner: false,
    lastSyncedAt: null,
    ...fields,
  };
}

export function buildReceipt(shopId: string, planId = 'tillbook.pro.small'): PurchaseReceipt {
  return { store: 'google', planId, token: `fake:${planId}:${shopId}` };
}

/** The bodies of the requests whose URL starts with `urlPrefix`. */
export function listRequestBodies(server: FakeApiServer, method: string, urlPrefix: string) {
  return server.requests
    .filter(request => request.method === method && request.url.startsWith(urlPrefix))
    .map(request => request.body);
}

import { DEFAULT_STORE_ID } from '../domain/masterRecords';
import type { Actor } from '../services/ledger';
import type { Session } from './sessionSlice';

export function createActor(
  { user, membership, device }: Session,
  selectedStoreId: string | null,
): Actor {
  const ownerStoreId = membership.role === 'owner' ? selectedStoreId : null;
  return {
    userId: user.id,
    name: user.displayName,
    role: membership.role,
    permissions: membership.permissions,
    storeId: ownerStoreId ?? membership.storeId ?? DEFAULT_STORE_ID,
    seriesCode: device.seriesCode,
  };
}

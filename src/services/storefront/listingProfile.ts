import type { Schemas } from '../../api/operationTypes';
import { getLocalValue, setLocalValue } from '../../database/localValues';
import { SHOP_SETTINGS_ID } from '../../domain/masterRecords';
import { hasPermission } from '../../domain/permissions';
import type { Ledger } from '../ledger';
import { getRecord } from '../records/getRecords';

type ListingProfile = Schemas['ListingProfile'];

const UPLOADED_PROFILE_KEY = 'uploadedListingProfile';

export async function getListingProfile(ledger: Ledger): Promise<ListingProfile> {
  const { currency, isTaxInclusive, updatedAt } = await getRecord(
    ledger,
    'shopSettings',
    SHOP_SETTINGS_ID,
  );
  return {
    utcOffsetMinutes: 0 - new Date(ledger.getCurrentTime()).getTimezoneOffset(),
    // The defaults of new books must not replace what the shop set on another phone.
    pricing: updatedAt === 0 ? null : { currency, isTaxInclusive },
  };
}

/** False on a device that has never uploaded a product, which has no say in the listing. */
export async function isProfileOutdated(ledger: Ledger, profile: ListingProfile): Promise<boolean> {
  if (!hasPermission(ledger.actor, 'settings')) return false;
  const uploaded = await getLocalValue<ListingProfile>(ledger.database, UPLOADED_PROFILE_KEY);
  return uploaded !== null && JSON.stringify(uploaded) !== JSON.stringify(profile);
}

export async function markProfileUploaded(ledger: Ledger, profile: ListingProfile): Promise<void> {
  if (hasPermission(ledger.actor, 'settings'))
    await setLocalValue(ledger.database, UPLOADED_PROFILE_KEY, profile);
}

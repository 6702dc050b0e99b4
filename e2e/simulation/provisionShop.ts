import { DEFAULT_STORE_ID } from '../../src/domain/masterRecords';
import { openPaidShop, type SignedInClient, signInThroughApi } from '../support/apiSignIn';

export interface ShopClients {
  firstOwner: SignedInClient;
  secondOwner: SignedInClient;
  staff: SignedInClient;
}

async function joinAsStaff(
  apiUrl: string,
  owner: SignedInClient,
  phone: string,
): Promise<SignedInClient> {
  const invitation = await owner.api.post('/staff/invitations', {
    body: {
      phone,
      displayName: 'Clerk',
      role: 'staff',
      storeId: DEFAULT_STORE_ID,
      permissions: [],
    },
  });
  const staff = await signInThroughApi(apiUrl, phone);
  await staff.api.post('/account/invitations/{invitation_id}/accept', {
    path: { invitation_id: invitation.id },
  });
  return staff;
}

/** Signs in two devices of an owner and one of a clerk. Only the fake sender sees the addresses. */
export async function provisionShop(apiUrl: string, shopIndex: number): Promise<ShopClients> {
  const email = `owner${shopIndex}@example.com`;
  const firstOwner = await openPaidShop(apiUrl, email);
  const [secondOwner, staff] = await Promise.all([
    signInThroughApi(apiUrl, email),
    joinAsStaff(apiUrl, firstOwner, `+1202555${String(shopIndex).padStart(4, '0')}`),
  ]);
  return { firstOwner, secondOwner, staff };
}

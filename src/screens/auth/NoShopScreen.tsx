import { useState } from 'react';
import type { Account } from '../../features/sessionSlice';
import { useAccountRefresh } from '../../hooks/useAccountRefresh';
import { InvitationsScreen } from './InvitationsScreen';
import { ShopSetupScreen } from './ShopSetupScreen';

/** A user with no shop is offered their invitations first, and otherwise opens a shop. */
export function NoShopScreen({ account }: { account: Account }) {
  const [hasChosenOwnShop, setHasChosenOwnShop] = useState(false);
  const hasInvitations = account.invitations.length > 0;
  useAccountRefresh();

  if (hasInvitations && !hasChosenOwnShop) {
    return (
      <InvitationsScreen
        invitations={account.invitations}
        onOpenOwnShop={() => setHasChosenOwnShop(true)}
      />
    );
  }
  return (
    <ShopSetupScreen
      user={account.user}
      onBack={hasInvitations ? () => setHasChosenOwnShop(false) : undefined}
    />
  );
}

import { IconTile, type IconName } from '../../../components';
import type { FundAccount, FundAccountKind } from '../../../domain/masterRecords';
import type { Tone } from '../../../theme';

const TILES: Record<FundAccountKind, { icon: IconName; tone: Tone }> = {
  cash: { icon: 'cash-outline', tone: 'success' },
  bank: { icon: 'business-outline', tone: 'primary' },
  wallet: { icon: 'phone-portrait-outline', tone: 'info' },
};

export function FundAccountTile({
  account,
}: {
  account: Pick<FundAccount, 'kind' | 'isArchived'>;
}) {
  const { icon, tone } = TILES[account.kind];
  return <IconTile icon={icon} tone={account.isArchived ? 'neutral' : tone} />;
}

import { useTranslation } from 'react-i18next';
import { Avatar, IconTile, ListRow, RowGroup } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { getPartyKind, type Draft } from '../../../domain/draft';
import type { PartySummary } from '../../../services/parties/partyQueries';

interface PartyCardProps {
  draft: Draft;
  party: PartySummary | null;
  onPress: () => void;
}

export function PartyCard({ draft, party, onPress }: PartyCardProps) {
  const { t } = useTranslation('editor');
  const { formatMoney } = useFormatters();
  const kind = getPartyKind(draft.type);
  const name = party?.name ?? draft.partyName;

  function describePrices({ isOwnQuote, priceLevelName }: PartySummary): string {
    if (isOwnQuote) return t('party.ownQuote');
    return priceLevelName
      ? t('party.levelPrices', { level: priceLevelName })
      : t('party.retailPrices');
  }

  function describeBalance({ balance }: PartySummary): string {
    if (balance === 0) return t('party.settled');
    const amount = formatMoney(Math.abs(balance));
    return t(`party.${kind}.${balance > 0 ? 'owing' : 'inCredit'}`, { amount });
  }

  function getSubtitle(): string | undefined {
    if (draft.partyId === null) return t(`party.${kind}.choose`);
    if (!party) return undefined;
    const description = kind === 'customer' ? describePrices(party) : t('party.supplier.name');
    return `${description} · ${describeBalance(party)}`;
  }

  const icon = kind === 'customer' ? 'walk-outline' : 'business-outline';
  return (
    <RowGroup>
      <ListRow
        leading={
          name ? <Avatar name={name} tone="primary" /> : <IconTile icon={icon} tone="neutral" />
        }
        title={name ?? t(`party.${kind}.none`)}
        subtitle={getSubtitle()}
        hasChevron
        onPress={onPress}
      />
    </RowGroup>
  );
}

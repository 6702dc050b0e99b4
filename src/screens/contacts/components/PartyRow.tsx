import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { PartySummary } from '../../../services/parties/partyQueries';
import { getBalanceStatus } from '../getBalanceStatus';

interface PartyRowProps {
  party: PartySummary;
  isSelected?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function PartyRow({ party, ...rowProps }: PartyRowProps) {
  const { t } = useTranslation(['contacts', 'common']);
  const { formatMoney } = useFormatters();
  const { name, balance } = party;
  const isArchived = party.isArchived || party.isDeleted;
  const levelName = party.isOwnQuote ? t('ownQuote') : party.priceLevelName;
  // No-break spaces keep the number on one line.
  const phone = party.phone?.replace(/ /g, '\u00A0');
  const details = [isArchived && t('common:archived'), levelName, phone].filter(Boolean);
  const tone = party.kind === 'customer' ? 'primary' : 'info';

  return (
    <ListRow
      leading={<Avatar name={name} tone={isArchived ? 'neutral' : tone} />}
      title={name}
      subtitle={details.join(' · ')}
      {...(balance !== 0 && {
        value: formatMoney(Math.abs(balance)),
        valueColor: balance > 0 ? 'warning' : 'success',
        valueCaption: t(`balanceStatuses.${getBalanceStatus(party)}`),
      })}
      {...rowProps}
    />
  );
}

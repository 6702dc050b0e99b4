import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import type { PartySummary } from '../../../services/parties/partyQueries';
import { archiveParty, deleteParty } from '../../../services/parties/saveParty';
import { RemovalSheet, type Removal } from '../../goods/components/RemovalSheet';

interface PartyRemovalProps {
  party: PartySummary;
  hasDocuments: boolean;
  onRemoved: () => void;
}

function PartyRemovalSheet({
  removal,
  party,
  hasDocuments,
  onRemoved,
  onClose,
}: PartyRemovalProps & { removal: Removal; onClose: () => void }) {
  const { id, name, balance } = party;
  const { t } = useTranslation('contacts');
  const { formatMoney } = useFormatters();
  const removeParty = removal === 'delete' ? deleteParty : archiveParty;
  const effects: string[] = [t(`${removal}.effect`)];
  if (balance !== 0) {
    effects.push(t(`${removal}.balanceEffect`, { amount: formatMoney(Math.abs(balance)) }));
  }
  return (
    <RemovalSheet
      removal={removal}
      title={t(`${removal}.title`, { name })}
      message={hasDocuments ? t('errors.hasDocuments', { name }) : undefined}
      effects={effects}
      successMessage={t(`${removal}.done`, { name })}
      removeRecord={ledger => removeParty(ledger, id)}
      onRemoved={onRemoved}
      onClose={onClose}
    />
  );
}

export function PartyRemoval(props: PartyRemovalProps) {
  const { party, hasDocuments } = props;
  const { t } = useTranslation();
  const [removal, setRemoval] = useState<Removal | null>(null);
  return (
    <Row>
      {!party.isArchived && (
        <Button
          isFlexible
          variant="secondary"
          icon="archive-outline"
          label={t('archive')}
          onPress={() => setRemoval('archive')}
        />
      )}
      {!hasDocuments && (
        <Button
          isFlexible
          variant="dangerSecondary"
          icon="trash-outline"
          label={t('delete')}
          onPress={() => setRemoval('delete')}
        />
      )}
      {removal && (
        <PartyRemovalSheet {...props} removal={removal} onClose={() => setRemoval(null)} />
      )}
    </Row>
  );
}

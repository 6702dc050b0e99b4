import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Row } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import type { PartySummary } from '../../../services/parties/partyQueries';
import { archiveParty, deleteParty } from '../../../services/parties/saveParty';

type Removal = 'archive' | 'delete';

interface PartyRemovalProps {
  party: PartySummary;
  hasDocuments: boolean;
  onRemoved: () => void;
}

function RemovalSheet({
  removal,
  party,
  hasDocuments,
  onRemoved,
  onClose,
}: PartyRemovalProps & { removal: Removal; onClose: () => void }) {
  const { id, name, balance } = party;
  const { t } = useTranslation(['contacts', 'common']);
  const { formatMoney } = useFormatters();
  const { showToast } = useToast();
  const mutation = useLedgerMutation(removal === 'delete' ? deleteParty : archiveParty, {
    onSuccess: () => {
      onClose();
      showToast({ message: t(`${removal}.done`, { name }) });
      onRemoved();
    },
  });
  const effects: string[] = [t(`${removal}.effect`)];
  if (balance !== 0) {
    effects.push(t(`${removal}.balanceEffect`, { amount: formatMoney(Math.abs(balance)) }));
  }
  return (
    <ConfirmSheet
      title={t(`${removal}.title`, { name })}
      message={hasDocuments ? t('errors.hasDocuments', { name }) : undefined}
      effects={effects}
      confirmLabel={t(`common:${removal}`)}
      isDestructive={removal === 'delete'}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(id)}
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
      {removal && <RemovalSheet {...props} removal={removal} onClose={() => setRemoval(null)} />}
    </Row>
  );
}

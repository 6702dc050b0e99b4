import { useState } from 'react';
import { RowGroup } from '../../../components';
import type { PartySummary } from '../../../services/parties/partyQueries';
import { PartyPickerSheet } from '../components/PartyPickerSheet';
import { PartyRow } from '../components/PartyRow';

interface PaymentPartyProps {
  party: PartySummary;
  /** Lets the user choose another party of the same kind. */
  onChange?: (partyId: string) => void;
}

export function PaymentParty({ party, onChange }: PaymentPartyProps) {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <RowGroup>
        <PartyRow
          party={party}
          hasChevron={onChange !== undefined}
          onPress={onChange && (() => setIsPicking(true))}
        />
      </RowGroup>
      {isPicking && (
        <PartyPickerSheet
          kind={party.kind}
          selectedPartyId={party.id}
          onSelect={({ id }) => id !== party.id && onChange?.(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

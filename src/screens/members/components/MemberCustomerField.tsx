import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { findLinkedCustomer } from '../../../services/members/findLinkedCustomer';
import { PartyPickerSheet } from '../../contacts/components/PartyPickerSheet';

interface MemberCustomerFieldProps {
  partyId: string | null;
  onChange: (partyId: string | null) => void;
}

export function MemberCustomerField({ partyId, onChange }: MemberCustomerFieldProps) {
  const { t } = useTranslation('members');
  const [isPicking, setIsPicking] = useState(false);
  const { data: customer } = useLedgerQuery(['linkedCustomer', partyId], ledger =>
    findLinkedCustomer(ledger, partyId),
  );
  return (
    <>
      <PickerField
        label={t('form.customer')}
        hint={t('form.customerHint')}
        text={customer?.name}
        placeholder={t('form.noCustomer')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PartyPickerSheet
          kind="customer"
          selectedPartyId={partyId}
          onSelect={party => onChange(party.id)}
          onClear={() => onChange(null)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

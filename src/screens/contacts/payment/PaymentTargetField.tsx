import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ListRow, PickerField, RowGroup, Sheet } from '../../../components';
import type { LedgerCursor } from '../../../domain/runningTotal';
import { useLedgerPages } from '../../../hooks/useLedgerPages';
import type { PaymentTarget } from '../../../services/parties/getPaymentBasis';
import { listUnpaidItems } from '../../../services/parties/statementEntries';
import { UnpaidRow } from '../statement/UnpaidRow';

interface PaymentTargetFieldProps {
  partyId: string;
  /** Null settles the oldest first. */
  value: PaymentTarget | null;
  onChange: (target: PaymentTarget | null) => void;
}

function TargetSheet({
  partyId,
  value,
  onChange,
  onClose,
}: PaymentTargetFieldProps & { onClose: () => void }) {
  const { t } = useTranslation('contacts');
  const { query, entries } = useLedgerPages(
    ['unpaidItems', partyId, null],
    (ledger, cursor: LedgerCursor | null) => listUnpaidItems(ledger, partyId, null, cursor),
  );

  function selectTarget(target: PaymentTarget | null) {
    onClose();
    onChange(target);
  }

  return (
    <Sheet title={t('payment.target')} layout="fill" onClose={onClose}>
      <CardList
        items={entries}
        query={query}
        getKey={item => item.id}
        renderItem={item => {
          const { id: documentId, number, amount: outstanding } = item;
          return (
            <UnpaidRow
              item={item}
              isSelected={documentId === value?.documentId}
              // The opening balance has no number, and is always the oldest.
              onPress={() =>
                selectTarget(number === null ? null : { documentId, number, outstanding })
              }
            />
          );
        }}
        header={
          <RowGroup>
            <ListRow
              title={t('payment.oldestFirst')}
              isSelected={value === null}
              onPress={() => selectTarget(null)}
            />
          </RowGroup>
        }
      />
    </Sheet>
  );
}

export function PaymentTargetField(props: PaymentTargetFieldProps) {
  const { t } = useTranslation('contacts');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('payment.target')}
        text={props.value?.number ?? t('payment.oldestFirst')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TargetSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, TextField } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import { textSchemas } from '../../domain/fieldSchemas';
import { useLedger } from '../../hooks/useLedger';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { StoreField } from './components/StoreField';
import { useStoreOptions } from './components/useStoreOptions';
import { MovementEditor, type MovementDetails } from './movement/MovementEditor';

const SUGGESTED_REASONS = ['damaged', 'expired', 'lost', 'ownUse'] as const;

export function WriteOffScreen() {
  const { t } = useTranslation('stock');
  const formatters = useFormatters();
  const { showToast } = useToast();
  const { actor } = useLedger();
  const hasSeveralStores = useStoreOptions().length > 1;
  const [storeId, setStoreId] = useState(actor.storeId);
  const [reason, setReason] = useState('');
  const [hasTriedToSave, setHasTriedToSave] = useState(false);

  const result = textSchemas.name.safeParse(reason);
  const errorCode =
    reason.trim() === '' ? 'ledger.reasonRequired' : result.error?.issues[0]?.message;
  const errorMessage = errorCode && getErrorMessage(errorCode, formatters);
  const suggestions = SUGGESTED_REASONS.map(key => t(`writeOff.reasons.${key}`)).map(label => ({
    value: label,
    label,
  }));

  function saveWriteOff(post: (details: MovementDetails) => void) {
    setHasTriedToSave(true);
    // The field may be scrolled out of view, so a toast repeats its message.
    if (errorMessage) showToast({ message: errorMessage, tone: 'error' });
    else post({ category: result.data });
  }

  const header = (
    <Card gap="sm">
      {hasSeveralStores && (
        <StoreField label={t('warehouse')} value={storeId} onChange={setStoreId} />
      )}
      <TextField
        label={t('writeOff.reason')}
        value={reason}
        onChangeText={setReason}
        error={hasTriedToSave ? errorMessage : undefined}
      />
      <ChipGroup<string> options={suggestions} value={reason} onChange={setReason} />
    </Card>
  );
  return <MovementEditor type="writeOff" storeId={storeId} header={header} onSave={saveWriteOff} />;
}

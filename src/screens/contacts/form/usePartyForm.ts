import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFieldSchemas } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useToast } from '../../../context/ToastContext';
import type { Party, PartyKind } from '../../../domain/masterRecords';
import { pickChangedFields } from '../../../domain/pickChangedFields';
import { buildParty } from '../../../domain/recordDefaults';
import { useLedger } from '../../../hooks/useLedger';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { getToday, runInTransaction, type Ledger } from '../../../services/ledger';
import { assignOwnQuote } from '../../../services/parties/ownQuote';
import { saveParty, type PartyFields } from '../../../services/parties/saveParty';
import { createPartyFormSchema, toPartyFormValues } from './partyFormSchema';

export function usePartyForm(kind: PartyKind, storedParty: Party | null) {
  const { t } = useTranslation('contacts');
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const today = getToday(useLedger());
  // Edits are measured against these first values, so later refetches must not replace them.
  const [original] = useState(
    () => storedParty ?? buildParty({ kind, name: '', openingDate: today }),
  );
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(createPartyFormSchema(useFieldSchemas())),
    defaultValues: toPartyFormValues(original, useFormatters()),
  });
  const allowLeave = useUnsavedChangesGuard(formState.isDirty);

  function saveFields(ledger: Ledger, fields: PartyFields): Promise<Party> {
    const changes = pickChangedFields(fields, original);
    return saveParty(ledger, { id: original.id, kind, changes });
  }

  const saving = useLedgerMutation(saveFields, {
    onSuccess: ({ name }) => {
      showToast({ message: t('form.saved', { name }) });
      allowLeave();
      navigation.goBack();
    },
  });
  const quoting = useLedgerMutation(
    (ledger, fields: PartyFields) =>
      runInTransaction(ledger, async transaction => {
        await saveFields(transaction, fields);
        return assignOwnQuote(transaction, original.id);
      }),
    {
      onSuccess: priceLevelId => {
        allowLeave();
        navigation.replace('PriceLevel', { priceLevelId });
      },
    },
  );

  return {
    control,
    setFocus,
    today,
    allowLeave,
    // Stays true after success, so that a second tap cannot land while the form closes.
    isSaving: [saving, quoting].some(mutation => mutation.isPending || mutation.isSuccess),
    save: () => void handleSubmit(fields => saving.mutate(fields))(),
    saveAndOpenQuote: () => void handleSubmit(fields => quoting.mutate(fields))(),
  };
}

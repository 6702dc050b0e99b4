import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  FormNumberField,
  FormTextField,
  PendingScreen,
  Screen,
  SegmentedControl,
  useFieldSchemas,
} from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { DomainError } from '../../domain/errors';
import { createId } from '../../domain/ids';
import { CASH_ACCOUNT_ID, type FundAccount } from '../../domain/masterRecords';
import { pickChangedFields } from '../../domain/pickChangedFields';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useShowError } from '../../hooks/useShowError';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { RootScreenProps } from '../../navigation/types';
import { saveFundAccount } from '../../services/funds/saveFundAccount';
import { getRecord } from '../../services/records/getRecords';
import { ArchiveAccountButton } from './components/ArchiveAccountButton';
import { FundsGate } from './components/FundsGate';

const KINDS = ['cash', 'bank', 'wallet'] as const;

function AccountForm({ title, account }: { title: string; account: FundAccount | null }) {
  const { t } = useTranslation(['funds', 'common']);
  const { formatMoneyInput } = useFormatters();
  const navigation = useRootNavigation();
  const showError = useShowError();
  const fields = useFieldSchemas();
  // Edits are measured against these first values, so later refetches must not replace them.
  const [original] = useState(account);
  const [id] = useState(() => account?.id ?? createId());
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(
      z.object({ name: fields.name, kind: z.enum(KINDS), openingBalance: fields.signedMoney }),
    ),
    defaultValues: {
      name: original?.name ?? '',
      kind: original?.kind ?? 'bank',
      openingBalance: formatMoneyInput(original?.openingBalance || null),
    },
  });
  const allowLeave = useUnsavedChangesGuard(formState.isDirty);

  function leaveForm() {
    allowLeave();
    navigation.goBack();
  }

  const saving = useLedgerMutation(saveFundAccount, {
    onSuccess: leaveForm,
    onError: error => {
      const isDuplicate = error instanceof DomainError && error.code === 'funds.duplicateName';
      if (isDuplicate) setError('name', { message: error.code }, { shouldFocus: true });
      else showError(error);
    },
  });
  const submit = handleSubmit(values =>
    saving.mutate({ id, changes: original ? pickChangedFields(values, original) : values }),
  );
  const isDefaultAccount = id === CASH_ACCOUNT_ID;

  return (
    <Screen
      title={title}
      subtitle={original?.name}
      onClose={navigation.goBack}
      footer={
        <Button label={t('form.save')} isLoading={saving.isPending} onPress={() => void submit()} />
      }
    >
      {!isDefaultAccount && (
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <SegmentedControl
              options={KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('common:fields.name')}
        autoFocus={original === null}
        returnKeyType="done"
      />
      <FormNumberField
        isSigned
        control={control}
        name="openingBalance"
        label={t('openingBalance')}
        placeholder={t('common:optional')}
        hint={t('form.openingHint')}
      />
      {original && !isDefaultAccount && (
        <ArchiveAccountButton account={original} onChanged={leaveForm} />
      )}
    </Screen>
  );
}

export function FundAccountFormScreen({ route, navigation }: RootScreenProps<'FundAccountForm'>) {
  const fundAccountId = route.params?.fundAccountId;
  const { t } = useTranslation('funds');
  const query = useLedgerQuery(
    ['fundAccount', fundAccountId],
    async ledger => (fundAccountId ? getRecord(ledger, 'fundAccounts', fundAccountId) : null),
    { shouldKeepPreviousData: true },
  );
  const title = t(fundAccountId ? 'form.editTitle' : 'form.newTitle');
  return (
    <FundsGate title={title}>
      {query.data === undefined ? (
        <PendingScreen title={title} query={query} onClose={navigation.goBack} />
      ) : (
        <AccountForm title={title} account={query.data} />
      )}
    </FundsGate>
  );
}

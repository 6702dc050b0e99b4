import { useTranslation } from 'react-i18next';
import { Button, FormTextField, Notice, PendingScreen, Screen } from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { RootScreenProps } from '../../navigation/types';
import { getDocument } from '../../services/documents/getDocuments';
import { CategorySuggestions } from './components/CategorySuggestions';
import { FormFundAccountField } from './components/FundAccountPicker';
import { FundsGate } from './components/FundsGate';
import { AmountField, CorrectionNotice, DateAndNoteFields } from './components/MoneyFormParts';
import { useFundAccounts } from './useFundAccounts';
import { useFundEntryForm, type FundEntryOptions } from './useFundEntryForm';

function SecondAccountNotice() {
  const { t } = useTranslation('funds');
  const navigation = useRootNavigation();
  if (useFundAccounts().data?.length !== 1) return null;
  return (
    <Notice
      message={t('entry.needsSecondAccount')}
      action={{ label: t('addAccount'), onPress: () => navigation.navigate('FundAccountForm') }}
    />
  );
}

function FundEntryForm({ title, ...options }: FundEntryOptions & { title: string }) {
  const { type, replaced } = options;
  const { t } = useTranslation('funds');
  const navigation = useRootNavigation();
  const form = useFundEntryForm(options);
  const { control } = form;
  return (
    <Screen
      title={title}
      onClose={navigation.goBack}
      footer={
        <Button label={t(`entry.save.${type}`)} isLoading={form.isSaving} onPress={form.submit} />
      }
    >
      {replaced && <CorrectionNotice replaced={replaced} />}
      {type === 'transfer' && <SecondAccountNotice />}
      <AmountField control={control} name="amount" />
      {type === 'transfer' ? (
        <>
          <FormFundAccountField control={control} name="fundAccountId" label={t('entry.from')} />
          <FormFundAccountField control={control} name="destinationId" label={t('entry.to')} />
        </>
      ) : (
        <>
          <FormTextField
            control={control}
            name="category"
            label={t('entry.category')}
            placeholder={t('entry.categoryPlaceholder')}
            returnKeyType="done"
          />
          <CategorySuggestions type={type} value={form.category} onChange={form.setCategory} />
          <FormFundAccountField
            control={control}
            name="fundAccountId"
            label={t(type === 'income' ? 'paidInto' : 'paidFrom')}
          />
        </>
      )}
      <DateAndNoteFields control={control} dateName="businessDate" noteName="note" />
    </Screen>
  );
}

export function FundEntryScreen({ route, navigation }: RootScreenProps<'FundEntry'>) {
  const { type, fundAccountId, replacedDocumentId } = route.params;
  const { t } = useTranslation();
  const query = useLedgerQuery(
    ['replacedDocument', replacedDocumentId],
    async ledger => (replacedDocumentId ? getDocument(ledger, replacedDocumentId) : null),
    { shouldKeepPreviousData: true },
  );
  const title = t(`documentTypes.${type}`);
  return (
    <FundsGate title={title}>
      {query.data === undefined ? (
        <PendingScreen title={title} query={query} onClose={navigation.goBack} />
      ) : (
        <FundEntryForm
          title={title}
          type={type}
          replaced={query.data}
          fundAccountId={fundAccountId}
        />
      )}
    </FundsGate>
  );
}

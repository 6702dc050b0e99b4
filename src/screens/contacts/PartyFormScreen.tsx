import { useTranslation } from 'react-i18next';
import { Button, Card, FormTextField, PendingScreen, Screen } from '../../components';
import type { PartyKind } from '../../domain/masterRecords';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { RootScreenProps } from '../../navigation/types';
import { getPartyFormData, type PartyFormData } from '../../services/parties/getPartyFormData';
import { CreditFields } from './form/CreditFields';
import { PartyRemoval } from './form/PartyRemoval';
import { PriceLevelFields } from './form/PriceLevelFields';
import { usePartyForm } from './form/usePartyForm';

interface PartyFormProps extends PartyFormData {
  kind: PartyKind;
  title: string;
}

function PartyForm({ kind, title, party, hasDocuments, priceLevels }: PartyFormProps) {
  const { t } = useTranslation(['contacts', 'common']);
  const navigation = useRootNavigation();
  const form = usePartyForm(kind, party);
  const { control } = form;

  function leaveToList() {
    form.allowLeave();
    navigation.popTo('Tabs', { screen: 'Contacts', params: { kind } });
  }

  return (
    <Screen
      title={title}
      subtitle={party?.name}
      onClose={navigation.goBack}
      footer={<Button label={t(`${kind}.save`)} isLoading={form.isSaving} onPress={form.save} />}
    >
      <Card gap="lg">
        <FormTextField
          control={control}
          name="name"
          label={t('common:fields.name')}
          autoFocus={party === null}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('common:fields.phone')}
          placeholder={t('common:optional')}
          keyboardType="phone-pad"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('address')}
        />
        <FormTextField
          control={control}
          name="address"
          label={t('common:fields.address')}
          placeholder={t('common:optional')}
          returnKeyType="done"
        />
      </Card>
      {kind === 'customer' && (
        <PriceLevelFields
          control={control}
          priceLevels={priceLevels}
          onOpenQuote={form.saveAndOpenQuote}
        />
      )}
      <CreditFields control={control} kind={kind} today={form.today} />
      {party && <PartyRemoval party={party} hasDocuments={hasDocuments} onRemoved={leaveToList} />}
    </Screen>
  );
}

export function PartyFormScreen({ route, navigation }: RootScreenProps<'PartyForm'>) {
  const { kind, partyId } = route.params;
  const { t } = useTranslation('contacts');
  const query = useLedgerQuery(
    ['partyForm', partyId],
    ledger => getPartyFormData(ledger, partyId),
    { shouldKeepPreviousData: true },
  );
  const title = t(partyId ? `${kind}.edit` : `${kind}.new`);
  if (!query.data) return <PendingScreen title={title} query={query} onClose={navigation.goBack} />;
  return <PartyForm kind={kind} title={title} {...query.data} />;
}

import { useTranslation } from 'react-i18next';
import { Button, PendingScreen, Screen, SegmentedControl, SummaryRow } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { RootScreenProps } from '../../navigation/types';
import { getPaymentBasis, type PaymentBasis } from '../../services/parties/getPaymentBasis';
import { FormFundAccountField } from '../funds/components/FundAccountPicker';
import {
  AmountField,
  CorrectionNotice,
  DateAndNoteFields,
} from '../funds/components/MoneyFormParts';
import { getBalanceStatus } from './getBalanceStatus';
import { PaymentParty } from './payment/PaymentParty';
import { PaymentTargetField } from './payment/PaymentTargetField';
import { usePaymentForm } from './payment/usePaymentForm';

const DIRECTIONS = ['settlement', 'refund'] as const;

interface PaymentFormProps {
  basis: PaymentBasis;
  onPartyChange: (partyId: string) => void;
}

function PaymentForm({ basis, onPartyChange }: PaymentFormProps) {
  const { party, replaced } = basis;
  const { kind } = party;
  const { t } = useTranslation(['contacts', 'funds']);
  const { formatMoney } = useFormatters();
  const navigation = useRootNavigation();
  const form = usePaymentForm(basis);
  const { control, direction, balanceAfter } = form;

  function changeParty(partyId: string) {
    form.setTarget(null);
    onPartyChange(partyId);
  }

  return (
    <Screen
      title={t('payment.title')}
      onClose={navigation.goBack}
      footer={
        <>
          <SummaryRow
            label={t(`payment.after.${getBalanceStatus({ kind, balance: balanceAfter })}`)}
            value={formatMoney(Math.abs(balanceAfter))}
            valueColor={balanceAfter > 0 ? 'warning' : 'success'}
          />
          <Button
            label={t(`payment.save.${direction}`)}
            isLoading={form.isSaving}
            onPress={form.submit}
          />
        </>
      }
    >
      {replaced && <CorrectionNotice replaced={replaced} />}
      <PaymentParty party={party} onChange={replaced ? changeParty : undefined} />
      {!replaced && (
        <SegmentedControl
          options={DIRECTIONS.map(value => ({ value, label: t(`${kind}.${value}`) }))}
          value={direction}
          onChange={form.setDirection}
        />
      )}
      <AmountField control={control} name="amount" />
      <FormFundAccountField
        control={control}
        name="fundAccountId"
        label={t(form.type === 'receipt' ? 'funds:paidInto' : 'funds:paidFrom')}
      />
      {direction === 'settlement' && (party.balance > 0 || form.target) && (
        <PaymentTargetField partyId={party.id} value={form.target} onChange={form.setTarget} />
      )}
      <DateAndNoteFields control={control} dateName="businessDate" noteName="note" />
    </Screen>
  );
}

export function RecordPaymentScreen({ route, navigation }: RootScreenProps<'RecordPayment'>) {
  const { t } = useTranslation('contacts');
  const query = useLedgerQuery(
    ['paymentBasis', route.params],
    ledger => getPaymentBasis(ledger, route.params),
    { shouldKeepPreviousData: true },
  );
  if (query.data)
    return (
      <PaymentForm
        basis={query.data}
        onPartyChange={partyId => navigation.setParams({ partyId })}
      />
    );
  return <PendingScreen title={t('payment.title')} query={query} onClose={navigation.goBack} />;
}

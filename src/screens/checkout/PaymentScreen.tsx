import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Button, Column, Keypad, Screen, SegmentedControl } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { inputQueued } from '../../features/cartSlice';
import { useAppDispatch, useAppSelector } from '../../features/store';
import { useIsVisible } from '../../hooks/useIsVisible';
import type { RootScreenProps } from '../../navigation/types';
import { CartMemberSheet } from './cart/CartMemberSheet';
import { AmountDue } from './payment/AmountDue';
import { TakenTenders } from './payment/TakenTenders';
import { TenderAmountCard } from './payment/TenderAmountCard';
import { TenderSource } from './payment/TenderSource';
import { usePayment } from './payment/usePayment';
import { HardwareScannerInput } from './scanning/HardwareScannerInput';

const METHODS = ['cash', 'storedValue', 'other'] as const;

/** On a shorter window the amount due shrinks and Split payment moves under the keypad. */
const FULL_LAYOUT_HEIGHT = 780;

export function PaymentScreen({ navigation }: RootScreenProps<'CheckoutPayment'>) {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatters();
  const dispatch = useAppDispatch();
  const isVisible = useIsVisible();
  const isCompact = useWindowDimensions().height < FULL_LAYOUT_HEIGHT;
  const payment = usePayment(() => navigation.popTo('Checkout'));
  const { entry, outcome, isSplit, isPosting } = payment;
  const [isFindingMember, setIsFindingMember] = useState(false);
  const hasQueuedInput = useAppSelector(state => state.cart.inputQueue.length > 0);

  // Checkout resolves a scan made here, so that the customer is never charged an outdated total.
  useEffect(() => {
    if (hasQueuedInput && !isPosting) navigation.popTo('Checkout');
  }, [hasQueuedInput, isPosting, navigation]);

  const isAmountEditable = entry.method === 'cash' || (isSplit && entry.tender !== null);
  const finishAction = payment.isReceiptPrinted
    ? ({ icon: 'print-outline', label: t('payment.finishAndPrint') } as const)
    : ({ icon: 'checkmark', label: t('payment.finish') } as const);
  const action =
    isSplit && outcome.kind === 'short'
      ? { label: t('payment.takePart', { amount: formatMoney(entry.amount) }) }
      : finishAction;
  const splitButton = !isSplit && entry.method !== 'storedValue' && (
    <Button variant="text" size="small" label={t('payment.split')} onPress={payment.startSplit} />
  );

  return (
    <Screen
      title={t('payment.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {isVisible && !isFindingMember && (
            <HardwareScannerInput
              onScan={barcode => dispatch(inputQueued({ kind: 'barcode', barcode }))}
            />
          )}
          <Button
            {...action}
            isDisabled={!payment.canSubmit}
            isLoading={isPosting}
            onPress={payment.submitTender}
          />
        </>
      }
    >
      <AmountDue payment={payment} isCompact={isCompact} />
      <TakenTenders />
      <SegmentedControl
        options={METHODS.map(value => ({ value, label: t(`payment.methods.${value}`) }))}
        value={entry.method}
        onChange={entry.selectMethod}
      />
      <TenderSource payment={payment} onFindMember={() => setIsFindingMember(true)} />
      {isAmountEditable && <TenderAmountCard payment={payment} />}
      {!isCompact && splitButton}
      {isSplit && isAmountEditable && payment.amountDue === payment.total && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('payment.splitHint')}
        </AppText>
      )}
      {isAmountEditable && (
        <Column justify="flex-end" style={styles.keypad}>
          <Keypad value={entry.keypadText} onChange={entry.typeAmount} />
        </Column>
      )}
      {isCompact && splitButton}
      {isFindingMember && <CartMemberSheet onClose={() => setIsFindingMember(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ keypad: { flexGrow: 1 } });

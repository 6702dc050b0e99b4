import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet, Screen } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { inputQueued } from '../../features/cartSlice';
import { useAppDispatch, useAppSelector } from '../../features/store';
import { useIsVisible } from '../../hooks/useIsVisible';
import type { RootScreenProps } from '../../navigation/types';
import { CartMemberSheet } from './cart/CartMemberSheet';
import { useAmountDueLabel } from './payment/AmountDue';
import { PaymentBody } from './payment/PaymentBody';
import { usePayment } from './payment/usePayment';
import { usePaymentDensity } from './payment/usePaymentDensity';
import { HardwareScannerInput } from './scanning/HardwareScannerInput';

export function PaymentScreen({ navigation }: RootScreenProps<'CheckoutPayment'>) {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatters();
  const dispatch = useAppDispatch();
  const isVisible = useIsVisible();
  const density = usePaymentDensity();
  const payment = usePayment(() => navigation.popTo('Checkout'));
  const amountDueLabel = useAmountDueLabel(payment);
  const { entry, outcome, isSplit, isPosting } = payment;
  const [sheet, setSheet] = useState<'member' | 'drawer' | null>(null);
  const hasQueuedInput = useAppSelector(state => state.cart.inputQueue.length > 0);

  // Checkout resolves a scan made here, so that the customer is never charged an outdated total.
  useEffect(() => {
    if (hasQueuedInput && !isPosting) navigation.popTo('Checkout');
  }, [hasQueuedInput, isPosting, navigation]);

  const isAmountInHeader = density === 'compact';
  const hasSeveralDrawers = entry.method === 'cash' && entry.accounts.length > 1;
  const drawer = entry.accounts.find(({ id }) => id === entry.tender?.fundAccountId);
  const subtitleParts = [isAmountInHeader && amountDueLabel, hasSeveralDrawers && drawer?.name];
  const finishAction = payment.isReceiptPrinted
    ? ({ icon: 'print-outline', label: t('payment.finishAndPrint') } as const)
    : ({ icon: 'checkmark', label: t('payment.finish') } as const);
  const action =
    isSplit && outcome.kind === 'short'
      ? { label: t('payment.takePart', { amount: formatMoney(entry.amount) }) }
      : finishAction;

  return (
    <Screen
      title={isAmountInHeader ? formatMoney(payment.amountDue) : t('payment.title')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      onBack={navigation.goBack}
      actions={[
        hasSeveralDrawers && {
          icon: 'file-tray-outline',
          label: t('cashCount.drawer'),
          onPress: () => setSheet('drawer'),
        },
        density !== 'full' &&
          payment.canSplit && {
            icon: 'pie-chart-outline',
            label: t('payment.split'),
            onPress: payment.startSplit,
          },
      ]}
      layout="fill"
      footer={
        <>
          {isVisible && sheet === null && (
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
      <PaymentBody payment={payment} density={density} onFindMember={() => setSheet('member')} />
      {sheet === 'member' && <CartMemberSheet onClose={() => setSheet(null)} />}
      {sheet === 'drawer' && (
        <OptionSheet
          title={t('cashCount.drawer')}
          subtitle={t('payment.drawerHint')}
          options={entry.accounts.map(({ id, name }) => ({ value: id, label: name }))}
          value={drawer?.id ?? null}
          onChange={entry.selectAccount}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

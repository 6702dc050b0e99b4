import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Button, Keypad, SegmentedControl } from '../../../components';
import { spacing } from '../../../theme';
import { AmountDue } from './AmountDue';
import { TakenTenders } from './TakenTenders';
import { TenderAmountCard } from './TenderAmountCard';
import { TenderSource } from './TenderSource';
import type { Payment } from './usePayment';
import type { PaymentDensity } from './usePaymentDensity';

const METHODS = ['cash', 'storedValue', 'other'] as const;

interface PaymentBodyProps {
  payment: Payment;
  density: PaymentDensity;
  onFindMember: () => void;
}

/** The keypad stays in place. What does not fit above it scrolls. */
export function PaymentBody({ payment, density, onFindMember }: PaymentBodyProps) {
  const { t } = useTranslation('checkout');
  const { entry, isSplit } = payment;
  const isCompact = density === 'compact';
  const isAmountEditable = entry.method === 'cash' || (isSplit && entry.tender !== null);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        {!isCompact && <AmountDue payment={payment} isCompact={density === 'medium' || isSplit} />}
        <SegmentedControl
          options={METHODS.map(value => ({ value, label: t(`payment.methods.${value}`) }))}
          value={entry.method}
          onChange={entry.selectMethod}
        />
        {isAmountEditable && !payment.isBalanceRefused && <TenderAmountCard payment={payment} />}
        <TenderSource payment={payment} onFindMember={onFindMember} />
        {density === 'full' && payment.canSplit && (
          <Button
            variant="text"
            size="small"
            label={t('payment.split')}
            onPress={payment.startSplit}
          />
        )}
        {isSplit && isAmountEditable && payment.amountDue === payment.total && (
          <AppText variant="caption" color="textMuted" align="center">
            {t('payment.splitHint')}
          </AppText>
        )}
        <TakenTenders />
      </ScrollView>
      {isAmountEditable && (
        <View style={styles.keypad}>
          <Keypad value={entry.keypadText} onChange={entry.typeAmount} isCompact={isCompact} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
  compactContent: { gap: spacing.sm, paddingTop: spacing.md },
  keypad: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});

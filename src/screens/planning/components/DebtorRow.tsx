import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText, IconButton, ListRow } from '../../../components';
import { useFormatters } from '../../../context/FormatContext';
import { useTheme } from '../../../context/ThemeContext';
import { countDaysBetween } from '../../../domain/businessDate';
import { useLedger } from '../../../hooks/useLedger';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { getToday } from '../../../services/ledger';
import type { Debtor } from '../../../services/planning/debtReminders';
import { sizes } from '../../../theme';

interface DebtorRowProps {
  debtor: Debtor;
  /** The customer whose reminder is being sent, if any. One is sent at a time. */
  pendingPartyId: string | null;
  onRemind: () => void;
}

export function DebtorRow({ debtor, pendingPartyId, onRemind }: DebtorRowProps) {
  const { partyId, name, balance, overdueAmount, remindedDate } = debtor;
  const { t } = useTranslation(['planning', 'contacts']);
  const { formatMoney, formatDate } = useFormatters();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const today = getToday(useLedger());
  const ageInDays = Math.max(0, countDaysBetween(debtor.oldestDate, today));
  const isOverdue = overdueAmount > 0;

  return (
    <ListRow
      title={name}
      subtitle={
        <>
          {ageInDays === 0
            ? t('reminders.sinceToday')
            : t('contacts:oldestAge', { count: ageInDays })}
          {remindedDate !== null && (
            <AppText variant="caption" color="success">
              {'\n'}
              {remindedDate === today
                ? t('reminders.remindedToday')
                : t('reminders.remindedOn', { date: formatDate(remindedDate) })}
            </AppText>
          )}
        </>
      }
      value={formatMoney(isOverdue ? overdueAmount : balance)}
      valueColor={isOverdue ? 'danger' : 'text'}
      valueCaption={
        isOverdue && overdueAmount < balance
          ? t('reminders.ofBalance', { amount: formatMoney(balance) })
          : undefined
      }
      onPress={() => navigation.navigate('Statement', { partyId })}
      trailing={
        pendingPartyId === partyId ? (
          <ActivityIndicator color={colors.primary} style={styles.spinner} />
        ) : (
          <IconButton
            variant="tinted"
            icon="paper-plane-outline"
            label={t('reminders.remind', { name })}
            isDisabled={pendingPartyId !== null}
            onPress={onRemind}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });

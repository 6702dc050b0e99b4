import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, HeadlineCard, Screen } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { usePermission } from '../../hooks/usePermission';
import type { RootScreenProps } from '../../navigation/types';
import { listDebtors } from '../../services/planning/debtReminders';
import { DayCountControl } from './components/DayCountControl';
import { DebtorRow } from './components/DebtorRow';
import { useSendReminder } from './useSendReminder';

const TERM_DAY_COUNTS = [7, 14, 30, 60];
const DEFAULT_TERM_DAY_COUNT = 30;

export function DebtRemindersScreen({ navigation }: RootScreenProps<'DebtReminders'>) {
  const { t } = useTranslation('planning');
  const { formatMoney } = useFormatters();
  const canSeeTotals = usePermission('reports');
  const { sendReminder, pendingPartyId } = useSendReminder();
  const [termDayCount, setTermDayCount] = useState(DEFAULT_TERM_DAY_COUNT);
  const query = useLedgerQuery(
    ['debtors', termDayCount],
    ledger => listDebtors(ledger, termDayCount),
    {
      shouldKeepPreviousData: true,
    },
  );
  const list = query.data;

  return (
    <Screen
      layout="fill"
      title={t('reminders.title')}
      subtitle={t('reminders.subtitle')}
      onBack={navigation.goBack}
    >
      <CardList
        items={list?.debtors}
        query={query}
        getKey={debtor => debtor.partyId}
        getSection={debtor => ({
          title: t(debtor.overdueAmount > 0 ? 'reminders.overdue' : 'reminders.notOverdue'),
        })}
        renderItem={debtor => (
          <DebtorRow
            debtor={debtor}
            pendingPartyId={pendingPartyId}
            onRemind={() => sendReminder(debtor.partyId)}
          />
        )}
        header={
          list &&
          list.debtors.length > 0 && (
            <>
              {canSeeTotals && (
                <HeadlineCard
                  label={t('reminders.overdueTotal')}
                  value={formatMoney(list.overdueTotal)}
                  caption={t('reminders.overdueCount', { count: list.overdueCount })}
                />
              )}
              <DayCountControl
                label={t('reminders.term')}
                dayCounts={TERM_DAY_COUNTS}
                value={termDayCount}
                onChange={setTermDayCount}
              />
            </>
          )
        }
        empty={{
          icon: 'checkmark-circle-outline',
          tone: 'success',
          title: t('reminders.emptyTitle'),
          message: t('reminders.emptyMessage'),
        }}
      />
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateRangeChip, Notice, Row, SegmentedControl } from '../../../components';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { useToday } from '../../../hooks/useToday';
import type { Statement, StatementPeriod } from '../../../services/parties/getStatement';
import { restoreParty } from '../../../services/parties/saveParty';
import { ActivityList } from './ActivityList';
import { BalanceCard } from './BalanceCard';
import { StatementFooter } from './StatementFooter';
import { UnpaidList } from './UnpaidList';

const VIEWS = ['unpaid', 'activity'] as const;

interface StatementBodyProps {
  statement: Statement;
  period: StatementPeriod;
  onPeriodChange: (period: StatementPeriod) => void;
}

export function StatementBody({ statement, period, onPeriodChange }: StatementBodyProps) {
  const { party } = statement;
  const { t } = useTranslation(['contacts', 'common']);
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    party.balance > 0 ? 'unpaid' : 'activity',
  );
  const today = useToday();
  const restoration = useLedgerMutation(restoreParty);
  // The default period covers every open document, so for the unpaid ones it is all dates.
  const isAllDates = period === 'all' || (period === 'default' && view === 'unpaid');
  const range = isAllDates ? null : statement.range;

  const header = (
    <>
      {(party.isArchived || party.isDeleted) && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('statement.archived')}
          action={{ label: t('common:restore'), onPress: () => restoration.mutate(party.id) }}
        />
      )}
      <BalanceCard statement={statement} />
      <Row gap="sm" style={styles.controls}>
        <View style={styles.views}>
          <SegmentedControl
            options={VIEWS.map(value => ({ value, label: t(`statement.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
        <DateRangeChip
          value={range}
          today={today}
          onChange={value => onPeriodChange(value ?? 'all')}
        />
      </Row>
    </>
  );
  const footer = <StatementFooter statement={statement} />;

  if (view === 'activity')
    return <ActivityList statement={statement} header={header} footer={footer} />;
  return <UnpaidList party={party} range={range} header={header} footer={footer} />;
}

const styles = StyleSheet.create({
  controls: { flexWrap: 'wrap' },
  views: { flexGrow: 1, flexBasis: 170 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PendingScreen, Row, Screen } from '../../components';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import { getStatement, type StatementPeriod } from '../../services/parties/getStatement';
import { ShareStatementButton } from './statement/ShareStatementButton';
import { StatementBody } from './statement/StatementBody';
import { useCallParty } from './useCallParty';

export function StatementScreen({ route, navigation }: RootScreenProps<'Statement'>) {
  const { partyId } = route.params;
  const { t } = useTranslation(['contacts', 'common']);
  const callParty = useCallParty();
  const [period, setPeriod] = useState<StatementPeriod>('default');
  const query = useLedgerQuery(
    ['statement', partyId, period],
    ledger => getStatement(ledger, partyId, period),
    { shouldKeepPreviousData: true },
  );
  if (!query.data) {
    return <PendingScreen title={t('statement.title')} query={query} onBack={navigation.goBack} />;
  }

  const { kind, name, phone } = query.data.party;
  return (
    <Screen
      layout="fill"
      title={name}
      subtitle={t('statement.title')}
      onBack={navigation.goBack}
      actions={[
        phone !== null && {
          icon: 'call-outline',
          label: t('call', { name }),
          onPress: () => callParty(phone),
        },
        {
          icon: 'create-outline',
          label: t(`${kind}.edit`),
          onPress: () => navigation.navigate('PartyForm', { kind, partyId }),
        },
      ]}
      footer={
        <Row gap="sm">
          <ShareStatementButton partyId={partyId} period={period} />
          <Button
            isFlexible
            label={t('payment.title')}
            onPress={() => navigation.navigate('RecordPayment', { partyId })}
          />
        </Row>
      }
    >
      <StatementBody statement={query.data} period={period} onPeriodChange={setPeriod} />
    </Screen>
  );
}

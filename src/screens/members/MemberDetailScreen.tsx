import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, Notice, PendingScreen, Screen, SectionTitle } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { useLedgerList } from '../../hooks/useLedgerList';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import type { RootScreenProps } from '../../navigation/types';
import { listMemberHistory } from '../../services/members/listMemberHistory';
import { getMemberCard } from '../../services/members/memberQueries';
import { MemberCardFace } from './components/MemberCardFace';
import { MemberHistoryRow } from './components/MemberHistoryRow';
import { MemberMenu } from './components/MemberMenu';

export function MemberDetailScreen({ navigation, route }: RootScreenProps<'MemberDetail'>) {
  const { memberId } = route.params;
  const { t } = useTranslation(['members', 'common']);
  const { formatMoney } = useFormatters();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const memberQuery = useLedgerQuery(['member', memberId], ledger =>
    getMemberCard(ledger, memberId),
  );
  const history = useLedgerList(['memberHistory', memberId], (ledger, offset, limit) =>
    listMemberHistory(ledger, memberId, offset, limit),
  );
  const member = memberQuery.data;

  if (!member) {
    return <PendingScreen title={t('member')} onBack={navigation.goBack} query={memberQuery} />;
  }

  const isOverdrawn = member.storedValue < 0;
  const header = (
    <>
      <MemberCardFace member={member} />
      {isOverdrawn && (
        <Notice
          tone="danger"
          title={t('overdrawn')}
          message={t('overdrawnMessage', { amount: formatMoney(-member.storedValue) })}
        />
      )}
      {member.isArchived && (
        <Notice tone="neutral" icon="archive-outline" message={t('archivedMessage')} />
      )}
      <SectionTitle title={t('history')} />
    </>
  );
  return (
    <Screen
      title={member.name}
      subtitle={member.phone ?? t('member')}
      onBack={navigation.goBack}
      actions={[
        {
          icon: 'create-outline',
          label: t('common:edit'),
          onPress: () => navigation.navigate('MemberForm', { memberId }),
        },
        {
          icon: 'ellipsis-horizontal',
          label: t('common:moreActions'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
      layout="fill"
      footer={
        (!member.isArchived || isOverdrawn) && (
          <Button
            icon="wallet-outline"
            label={t('topUp.title')}
            onPress={() => navigation.navigate('TopUp', { memberId })}
          />
        )
      }
    >
      <CardList
        {...history}
        header={header}
        empty={{
          icon: 'time-outline',
          title: t('historyEmptyTitle'),
          message: t('historyEmptyMessage'),
        }}
        getKey={entry => entry.document.id}
        renderItem={entry => <MemberHistoryRow entry={entry} />}
      />
      <MemberMenu
        member={member}
        canDelete={history.items?.length === 0}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}

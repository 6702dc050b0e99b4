import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ChipGroup, Row, Screen, StatCard, useScannerSheet } from '../../components';
import { useFormatters } from '../../context/FormatContext';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { usePermission } from '../../hooks/usePermission';
import type { RootScreenProps } from '../../navigation/types';
import {
  getMemberSummary,
  type MemberCard,
  type MemberStatus,
} from '../../services/members/memberQueries';
import { MemberRow } from './components/MemberRow';
import { useMemberList } from './useMemberList';
import { useMemberLookup } from './useMemberLookup';

const STATUSES = ['active', 'overdrawn', 'archived'] as const;

export function MembersScreen({ navigation, route }: RootScreenProps<'Members'>) {
  const { t } = useTranslation('members');
  const { formatMoney, formatCount } = useFormatters();
  const canSeeTotals = usePermission('reports');
  const [text, setText] = useState('');
  const [status, setStatus] = useState<MemberStatus>(route.params?.status ?? 'active');
  const memberList = useMemberList(text, status);
  const { data: summary } = useLedgerQuery(['memberSummary'], getMemberSummary);

  const openMember = ({ id }: MemberCard) => navigation.navigate('MemberDetail', { memberId: id });
  const lookUpMember = useMemberLookup(openMember);
  const { openScanner, scannerSheet } = useScannerSheet(cardNumber => {
    setText(cardNumber);
    lookUpMember(cardNumber);
  });
  const creation = { label: t('new'), onPress: () => navigation.navigate('MemberForm') };

  const statusOptions = STATUSES.flatMap(value => {
    const memberCount = summary?.[`${value}Count`] ?? 0;
    const isOffered = memberCount > 0 || value === status || value === 'active';
    return isOffered
      ? [{ value, label: `${t(`filters.${value}`)} ${formatCount(memberCount)}` }]
      : [];
  });
  const hasMembers = summary !== undefined && summary.activeCount + summary.archivedCount > 0;
  const header = hasMembers && (
    <>
      {canSeeTotals && (
        <Row align="stretch">
          <StatCard
            variant="wide"
            label={t('storedValueTotal')}
            value={formatMoney(summary.storedValueTotal)}
            caption={t('storedValueTotalCaption')}
          />
        </Row>
      )}
      <ChipGroup options={statusOptions} value={status} onChange={setStatus} />
    </>
  );

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      search={{
        value: text,
        onChangeText: setText,
        onSubmit: lookUpMember,
        onScanPress: openScanner,
        placeholder: t('searchPlaceholder'),
      }}
      layout="fill"
      fab={hasMembers ? creation : undefined}
    >
      <CardList
        {...memberList}
        header={header}
        hasFab
        isFiltered={text !== '' || status !== 'active'}
        empty={{
          icon: 'card-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
          action: creation,
        }}
        getKey={member => member.id}
        renderItem={member => <MemberRow member={member} onPress={() => openMember(member)} />}
      />
      {scannerSheet}
    </Screen>
  );
}

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, ChipGroup, Screen, SegmentedControl } from '../../components';
import { usePermission } from '../../hooks/usePermission';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { TabParamList } from '../../navigation/types';
import { OwedTotalCard } from './components/OwedTotalCard';
import { PartyRow } from './components/PartyRow';
import { usePartyList } from './usePartyList';

const KINDS = ['customer', 'supplier'] as const;
const STATUSES = ['active', 'owing', 'archived'] as const;

/** The kind and status are route params, so that Home can open the list already filtered. */
export function ContactsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Contacts'>) {
  const { kind = 'customer', status = 'active' } = route.params ?? {};
  const { t } = useTranslation(['contacts', 'planning', 'dataTransfer']);
  const rootNavigation = useRootNavigation();
  const canSeeTotals = usePermission('reports');
  const canImport = usePermission('settings');
  const [searchText, setSearchText] = useState('');
  const { query, items: parties } = usePartyList({ kind, status, query: searchText });

  const addAction = {
    label: t(`${kind}.add`),
    onPress: () => rootNavigation.navigate('PartyForm', { kind }),
  };
  const openImport = () => rootNavigation.navigate('Import', { kind: `${kind}s` });
  const emptyStates = {
    active: {
      icon: 'people-outline',
      title: t(`${kind}.emptyTitle`),
      message: t(`${kind}.emptyMessage`),
      action: addAction,
      children: canImport && (
        <Button
          variant="secondary"
          label={t('dataTransfer:import.fromFile')}
          onPress={openImport}
        />
      ),
    },
    owing: { icon: 'checkmark-circle-outline', tone: 'success', title: t(`${kind}.noneOwing`) },
    archived: { icon: 'archive-outline', tone: 'neutral', title: t('list.noneArchived') },
  } as const;
  const isSearching = searchText.trim() !== '';
  const hasAddButton = status === 'active' && !isSearching && parties?.length === 0;

  return (
    <Screen
      isTab
      layout="fill"
      title={t('list.title')}
      search={{ value: searchText, onChangeText: setSearchText, placeholder: t('list.search') }}
      actions={[
        canImport && {
          icon: 'download-outline',
          label: t(`dataTransfer:import.titles.${kind}s`),
          onPress: openImport,
        },
        {
          icon: 'alarm-outline',
          label: t('planning:reminders.title'),
          onPress: () => rootNavigation.navigate('DebtReminders'),
        },
      ]}
      fab={hasAddButton ? undefined : addAction}
    >
      <CardList
        hasFab
        items={parties}
        query={query}
        getKey={party => party.id}
        renderItem={party => (
          <PartyRow
            party={party}
            onPress={() => rootNavigation.navigate('Statement', { partyId: party.id })}
          />
        )}
        isFiltered={isSearching}
        empty={emptyStates[status]}
        header={
          <>
            <SegmentedControl
              options={KINDS.map(value => ({ value, label: t(`${value}.plural`) }))}
              value={kind}
              onChange={value => navigation.setParams({ kind: value })}
            />
            <ChipGroup
              options={STATUSES.map(value => ({ value, label: t(`list.statuses.${value}`) }))}
              value={status}
              onChange={value => navigation.setParams({ status: value })}
            />
            {canSeeTotals && !isSearching && status !== 'archived' && (
              <OwedTotalCard
                kind={kind}
                onPress={
                  status === 'owing' ? undefined : () => navigation.setParams({ status: 'owing' })
                }
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

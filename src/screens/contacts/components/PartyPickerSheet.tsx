import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList, IconTile, ListRow, RowGroup, SearchField, Sheet } from '../../../components';
import type { PartyKind } from '../../../domain/masterRecords';
import { cleanName, normalizeText } from '../../../domain/text';
import { useLedgerMutation } from '../../../hooks/useLedgerMutation';
import { createPartyByName } from '../../../services/parties/createPartyByName';
import type { PartySummary } from '../../../services/parties/partyQueries';
import { spacing } from '../../../theme';
import { usePartyList } from '../usePartyList';
import { PartyRow } from './PartyRow';

interface PartyPickerSheetProps {
  kind: PartyKind;
  title?: string;
  subtitle?: string;
  selectedPartyId?: string | null;
  onSelect: (party: PartySummary) => void;
  /** Adds the "Walk-in" or "No supplier" option. */
  onClear?: () => void;
  /** Defaults to true. Offers to create a party with the typed name. */
  canCreate?: boolean;
  /** Also called just before `onSelect` and `onClear`. */
  onClose: () => void;
}

/** Mount only while open. */
export function PartyPickerSheet({
  kind,
  title,
  subtitle,
  selectedPartyId = null,
  onSelect,
  onClear,
  canCreate = true,
  onClose,
}: PartyPickerSheetProps) {
  const { t } = useTranslation('contacts');
  const [searchText, setSearchText] = useState('');
  const { query, items: parties } = usePartyList({ kind, query: searchText });

  function selectParty(party: PartySummary) {
    onClose();
    onSelect(party);
  }
  const creation = useLedgerMutation(createPartyByName, { onSuccess: selectParty });

  const typedName = cleanName(searchText);
  const isNameListed = parties?.some(
    party => normalizeText(party.name) === normalizeText(typedName),
  );
  const clearRow = onClear && typedName === '' && (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="walk-outline" tone="neutral" />}
        title={t(`${kind}.none`)}
        subtitle={t('picker.paidInFull')}
        isSelected={selectedPartyId === null}
        onPress={() => {
          onClose();
          onClear();
        }}
      />
    </RowGroup>
  );
  const createRow = canCreate && typedName !== '' && !isNameListed && (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="person-add-outline" tone="success" />}
        title={t('picker.addNamed', { name: typedName })}
        subtitle={t(`${kind}.new`)}
        isDisabled={creation.isPending}
        onPress={() => creation.mutate({ kind, name: typedName })}
      />
    </RowGroup>
  );

  return (
    <Sheet title={title ?? t(`${kind}.name`)} subtitle={subtitle} layout="fill" onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t(canCreate ? 'picker.searchOrAdd' : 'list.search')}
        />
      </View>
      <CardList
        items={parties}
        query={query}
        getKey={party => party.id}
        renderItem={party => (
          <PartyRow
            party={party}
            isSelected={party.id === selectedPartyId}
            onPress={() => selectParty(party)}
          />
        )}
        header={clearRow || createRow}
        isFiltered={typedName !== '' && !canCreate}
        empty={
          typedName === ''
            ? {
                icon: 'people-outline',
                title: t(`${kind}.emptyTitle`),
                message: canCreate ? t('picker.emptyMessage') : undefined,
              }
            : undefined
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg } });

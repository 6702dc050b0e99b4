import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, CardList, SearchField, Sheet } from '../../../components';
import type { MemberCard } from '../../../services/members/memberQueries';
import { spacing } from '../../../theme';
import { useMemberList } from '../useMemberList';
import { useMemberLookup } from '../useMemberLookup';
import { MemberRow } from './MemberRow';

interface MemberPickerSheetProps {
  onSelect: (member: MemberCard) => void;
  onCreate: () => void;
  onClose: () => void;
}

/** Mount only while open. */
export function MemberPickerSheet({ onSelect, onCreate, onClose }: MemberPickerSheetProps) {
  const { t } = useTranslation('members');
  const [text, setText] = useState('');
  const memberList = useMemberList(text, 'active');
  const lookUpMember = useMemberLookup(onSelect);
  return (
    <Sheet
      title={t('find')}
      layout="fill"
      onClose={onClose}
      footer={<Button variant="secondary" icon="add" label={t('new')} onPress={onCreate} />}
    >
      <View style={styles.search}>
        <SearchField
          autoFocus
          value={text}
          onChangeText={setText}
          onSubmit={lookUpMember}
          placeholder={t('searchPlaceholder')}
        />
      </View>
      <CardList
        {...memberList}
        isFiltered={text !== ''}
        empty={{ icon: 'card-outline', title: t('emptyTitle'), message: t('emptyMessage') }}
        getKey={member => member.id}
        renderItem={member => <MemberRow member={member} onPress={() => onSelect(member)} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg } });

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList, ListRow, SearchField, Sheet } from '../../../components';
import { normalizeText } from '../../../domain/text';
import { spacing } from '../../../theme';

interface CodeOption<Code> {
  code: Code;
  name: string;
  detail: string;
}

interface CodePickerSheetProps<Code> {
  title: string;
  options: CodeOption<Code>[];
  selectedCode: Code;
  onSelect: (code: Code) => void;
  onClose: () => void;
}

/** Picks a country or a currency from a searchable list that starts with the selected one. */
export function CodePickerSheet<Code extends string>({
  title,
  options,
  selectedCode,
  onSelect,
  onClose,
}: CodePickerSheetProps<Code>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeText(searchText);
  const matches = options
    .filter(({ code, name, detail }) =>
      normalizeText(`${name} ${code} ${detail}`).includes(searchTerm),
    )
    .sort(
      (left, right) => Number(right.code === selectedCode) - Number(left.code === selectedCode),
    );

  return (
    <Sheet title={title} layout="fill" onClose={onClose}>
      <View style={styles.search}>
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      </View>
      <CardList
        items={matches}
        isFiltered
        getKey={option => option.code}
        renderItem={option => (
          <ListRow
            title={option.name}
            valueCaption={option.detail}
            isSelected={option.code === selectedCode}
            onPress={() => {
              onSelect(option.code);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg } });

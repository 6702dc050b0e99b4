import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import type { CardListEntry } from './cardListEntries';
import { Divider } from './Divider';
import { Row } from './Stack';

interface CardListCellProps<Item> {
  entry: CardListEntry<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
}

/** Each row draws its own slice of the card, since a virtualized list has no common parent. */
export function CardListCell<Item>({ entry, renderItem }: CardListCellProps<Item>) {
  const styles = useStyles();
  if (entry.type === 'section') {
    return (
      <Row justify="space-between" style={[styles.section, !entry.isFirst && styles.laterSection]}>
        <AppText variant="label" color="textMuted" role="heading">
          {entry.section.title}
        </AppText>
        <AppText variant="label" color="textMuted">
          {entry.section.detail}
        </AppText>
      </Row>
    );
  }
  return (
    <View style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}>
      {!entry.isFirst && <Divider />}
      {renderItem(entry.item, entry.index)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  laterSection: { paddingTop: spacing.lg },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));

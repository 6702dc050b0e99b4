import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '../../../components';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { DocumentDetail } from '../../../services/documentQueries/getDocumentDetail';
import { radii, spacing } from '../../../theme';
import { SlipLine } from './SlipLine';

interface SlipListProps {
  detail: DocumentDetail;
  /** Leaves out each line's unit price. */
  isCompact: boolean;
  header: ReactNode;
  /** Drawn inside the card, under the lines. */
  amounts: ReactNode;
  footer: ReactNode;
}

/** One card of lines and amounts. Each part draws its own slice, so that the lines virtualize. */
export function SlipList({ detail, isCompact, header, amounts, footer }: SlipListProps) {
  const styles = useStyles();
  const { lines } = detail;
  return (
    <FlashList
      data={lines}
      keyExtractor={(_, index) => String(index)}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.slice,
            index === 0 && styles.top,
            index === lines.length - 1 && !amounts && styles.bottom,
          ]}
        >
          <SlipLine line={item} type={detail.summary.type} isCompact={isCompact} />
        </View>
      )}
      ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
      ListFooterComponent={
        <>
          {Boolean(amounts) && (
            <Column style={[styles.slice, lines.length === 0 && styles.top, styles.bottom]}>
              {amounts}
            </Column>
          )}
          <Column style={styles.footer}>{footer}</Column>
        </>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  // Slices overlap by a pixel, so that rounding leaves no seam between them.
  slice: {
    marginBottom: -1,
    paddingBottom: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  top: {
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bottom: {
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));

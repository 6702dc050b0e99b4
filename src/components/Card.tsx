import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, spacing } from '../theme';
import { Divider } from './Divider';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  gap?: keyof typeof spacing;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, gap = 'md', onPress, accessibilityLabel, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, { gap: spacing[gap] }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card of a few rows with dividers between them. Long lists use CardList. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.card, styles.rowGroup]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  rowGroup: { paddingVertical: 0, overflow: 'hidden' },
}));

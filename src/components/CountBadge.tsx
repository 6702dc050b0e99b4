import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';

const MAX_COUNT = 99;

/** Sits on its parent's top right corner. The parent's accessible name or hint states the count. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="tab" color="onAccent" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.countBackground,
  },
}));

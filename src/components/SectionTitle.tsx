import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.accentBar} />
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="captionStrong" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  accentBar: {
    width: 4,
    height: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.chartPrimary,
  },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));

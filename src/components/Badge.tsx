import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing, toneColors, type Tone } from '../theme';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
});

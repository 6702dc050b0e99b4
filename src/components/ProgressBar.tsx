import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { radii, type ColorName } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. Omit it when the bar only illustrates a figure beside it. */
  label?: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'chartPrimary' }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  bar: { height: '100%', borderRadius: radii.pill },
}));

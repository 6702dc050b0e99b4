import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../context/ThemeContext';
import { radii, spacing } from '../../../theme';
import { useWording } from '../hooks/useWording';

/** A tinted ground on which white paper stands out in both themes. */
export function PreviewFrame({ children }: { children: ReactNode }) {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <View role="figure" aria-label={t('settings.preview')} style={styles.frame}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.border,
  },
}));

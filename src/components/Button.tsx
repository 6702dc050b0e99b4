import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const VARIANT_COLORS = {
  primary: { foreground: 'onAccent', background: 'buttonBackground' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  danger: { foreground: 'onAccent', background: 'dangerBackground' },
  dangerSecondary: { foreground: 'danger', background: 'dangerTint' },
  text: { foreground: 'primary', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Fills the free space of a Row. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  isFlexible = false,
  accessibilityLabel = label,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const isGuarded = useDoubleTapGuard(label);
  const isSmall = size === 'small';
  const regularTextVariant = variant === 'text' ? 'bodyStrong' : 'button';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => !isGuarded && onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        isFlexible && styles.flexible,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 16 : 20} color={foreground} />}
      <AppText
        variant={isSmall ? 'captionStrong' : regularTextVariant}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, gap: spacing.xs, borderRadius: radii.pill },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
});

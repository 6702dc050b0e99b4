import { createThemedStyles } from '../context/ThemeContext';
import { radii, sizes } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { plain: 'text', tinted: 'primary', header: 'onAccent' } as const;
const SIZES = { regular: sizes.touchTarget, input: sizes.input, button: sizes.button };

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  /** `input` and `button` match the height of a neighbouring field or Button. */
  size?: keyof typeof SIZES;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'regular',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: SIZES[size], height: SIZES[size] }]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  plain: {},
  tinted: { backgroundColor: colors.primaryTint },
  header: { backgroundColor: colors.headerControl },
}));

import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/ThemeContext';
import { useToast, useToastState } from '../context/ToastContext';
import { radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Clears a two-line action bar, and the tab bar with a Fab above it. */
const BOTTOM_OFFSET = 132;

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'successOnDark' },
  error: { name: 'alert-circle', color: 'dangerOnDark' },
  info: { name: 'information-circle', color: 'primaryOnDark' },
} as const;

/**
 * Draws the current toast. A Modal covers everything outside it, so each Sheet mounts a host of
 * its own besides the one at the root, and only the latest host draws.
 */
export function ToastHost({ position = 'bottom' }: { position?: 'top' | 'bottom' }) {
  const styles = useStyles();
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { registerHost, hideToast } = useToast();
  const { toast, activeHostId } = useToastState();

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (!toast || activeHostId !== hostId) return null;
  const { message, tone = 'success', action } = toast;
  const isAtTop = position === 'top' || isKeyboardVisible;
  const offset = isAtTop
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View pointerEvents="box-none" style={[styles.host, offset]}>
      <View pointerEvents={action ? 'auto' : 'none'} style={styles.toast}>
        <Icon {...TONE_ICONS[tone]} />
        <AppText role="alert" color="onAccent" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="amount" color="primaryOnDark">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.toastBackground,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));

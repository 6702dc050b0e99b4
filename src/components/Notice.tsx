import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, sizes, spacing, toneColors, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'sparkles-outline',
  success: 'checkmark-circle-outline',
  danger: 'alert-circle-outline',
  warning: 'warning-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        {Boolean(title) && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText
          variant="caption"
          color={foreground}
          role={tone === 'danger' ? 'alert' : undefined}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="badge" color={foreground} align="right" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  text: { flex: 1, paddingVertical: 14 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});

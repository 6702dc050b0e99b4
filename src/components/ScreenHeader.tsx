import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { SearchField, type SearchFieldProps } from './SearchField';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const STATUS_COLORS = {
  success: 'successOnDark',
  warning: 'warningOnDark',
  danger: 'dangerOnDark',
} as const;

export type HeaderAction = Omit<IconButtonProps, 'variant' | 'size'>;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A dot before the subtitle, which must state the same status in words. */
  status?: keyof typeof STATUS_COLORS;
  onBack?: () => void;
  onClose?: () => void;
  /** `false` entries are skipped, so that an action can be conditional. */
  actions?: readonly (HeaderAction | false)[];
  search?: Omit<SearchFieldProps, 'variant'>;
}

export function ScreenHeader({
  title,
  subtitle,
  status,
  onBack,
  onClose,
  actions = [],
  search,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const onExit = onBack ?? onClose;
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.content}>
        <Row gap="sm" style={styles.titleBar}>
          {onExit && (
            <Touchable
              aria-label={onBack ? t('back') : t('close')}
              onPress={() => onExit()}
              style={styles.exitButton}
            >
              <Icon name={onBack ? 'chevron-back' : 'close'} size={26} color="onAccent" />
            </Touchable>
          )}
          <View style={styles.titles}>
            <AppText variant="title" color="onAccent" role="heading" numberOfLines={1}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <Row gap="xs">
                {status && (
                  <View
                    style={[styles.statusDot, { backgroundColor: colors[STATUS_COLORS[status]] }]}
                  />
                )}
                <AppText
                  variant="footnote"
                  color="onAccentMuted"
                  numberOfLines={2}
                  style={styles.titles}
                >
                  {subtitle}
                </AppText>
              </Row>
            )}
          </View>
          {actions.map(
            action => action && <IconButton key={action.label} {...action} variant="header" />,
          )}
        </Row>
        {search && <SearchField {...search} variant="header" />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.headerBackground },
  content: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titleBar: { minHeight: sizes.touchTarget },
  exitButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -10,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titles: { flex: 1 },
  statusDot: { width: 9, height: 9, borderRadius: radii.pill },
}));

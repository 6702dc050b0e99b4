import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CountBadge, Icon, type IconName, Touchable } from '../components';
import { useIsKeyboardVisible } from '../components/useIsKeyboardVisible';
import { createThemedStyles } from '../context/ThemeContext';
import { useAlertCounts } from '../hooks/useAlertCounts';
import { radii, sizes, spacing } from '../theme';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home', unselected: 'home-outline' },
  Documents: { selected: 'receipt', unselected: 'receipt-outline' },
  Goods: { selected: 'cube', unselected: 'cube-outline' },
  Contacts: { selected: 'people', unselected: 'people-outline' },
  More: { selected: 'grid', unselected: 'grid-outline' },
};

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps) {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  const label = t(`tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={badgeCount > 0 ? t('stockAlertCount', { count: badgeCount }) : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <View style={[styles.pill, isSelected && styles.selectedPill]}>
          <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
        </View>
        <CountBadge count={badgeCount} />
      </View>
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { alertCount } = useAlertCounts();
  if (useIsKeyboardVisible()) return null;

  function selectTab(route: (typeof state.routes)[number]): void {
    // A list scrolls to its top on this event when its tab is already selected.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, spacing.sm),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            badgeCount={route.name === 'Goods' ? alertCount : 0}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.primaryTint },
}));

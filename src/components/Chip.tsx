import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Leaves part of the previous chip in view, to show that the row scrolls back. */
const SELECTED_CHIP_INSET = 120;

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  isFlexible?: boolean;
  accessibilityLabel?: string;
  onLayout?: ViewProps['onLayout'];
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  isFlexible,
  accessibilityLabel,
  onLayout,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[styles.touchArea, isFlexible && styles.flexible]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto further lines. By default the row scrolls from one screen edge to the other. */
  isWrapped?: boolean;
  /** The x position of the selected chip, which the row scrolls into view. */
  selectedOffset?: number;
}

export function ChipRow({ children, isWrapped = false, selectedOffset }: ChipRowProps) {
  const styles = useStyles();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  if (isWrapped) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipGroupProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isWrapped?: boolean;
}

export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  isWrapped,
}: ChipGroupProps<Value>) {
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({});
  return (
    <ChipRow
      isWrapped={isWrapped}
      selectedOffset={value === null ? undefined : offsetsByValue[value]}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByValue(offsets => ({ ...offsets, [option.value]: layout.x }))
          }
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchArea: { minHeight: sizes.touchTarget, maxWidth: 260, justifyContent: 'center' },
  flexible: { flexGrow: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.buttonBackground, backgroundColor: colors.buttonBackground },
  label: { flexShrink: 1 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));

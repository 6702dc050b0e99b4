import { View } from 'react-native';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import type { Option } from './Chip';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
  touchArea: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.segment },
}));

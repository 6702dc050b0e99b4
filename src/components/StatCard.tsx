import { StyleSheet } from 'react-native';
import type { ColorName, TextVariant } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

type StatCardVariant = 'amount' | 'count' | 'wide';

interface StatCardProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string;
  /** `count` centres a large figure above its label. `wide` is for a card alone in its row. */
  variant?: StatCardVariant;
  onPress?: () => void;
}

/** Long figures step down in size, so that no digit is cut off on a narrow phone. */
function getValueVariant(value: string, variant: StatCardVariant): TextVariant {
  if (variant === 'wide') return 'title';
  if (value.length > 12) return 'badge';
  if (value.length > 10) return 'amount';
  return variant === 'count' && value.length <= 4 ? 'figure' : 'title';
}

/** Shares a `<Row align="stretch">` equally with its neighbours. */
export function StatCard({
  label,
  value,
  valueColor,
  caption,
  variant = 'amount',
  onPress,
}: StatCardProps) {
  const isCount = variant === 'count';
  return (
    <Card gap="xs" onPress={onPress} style={[styles.card, isCount && styles.count]}>
      <AppText variant="label" color="textMuted" align={isCount ? 'center' : undefined}>
        {label}
      </AppText>
      <AppText
        variant={getValueVariant(value, variant)}
        color={valueColor}
        numberOfLines={value.length > 12 ? 2 : 1}
        adjustsFontSizeToFit
        style={!isCount && styles.amount}
      >
        {value}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: 14 },
  // Keeps the figures of neighbouring cards level when one label wraps.
  amount: { marginTop: 'auto' },
  count: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 4,
  },
});

import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatCardProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string;
  /** `count` centres a large figure above its label. */
  variant?: 'amount' | 'count';
  onPress?: () => void;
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
        variant={isCount ? 'figure' : 'title'}
        color={valueColor}
        numberOfLines={1}
        adjustsFontSizeToFit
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
  count: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 4,
  },
});

import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SummaryRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
  /** An editable row shows its value in the accent colour. */
  onPress?: () => void;
}

export function SummaryRow({
  label,
  value,
  valueColor,
  isTotal = false,
  onPress,
}: SummaryRowProps) {
  const content = (
    <>
      <AppText
        variant={isTotal ? 'amount' : 'body'}
        color={isTotal ? 'text' : 'textMuted'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'title' : 'amount'}
        color={valueColor ?? (onPress ? 'primary' : 'text')}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, styles.pressable]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The touch area extends into the gaps between rows.
  pressable: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
  label: { flex: 1 },
  value: { maxWidth: '70%' },
});

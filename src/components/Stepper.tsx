import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../context/FormatContext';
import { createThemedStyles } from '../context/ThemeContext';
import { MAX_QUANTITY } from '../domain/limits';
import { QUANTITY_SCALE, type Quantity } from '../domain/units';
import { radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIDE_HIT_SLOP = { left: spacing.xs, right: spacing.xs };

interface StepperProps {
  /** What is counted, for the accessible names. */
  name: string;
  value: Quantity;
  /** Receives 0 on a step down from one unit or less; a line editor then removes the line. */
  onChange: (quantity: Quantity) => void;
  /** Opens a field for typing the quantity. */
  onValuePress: () => void;
  maximum?: Quantity;
}

export function Stepper({
  name,
  value,
  onChange,
  onValuePress,
  maximum = MAX_QUANTITY,
}: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const quantity = useFormatters().formatQuantity(value);
  return (
    <View style={styles.stepper}>
      <Touchable
        aria-label={t('stepper.decrease', { name })}
        disabled={value <= 0}
        hitSlop={SIDE_HIT_SLOP}
        onPress={() => onChange(Math.max(value - QUANTITY_SCALE, 0))}
        style={styles.button}
      >
        <Icon name="remove" size={18} />
      </Touchable>
      <Touchable
        aria-label={t('stepper.edit', { name, quantity })}
        onPress={() => onValuePress()}
        style={styles.value}
      >
        <AppText variant="amount">{quantity}</AppText>
      </Touchable>
      <Touchable
        aria-label={t('stepper.increase', { name })}
        disabled={value >= maximum}
        hitSlop={SIDE_HIT_SLOP}
        onPress={() => onChange(Math.min(value + QUANTITY_SCALE, maximum))}
        style={styles.button}
      >
        <Icon name="add" size={18} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceRaised,
  },
  button: { width: 36, alignItems: 'center', justifyContent: 'center' },
  value: { minWidth: 30, alignItems: 'center', justifyContent: 'center' },
}));

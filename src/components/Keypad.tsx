import { useTranslation } from 'react-i18next';
import { useFormatters } from '../context/FormatContext';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, sizes } from '../theme';
import { applyKeypadKey } from './applyKeypadKey';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface KeypadProps {
  /** The text typed so far, with the locale's decimal separator. */
  value: string;
  onChange: (text: string) => void;
  fractionDigits?: number;
  /** Lowers the keys to the smallest touch target, for a short window. */
  isCompact?: boolean;
}

export function Keypad({ value, onChange, fractionDigits = 2, isCompact = false }: KeypadProps) {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatters();
  const styles = useStyles();
  const keyRows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [decimalSeparator, '0', 'backspace'],
  ];
  const keyLabels: Record<string, string> = {
    [decimalSeparator]: t('keypad.decimalSeparator'),
    backspace: t('keypad.backspace'),
  };
  return (
    <Column gap="sm">
      {keyRows.map(keys => (
        <Row key={keys.join()} gap="sm">
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={keyLabels[key] ?? key}
              onPress={() =>
                onChange(applyKeypadKey(value, key, { decimalSeparator, fractionDigits }))
              }
              style={[styles.key, isCompact && styles.compactKey]}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" />
              ) : (
                <AppText variant="key">{key}</AppText>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    flex: 1,
    minHeight: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  compactKey: { minHeight: sizes.touchTarget },
}));

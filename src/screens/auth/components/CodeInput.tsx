import { StyleSheet, TextInput, View } from 'react-native';
import { AppText, Row } from '../../../components';
import { createThemedStyles } from '../../../context/ThemeContext';
import { radii } from '../../../theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box a digit, under a single text input so that pasting and the system's autofill work. */
export function CodeInput({ label, value, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              index === value.length && styles.current,
            ]}
          >
            <AppText variant="figure" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text =>
          onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  current: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));

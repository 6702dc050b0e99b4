import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { radii, sizes, spacing, typography } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 200;

export interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  onSubmit?: (text: string) => void;
  onScanPress?: () => void;
  autoFocus?: boolean;
  variant?: 'surface' | 'header';
  ref?: Ref<TextInput>;
}

export function SearchField({
  value,
  onChangeText,
  placeholder,
  onSubmit,
  onScanPress,
  autoFocus,
  variant = 'surface',
  ref,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const textColor = variant === 'header' ? 'onAccent' : 'text';
  const hintColor = variant === 'header' ? 'onAccentMuted' : 'textMuted';
  return (
    <View style={[styles.field, styles[variant]]}>
      <Icon name="search-outline" size={18} color={hintColor} />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        // A scanner gun's Enter can arrive before React has rendered its last digits.
        onSubmitEditing={event => onSubmit?.(event.nativeEvent.text)}
        submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
        placeholder={placeholder}
        placeholderTextColor={colors[hintColor]}
        cursorColor={colors[textColor]}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        style={[styles.input, { color: colors[textColor] }]}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.button}
        >
          <Icon name="close-circle" size={18} color={hintColor} />
        </Touchable>
      )}
      {onScanPress && (
        <Touchable
          aria-label={t('scanBarcode')}
          onPress={() => onScanPress()}
          style={styles.button}
        >
          <Icon name="barcode-outline" color={hintColor} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.input,
  },
  surface: {
    minHeight: sizes.input,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  header: { minHeight: sizes.touchTarget, backgroundColor: colors.headerControl },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

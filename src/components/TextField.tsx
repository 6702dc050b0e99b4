import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing, typography } from '../theme';
import { AppText } from './AppText';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps
  extends FieldFrameProps, Omit<TextInputProps, 'style' | 'editable'> {
  leading?: ReactNode;
  /** Text after the input, such as a unit. */
  suffix?: string;
  /** An IconButton at the end of the field. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  /** Large type, for the main figure of a form. */
  isProminent?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isFlexible,
  leading,
  suffix,
  trailing,
  isDisabled = false,
  isProminent = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isFlexible={isFlexible}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          isDisabled && fieldStyles.disabled,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          editable={!isDisabled}
          placeholderTextColor={colors.textMuted}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isProminent && styles.prominent,
            inputProps.multiline && styles.multiline,
            { color: isDisabled ? colors.textMuted : colors.text },
          ]}
        />
        {Boolean(suffix) && (
          <AppText color="textMuted" numberOfLines={1} style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The field's border shows focus, so the input draws no outline.
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  prominent: { ...typography.prominentInput, minHeight: 62 },
  multiline: { minHeight: 84, paddingVertical: spacing.md, textAlignVertical: 'top' },
  suffix: { maxWidth: '50%' },
  trailing: { marginRight: -spacing.sm },
});

import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends TextFieldProps {
  /** Offers a keyboard with a minus sign. */
  isSigned?: boolean;
}

const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Holds the text as typed. The schemas of `useFieldSchemas` turn it into a scaled integer. */
export function NumberField({ isSigned = false, ...props }: NumberFieldProps) {
  return (
    <TextField
      keyboardType={isSigned ? SIGNED_KEYBOARD : 'decimal-pad'}
      selectTextOnFocus
      autoCorrect={false}
      {...props}
    />
  );
}

import { Text, type TextProps } from 'react-native';
import { lightTheme } from '../../../theme';
import { paperTypography } from '../../../theme/paper';

interface PaperTextProps extends TextProps {
  variant?: keyof typeof paperTypography;
  align?: 'left' | 'center' | 'right';
}

/** Black in both themes, and the same size whatever the phone's text size. */
export function PaperText({ variant = 'body', align = 'left', style, ...props }: PaperTextProps) {
  const textStyle = { color: lightTheme.colors.ink, textAlign: align };
  return (
    <Text
      allowFontScaling={false}
      {...props}
      style={[paperTypography[variant], textStyle, style]}
    />
  );
}

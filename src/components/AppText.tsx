import { Text, type TextProps } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { typography, type ColorName, type TextVariant } from '../theme';

const MAX_FONT_SCALE = 1.8;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  isStruckThrough?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isStruckThrough = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isStruckThrough && { textDecorationLine: 'line-through' },
        style,
      ]}
    />
  );
}

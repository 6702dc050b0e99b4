import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps } from 'react';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around an icon carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

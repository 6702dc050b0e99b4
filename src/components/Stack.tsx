import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the parent's free space. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps) {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, isFlexible && { flex: 1 }, style]} />;
}

export function Row({ align = 'center', style, ...stackProps }: StackProps) {
  return <Column align={align} {...stackProps} style={[{ flexDirection: 'row' }, style]} />;
}

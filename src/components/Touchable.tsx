import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities } from '../theme';
import { recordTap } from './useDoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled states. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onTouchEnd={recordTap}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        disabled && { opacity: opacities.disabled },
      ]}
    />
  );
}

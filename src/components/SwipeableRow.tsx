import type { ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SwipeableRowProps {
  /** A shortcut only: the same action must also be reachable by a tap. */
  action: { label: string; icon: IconName; onPress: () => void };
  children: ReactNode;
}

export function SwipeableRow({ action, children }: SwipeableRowProps) {
  const styles = useStyles();

  function renderAction(swipeable: SwipeableMethods) {
    return (
      <Touchable
        aria-hidden
        focusable={false}
        onPress={() => {
          swipeable.reset();
          action.onPress();
        }}
        style={styles.action}
      >
        <Icon name={action.icon} size={20} color="danger" />
        <AppText variant="badge" color="danger">
          {action.label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderAction(swipeable)}
    >
      <View style={styles.content}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  action: {
    minWidth: 76,
    marginVertical: spacing.sm,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.dangerTint,
  },
}));

import { useContext } from 'react';
import { createThemedStyles } from '../context/ThemeContext';
import { radii, shadows, sizes, spacing } from '../theme';
import { ContentInsetContext } from './ContentInsetContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** The space that scrolling content leaves at its end, so that the button covers no row. */
export const FAB_CLEARANCE = sizes.fab + spacing.lg * 2;

export interface FabProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function Fab({ label, onPress, icon = 'add' }: FabProps) {
  const styles = useStyles();
  const bottom = useContext(ContentInsetContext) + spacing.lg;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.fab, { bottom }]}>
      <Icon name={icon} size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fab: {
    position: 'absolute',
    right: spacing.lg,

    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.buttonBackground,
    boxShadow: shadows.fab,
  },
}));

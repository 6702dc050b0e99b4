import { View } from 'react-native';
import { Icon } from '../../../components';
import { createThemedStyles } from '../../../context/ThemeContext';
import { radii } from '../../../theme';

export function AppLogo() {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name="receipt" size={44} color="buttonBackground" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.onAccent,
  },
}));

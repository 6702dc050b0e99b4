import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppLogo } from './components/AppLogo';

/** Continues the native launch screen while stored state loads. */
export function LaunchScreen() {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.headerBackground }]}>
      <AppLogo />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

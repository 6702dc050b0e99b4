import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../context/ThemeContext';

/** Screens draw their own headers, so only the colour behind a transition matters. */
export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors],
  );
}

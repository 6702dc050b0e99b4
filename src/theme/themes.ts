import { darkColors, lightColors, type ColorName, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export type ThemePreference = 'system' | 'light' | 'dark';

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export type Tone = 'primary' | 'success' | 'danger' | 'warning' | 'info' | 'neutral';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  info: { foreground: 'info', background: 'infoTint' },
  neutral: { foreground: 'textMuted', background: 'surfaceRaised' },
};

export type { ColorName, Colors } from './colors';
export { opacities, radii, shadows, sizes, spacing } from './metrics';
export { darkTheme, lightTheme, toneColors } from './themes';
export type { Theme, ThemePreference, Tone } from './themes';
export { typography, type TextVariant } from './typography';

import type { TextStyle } from 'react-native';
import { fontFamilies } from './typography';

/** Printer dots per layout unit of a drawn receipt or label. */
export const DOTS_PER_UNIT = 1.5;

/** Text on paper. A thermal head loses thin strokes, so the weights are heavier than on screen. */
export const paperTypography = {
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 21, lineHeight: 26 },
  strong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 15 },
  tiny: { fontFamily: fontFamilies.semiBold, fontSize: 10, lineHeight: 12 },
} satisfies Record<string, TextStyle>;

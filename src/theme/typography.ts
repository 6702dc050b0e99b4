import type { TextStyle } from 'react-native';

/** One family per weight, since Android does not select a bundled font by `fontWeight`. */
export const fontFamilies = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

const { medium, semiBold, bold, extraBold } = fontFamilies;
const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  hero: { fontFamily: extraBold, fontSize: 44, lineHeight: 52, letterSpacing: -1.2, ...tabular },
  display: { fontFamily: extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -1, ...tabular },
  figure: { fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6, ...tabular },
  title: { fontFamily: extraBold, fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
  heading: { fontFamily: extraBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 21 },
  key: { fontFamily: semiBold, fontSize: 22, lineHeight: 28 },
  input: { fontFamily: medium, fontSize: 16 },
  prominentInput: { fontFamily: extraBold, fontSize: 26, ...tabular },
  amount: { fontFamily: bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.2, ...tabular },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

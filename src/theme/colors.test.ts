import { darkColors, lightColors, type ColorName } from './colors';
import { toneColors } from './themes';

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...Object.values(toneColors).flatMap(({ foreground, background }): [ColorName, ColorName][] => [
    [foreground, background],
    [foreground, 'surface'],
    [foreground, 'background'],
  ]),
  ['text', 'surfaceRaised'],
  ['onAccentMuted', 'headerBackground'],
  ['onAccent', 'buttonBackground'],
  ['onAccent', 'dangerBackground'],
  ['onAccent', 'successBackground'],
  ['onAccent', 'countBackground'],
  ['primaryOnDark', 'toastBackground'],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('gives %s on %s a contrast of at least 4.5', (text, background) => {
    const luminances = [getLuminance(colors[text]), getLuminance(colors[background])];

    expect(
      (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

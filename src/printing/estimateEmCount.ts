import { sumBy } from '../domain/arithmetic';

const FIRST_WIDE_CODE_POINT = 0x1100;

/** The width of `text` in font sizes, on the safe side for a sans-serif font. */
export function estimateEmCount(text: string): number {
  return sumBy([...text], character => {
    if ((character.codePointAt(0) ?? 0) >= FIRST_WIDE_CODE_POINT) return 1;
    return character === character.toLowerCase() ? 0.56 : 0.75;
  });
}

/** Letters whose stroke or ligature has no Unicode decomposition. */
const LETTER_FOLDS: Record<string, string> = { đ: 'd', ø: 'o', ł: 'l', ß: 'ss', ı: 'i', ς: 'σ' };

/** Trims a typed name and collapses its white space. */
export function cleanName(text: string): string {
  return text.replace(/\s+/g, ' ').trim().normalize('NFC');
}

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** The form in which names are matched and searched: no case, accents or repeated spaces. */
export function normalizeText(text: string): string {
  const unaccentedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/[đøłßıς]/g, letter => LETTER_FOLDS[letter] ?? letter);
  return cleanName(unaccentedText);
}

/** Returns the fragments that a search result must all contain, in any order. */
export function splitSearchTerms(query: string): string[] {
  return normalizeText(query).split(' ').filter(Boolean);
}

const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Letters with a stroke, and the final sigma, have no Unicode decomposition.
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ς: 'σ' };

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes differences of case and Unicode form. Upper-casing first makes "ß" equal "ss". */
export function foldCase(text: string): string {
  return text.normalize('NFKD').toUpperCase().toLowerCase();
}

/** Removes differences of case, accents, spacing and typographic quotes. */
export function foldForSearch(text: string): string {
  return foldCase(text)
    .replace(COMBINING_MARKS, '')
    .replace(/[øłđς]/g, letter => BASE_LETTERS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

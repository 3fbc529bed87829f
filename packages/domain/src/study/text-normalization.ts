const QUOTE_PATTERN = /["`´‘’‚‛“”„‟«»]/g;
const DASH_PATTERN = /[−‐‑–]/g;
/** Marks of other scripts, such as Thai tones and Japanese dakuten, distinguish words. */
const OPTIONAL_MARK_PATTERN =
  /([\p{Script=Latin}\p{Script=Greek}\p{Script=Hebrew}\p{Script=Arabic}])\p{M}+/gu;
/** Letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', ς: 'σ' };
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes the differences of case, spacing, quote style and dash style. */
export function normalizeTypography(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(QUOTE_PATTERN, "'")
    .replace(DASH_PATTERN, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes the diacritics of Latin, Greek, Hebrew and Arabic letters from lowercase `text`. */
export function removeOptionalDiacritics(text: string): string {
  const unmarkedText = text.normalize('NFD').replace(OPTIONAL_MARK_PATTERN, '$1').normalize('NFC');
  return unmarkedText.replace(
    UNDECOMPOSED_LETTER_PATTERN,
    (letter) => BASE_LETTERS[letter] ?? letter,
  );
}

/** A search compares this form of the query with this form of the text. */
export function normalizeSearchText(text: string): string {
  return removeOptionalDiacritics(normalizeTypography(text));
}

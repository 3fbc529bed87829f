const FIRST_LETTER_PATTERN = /\p{L}/u;
/** The Unicode blocks from Hebrew to Arabic Extended-A, and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the direction of the first letter of `text`, or `ltr` if it has no letter. */
export function getWritingDirection(text: string): 'ltr' | 'rtl' {
  const firstLetter = FIRST_LETTER_PATTERN.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

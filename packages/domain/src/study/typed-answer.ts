import { normalizeAnswer, parseRomanNumeral } from './answer-normalization';
import { removeOptionalDiacritics } from './text-normalization';

/** `close` is correct, and the app shows the expected spelling. */
export type TypedAnswerMatch = 'exact' | 'close' | 'wrong';

const MIN_TYPO_WORD_LENGTH = 7;
/** In other scripts one character is a syllable or a word, so its loss is not a typo. */
const ALPHABETIC_LETTER_PATTERN =
  /^[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Hebrew}\p{Script=Arabic}]$/u;

function isAlphabeticLetter(character: string): boolean {
  return ALPHABETIC_LETTER_PATTERN.test(character);
}

function allowsTypo(word: string): boolean {
  const letterCount = [...word].filter(isAlphabeticLetter).length;
  return letterCount >= MIN_TYPO_WORD_LENGTH && !/\d/.test(word) && !parseRomanNumeral(word);
}

/** True when `typed` has one missing, extra or transposed letter after the first. */
function hasSingleTypo(typed: string, expected: string): boolean {
  let index = 0;
  while (index < expected.length && typed[index] === expected[index]) index += 1;
  if (index === 0) return false;

  const typedLetter = typed.charAt(index);
  const expectedLetter = expected.charAt(index);
  const typedRest = typed.slice(index + 1);
  const expectedRest = expected.slice(index + 1);
  const isMissing = isAlphabeticLetter(expectedLetter) && typed.slice(index) === expectedRest;
  const isExtra = isAlphabeticLetter(typedLetter) && typedRest === expected.slice(index);
  const isTransposed =
    expectedRest.startsWith(typedLetter) && typedRest === expectedLetter + expectedRest.slice(1);
  return isMissing || isExtra || isTransposed;
}

function isSameNumeral(typed: string, expected: string): boolean {
  const [typedValue, expectedValue] = [typed, expected].map((word) =>
    String(parseRomanNumeral(word) ?? word),
  );
  return typedValue === expectedValue;
}

function hasOnlyMinorDifferences(typed: string, expected: string): boolean {
  const typedWords = typed.split(' ');
  const expectedWords = expected.split(' ');
  if (typedWords.length !== expectedWords.length) return false;
  // "Henry 8" names Henry VIII, but a card whose whole answer is "VIII" asks for that notation.
  const allowsEitherNumeral = expectedWords.length > 1;
  return expectedWords.every((expectedWord, index) => {
    const typedWord = typedWords[index] ?? '';
    return (
      typedWord === expectedWord ||
      (allowsEitherNumeral && isSameNumeral(typedWord, expectedWord)) ||
      (allowsTypo(expectedWord) && hasSingleTypo(typedWord, expectedWord))
    );
  });
}

/**
 * Compares `typedAnswer` with `expectedAnswer`. A typo is not accepted when the input equals one
 * of `deckAnswers`, which may include `expectedAnswer`.
 */
export function matchTypedAnswer(
  typedAnswer: string,
  expectedAnswer: string,
  deckAnswers: readonly string[] = [],
): TypedAnswerMatch {
  const normalizedTyped = normalizeAnswer(typedAnswer);
  const normalizedExpected = normalizeAnswer(expectedAnswer);
  if (normalizedTyped === normalizedExpected) return 'exact';

  const typed = removeOptionalDiacritics(normalizedTyped);
  const expected = removeOptionalDiacritics(normalizedExpected);
  if (typed === expected) return 'close';
  if (!hasOnlyMinorDifferences(typed, expected)) return 'wrong';

  const isAnotherAnswer = deckAnswers.some(
    (answer) => removeOptionalDiacritics(normalizeAnswer(answer)) === typed,
  );
  return isAnotherAnswer ? 'wrong' : 'close';
}

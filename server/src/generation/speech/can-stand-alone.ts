import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { isNoun } from '../grammar/tokens';
import type { Token } from '../grammar/types';

/** A phrase that ends like this lacks its end. */
export const OPEN_END = compilePattern(`
  (#ARTICLE | #POSSESSIVE | #GENITIVE | #CONJUNCTION | #SUBORDINATOR | #RELATIVE | #NONFINITE
  | #LINK
    | we | i | they | very | just | times | plus | minus | not | called | (?<! #VERB | #PRESENT
    | #PAST | #GERUND) #PREPOSITION
    | (?<! (how | what | where) ANY+) (#BE | #AUXILIARY) | to | of | as | than | (#ARTICLE
    | some) #ADJECTIVE+
    | (and | or) #ADVERB | (if | when) ((?! FINITE) ANY)*) $`);

/** Words that point to the board, the course, the speaker or an earlier sentence. */
export const OUTSIDE_REFERENCE = compilePattern(`(?<start>
  this | these | here | those (?! that | who | which) | there (?! #BE | #AUXILIARY | exists)
  | (^ | #PREPOSITION | #LINK) that (?! #ARTICLE | #PRONOUN) | that ($ | , | one | way
  | #PREPOSITION)
  | (?= #PRONOUN) i | me | my | i'm | i'll | i've | i'd | let's | let us | we'll | you'll
  | we've | guy | guys | stuff | blah
  | (we | you) (are going | will | just? (saw | did | had | were | said | talked | discussed
  | learned | looked) | can? see)
  | (talk | talked | talking) about | slide | slides | lecture | lectures | video | videos
  | today | homework | quiz | exam
  | (last | next) (time | week | class) | (the | our) (course | board | left | picture | figure
  | example | former | latter)
  | going to | a little | myself | earlier | again | yeah | oh | etc. | cetera)`);

/** Whether the phrase is complete, and clear to a student who did not attend the talk. */
export function canStandAlone(phrase: Token[]): boolean {
  // In "a paper that lets the holder of this paper ...", the phrase itself says which one.
  const words = phrase.map(({ word }) => word);
  const checkedTokens = phrase.filter(
    ({ tag }, index) =>
      tag !== 'DEMONSTRATIVE' ||
      !isNoun(phrase[index + 1]) ||
      words.indexOf(words[index + 1] ?? '') > index,
  );
  const hasFullStop = phrase.some(({ word }) => word.endsWith('.'));
  return (
    phrase.length > 0 &&
    !hasFullStop &&
    !hasMatch(OPEN_END, phrase) &&
    !hasMatch(OUTSIDE_REFERENCE, checkedTokens)
  );
}

import { isAbstractNoun, isSubjectiveAdjective } from './general-vocabulary';
import { compilePattern, hasMatch, matchFirst } from './token-pattern';
import { renderTokens } from './tokens';
import type { Token } from './types';

/** A definition names a class, the genus, and then what sets the term apart within it. */
const GENUS_AND_DIFFERENTIA = compilePattern(`
  ^ #ARTICLE? (?<genus> ((type | kind | form | branch) of)? COMPOUND)
  ( (?<relative> that | which | who) (?<predicate> #ADVERB? FINITE (?! PHRASE FINITE | ANY* , or (#ARTICLE | one) | (?<= #BE) ANY* HEAD that) ANY+)
  | (?<participle> #PAST (#PREPOSITION | when) (?! ANY* (#NUMBER | #NAME) that) ANY+) )`);

const DATED_PARTICIPLE = compilePattern(
  '^ #PAST (by #NAME | (in | after | during) (#NUMBER | the? #NAME))',
);

/** Turns "a gland that secretes insulin" into "Which gland secretes insulin?", where it can. */
export function askByGenus(term: string, definition: Token[], isPast: boolean): string | null {
  const { genus, predicate, participle } = matchFirst(GENUS_AND_DIFFERENTIA, definition) ?? {};
  const head = genus?.at(-1);
  if (!genus || !head || (isAbstractNoun(head) && !/^process|^method/.test(head.word))) return null;
  // "Which water flows ...?" and "Which mass is divided by the volume?" ask for no class.
  const article = definition[0]?.tag === 'ARTICLE' ? definition[0].word : '';
  if ((article === '' && head.tag !== 'PLURAL') || (article === 'the' && !predicate)) return null;
  const className = renderTokens(genus.filter((token) => !isSubjectiveAdjective(token)));
  const isKindOfClass = head.tag !== 'PLURAL' && term.endsWith(` ${className}`);
  const subject = isKindOfClass ? `type of ${className}` : className;
  if (predicate) return `Which ${subject} ${renderTokens(predicate)}?`;
  const be = head.tag === 'PLURAL' && genus[1]?.word !== 'of' ? ['are', 'were'] : ['is', 'was'];
  // "a party founded in 1840" was founded, although it still is a party.
  const isDated = participle !== undefined && hasMatch(DATED_PARTICIPLE, participle);
  return `Which ${subject} ${be[isPast || isDated ? 1 : 0]} ${renderTokens(participle ?? [])}?`;
}

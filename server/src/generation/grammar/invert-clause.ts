import { toInfinitive } from './inflection';
import { compilePattern, hasMatch, matchFirst } from './token-pattern';
import { renderTokens } from './tokens';
import type { Token } from './types';

const SUBJECT_AND_VERB = compilePattern(`
  ^ (?<subject> PHRASE OF_PHRASE{0,2} (and PHRASE)?) (?<adverb> #ADVERB)? (?<verb> FINITE) (?<rest> ANY*) $`);

const SECOND_PREDICATE = compilePattern(
  '(?<! ^ #PAST ANY*) (and | but | or) #ADVERB? (#BE | #AUXILIARY | #PRESENT | #PAST)',
);
const PARTICIPLE_START = compilePattern('^ #ADVERB? (#PAST | been)');
/** "The ships built in Genoa were ...": the first verb was a participle. */
const LATER_MAIN_VERB = compilePattern(
  '^ ((?! #RELATIVE | #SUBORDINATOR) ANY)* (#BE | #AUXILIARY | #PRESENT)',
);

function splitVerb(verb: Token, rest: Token[]): { auxiliary: string; mainVerb: string } {
  const isHave = /^ha(?:s|ve|d)$/.test(verb.word);
  if (isHave && !hasMatch(PARTICIPLE_START, rest)) {
    return { auxiliary: { has: 'does', had: 'did' }[verb.word] ?? 'do', mainVerb: 'have' };
  }
  if (verb.tag === 'PAST') return { auxiliary: 'did', mainVerb: toInfinitive(verb.word, 'PAST') };
  if (verb.tag === 'PRESENT')
    return { auxiliary: 'does', mainVerb: toInfinitive(verb.word, 'PRESENT') };
  if (verb.tag === 'VERB') return { auxiliary: 'do', mainVerb: verb.word };
  return verb.word === 'cannot'
    ? { auxiliary: 'can', mainVerb: 'not' }
    : { auxiliary: verb.word, mainVerb: '' };
}

/** Returns the clause in question order ("does ice float"), or null if its structure is unclear. */
export function invertClause(tokens: Token[]): string | null {
  const {
    subject,
    adverb = [],
    verb: [verb] = [],
    rest = [],
  } = matchFirst(SUBJECT_AND_VERB, tokens) ?? {};
  if (!subject || !verb || hasMatch(SECOND_PREDICATE, rest) || hasMatch(LATER_MAIN_VERB, rest))
    return null;
  if (verb.tag === 'PAST' && rest[0]?.word === 'by') return null;
  const { auxiliary, mainVerb } = splitVerb(verb, rest);
  return [auxiliary, renderTokens(subject), renderTokens(adverb), mainVerb, renderTokens(rest)]
    .filter(Boolean)
    .join(' ');
}

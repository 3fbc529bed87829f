import { compilePattern, hasMatch, matchAll, matchFirst } from './token-pattern';
import { isFiniteVerb } from './tokens';
import type { Token } from './types';

const SUBJECT_AND_VERB = 'PHRASE OF_PHRASE{0,2} #ADVERB? FINITE';

const WRITTEN_BOUNDARIES = [
  '; (and | or)? (?! including | such)',
  '(: | —) (?= (it | they | these | this) FINITE)',
  `,? (whereas | while) (?= ${SUBJECT_AND_VERB})`,
  `, (and | but) (?= ${SUBJECT_AND_VERB} | the ((?! #RELATIVE) WORD){1,8} #BE | #PRONOUN | #DEMONSTRATIVE)`,
];

/** A transcript has no commas where one thought ends and the next begins. */
const SPOKEN_BOUNDARIES = [
  // "prices rise and so wages are ..."
  `,? (and | but | so | well | then | because | 'cause)+ ,?
    (?= #PRONOUN | this | that is | PHRASE #ADVERB? (#BE | #AUXILIARY | #PRESENT))`,
  'and (?= the HEAD (we | you | they)) | so (?= if | when)',
  // "there are two causes | inflation happens when ..."
  `(?<= FINITE ANY+)
    (?<! MODIFIER | DETERMINER | #PREPOSITION | #LINK | #RELATIVE | #SUBORDINATOR | #CONJUNCTION | FINITE)
    (and | so)? (?= #ARTICLE? TERM (#BE #ARTICLE | (happens | occurs) when | means | refers to))`,
  // "the opposite is deflation | deflation is ..."
  '(?<= #BE #NOUN) (?= #NOUN #BE)',
  '; | — | (?<! as | #BE) (well | ok | okay) ,?',
  // "it means high prices | we saw that ..."
  `(?<= HEAD | #ADJECTIVE) (?<! the HEAD | ^ #SUBORDINATOR ANY*) ,?
    (?= (there | they) #BE | that is (CALLED | what) | (it | this) FINITE | (you | we | i) WORD)`,
];

/** A boundary may have no tokens; `next` then gives its position. */
function compileBoundaries(boundaries: string[]): RegExp {
  return compilePattern(`(?<boundary> ${boundaries.join(' | ')}) (?= (?<next> ANY))`);
}

const WRITTEN_BOUNDARY = compileBoundaries(WRITTEN_BOUNDARIES);
const SPOKEN_BOUNDARY = compileBoundaries(SPOKEN_BOUNDARIES);

const LEADING_CONTRAST = compilePattern(`
  ^ (?<conjunction> while | whereas) (?<first> PHRASE #ADVERB? FINITE WORD+) (?<comma> ,)
  (?<second> PHRASE ANY+)`);

const INTRODUCTION = compilePattern(`
  ^ ( (and | but | so | thus | hence | therefore | however | then | yet | also) ,?
    | ((even? more | not) #ADVERB | #ADVERB speaking? | first | second | third | next | last | together | today | overall) ,
    | in order to do (that | this) ,? | (it turns out | keep in mind | the idea is) that
    | in (fact | response | general | short | addition | contrast | comparison | other words | turn | summary | essence) ,
    | (as a (result | consequence) | by contrast | on the other hand | of course | that is) ,
    | for our purposes , | (in contrast to | unlike | like) PHRASE , | #ADVERB CALLED WORD{1,6} ,
    | (to sum up | taken together | (simply | more) #ADVERB? put?) ,
    | (note | recall | remember | notice | (i | we) (think | know | say)) that | what (that | this) means is that?
    )+
  (?<rest> ANY+)`);

const INTERJECTION = compilePattern(`
  (?<interjection> , (however | therefore | then | though | in (contrast | turn | fact) | by contrast
    | on the other hand | of course | according to WORD+) , | (?<= who | which | ^ WORD{1,3}) , like PHRASE ,)`);

const NOUN_PHRASE_ITEM = compilePattern('^ #ARTICLE ((?! FINITE) WORD)+ ($ | #RELATIVE)');
const BARE_PHRASE_ITEM = compilePattern('^ COMPOUND (#GERUND? OF_PHRASE | #GERUND PHRASE)* $');
const TWO_CLAUSES = compilePattern(
  `(#RELATIVE | ,) ${SUBJECT_AND_VERB} WORD* , ${SUBJECT_AND_VERB} WORD* $`,
);
const MAX_SHORT_ITEM_LENGTH = 3;

export interface ClauseTokens {
  tokens: Token[];
  /** Whether "whereas" or "while" opposes the clause to the previous one. */
  isContrast: boolean;
}

/** "While A, B" says the same as "A, while B". */
function moveLeadingContrast(tokens: Token[]): Token[] {
  const match = matchFirst(LEADING_CONTRAST, tokens);
  return match
    ? [match.first, match.comma, match.conjunction, match.second].flatMap((part) => part ?? [])
    : tokens;
}

/** Whether the "and" between `clause` and `next` continues a list: "the cost, the risk, and the". */
function endsInListItem(clause: Token[], next: Token | undefined): boolean {
  const commaIndex = clause.findLastIndex(({ word }) => word === ',');
  if (commaIndex < 0) return false;
  const item = clause.slice(commaIndex + 1);
  const isParallel = item[0]?.word === next?.word && hasMatch(NOUN_PHRASE_ITEM, item);
  // "the switch is on, the gene is read, and the protein is made"
  const isListedClause = hasMatch(TWO_CLAUSES, clause);
  return (
    item.length <= MAX_SHORT_ITEM_LENGTH ||
    isParallel ||
    isListedClause ||
    hasMatch(BARE_PHRASE_ITEM, item)
  );
}

/** Splits a sentence into independent clauses, and removes the words that link them to others. */
export function splitClauses(sentence: Token[], isUnpunctuated: boolean): ClauseTokens[] {
  const interjections = matchAll(INTERJECTION, sentence).flatMap((match) => match.interjection);
  const tokens = moveLeadingContrast(sentence.filter((token) => !interjections.includes(token)));
  const clauses: ClauseTokens[] = [];
  let start = 0;
  let isContrast = false;
  for (const { boundary = [], next = [] } of matchAll(
    isUnpunctuated ? SPOKEN_BOUNDARY : WRITTEN_BOUNDARY,
    tokens,
  )) {
    const end = tokens.findIndex((token) => token === (boundary[0] ?? next[0]));
    const clause = tokens.slice(start, end);
    const conjunction = boundary.at(-1)?.word ?? '';
    const isListItem = conjunction === 'and' && endsInListItem(clause, next[0]);
    const isCertain = isUnpunctuated || boundary[0]?.word === ';';
    if (!isCertain && (isListItem || !clause.some(isFiniteVerb))) continue;
    clauses.push({ tokens: clause, isContrast });
    start = end + boundary.length;
    isContrast = /^wh/.test(conjunction);
  }
  clauses.push({ tokens: tokens.slice(start), isContrast });
  return clauses.map((clause) => ({
    ...clause,
    tokens: matchFirst(INTRODUCTION, clause.tokens)?.rest ?? clause.tokens,
  }));
}

import { FUNCTION_WORD_TAGS } from '../grammar/function-words';
import { compilePattern, hasMatch, matchFirst } from '../grammar/token-pattern';
import { hasTag, isNoun } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { containsPhrase } from '../text/contains-phrase';
import { countUses, listSenses } from '../text/lexicon';
import { isDictionaryWord } from '../text/word-rarity';
import { splitWords } from '../text/words';
import { createDefinition } from '../candidates/create-definition';
import { extractDefinition } from '../candidates/definition-phrase';
import { lowerFirstWord } from './note-text';
import type { Fact, Material, Term } from '../candidates/types';

const MIN_WORD_COUNT = 3;
const MIN_VERB_RATIO = 3;

/** Notes also define without a noun: "copying a text", "when prices fall", "owned by the state". */
const ACT_START = /^(?:\w+ly )?(?!during|according|including|\w*thing)\w{2,}ing /i;
const SITUATION_START =
  /^(?:(?:when|where|how) [^,]+$|\w+ed by |(?:used|designed) (?:to|for) |made (?:up )?of )/i;

/** A noun with something after it that narrows it down. */
const NOUN_PHRASE_START = compilePattern(`
  ^ (#ARTICLE | ((#ADVERB | MODIFIER | #PLURAL | #PAST | #GERUND) (, | #CONJUNCTION){0,2}){0,5} HEAD ,? #ADVERB?
    (#RELATIVE | #PREPOSITION | #LINK | #PAST | #GERUND | #ADJECTIVE #PREPOSITION))`);
const VERB_AFTER_PHRASE = compilePattern(`
  ^ PHRASE OF_PHRASE* ((#ADVERB? (#PRESENT | #BE | #AUXILIARY) | (?<! #NOUN) #ADVERB? #VERB) (?! ,)
    | , #RELATIVE WORD+ , FINITE
    | (that | which | who) FINITE ((?! #RELATIVE | #SUBORDINATOR | #CONJUNCTION) WORD){0,8} HEAD (#BE | #AUXILIARY))`);
const APPENDED_REMARK = compilePattern('^ WORD+ HEAD , WORD+ $');
const OPENING_PHRASE = compilePattern(
  '^ (?<opening> ((?! #RELATIVE | #SUBORDINATOR | #PRONOUN) WORD)+)',
);

function isUsuallyVerb(word: string): boolean {
  const otherUseCount = countUses(word, 'noun') + countUses(word, 'adjective');
  return countUses(word, 'verb') > otherUseCount * MIN_VERB_RATIO;
}

/** Whether the note is an instruction or a report: "Use a filter", "Started in a garage". */
function startsWithVerb(description: string): boolean {
  const [first = '', second = ''] = splitWords(description);
  if (first.endsWith('ed'))
    return (
      !SITUATION_START.test(description) &&
      (FUNCTION_WORD_TAGS.has(second) || second.endsWith('ing')) &&
      countUses(first, 'noun') === 0
    );
  const isHeadNoun =
    countUses(first, 'noun') > 0 && /^(?:of|in|for|that|which|where|\w+ed)$/.test(second);
  return !isHeadNoun && isUsuallyVerb(first);
}

/** Finds the main verb that the tagger takes for a noun in "the last digits indicate the year". */
function hasUntaggedVerb(opening: Token[]): boolean {
  return opening.some(
    ({ word, tag }, index) =>
      isNoun(opening[index - 1]) &&
      (tag === 'PRESENT' || isUsuallyVerb(word)) &&
      tag !== 'PAST' &&
      index < opening.length - 1,
  );
}

/** "Measuring depth by sonar means ..." is a sentence about sonar, not its definition. */
function isCircular(term: Term, description: string): boolean {
  return ACT_START.test(description) && containsPhrase(description, term.text);
}

/** Returns the definition that a note's phrase gives of `term`, or null if it is a sentence. */
export function readNoteDefinition(
  term: Term,
  description: string,
  material: Material,
): Fact | null {
  const firstWord = /^\p{L}+/u.exec(description)?.[0].toLowerCase() ?? '';
  if (!isDictionaryWord(firstWord) && listSenses(firstWord).length === 0) return null;
  if (startsWithVerb(description) || isCircular(term, description)) return null;
  // With an article before it, the tagger recognizes "measure" as a noun.
  const tokens = FUNCTION_WORD_TAGS.has(firstWord)
    ? material.tokenize(description)
    : material
        .tokenize(`The ${isDictionaryWord(firstWord) ? lowerFirstWord(description) : description}`)
        .slice(1);
  const { opening = [] } = matchFirst(OPENING_PHRASE, tokens) ?? {};
  const isAct =
    ACT_START.test(description) && !opening.some((token) => hasTag(token, 'BE', 'AUXILIARY'));
  const isNounless = isAct || SITUATION_START.test(description);
  const isNounPhrase =
    hasMatch(NOUN_PHRASE_START, tokens) &&
    !hasMatch(VERB_AFTER_PHRASE, tokens) &&
    !hasUntaggedVerb(opening);
  const phrase =
    isNounless || isNounPhrase ? extractDefinition(tokens, { isMarked: isNounless }) : null;
  if (!phrase || phrase.length < MIN_WORD_COUNT) return null;
  // A comma often starts a second remark, which would not fit into a question.
  const isFragment = phrase[0]?.tag !== 'ARTICLE' || hasMatch(APPENDED_REMARK, phrase);
  // "Who is" cannot be followed by a fragment.
  const namedTerm: Term =
    isFragment && term.category === 'person' ? { ...term, category: 'common' } : term;
  const definition = createDefinition(namedTerm, phrase, { isFragment });
  // A fragment is quoted, since its grammar is too loose to be turned into a question.
  return isFragment ? { ...definition, genusQuestion: null } : definition;
}

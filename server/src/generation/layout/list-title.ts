import { hasOutsideReference, hasUnresolvedPronoun } from '../grammar/context-dependence';
import { isAbstractNoun } from '../grammar/general-vocabulary';
import { compilePattern, matchFirst } from '../grammar/token-pattern';
import { isNoun, renderTokens } from '../grammar/tokens';
import { isDictionaryWord } from '../text/word-rarity';
import { isAspectNoun } from './labels';
import type { Material } from '../candidates/types';

const NUMBER_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven'];

/** Spares the tagging of a title that cannot name several things. */
const PLURAL_WORD = /(?:[^s\s]s|\w{3}[ai]|ae|men|people)\b/i;

const MEMBERS =
  '(?<modifiers> (most | MODIFIER | #GERUND | #PAST){0,3}) (?<head> #PLURAL | criteria)';
const COMPLEMENT =
  '(?<complement> (of | in | for | to | #LINK) (#ARTICLE | MODIFIER | HEAD | #POSSESSIVE | #GERUND | #PAST | #LINK | of | in | by | and)+ ((?! include | includes) #PRESENT $)?)';
const COUNTED_PHRASE = `(?<phrase> (?<count> #NUMBER) ${MEMBERS} ${COMPLEMENT}?)`;

const LIST_TITLES = [
  // "A leaf has three layers"
  `^ (?<owner> PHRASE) (has | have | #PRESENT of? | #BE #PAST up? (of | into)) ${COUNTED_PHRASE} $`,
  // "There are three types of rock"
  `${COUNTED_PHRASE} (are | include)? $`,
  // "Causes of erosion", "The noble gases are"
  `^ (the | some | there are (several | many)?)? (?<phrase> ${MEMBERS} ${COMPLEMENT}?) (are | can? include | includes)? (the following)? $`,
].map(compilePattern);

/** What the line above a list says about its items. */
export interface ListTitle {
  /** "three types of rock" */
  phrase: string;
  /** The number of items that the title announces, or null. */
  itemCount: number | null;
  /** Whether the items are one side of a subject, such as its causes or its parts. */
  isAspect: boolean;
  /** False for "main causes", which needs the subject of an earlier line. */
  hasSubject: boolean;
}

/** The tagger takes the words of a title for names. Those of a name recur inside sentences. */
function removeTitleCase(title: string, { sentences }: Material): string {
  return title.replace(/\p{Lu}\p{L}+/gu, (word: string, index: number) => {
    const isAbbreviation = word.length <= 4 && !/\p{Ll}/u.test(word) && /\p{Ll}/u.test(title);
    const isUsedAs = (form: string): boolean =>
      sentences.some(({ text }) => text.endsWith('.') && text.includes(` ${form}`));
    const isName = index > 0 && isUsedAs(word) && !isUsedAs(word.toLowerCase());
    const isPlainWord =
      isAspectNoun(word.toLowerCase()) ||
      (isDictionaryWord(word.toLowerCase()) && !isAbbreviation && !isName);
    return isPlainWord ? word.toLowerCase() : word;
  });
}

/** Returns null unless the English `title` names the members of a list. */
export function parseListTitle(title: string, material: Material): ListTitle | null {
  if (!PLURAL_WORD.test(title)) return null;
  const tokens = material.tokenize(removeTitleCase(title, material));
  // The tagger reads "causes" and "uses" at the start of a line as verbs.
  const aspect = tokens.find(({ word }) => isAspectNoun(word) && /[^is]s$/.test(word));
  const taggedTokens = tokens.map((token) =>
    token === aspect ? { ...token, tag: 'PLURAL' as const } : token,
  );
  const captures = LIST_TITLES.map((pattern) => matchFirst(pattern, taggedTokens)).find(Boolean);
  const { phrase, owner, count, modifiers = [], head = [], complement = [] } = captures ?? {};
  if (!phrase) return null;
  const ownerTokens = complement.length === 0 ? (owner ?? []) : [];
  const allTokens = [...ownerTokens, ...phrase];
  if (hasOutsideReference(allTokens) || hasUnresolvedPronoun(allTokens)) return null;

  const countWord = count?.[0]?.word;
  return {
    phrase: [phrase, ownerTokens].map(renderTokens).filter(Boolean).join(' of '),
    itemCount: countWord ? Number(countWord) || NUMBER_WORDS.indexOf(countWord) : null,
    isAspect: head.some(({ word }) => isAspectNoun(word)),
    hasSubject:
      complement.length > 0 ||
      [...ownerTokens, ...modifiers].some(
        (token) =>
          (isNoun(token) || token.tag === 'GERUND') &&
          !isAbstractNoun(token) &&
          !isAspectNoun(token.word),
      ),
  };
}

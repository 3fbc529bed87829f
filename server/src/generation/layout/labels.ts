import {
  canStartTerm,
  isAbstractNoun,
  isDefinableNoun,
  isSubjectiveAdjective,
} from '../grammar/general-vocabulary';
import { compilePattern, matchFirst } from '../grammar/token-pattern';
import type { Token } from '../grammar/types';
import { countUses, listSenses } from '../text/lexicon';
import { isDictionaryWord } from '../text/word-rarity';
import { countWords, createWordSet, hasNoun, hasPluralEnding, splitWords } from '../text/words';
import { createLiteralTerm, createTerm, isTermLike } from '../candidates/terms';
import {
  ARTICLE,
  ASPECT_WORDS,
  DEFINITION_WORDS,
  EDITORIAL_WORDS,
  NON_TERM_START,
} from './foreign-vocabulary';
import type { Material, Term } from '../candidates/types';

const MAX_LABEL_LENGTH = 60;
const MAX_TERM_WORD_COUNT = 5;
/** A word is taken for a verb when that use is this many times as frequent as all others. */
const MIN_VERB_RATIO = 10;
/** WordNet's categories of artifacts and of body parts, whose nouns are countable. */
const COUNTABLE_CATEGORIES = [6, 8];
const MIN_REPETITION_COUNT = 3;
const PERSON_CATEGORY = 18;

/** Labels that organize a page instead of naming a concept. */
const EDITORIAL_LABEL =
  /^(?:e\.?g\.?|i\.?e\.?|ex|n\.?b\.?|[qa]\d*|aka|tl;?dr|tip|hint|warning|caution|important|remember|recall|reminder|mnemonic|source|link|todo|see also|other|misc|general|basics|intro(?:duction)?|overview|background|methods?|recap|review|remarks?|comments?|takeaways?|demo|quiz|exercise|title|tags|date|due|deadline|author|instructor|lecturer|professor|e-?mail|office hours|homework|reading|keywords?|answer|idea|intuition|motivation|recommendation|observation|claim|proof|theorem|update|edit|contents|resources|references?|correspondence|abstract|objectives?|conclusions?|glossary|terminology|vocab(?:ulary)?|(?:random )?(?:terms|words)|wrap-?up|intuitive|formal|(?:session|lecture|chapter|week) \d+ \w+|https?|(?:exam|study|course) \w+|(?:\w+ ){1,2}(?:example|finding|tip)|today|(?:chapter|section|week|day|session|reflection|lecture|lesson|module|unit|part|step|stage|phase|figure|table|page|slide|case|example|fact|question|option|method|problem|task|paragraph) (?:#?\d\S*|[a-z]|[ivx]+|one|two|three))$/i;

export const DEFINITION_QUESTION = /^(?:what|who) (?:is|are|was|were) (.+)\?$/i;

const DEFINITION_LABEL =
  /^(?:def|(?:\w+ )?(?:definition|meaning|description|explanation)s?|what it (?:is|means|does))$/i;

/** Nouns for one side of any subject, which mean nothing without it: the causes of what? */
const ASPECT_NOUNS = createWordSet(`
  advantage aim application assumption benefit category cause challenge characteristic class
  complication component con consequence criteria criticism diagnosis disadvantage drawback effect
  element example feature form formation function goal impact importance kind layer level limitation location
  mechanism method origin outcome part phase prevention principle pro problem property purpose reason
  requirement result risk role shortcoming sign significance source stage step strength structure
  symptom treatment type use weakness`);

/** "Fall 2", "事实1" */
const NUMBERED_WORD = /^(?:\p{Lu}\p{Ll}+ |\p{Lo}+ ?)\d$/u;

const NOUN_LABEL = compilePattern(`
  ^ (?<article> #ARTICLE)? (?<term> (MODIFIER | HEAD | #GERUND | #VERB | #PRESENT | #PAST)
    ((#LINK | of the? | as a | to | and)? (MODIFIER | HEAD | #GERUND | #VERB | #PRESENT | #PAST | #NUMBER))*) $`);

export function isDefinitionLabel(label: string): boolean {
  // "Definition (WHO)", "Definition / 定义"
  const name = label.replace(/ ?[(/].*/, '');
  return DEFINITION_LABEL.test(name) || DEFINITION_WORDS.has(name.toLowerCase());
}

export function isEditorialLabel(label: string): boolean {
  const name = label.replace(/^(?:(?:the|an?|key|main|more|some|other) )+/i, '');
  return (
    !/\p{L}/u.test(label) ||
    EDITORIAL_LABEL.test(name) ||
    EDITORIAL_WORDS.has(name.replace(/[ .\d]+$/, '').toLowerCase()) ||
    splitWords(name.replace(/ #?\d+$/, '')).every(
      (word) => isAbstractNoun({ word }) && !isDefinableNoun({ word }),
    )
  );
}

export function isAspectNoun(word: string): boolean {
  return hasNoun(ASPECT_NOUNS, word);
}

/** "Treatment", "Main causes" and "Uses of steel" are aspects. "Placebo effect" is a term. */
export function isAspectLabel(label: string): boolean {
  if (ASPECT_WORDS.has(label.toLowerCase())) return true;
  const [phrase = ''] = label.replace(/^(?:(?:the|key|main) )+/i, '').split(/ (?:of|for|and) /i);
  const words = splitWords(phrase);
  const head = words.at(-1) ?? '';
  const isDictionaryPhrase = label.includes(' ') && listSenses(label).length > 0;
  return isAspectNoun(head) && (words.length === 1 || head.endsWith('s')) && !isDictionaryPhrase;
}

/** The tagger cannot tell "Court reversed verdict" from a noun phrase, but a dictionary can. */
function isClauseVerb({ word, tag }: Token, index: number, tokens: Token[]): boolean {
  if (tag === 'PAST') return index > 0;
  const otherUseCount = countUses(word, 'noun') + countUses(word, 'adjective');
  const hasObject = index < tokens.length - 1 && word.endsWith('s');
  return (
    (otherUseCount <= 1 || hasObject) && countUses(word, 'verb') > otherUseCount * MIN_VERB_RATIO
  );
}

/** "Main reason" judges a thing. "Main verb" names one, and so a source repeats it. */
function namesConcept(tokens: Token[], label: string, { text }: Material): boolean {
  const [first] = tokens;
  if (!first || tokens.length > MAX_TERM_WORD_COUNT || tokens.some(isClauseVerb)) return false;
  if (!isSubjectiveAdjective({ ...first, tag: 'ADJECTIVE' }) || canStartTerm(first)) return true;
  const isRepeated = text.split(label, MIN_REPETITION_COUNT + 1).length > MIN_REPETITION_COUNT;
  return tokens.length > 1 && (isRepeated || listSenses(label).length > 0);
}

/** The capitals of a label do not show whether it is a name, but the source or a dictionary may. */
function normalizeCase(name: string, { text }: Material): string {
  const lowerCaseName = name.toLowerCase();
  const words = splitWords(name);
  const isPlainPhrase = /^\p{Lu}[\p{Ll} -]+$/u.test(name) && isDictionaryWord(words[0] ?? '');
  const isUpperCasePhrase = /^[\p{Lu} -]{5,}$/u.test(name) && words.every(isDictionaryWord);
  const isUsedInLowerCase = /\p{Ll}/u.test(name) && text.includes(` ${lowerCaseName} `);
  return isPlainPhrase || isUpperCasePhrase || isUsedInLowerCase ? lowerCaseName : name;
}

function canNamePerson(word: string): boolean {
  return (
    !isDictionaryWord(word) || listSenses(word).some(({ category }) => category === PERSON_CATEGORY)
  );
}

function parseLabel(writtenLabel: string, material: Material): Term | null {
  const label = writtenLabel.replace(/^(?:definition|meaning) of /i, '');
  const name = label.replace(/ ?\(.*\)$|["“”]/g, '');
  const isSymbol = /[?？:：$%@=\\_<>()]|^[^\p{L}\d]|^\P{Lo}$/u.test(name);
  if (isEditorialLabel(name) || label.length > MAX_LABEL_LENGTH || isSymbol) return null;
  if (isAspectLabel(name) || countWords(name) > MAX_TERM_WORD_COUNT + 1) return null;
  if (!material.isEnglish)
    return NON_TERM_START.test(name.replace(ARTICLE, '')) || NUMBERED_WORD.test(name)
      ? null
      : createLiteralTerm(label);

  const { term, article } = matchFirst(NOUN_LABEL, material.tokenize(label)) ?? {};
  if (!term || !namesConcept(term, name, material) || (article && !isTermLike(term))) return null;
  const labelTerm = createTerm(term, article?.[0]?.word ?? null);
  const text = normalizeCase(name.replace(/^(?:the|an?) /i, ''), material);
  const head = splitWords(text.split(' of ')[0] ?? '').at(-1) ?? '';
  // The tagger takes the capitalized words of a title for a name, and overlooks their number.
  const isPerson = labelTerm.category === 'person' && /^\p{Lu}/u.test(text) && canNamePerson(head);
  const isPlural =
    labelTerm.isPlural ||
    (hasPluralEnding(head) && !head.endsWith('ics') && isDictionaryWord(head));
  if (isPerson || /^\p{Lu}{2,5}s?$/u.test(text)) return { ...labelTerm, text };
  return { ...labelTerm, text, isPlural, category: 'common' };
}

const termsByMaterial = new WeakMap<Material, Map<string, Term | null>>();

/** Returns the term that a heading, label or table cell names, or null if it names none. */
export function readLabel(label: string, material: Material): Term | null {
  // Several rules read the same label, and tagging it is slow.
  const terms = termsByMaterial.get(material) ?? new Map<string, Term | null>();
  termsByMaterial.set(material, terms);
  if (!terms.has(label)) terms.set(label, parseLabel(label, material));
  return terms.get(label) ?? null;
}

/** Returns the term with the article that it needs inside a question: "the liver", "mitosis". */
export function formatSubject({ text, article, isPlural, category }: Term): string {
  const head = text.split(' of ')[0]?.split(' ').at(-1) ?? '';
  const sense = listSenses(head).find(({ wordClass }) => wordClass === 'noun');
  const isCountable =
    category === 'common' && !isPlural && COUNTABLE_CATEGORIES.includes(sense?.category ?? 0);
  return [article ?? (isCountable ? 'the' : ''), text].filter(Boolean).join(' ');
}

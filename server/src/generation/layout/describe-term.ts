import { hasOutsideReference, measureSpecificity } from '../grammar/context-dependence';
import { canBeVerb } from '../grammar/inflection';
import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { isAbbreviationOf } from '../text/abbreviations';
import { countUses } from '../text/lexicon';
import { getContentStems } from '../text/stems';
import { getWordRarity } from '../text/word-rarity';
import { countWords } from '../text/words';
import { removeComment } from '../candidates/definition-phrase';
import { formatSubject } from './labels';
import {
  isExampleLine,
  isIncomplete,
  isMostlyCapitalized,
  isVerbal,
  lowerFirstWord,
  trimNote,
} from './note-text';
import { isModifier } from './rate-entry';
import { readNoteDefinition } from './read-note-definition';
import type { Fact, Material, Term } from '../candidates/types';

const MAX_DESCRIPTION_LENGTH = 300;
const MIN_PREDICATE_SPECIFICITY = 1;
const MIN_REMARK_WORD_COUNT = 2;

const SHORT_ITEM_LIST =
  /^(?![^,]* (?:of|in|for|that|with) )(?:[\w-]+(?: [\w-]+){0,2}, ){2,}[\w .-]{1,30}$/;
const SUBJECT_PRONOUN = /^(?:it|this|these|they|he|she)$/i;
/** Matched on the text, since tagging every remark would take most of the time. */
const OUTSIDE_REFERENCE =
  /\b(?:this|these|here|my|let['’]s|(?:we|you)(?:['’]ll| will)|the (?:former|latter|following|above|figure|diagram|graph|picture)|(?:figure|table|chapter|slide|page) \d+)\b|\b(?:above|below|earlier)$|^(?:those|that|he|she|his|her|another|also|but|so|now|i)\b/i;
const DEFINING_VERB =
  /^(?:(?:is |are )?defined as|refers? to|means|describes(?= an? )|(?:an?|the) (?:\w+ )?(?:term|name|word) (?:for|given to|used to describe)) /i;

/** "is found in bone" is a statement, while "is a mineral in bone" is a definition. */
const COPULA_BEFORE_NOUN = compilePattern(
  '^ (is | are) (?! not | #ADVERB? ((#PAST | #ADJECTIVE) (#PREPOSITION | #SUBORDINATOR) | #PREPOSITION))',
);
/** A second verb shows that the first word was a plural noun: "forces that attract". */
const PREDICATE_START = compilePattern(`
  ^ #ADVERB? (#BE | (?! should | must | may | might) #AUXILIARY
    | (#PRESENT | #VERB) (?! of | vs. | by | #PUNCTUATION | #BE | #AUXILIARY | #VERB | #PAST #PREPOSITION | that | which | who))`);
/** "discovered radium", but not "born in Warsaw". */
const PAST_DEED = compilePattern('^ #ADVERB? #PAST (that | DETERMINER | MODIFIER | HEAD)');
/** "What does it do?" does not ask for these. */
const STATIVE_START = compilePattern(`
  ^ #ADVERB? (#BE | #AUXILIARY | ANY (#PREPOSITION | #SUBORDINATOR | #ADVERB)
    | contain | contains | include | includes | involve | involves | require | requires | use | uses)`);

/** The letters of "RAM" occur in "read-write memory", but "write" has none of its own. */
function coversInitials(abbreviation: string, longForm: string): boolean {
  return getContentStems(longForm).every((stem) =>
    abbreviation.toLowerCase().includes(stem.charAt(0)),
  );
}

/** Reduces "It stores bile" and "A tariff is a tax" to what they say about `term`. */
function removeSubject(term: Term, text: string, { resolveConceptKey }: Material): string {
  const words = text.split(' ');
  const termKeys = [term.text, ...term.aliases].map((name) => resolveConceptKey(name));
  const subjectEnd = words.slice(0, countWords(term.text) + 1).findIndex((_, index) => {
    const subject = words.slice(0, index + 1).join(' ');
    return SUBJECT_PRONOUN.test(subject) || termKeys.includes(resolveConceptKey(subject));
  });
  const verb = words[subjectEnd + 1] ?? '';
  const isVerb = /^(?:is|are|can)$/.test(verb) || countUses(verb, 'verb') > countUses(verb, 'noun');
  return (isVerb ? words.slice(subjectEnd + 1).join(' ') : text).replace(DEFINING_VERB, '');
}

/** Reads "produces two cells" as what the term does. */
function readPredicate(term: Term, description: string, material: Material): Token[] | null {
  // With a subject before it, the tagger recognizes "stores" as a verb.
  const sentence = `${term.isPlural ? 'They' : 'It'} ${lowerFirstWord(description)}`;
  const predicate = removeComment(material.tokenize(sentence).slice(1));
  const verb = predicate.find(({ tag }) => tag !== 'ADVERB');
  if (term.category === 'person' && hasMatch(PAST_DEED, predicate)) return predicate;
  if (!verb || !hasMatch(PREDICATE_START, predicate)) return null;
  if (verb.tag === 'BE' || verb.tag === 'AUXILIARY')
    return term.isPlural && verb.word.endsWith('s') ? null : predicate;
  const isUsuallyVerb = countUses(verb.word, 'verb') > countUses(verb.word, 'noun');
  if (!isUsuallyVerb && predicate[1]?.word === 'for') return null;
  const agreesWithTerm = term.isPlural
    ? verb.tag === 'VERB' && isUsuallyVerb
    : verb.tag === 'PRESENT' && canBeVerb(verb.word);
  return agreesWithTerm ? predicate : null;
}

function createStatement(term: Term, tokens: Token[]): Fact | null {
  if (hasOutsideReference(tokens) || measureSpecificity(tokens) < MIN_PREDICATE_SPECIFICITY)
    return null;
  const predicate = renderTokens(tokens);
  const [auxiliary, pronoun] = term.isPlural ? ['do', 'they'] : ['does', 'it'];
  const reverse =
    hasMatch(STATIVE_START, tokens) || term.category === 'person'
      ? null
      : {
          prompt: `What ${auxiliary} ${formatSubject(term)} do?`,
          answer: `${pronoun} ${predicate}`,
        };
  return { kind: 'statement', term, predicate, reverse };
}

function readWording(term: Term, description: string, material: Material): Fact | null {
  const predicate = readPredicate(term, description, material);
  if (!predicate) return readNoteDefinition(term, description, material);
  return hasMatch(COPULA_BEFORE_NOUN, predicate)
    ? readNoteDefinition(term, description.replace(/^\w+ /, ''), material)
    : createStatement(term, predicate);
}

/** An everyday word or an adjective is a term only under its title, as is the subject of a claim. */
function needsTopic(term: Term, fact: Fact): boolean {
  if (fact.kind === 'statement' && !fact.reverse) return term.category !== 'person';
  return isModifier(term) || getWordRarity(term.text.toLowerCase()) === 0;
}

/** A pronoun in the description stands for the term, but a demonstrative points elsewhere. */
function readRemark(term: Term, text: string, topic: string): Fact | null {
  // In "lasts a week - see this graph", the first part stands alone.
  const description = [text, text.replace(/ - .*/, '')].find(
    (part) => !OUTSIDE_REFERENCE.test(part),
  );
  return description !== undefined && countWords(description) >= MIN_REMARK_WORD_COUNT
    ? { kind: 'description', term, description, topic, isRemark: true }
    : null;
}

function isStatement(text: string): boolean {
  const note = trimNote(text);
  return (
    note.length <= MAX_DESCRIPTION_LENGTH &&
    !/[?？]/.test(text) &&
    !isIncomplete(text) &&
    !isExampleLine(text) &&
    isVerbal(note)
  );
}

/** Whether a line can be part of a description, whatever its grammar. */
export function isRemark(text: string, { isEnglish }: Material): boolean {
  return isStatement(text) && !(isEnglish && OUTSIDE_REFERENCE.test(text));
}

/**
 * Returns the fact in a note's phrase or sentence about `term`. `topic` is the title under which
 * the note stands, or an empty string.
 */
export function describeTerm(
  term: Term,
  text: string,
  topic: string,
  material: Material,
): Fact | null {
  const note = trimNote(text);
  if (!isStatement(text)) return null;
  if (!material.isEnglish) return { kind: 'description', term, description: note, topic };

  if (isAbbreviationOf(term.text, note) && coversInitials(term.text, note)) {
    return { kind: 'open-question', prompt: `What does ${term.text} stand for?`, answer: note };
  }
  if (term.isPlural && SHORT_ITEM_LIST.test(note)) {
    return { kind: 'open-question', prompt: `Give examples of ${term.text}.`, answer: note };
  }

  const description = removeSubject(term, note, material);
  const fact = isMostlyCapitalized(note) ? null : readWording(term, description, material);
  if (fact && !(topic !== '' && needsTopic(term, fact))) return fact;
  return readRemark(term, description.replace(/^(?:is|are) /, ''), topic) ?? fact;
}

import { renderWordsBetween } from '../candidates/mentions';
import type { Material } from '../candidates/types';
import { containsPhrase } from '../text/contains-phrase';
import { isKindOf } from '../text/meanings';
import { getContentStems, measureOverlap } from '../text/stems';
import { haveSameHead } from './similarity';
import type { PoolTerm } from './term-pool';

/** An option whose own passage has this share of the answer's clue fits the clue too. */
const MAX_CLUE_OVERLAP = { short: 0.7, long: 0.6 };
const LONG_CLUE_WORD_COUNT = 6;
const MIN_TOPIC_MENTION_RATIO = 2.5;
const GENUS_WORD_COUNT = 7;
const INTERCHANGEABLE_HEAD = / (?:theory|model|hypothesi?|principle|approach|perspective)$/;
const EQUATING_WORDS = /^(?:, or|.*\b(?:called|known as|referred to as|termed))(?: the| an?)?$/;
const LEADING_ADJECTIVE = /^\S+(?:al|ic|ive|[ao]ry|ous|ar|ing|ed|[ae]nt|-term) /;

/** "the atomic theory" and "the atomic model" have one stem. */
function getStem({ key }: PoolTerm): string {
  return key.replace(INTERCHANGEABLE_HEAD, '');
}

/** Whether a sentence gives one term as another name of the other: "the windpipe, or trachea". */
function areEquated(option: PoolTerm, answer: PoolTerm, { keyTerms }: Material): boolean {
  const [optionMentions = [], answerMentions = []] = [option, answer].map(
    ({ key }) => keyTerms.get(key)?.mentions,
  );
  return optionMentions.some((optionMention) =>
    answerMentions
      .filter(({ clause }) => clause === optionMention.clause)
      .some((answerMention) =>
        EQUATING_WORDS.test(renderWordsBetween(optionMention, answerMention)),
      ),
  );
}

function isSynonym(option: PoolTerm, answer: PoolTerm, material: Material): boolean {
  const listNames = ({ key, term }: PoolTerm): string[] => [
    key,
    ...[...term.aliases, ...(material.keyTerms.get(key)?.term.aliases ?? [])].map(
      material.resolveConceptKey,
    ),
  ];
  return (
    listNames(option).some((name) => listNames(answer).includes(name)) ||
    getStem(option) === getStem(answer) ||
    areEquated(option, answer, material)
  );
}

function isBroaderOrNarrower(option: PoolTerm, answer: PoolTerm): boolean {
  const isGenusOf = (genus: PoolTerm, species: PoolTerm): boolean =>
    measureOverlap(genus.term.text, species.term.text) === 1 ||
    isKindOf(species.term.text, genus.term.text) ||
    containsPhrase(species.definition.split(' ', GENUS_WORD_COUNT).join(' '), genus.term.text);
  return isGenusOf(option, answer) || isGenusOf(answer, option);
}

/** Adjectives divide a class (natural and legal monopoly); nouns may nest (ion and sodium channel). */
function mayNest(option: PoolTerm, answer: PoolTerm): boolean {
  return (
    option.rule === 'key term' &&
    answer.term.category === 'common' &&
    haveSameHead(option.term, answer.term) &&
    ![option, answer].every(({ term }) => LEADING_ADJECTIVE.test(term.text))
  );
}

/** Whether the source says of `option` most of what the clue says of `answer`. */
export function fitsClue(option: PoolTerm, answer: PoolTerm): boolean {
  const isLongClue = getContentStems(answer.clue).length >= LONG_CLUE_WORD_COUNT;
  return (
    measureOverlap(answer.clue, option.excerpt) >= MAX_CLUE_OVERLAP[isLongClue ? 'long' : 'short']
  );
}

/** A term that heads the answer's section, or that the source uses far more often, may cover it. */
function isTopicOf(option: PoolTerm, answer: PoolTerm, { keyTerms }: Material): boolean {
  const [optionMentions = [], answerMentions = []] = [option, answer].map(
    ({ key }) => keyTerms.get(key)?.mentions,
  );
  const heading = answerMentions[0]?.clause.sentence.block.parent?.text ?? '';
  const isDominant = optionMentions.length >= MIN_TOPIC_MENTION_RATIO * (answerMentions.length + 1);
  return (
    (containsPhrase(heading, option.term.text) && !containsPhrase(heading, answer.term.text)) ||
    (isDominant && haveSameHead(option.term, answer.term))
  );
}

/** Whether a student could defend `option` as an answer to the card about `answer`. */
export function mayBeCorrect(option: PoolTerm, answer: PoolTerm, material: Material): boolean {
  const [optionTerm, answerTerm] = [option, answer].map(({ key }) => material.keyTerms.get(key));
  const isSibling = answerTerm?.siblingKeys.has(option.key) ?? false;
  // A claim, or the definition of a class, may also hold for a term that the source names beside it.
  const isRelated =
    (/^(?:statement|which does|mention)$/.test(answer.rule) ||
      (answer.genus !== '' && answer.key.endsWith(answer.genus))) &&
    answerTerm?.mentions.some(({ clause }) =>
      optionTerm?.mentions.some((other) => other.clause.sentence === clause.sentence),
    );
  return (
    isSynonym(option, answer, material) ||
    isBroaderOrNarrower(option, answer) ||
    containsPhrase(answer.excerpt, option.term.text) ||
    fitsClue(option, answer) ||
    measureOverlap(option.term.text, `${answer.clue} ${answer.term.text}`) === 1 ||
    (!isSibling &&
      (option.isClass ||
        mayNest(option, answer) ||
        isRelated === true ||
        isTopicOf(option, answer, material)))
  );
}

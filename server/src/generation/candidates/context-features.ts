import { isIllustration, measureSpecificity } from '../grammar/context-dependence';
import { isSubjectiveAdjective } from '../grammar/general-vocabulary';
import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { hasTag, isNarrative, isNoun } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { listSenses } from '../text/lexicon';
import { countDefiningWords, isKindOf } from '../text/meanings';
import { measureOverlap } from '../text/stems';
import { getWordRarity } from '../text/word-rarity';
import { countWords } from '../text/words';
import { COUNT_BOUNDS, type Features, listFeatures, roundDown } from '../weights/linear-model';
import { findHeadIndex } from './definition-phrase';
import { getHead } from './terms';
import type { Occurrence } from './types';

/** The noun for the class of a term stands within this many tokens after it. */
const GENUS_DISTANCE = 9;
const MAX_NAMING_LENGTH = 8;
const NAMING_WORDS = compilePattern(`
  (CALLED | (call | calls | named) (this | that | it | them | these)? | refer to WORD+ as | the term | said to be)
  (PHRASE ,? or)? $`);
const HEDGE = /^(?:may|might|would|could|not)$/;

/** Nouns, adjectives and rare words count only by their class, so that no feature names a subject. */
export function describeToken(token: Token | undefined): string {
  if (!token) return 'none';
  const isTopical =
    isNoun(token) ||
    hasTag(token, 'ADJECTIVE', 'GENITIVE', 'NUMBER') ||
    (token.word.length > 3 && getWordRarity(token.word) > 1);
  return isTopical ? token.tag : token.word;
}

function describeAside(aside: string | null | undefined): string | undefined {
  if (!aside) return undefined;
  if (/^\p{Lu}\S*\p{Lu}s?$/u.test(aside)) return 'abbreviation';
  if (/\d/.test(aside)) return 'reference';
  return countWords(aside) > 3 ? 'phrase' : 'word';
}

function joinTags(tokens: Token[]): string {
  return tokens.map(({ tag }) => tag).join(' ');
}

function listWordingFeatures({ term, tokens, start, clause }: Occurrence): Features {
  const before = clause.tokens.slice(0, term.article ? start - 1 : start);
  const after = clause.tokens.slice(start + tokens.length);
  const [left, right] = [before.map(describeToken), after.map(describeToken)];
  return [
    ...[...new Set(left.slice(0, -1))].map((word) => `before=${word}`),
    ...[...new Set(right.slice(1))].map((word) => `after=${word}`),
    ...listFeatures({
      article: `${term.article ?? 'unknown'} ${term.isPlural ? 'plural' : 'singular'}`,
      left1: left.at(-1) ?? 'none',
      left2: left.length > 1 && left.slice(-2).join(' '),
      leftTag: before.at(-1)?.tag,
      right1: right[0] ?? 'none',
      right2: right.length > 1 && right.slice(0, 2).join(' '),
      right3: right.length > 2 && right.slice(0, 3).join(' '),
      rightTags2: joinTags(after.slice(0, 2)),
      rightTags4: after.length > 3 && joinTags(after.slice(0, 4)),
      around: `${left.at(-1) ?? ''}_${right[0] ?? ''}`,
      subjectOf: before.length === 0 && `${term.article} ${after[0]?.tag}`,
      verb: describeToken(
        after.find((token) => hasTag(token, 'PRESENT', 'VERB', 'BE', 'PAST', 'AUXILIARY')),
      ),
      firstWord: left[0],
      isNamed: hasMatch(NAMING_WORDS, before.slice(-MAX_NAMING_LENGTH)),
      isQuoted: /[“"]/.test(tokens[0]?.prefix ?? ''),
      aside: describeAside(tokens.at(-1)?.aside),
      specificityBefore: roundDown(measureSpecificity(before), COUNT_BOUNDS),
      specificityAfter: roundDown(measureSpecificity(after), COUNT_BOUNDS),
      nameCount: roundDown(
        [...left, ...right].filter((word) => word === 'NAME').length,
        COUNT_BOUNDS,
      ),
    }),
  ];
}

function listMeaningFeatures({ term, tokens, start, span, clause }: Occurrence): Features {
  const nextTokens = clause.tokens.slice(start + tokens.length).slice(0, GENUS_DISTANCE);
  const genus = nextTokens[findHeadIndex(nextTokens)];
  const headWord = getHead(tokens)?.word ?? '';
  const rateDefinition = (noun: string): number =>
    Math.min(countDefiningWords(noun, clause.sentence.text) ?? -1, 4);
  return listFeatures({
    [`${span} definingWords`]: rateDefinition(term.text),
    headDefiningWords: tokens.length > 1 && rateDefinition(headWord),
    genusCategory: genus && listSenses(genus.word)[0]?.category,
    hasGenus: genus && (isKindOf(term.text, genus.word) || isKindOf(headWord, genus.word)),
    repeatsHead: nextTokens.some(({ word }) => word === headWord),
    isSubjective: nextTokens.some(isSubjectiveAdjective),
    isNarrative: isNarrative(clause.tokens) && term.category,
    isIllustration: isIllustration(clause.tokens),
    isHedged: clause.tokens.some(({ word }) => HEDGE.test(word)),
  });
}

function listPositionFeatures(occurrence: Occurrence, occurrences: Occurrence[]): Features {
  const { term, start, span, clause } = occurrence;
  const { block } = clause.sentence;
  const index = occurrences.indexOf(occurrence);
  const sentenceIndex = block.sentences.indexOf(clause.sentence);
  const describeDistance = (other: Occurrence | undefined): string | number => {
    if (!other) return 'none';
    const otherIndex = block.sentences.indexOf(other.clause.sentence);
    return otherIndex < 0 ? 'far' : Math.min(Math.abs(otherIndex - sentenceIndex), 3);
  };
  const count = (isMatch: (other: Occurrence) => boolean): number | undefined =>
    roundDown(occurrences.filter(isMatch).length, COUNT_BOUNDS);
  const order = roundDown(index, COUNT_BOUNDS);
  const isUnderOwnHeading = measureOverlap(term.text, block.parent?.text ?? '') === 1;
  return listFeatures({
    span,
    [`${span} wholeCount`]: span !== 'whole' && count((other) => other.span === 'whole'),
    order,
    subjectOrder: start <= 1 && order,
    isFirstSubject:
      occurrences.find((other) => other.start <= 1 && other.span !== 'end') === occurrence,
    firstOf: index === 0 && roundDown(occurrences.length, COUNT_BOUNDS),
    laterCount: roundDown(occurrences.length - index - 1, COUNT_BOUNDS),
    countInParagraph: count((other) => other.clause.sentence.block === block),
    isInFirstParagraph: index < 3 && occurrences[0]?.clause.sentence.block === block,
    previousMention: describeDistance(occurrences[index - 1]),
    nextMention: describeDistance(occurrences[index + 1]),
    nextAfterFirst: index === 0 && describeDistance(occurrences[1]),
    sentenceIndex: Math.min(sentenceIndex, 4),
    paragraphIndex: Math.min(block.parent?.children.indexOf(block) ?? 0, 4),
    nextClause: describeToken(clause.next?.writtenTokens[0]),
    isInListItem: block.kind === 'item',
    isUnderOwnHeading,
    isFirstUnderOwnHeading:
      isUnderOwnHeading && occurrences[index - 1]?.clause.sentence.block.parent !== block.parent,
  });
}

/** Describes the clause of one occurrence of a term, and its position among all `occurrences`. */
export function listContextFeatures(occurrence: Occurrence, occurrences: Occurrence[]): Features {
  return [
    ...listWordingFeatures(occurrence),
    ...listMeaningFeatures(occurrence),
    ...listPositionFeatures(occurrence, occurrences),
  ];
}

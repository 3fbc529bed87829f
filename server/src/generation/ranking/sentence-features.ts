import { findHeadIndex, isComment } from '../candidates/definition-phrase';
import { getImportance } from '../candidates/key-terms';
import { findMentions } from '../candidates/mentions';
import { getHead, isBold } from '../candidates/terms';
import type { Material, RatedMention, SentenceCandidate } from '../candidates/types';
import {
  countVagueReferences,
  hasUnresolvedPronoun,
  isIllustration,
  measureSpecificity,
} from '../grammar/context-dependence';
import { isAbstractNoun, isSubjectiveAdjective } from '../grammar/general-vocabulary';
import { compilePattern, hasMatch, matchAll } from '../grammar/token-pattern';
import { hasTag, isNarrative, isNoun, renderTokens } from '../grammar/tokens';
import type { Clause, Token } from '../grammar/types';
import { listSenses } from '../text/lexicon';
import { countDefiningWords, isKindOf } from '../text/meanings';
import { measureOverlap } from '../text/stems';
import { getWordRarity } from '../text/word-rarity';
import { type Features, listFeatures, listThresholds } from '../weights/linear-model';
import { listRatingFeatures } from './rating-features';

const PROBABILITY_THRESHOLDS = [0.005, 0.015, 0.04, 0.1, 0.2, 0.35, 0.5, 0.7];

/** Wording that makes a claim fit many terms, or only the case that the paragraph discusses. */
const WORDINGS = Object.entries({
  isNegated: 'not | no | never | cannot',
  isHedged: 'may | might | would | could | should | sometimes | perhaps',
  isAdditive: 'also | too | another | likewise | still | then | now | later | again',
  isPartial: 'some | many | several | most | a (lot | number | variety) of | one of',
  isExample: 'example | examples | instance',
  hasExamples: 'such as | including | include | includes',
  addressesReader: 'we | you | our | your | us | i',
  hasPronoun: 'it | they | them | he | she | his | her',
  hasRelativeClause: 'HEAD (in | by | through)? (that | which | who | where | whereby)',
  hasCondition: 'when | if',
  hasPurpose: 'to #VERB | by #GERUND',
  hasNaming: 'CALLED | call | defined | means | refers',
  endsInAdjective: '#ADJECTIVE $',
  endsInFunctionWord:
    '(#ARTICLE | #PREPOSITION | #BE | #AUXILIARY | #NONFINITE | #CONJUNCTION | #RELATIVE) $',
  endsInVerb: '(#VERB | #PRESENT | #PAST | #GERUND) $',
  hasComma: ',',
  hasDefiniteSubject: '^ the MODIFIER* HEAD FINITE',
  hasOrdinal: 'the (first | second | third | next | last | final | other | same)',
  isComparative: 'than | more | less',
  isPerfect: '(has | have | had) #ADVERB? (#PAST | been)',
  isModal: 'can | must | will',
  hasDashOrColon: '— | :',
}).map(([name, source]) => [name, compilePattern(source)] as const);

const MIN_KEY_TERM_IMPORTANCE = 0.1;
const DEFINITE_PHRASE = compilePattern(
  'the MODIFIER* (?<head> #NOUN | #PLURAL) (?! HEAD | #LINK | of | #RELATIVE)',
);
const NOUN_AND_PREPOSITION = compilePattern('HEAD (#PREPOSITION | #LINK) DETERMINER? $');

/** Nouns, adjectives and rare words count only by their class, so that no feature names a subject. */
function describeToken(token: Token | undefined): string {
  if (!token) return 'none';
  const isTopical =
    isNoun(token) ||
    hasTag(token, 'ADJECTIVE', 'GENITIVE', 'NUMBER') ||
    (token.word.length > 3 && getWordRarity(token.word) > 1);
  return isTopical ? token.tag : token.word;
}

/** Whether the term is one of several listed items, any of which could fill its blank. */
function isListed({ tokens, start, clause }: RatedMention): boolean {
  const previous = clause.tokens.slice(0, start).findLast(({ tag }) => tag !== 'ARTICLE');
  const next = clause.tokens[start + tokens.length];
  return (
    [previous, next].some((token) => hasTag(token, 'CONJUNCTION')) ||
    (previous?.word === ',' && next?.word === ',')
  );
}

function listMentionFeatures(mention: RatedMention, kind: string): Features {
  const { term, tokens, start, isCompound, clause, probability } = mention;
  const left = describeToken(clause.tokens[start - (term.article ? 2 : 1)]);
  const next = clause.tokens[start + tokens.length];
  const size = tokens.length === 1 ? 'word' : 'phrase';
  return [
    ...listThresholds('probability', probability, PROBABILITY_THRESHOLDS),
    ...listThresholds(`${kind} probability`, probability, [0.015, 0.1, 0.35]),
    ...listFeatures({
      isCompound,
      category: term.category,
      article: `${size} ${term.article?.[0] ?? 'none'}`,
      [`${size} rarity`]: Math.max(...tokens.map(({ word }) => getWordRarity(word))),
      [`${size} inDictionary`]: listSenses(term.text).some(({ wordClass }) => wordClass === 'noun'),
      [`${kind} isSubject`]: start === (term.article ? 1 : 0),
      headCategory: listSenses(getHead(tokens)?.word ?? '')[0]?.category,
      isBold: isBold(term, clause),
      isLongTerm: tokens.length > 2,
      hasAbstractNoun: tokens.some(isAbstractNoun),
      [`${kind} isListed`]: isListed(mention),
      [`${kind} left`]: left,
      // In "the validity of tests, the degree to which ...", a comment may be about either noun.
      [`${kind} endsLongerPhrase`]: hasMatch(NOUN_AND_PREPOSITION, clause.tokens.slice(0, start)),
      [`${kind} right`]: describeToken(next),
    }),
  ];
}

function listContentFeatures(content: Token[], concept: string, kind: string): Features {
  const count = (isMatch: (token: Token) => boolean): number => content.filter(isMatch).length;
  const newWords = content.filter(({ text }) => measureOverlap(text, concept) === 0);
  return [
    ...WORDINGS.filter(([, expression]) => hasMatch(expression, content)).map(([name]) => name),
    ...listThresholds('specificity', measureSpecificity(newWords), [1.5, 2, 2.75, 3.5, 5, 7, 10]),
    ...listThresholds(`${kind} tokenCount`, content.length, [5, 8, 12, 20, 30]),
    ...listThresholds('vagueReferenceCount', countVagueReferences(content), [0.5, 1, 2]),
    ...listThresholds('definitePhraseCount', matchAll(DEFINITE_PHRASE, content).length, [1, 2, 3]),
    ...listThresholds(
      'technicalWordCount',
      count(({ word, tag }) => tag !== 'NAME' && word.length > 4 && getWordRarity(word) > 1),
      [1, 2, 4],
    ),
    ...listThresholds(
      'nameCount',
      count(({ tag }) => tag === 'NAME'),
      [1, 3],
    ),
    ...listFeatures({
      [`${kind} firstTag`]: content[0]?.tag,
      [`${kind} isNarrative`]: isNarrative(content),
      [`${kind} repeatsTerm`]: newWords.length < content.length,
      isSubjective: content.some(isSubjectiveAdjective),
      hasUnresolvedPronoun: hasUnresolvedPronoun(content),
      hasDigits: content.some(({ text }) => /\d/.test(text)),
      hasSymbol: content.some(({ text }) => /^[b-zB-HJ-Z]$|[=+×\p{sc=Greek}]/u.test(text)),
    }),
  ];
}

/** Counts the phrases such as "the valve" whose noun the previous clause has too. */
function countAnaphors(content: Token[], { previous }: Clause): number {
  return matchAll(DEFINITE_PHRASE, content).filter(({ head = [] }) =>
    previous?.tokens.some(({ word }) => word === head[0]?.word),
  ).length;
}

function countOtherKeyTerms(content: Token[], material: Material): number {
  return findMentions(content).filter(
    ({ term }) => getImportance(term.text, material) >= MIN_KEY_TERM_IMPORTANCE,
  ).length;
}

/** Describes the fact that a card asks, and the sentence that it is from. */
export function listFactFeatures(candidate: SentenceCandidate, material: Material): Features {
  const { concept, fact, rule, clause, content, supportingRule } = candidate;
  const isGeneral = supportingRule === null;
  const definingWordCount = countDefiningWords(concept, renderTokens(content));
  const keyTerm = material.keyTerms.get(material.resolveConceptKey(concept));
  const mention = keyTerm?.mentions.find((other) => other.clause === clause);
  const lastIndex = clause.tokens.findIndex((token) => token === content.at(-1));
  const genus = fact.kind === 'definition' ? content[findHeadIndex(content)] : undefined;
  return [
    ...(mention
      ? [...listMentionFeatures(mention, fact.kind), ...listRatingFeatures(candidate, mention)]
      : ['lacksMention']),
    ...listThresholds(
      `${isGeneral ? 'general' : 'pattern'} probability`,
      mention?.probability ?? 0,
      [0, 0.015, 0.04, 0.1, 0.2],
    ),
    ...listContentFeatures(content, concept, fact.kind),
    ...listThresholds('importance', keyTerm?.importance ?? 0, PROBABILITY_THRESHOLDS),
    ...listThresholds('definingWordCount', definingWordCount ?? 0, [1, 2, 3]),
    ...listThresholds('anaphorCount', countAnaphors(content, clause), [1, 2]),
    ...listThresholds('keyTermCount', countOtherKeyTerms(content, material), [1, 2]),
    ...listThresholds('mentionCount', keyTerm?.mentions.length ?? 0, [2, 4, 10]),
    ...listFeatures({
      rule,
      [`${fact.kind} isSupported`]: Boolean(supportingRule),
      supportingRule: supportingRule ?? false,
      hasDictionaryGenus: genus && isKindOf(concept, genus.word),
      [`${fact.kind} lacksDefiningWords`]: definingWordCount === 0,
      kind: fact.kind,
      isBestMention: keyTerm?.mentions.every(
        ({ probability }) => probability <= (mention?.probability ?? 0),
      ),
      isInListItem: clause.sentence.block.kind === 'item',
      isUnterminated: !/[.!]["”’)]?$/.test(clause.sentence.text),
      isIllustration: isIllustration(clause.tokens),
      hasResolvedReference: clause.passage !== clause.sentence,
      hasLaterClause: clause.next?.sentence === clause.sentence,
      opensParagraph: clause.previous === null,
      [`${fact.kind} hasIntroduction`]: !clause.sentence.text
        .toLowerCase()
        .startsWith(clause.tokens[0]?.word ?? ''),
      isLaterClause: clause.previous?.sentence === clause.sentence,
      [`${fact.kind} isCut`]: lastIndex + 4 < clause.tokens.length,
      precision: fact.kind === 'definition' && fact.precision,
      isComment: fact.kind === 'definition' && isComment(content),
      hasAbstractGenus: genus && isAbstractNoun(genus),
      sharesGenus: genus && measureOverlap(genus.text, concept) === 1,
    }),
  ];
}

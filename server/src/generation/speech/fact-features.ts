import { isAbstractNoun, isSubjectiveAdjective } from '../grammar/general-vocabulary';
import { compilePattern, hasMatch, matchAll, matchFirst } from '../grammar/token-pattern';
import { hasTag, isContentWord, isFiniteVerb, isNarrative, renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { countDefiningWords, isKindOf } from '../text/meanings';
import { measureOverlap } from '../text/stems';
import { getWordRarity } from '../text/word-rarity';
import { createWordSet } from '../text/words';
import { type Features, listFeatures, listThresholds } from '../weights/linear-model';
import type { Talk } from './talk';
import { listTermFeatures, measureKeyness } from './term-features';
import type { SpokenFact } from './types';

/** Wording that shows whether a claim is general, complete and about the subject. */
const WORDINGS = Object.entries({
  isNegated: "not | no | never | cannot | don't | doesn't | isn't | aren't | can't | won't",
  isHedged: 'may | might | would | could | should | maybe | probably | perhaps | think',
  isAdditive: 'also | too | another | other | still | then | now | same | just | already | even',
  isPartial: 'some | many | several | most | lot | lots | bunch | one of | bit',
  isEvaluative:
    'very | pretty | quite | so | important | good | great | interesting | hard | easy | key',
  isVague: 'thing | things | something | way | ways | one | ones | kind | sort | like',
  isOrdinal: 'the (first | second | third | next | last | final | two | three | only)',
  isComparative: 'than | more | less',
  isVagueChange:
    '(increase | increases | decrease | decreases | change | changes | (go | goes) (up | down)) ($ | #PREPOSITION)',
  isFuture: 'will | going to',
  isModal: 'can | must',
  isProgressive: '#BE #ADVERB? #GERUND',
  isPerfect: '(has | have | had) #ADVERB? (#PAST | been)',
  isPassive: '(is | are) #ADVERB? #PAST',
  isCopular: '(is | are) #ADVERB? (#ADJECTIVE | #ARTICLE)',
  hasSpeaker: 'we | our | us',
  hasListener: 'you | your',
  hasPronoun: 'it | they | them | its | their',
  hasPerson: 'he | she | his | her | him',
  hasRelativeClause: 'HEAD #PREPOSITION? (that | which | who | where | whereby)',
  hasParticiple: 'HEAD (#PAST | #GERUND) #PREPOSITION',
  hasCondition: 'when | if',
  hasPurpose: 'to #VERB | by #GERUND',
  hasComma: ',',
  hasConjunction: 'and | or',
  hasFormula: 'divided by | times | minus | plus | per',
  hasNumber: '#NUMBER',
  hasName: '#NAME',
  hasSpecificNoun: '(#PREPOSITION | FINITE) that #NOUN',
  startsWithPraise: `^ DETERMINER? #ADVERB? (great | important | handy | nice | useful
    | powerful | wonderful | fancy | fundamental
    | key | huge | big | good | major | real | central | valuable | popular | common
    | different | new | special | only | main)`,
  namesConcept:
    '^ DETERMINER? MODIFIER* (concept | concepts | topic | example | part | name | issue | problem | case | same)',
  endsInModifier: '(#ADJECTIVE | #ADVERB | #GERUND | #PAST) $',
  endsInCondition: '(when | if | that | how | where | which) ((?! FINITE) ANY)* $',
  startsWithOf: '^ #ARTICLE MODIFIER* HEAD (of | between)',
  startsWithMeasure: `^ #ARTICLE #ADJECTIVE? (measure | amount | number | ratio | rate | sum
    | difference | ability
    | study | process | set | collection | group | type | form | method | technique | change
    | percentage | fraction) #PREPOSITION`,
}).map(([name, source]) => [name, compilePattern(source)] as const);

const FLAWS = createWordSet(`isNegated isHedged isAdditive isPartial isEvaluative isOrdinal isFuture
  isProgressive startsWithPraise namesConcept endsInCondition
  hasSpeaker hasPerson hasNumber hasName hasSpecificNoun`);
const RESTRICTED_NOUN = compilePattern(
  '^ DETERMINER? MODIFIER* HEAD (#PREPOSITION | #LINK | #RELATIVE | #PAST | #GERUND) ANY* HEAD',
);
const GENUS = compilePattern('^ DETERMINER? MODIFIER* (?<genus> HEAD)');
const BARE_DEFINITE = compilePattern(
  'the MODIFIER* HEAD (?! HEAD | #LINK | of | #RELATIVE | between)',
);
const EXAMPLE_CUE = /\b(?:example|instance|case|suppose|imagine|say|here|\d+)\b/i;
const PERSONAL_CUE = /\b(?:I|my|me|our)\b/;
/** The rules whose wording a speaker uses only to teach. Each is too rare to be rated alone. */
const ANNOUNCING_RULES = [
  'is defined as',
  'occurs when',
  'stands for',
  'measures',
  'is caused by',
  'is responsible for',
  'the difference',
  'the definition is',
  'there are kinds',
  'by which we mean',
  'is ... if',
];
const BOUNDARY_THRESHOLDS = [0.03, 0.1, 0.25, 0.5];
const NEARBY_SENTENCE_COUNT = 6;
const MIN_TOPIC_USE_COUNT = 3;

function listContentFeatures({ content, term, kind }: SpokenFact, talk: Talk): Features {
  const words = content.filter(
    (token) => isContentWord(token) && measureOverlap(token.text, term.text) === 0,
  );
  const countWords = (isMatch: (token: Token) => boolean): number => words.filter(isMatch).length;
  const genus = kind === 'definition' ? matchFirst(GENUS, content)?.genus?.[0] : undefined;
  const definingWordCount = countDefiningWords(term.text, renderTokens(content));
  const keyness = words.reduce((sum, { word }) => sum + measureKeyness(word, talk), 0);
  const verb =
    kind === 'statement'
      ? content.find((token) => hasTag(token, 'BE', 'AUXILIARY', 'PRESENT', 'VERB', 'PAST'))
      : undefined;
  const wordings = WORDINGS.filter(([, pattern]) => hasMatch(pattern, content));
  return [
    ...wordings.flatMap(([name]) => [name, `${kind} ${name}`]),
    ...listThresholds(`${kind} tokenCount`, content.length, [5, 7, 10, 15, 22]),
    ...listThresholds('contentWordCount', words.length, [2, 3, 4, 6, 9]),
    ...listThresholds(`${kind} contentWordCount`, words.length, [3, 4, 5]),
    ...listThresholds(
      'rareWordCount',
      countWords(({ word }) => getWordRarity(word) > 0),
      [1, 2, 4],
    ),
    ...listThresholds(
      'topicWordCount',
      countWords(({ word }) => talk.listUses(word).length >= MIN_TOPIC_USE_COUNT),
      [1, 2, 4],
    ),
    ...listThresholds('keyness', keyness / Math.max(words.length, 1), [0.5, 1, 1.5, 2.2]),
    ...listThresholds(
      'rareWordShare',
      countWords(({ word }) => getWordRarity(word) > 0) / words.length,
      [0.25, 0.5],
    ),
    ...listThresholds('definingWordCount', definingWordCount ?? 0, [1, 2, 3]),
    ...listThresholds('definitePhraseCount', matchAll(BARE_DEFINITE, content).length, [1, 2]),
    ...listThresholds(`${kind} verbCount`, content.filter(isFiniteVerb).length, [1, 2, 3]),
    ...listFeatures({
      [`${kind} opening`]: content[0]?.tag === 'ARTICLE' ? content[0].word[0] : content[0]?.tag,
      verbTag: verb?.tag,
      hasRestrictor: kind === 'definition' && hasMatch(RESTRICTED_NOUN, content),
      isClean: !wordings.some(([name]) => FLAWS.has(name)) && kind,
      lacksStandard:
        content.some(({ word, tag }) => tag === 'ADJECTIVE' && word.endsWith('er')) &&
        !content.some(({ word }) => word === 'than'),
      isBiography: genus && !term.isPlural && term.article === '' && isKindOf(genus.word, 'person'),
      lastTag: content.at(-1)?.tag,
      isNarrative: isNarrative(content),
      isSubjective: content.some(isSubjectiveAdjective),
      repeatsTerm: measureOverlap(term.text, renderTokens(content)) === 1,
      lacksDefiningWords: definingWordCount === 0,
      hasSymbol: content.some(({ text }) => /^(?:[b-zB-Z]|sub)$|[=+$%]|\w\d/.test(text)),
      hasDictionaryGenus: genus && isKindOf(term.tokens.at(-1)?.word ?? '', genus.word),
      hasAbstractGenus: genus && isAbstractNoun(genus),
    }),
  ];
}

/** Describes how cleanly the fact starts and ends within the speech around it. */
function listPositionFeatures({ clause, content, term }: SpokenFact, talk: Talk): Features {
  const { lead, utterance } = clause;
  const { tokens, isPunctuated, boundaryProbabilities, index, previous, sentence } = utterance;
  const end =
    tokens.findLastIndex((token) => content.includes(token) || term.tokens.includes(token)) + 1;
  const uses = talk.listUses(term.text).map(({ sentenceIndex }) => sentenceIndex - index);
  const laterUses = uses.filter((distance) => distance > 0 && distance <= NEARBY_SENTENCE_COUNT);
  const next = tokens[end];
  const termStart = tokens.findIndex((token) => token === term.tokens[0]);
  const rateBoundary = (token?: Token): number => (token && boundaryProbabilities.get(token)) ?? 1;
  const boundaryFeatures = [
    ...listThresholds('start', rateBoundary(clause.tokens[0]), BOUNDARY_THRESHOLDS),
    ...listThresholds('end', rateBoundary(next), BOUNDARY_THRESHOLDS),
    ...listThresholds('unpunctuated tokenCount', content.length, [10, 15]),
  ];
  return [
    ...(isPunctuated ? ['isPunctuated'] : boundaryFeatures),
    ...listThresholds('earlierUseCount', uses.filter((distance) => distance < 0).length, [1, 3, 8]),
    ...listThresholds('laterUseCount', laterUses.length, [1, 3]),
    ...listFeatures({
      tagBeforeTerm:
        term.tokens[0] !== clause.tokens[0] && tokens[termStart - (term.article ? 2 : 1)]?.tag,
      hasAntecedent: clause.antecedent !== null,
      followsUse: uses.includes(-1),
      previousTag: lead.at(-1)?.tag ?? 'none',
      nextTag: next?.tag === 'PUNCTUATION' ? next.word : (next?.tag ?? 'none'),
      isInExample: EXAMPLE_CUE.test(sentence.text),
      followsExample: EXAMPLE_CUE.test(previous?.sentence.text ?? ''),
      isPersonal: PERSONAL_CUE.test(sentence.text),
      followsQuestion: previous?.sentence.text.endsWith('?'),
      hasHedgingFiller: /\b(?:basically|essentially|just|simply)\b/.test(sentence.excerpt),
      hasFuture: /\b(?:going\s+to|gonna)\b/.test(sentence.excerpt),
    }),
  ];
}

export function listFactFeatures(fact: SpokenFact, talk: Talk): Features {
  const { rule, kind, term } = fact;
  return [
    ...listFeatures({
      rule,
      kind,
      isAnnounced: ANNOUNCING_RULES.includes(rule),
      [`${kind} article`]: term.article[0] ?? 'none',
    }),
    ...listTermFeatures(term, talk),
    ...listContentFeatures(fact, talk),
    ...listPositionFeatures(fact, talk),
  ];
}

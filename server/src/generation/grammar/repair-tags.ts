import { getWordRarity, isDictionaryWord } from '../text/word-rarity';
import { FUNCTION_WORD_TAGS } from './function-words';
import { canStartTerm } from './general-vocabulary';
import { canBeVerb, isOnlyVerb } from './inflection';
import { hasTag, isFiniteVerb, isNoun } from './tokens';
import type { Tag, Token } from './types';
import { getPhraseKey, type WordUsage } from './word-usage';

interface Context {
  token: Token;
  previous: Token | undefined;
  next: Token | undefined;
  index: number;
  tokens: Token[];
  usage: WordUsage;
}

/** Returns the corrected tag, or null when the rule does not apply. */
type RepairRule = (context: Context) => Tag | null;

const NAMING_VERB = /^(?:called|termed|named|known|considered)$/;
const BODY = /^(?:Committee|Commission|Council|Association|Conference|Convention|Organization)$/;
const LATIN_PLURAL = /^.{2,}(?:mata|[lrt]ae|illi|eoli|uli|chi|teria|ndria|ilia|nglia|ctra)$/;
const MIN_RECURRENCE_COUNT = 4;

function getNounTag({ word }: Token): Tag {
  return /[^sui]s$/.test(word) ? 'PLURAL' : 'NOUN';
}

function isUsedAsNoun(token: Token, usage: WordUsage): boolean {
  const key = getPhraseKey(token);
  return (usage.nounCounts.get(key) ?? 0) > (usage.verbCounts.get(key) ?? 0);
}

function isSurelyVerb(token: Token, usage: WordUsage): boolean {
  return isOnlyVerb(token.word) && !isUsedAsNoun(token, usage);
}

function countPhrase(usage: WordUsage, ...tokens: (Token | undefined)[]): number {
  return usage.phraseCounts.get(getPhraseKey(...tokens)) ?? 0;
}

function startsObject(token: Token | undefined): boolean {
  return hasTag(token, 'ARTICLE', 'POSSESSIVE');
}

/** Whether only adjectives stand between a determiner and `tokens[index]`. */
function followsDeterminer(tokens: Token[], index: number): boolean {
  const token = tokens.slice(0, index).findLast(({ tag }) => tag !== 'ADJECTIVE');
  return hasTag(token, 'ARTICLE', 'POSSESSIVE', 'GENITIVE');
}

function followsNamingVerb(tokens: Token[], index: number): boolean {
  const precedingWords = tokens.slice(Math.max(index - 4, 0), index).map(({ word }) => word);
  return /\b(?:called|termed|(?:known|to) as|said to be)(?: an?| the)?$/.test(
    precedingWords.join(' '),
  );
}

/** The capital of a sentence's first word says nothing; the word's other occurrences do. */
const repairInitialName: RepairRule = ({ token, next, index, tokens, usage }) => {
  if (
    index > 0 ||
    FUNCTION_WORD_TAGS.has(token.word) ||
    hasTag(token, 'GENITIVE', 'NUMBER', 'ADVERB')
  )
    return null;
  const key = getPhraseKey(token);
  const [capitalizedCount = 0, lowerCaseCount = 0] = [
    usage.capitalizedCounts.get(key),
    usage.lowerCaseCounts.get(key),
  ];
  const isName =
    /^.+\p{Lu}|^\p{Lu}$/u.test(token.text) ||
    (next?.tag === 'NAME'
      ? capitalizedCount > 0 || token.entity !== null || getWordRarity(token.word) === 3
      : capitalizedCount > lowerCaseCount &&
        (capitalizedCount > 1 || getWordRarity(token.word) > 1)) ||
    (lowerCaseCount === 0 &&
      !isDictionaryWord(token.word) &&
      (token.entity !== null || tokens.find(isFiniteVerb)?.tag === 'PAST'));
  return isName ? 'NAME' : null;
};

/** "sodium channels open": a noun that was taken for a verb. */
const repairNoun: RepairRule = ({ token, previous, next, index, tokens, usage }) => {
  if (token.tag === 'VERB' && /^(?:such|each|every|any|no|another)$/.test(previous?.word ?? ''))
    return 'NOUN';
  if (!hasTag(token, 'VERB', 'PRESENT') || previous?.word === 'to' || startsObject(next)) {
    return null;
  }
  const isNounPosition =
    followsDeterminer(tokens, index) ||
    hasTag(previous, 'PREPOSITION') ||
    hasTag(next, 'BE', 'AUXILIARY') ||
    (next?.word === 'of' && !isOnlyVerb(token.word)) ||
    (index === 0 && hasTag(next, 'PRESENT', 'PAST')) ||
    (token.tag === 'VERB' && hasTag(previous, 'NAME', 'NOUN') && hasTag(next, 'PRESENT'));
  const isCompoundHead =
    isNoun(previous) && countPhrase(usage, previous, token) > 0 && !isSurelyVerb(token, usage);
  const isModifiedNoun =
    (index === 0 ||
      hasTag(previous, 'ADJECTIVE') ||
      (previous?.word === ',' && token.tag === 'VERB' && hasTag(next, 'PREPOSITION'))) &&
    (isUsedAsNoun(token, usage) || hasTag(next, 'PUNCTUATION'));
  // "a symbol or name": a base form can only be joined to an earlier base form.
  const isJoinedToNoun =
    token.tag === 'VERB' &&
    hasTag(previous, 'CONJUNCTION') &&
    !tokens
      .slice(0, index)
      .some(
        (earlier) => hasTag(earlier, 'VERB', 'NONFINITE', 'AUXILIARY') || earlier.word === 'are',
      );
  return isNounPosition || isCompoundHead || isModifiedNoun || isJoinedToNoun
    ? getNounTag(token)
    : null;
};

/** "the action potential is", "a firm uses": a noun that was taken for another word class. */
const repairHead: RepairRule = ({ token, previous, next, index, tokens, usage }) => {
  if (!hasTag(token, 'ADJECTIVE', 'GERUND', 'ADVERB') || FUNCTION_WORD_TAGS.has(token.word))
    return null;
  const isBeforeVerb =
    hasTag(next, 'PLURAL') && startsObject(tokens[index + 2]) && /^an?$/.test(previous?.word ?? '');
  if (isBeforeVerb || (next && token.word.endsWith('ing') && isOnlyVerb(next.word))) return 'NOUN';
  const isListed =
    hasTag(next, 'PUNCTUATION', 'CONJUNCTION') &&
    token.tag === 'ADJECTIVE' &&
    hasTag(tokens[index + 2], 'ADJECTIVE', 'ADVERB', 'NOUN');
  if (
    isNoun(next) ||
    hasTag(next, 'ADJECTIVE', 'GERUND') ||
    startsObject(next) ||
    token.word.endsWith('ly')
  )
    return null;

  const isBeforePredicate = hasTag(next, 'BE', 'AUXILIARY', 'PRESENT');
  const isGerund = token.word.endsWith('ing');
  const isCompoundHead =
    isNoun(previous) &&
    (countPhrase(usage, previous, token) > 0 ||
      (token.tag === 'ADJECTIVE' && isUsedAsNoun(token, usage)));
  const isVerbalNoun =
    isGerund &&
    (hasTag(previous, 'ADJECTIVE') ||
      isBeforePredicate ||
      !next ||
      (hasTag(previous, 'PREPOSITION', 'VERB') && next.word === ','));
  const isHead =
    isCompoundHead ||
    isVerbalNoun ||
    (!isListed && followsDeterminer(tokens, index)) ||
    (!previous && isBeforePredicate) ||
    followsNamingVerb(tokens, index);
  return isHead ? 'NOUN' : null;
};

/** "channels that change their shape": a verb that was taken for a noun. */
const repairVerb: RepairRule = ({ token, previous, next, index, tokens, usage }) => {
  if (!hasTag(token, 'NOUN', 'PLURAL') || hasTag(next, 'BE', 'AUXILIARY')) return null;
  if (token.word.endsWith('ing')) {
    const isParticiple =
      startsObject(next) || (previous?.word === ',' && hasTag(next, 'ADJECTIVE'));
    return isParticiple ? 'GERUND' : null;
  }
  const isPlural = token.tag === 'PLURAL';
  const isAfterRelative = /^(?:that|which|who)$/.test(previous?.word ?? '');
  const subject = tokens
    .slice(0, isAfterRelative ? index - 1 : index)
    .findLast(({ word, tag }) => tag !== 'ADVERB' && (!isAfterRelative || word !== ','));
  const agreesWithSubject = isNoun(subject) && isPlural !== (subject?.tag === 'PLURAL');
  const isVerbPosition =
    (agreesWithSubject && (isAfterRelative || startsObject(next) || isSurelyVerb(token, usage))) ||
    (hasTag(previous, 'PUNCTUATION') &&
      isPlural &&
      (startsObject(next) || hasTag(next, 'DEMONSTRATIVE', 'ADJECTIVE'))) ||
    (isAfterRelative &&
      isNoun(subject) &&
      isNoun(next) &&
      !tokens.slice(index).some(isFiniteVerb)) ||
    (previous?.word === 'to' && !isPlural && (startsObject(next) || isOnlyVerb(token.word))) ||
    (agreesWithSubject &&
      (!isPlural || hasTag(next, 'PREPOSITION')) &&
      !isUsedAsNoun(token, usage) &&
      (!isPlural || !tokens.slice(0, index).some(isFiniteVerb))) ||
    (agreesWithSubject && next !== undefined && !tokens.some(isFiniteVerb));
  if (!isVerbPosition || next?.word === 'of' || !canBeVerb(token.word)) return null;
  return isPlural ? 'PRESENT' : 'VERB';
};

/** "a charged membrane", "voltage-gated channels": a participle that modifies a noun. */
const repairModifier: RepairRule = ({ token, previous, next, index, tokens }) => {
  if (!hasTag(token, 'PAST', 'GERUND', 'VERB') || (!isNoun(next) && !hasTag(next, 'ADJECTIVE')))
    return null;
  const isAfterAdverb =
    hasTag(previous, 'ADVERB') &&
    hasTag(tokens[index - 2], 'ARTICLE', 'BE') &&
    token.tag === 'PAST';
  const isInsidePhrase =
    isAfterAdverb ||
    followsNamingVerb(tokens, index) ||
    hasTag(previous, 'ARTICLE', 'POSSESSIVE', 'GENITIVE', 'ADJECTIVE') ||
    (token.tag === 'PAST' &&
      (!previous || (hasTag(previous, 'PREPOSITION', 'PUNCTUATION') && previous.word !== ',')));
  return isInsidePhrase && !NAMING_VERB.test(token.word) ? 'ADJECTIVE' : null;
};

/** "the pancreas is", "the stomata": a number that the English ending does not show. */
const repairNumber: RepairRule = ({ token, usage }) => {
  if (token.tag === 'NOUN' && LATIN_PLURAL.test(token.word)) return 'PLURAL';
  const isSingular = usage.singularWords.has(token.word) || token.word.endsWith('umen');
  return token.tag === 'PLURAL' && isSingular ? 'NOUN' : null;
};

/** "the work done": a participle that ends a recurring term. */
const repairTrailingParticiple: RepairRule = ({ token, previous, index, tokens, usage }) => {
  const hasOtherVerb = tokens.some(
    (other, otherIndex) =>
      otherIndex !== index && hasTag(other, 'BE', 'AUXILIARY', 'PRESENT', 'VERB'),
  );
  const isRecurring =
    hasTag(previous, 'NOUN') && countPhrase(usage, previous, token) >= MIN_RECURRENCE_COUNT;
  return token.tag === 'PAST' && isRecurring && hasOtherVerb && !NAMING_VERB.test(token.word)
    ? 'NOUN'
    : null;
};

/** "special relativity": an adjective that is part of a term rather than a judgement. */
const repairTermAdjective: RepairRule = ({ token, next, index, tokens, usage }) => {
  const isInTerm = countPhrase(usage, token, next) > 1 || followsNamingVerb(tokens, index);
  return token.tag === 'ADJECTIVE' && canStartTerm(token) && isInTerm ? 'NOUN' : null;
};

/** "barriers to entry", "Treaty of Paris": a preposition inside a recurring phrase or a name. */
const repairLink: RepairRule = ({ token, previous, next, usage }) => {
  if (/^(?:on|for)$/.test(token.word) && BODY.test(previous?.text ?? '') && hasTag(next, 'NAME'))
    return 'LINK';
  if (!/^(?:of|to)$/.test(token.word) || !isNoun(previous)) return null;
  const isName = token.word === 'of' && hasTag(previous, 'NAME') && hasTag(next, 'NAME', 'NUMBER');
  const isRecurring = isNoun(next) && countPhrase(usage, previous, token, next) > 1;
  return isName || isRecurring ? 'LINK' : null;
};

const REPAIR_RULES = [
  repairInitialName,
  repairNoun,
  repairHead,
  repairVerb,
  repairModifier,
  repairNumber,
  repairTrailingParticiple,
  repairTermAdjective,
  repairLink,
];

/** Corrects the tagger's usual errors on technical prose, in place. */
export function repairTags(tokens: Token[], usage: WordUsage): void {
  for (const repairTag of REPAIR_RULES) {
    tokens.forEach((token, index) => {
      const [previous, next] = [tokens[index - 1], tokens[index + 1]];
      token.tag = repairTag({ token, previous, next, index, tokens, usage }) ?? token.tag;
    });
  }
}

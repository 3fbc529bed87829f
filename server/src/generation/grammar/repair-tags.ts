import { getWordRarity } from '../text/word-rarity';
import { canBeVerb } from './inflection';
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

function getNounTag({ word }: Token): Tag {
  return /[^sui]s$/.test(word) ? 'PLURAL' : 'NOUN';
}

function isUsedAsNoun(token: Token, usage: WordUsage): boolean {
  const key = getPhraseKey(token);
  return (usage.nounCounts.get(key) ?? 0) > (usage.verbCounts.get(key) ?? 0);
}

function countPhrase(usage: WordUsage, ...tokens: (Token | undefined)[]): number {
  return usage.phraseCounts.get(getPhraseKey(...tokens)) ?? 0;
}

function startsObject(token: Token | undefined): boolean {
  return hasTag(token, 'ARTICLE', 'POSSESSIVE');
}

/** The capital of a sentence's first word says nothing; the word's other occurrences do. */
const repairInitialName: RepairRule = ({ token, next, index, usage }) => {
  if (index > 0 || !(isNoun(token) || hasTag(token, 'ADJECTIVE', 'VERB', 'PRESENT'))) return null;
  const key = getPhraseKey(token);
  const isName = usage.lowerCaseWords.has(key)
    ? usage.capitalizedWords.has(key) && next?.tag === 'NAME'
    : usage.capitalizedWords.has(key) || (token.entity !== null && getWordRarity(token.word) > 1);
  return isName || /^.+\p{Lu}/u.test(token.text) ? 'NAME' : null;
};

/** "sodium channels open": a noun that was taken for a verb. */
const repairNoun: RepairRule = ({ token, previous, next, index, usage }) => {
  if (!hasTag(token, 'VERB', 'PRESENT') || previous?.word === 'to' || startsObject(next)) {
    return null;
  }
  const isNounPosition =
    hasTag(previous, 'ARTICLE', 'POSSESSIVE', 'GENITIVE', 'PREPOSITION') ||
    hasTag(next, 'BE', 'AUXILIARY') ||
    (next?.word === 'of' && !/^consist/.test(token.word)) ||
    (index === 0 && hasTag(next, 'PRESENT', 'PAST'));
  const isCompoundHead = isNoun(previous) && countPhrase(usage, previous, token) > 0;
  const isModifiedNoun =
    (index === 0 || hasTag(previous, 'ADJECTIVE')) && isUsedAsNoun(token, usage);
  return isNounPosition || isCompoundHead || isModifiedNoun ? getNounTag(token) : null;
};

/** "channels that change their shape": a verb that was taken for a noun. */
const repairVerb: RepairRule = ({ token, previous, next, index, tokens, usage }) => {
  if (!hasTag(token, 'NOUN', 'PLURAL') || hasTag(next, 'BE', 'AUXILIARY')) return null;
  const isPlural = token.tag === 'PLURAL';
  const isAfterRelative = /^(?:that|which|who)$/.test(previous?.word ?? '');
  const subject = isAfterRelative ? tokens[index - 2] : previous;
  const agreesWithSubject = isNoun(subject) && isPlural !== (subject?.tag === 'PLURAL');
  const isVerbPosition =
    (agreesWithSubject && (isAfterRelative || startsObject(next))) ||
    (previous?.word === 'to' && !isPlural && startsObject(next)) ||
    (agreesWithSubject && !isPlural && !isUsedAsNoun(token, usage)) ||
    (agreesWithSubject && next !== undefined && !tokens.some(isFiniteVerb));
  if (!isVerbPosition || next?.word === 'of' || !canBeVerb(token.word)) return null;
  return isPlural ? 'PRESENT' : 'VERB';
};

/** "the action potential is": a noun that was taken for an adjective or a gerund. */
const repairHead: RepairRule = ({ token, previous, next, usage }) => {
  if (!hasTag(token, 'ADJECTIVE', 'GERUND') || isNoun(next) || hasTag(next, 'ADJECTIVE'))
    return null;
  const isPhraseEnd = !next || hasTag(next, 'BE', 'AUXILIARY', 'PRESENT') || next.word === 'of';
  const isHead =
    (isNoun(previous) && (isUsedAsNoun(token, usage) || countPhrase(usage, previous, token) > 0)) ||
    (isPhraseEnd && hasTag(previous, 'ARTICLE', 'ADJECTIVE', 'GENITIVE')) ||
    (!previous && hasTag(next, 'BE')) ||
    (token.tag === 'GERUND' && hasTag(previous, 'ADJECTIVE') && hasTag(next, 'PUNCTUATION'));
  return isHead && !startsObject(next) ? 'NOUN' : null;
};

/** "a charged membrane", "voltage-gated channels": a participle that modifies a noun. */
const repairModifier: RepairRule = ({ token, previous, next }) => {
  if (!hasTag(token, 'PAST', 'GERUND', 'VERB', 'ADVERB')) return null;
  if (!isNoun(next) && !hasTag(next, 'ADJECTIVE')) return null;
  if (token.word.includes('-')) return 'ADJECTIVE';
  const isInsidePhrase =
    hasTag(previous, 'ARTICLE', 'POSSESSIVE', 'GENITIVE', 'ADJECTIVE') ||
    (token.tag === 'PAST' && (!previous || hasTag(previous, 'PREPOSITION')));
  const isNamingVerb = /^(?:called|termed|named)$/.test(token.word);
  return isInsidePhrase && token.tag !== 'ADVERB' && !isNamingVerb ? 'ADJECTIVE' : null;
};

/** "barriers to entry", "Treaty of Paris": a preposition inside a recurring phrase or a name. */
const repairLink: RepairRule = ({ token, previous, next, usage }) => {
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

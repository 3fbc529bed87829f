import { listSenses } from '../text/lexicon';
import { getWordRarity, isDictionaryWord } from '../text/word-rarity';
import { hasPluralEnding } from '../text/words';
import { FUNCTION_WORD_TAGS } from './function-words';
import { TAG_RULES } from './tag-rules';
import type { TagRule } from './tag-rules/conditions';
import { compilePattern, matchAll } from './token-pattern';
import { hasTag, isFiniteVerb } from './tokens';
import type { Tag, Token } from './types';
import { getPhraseKey, type WordUsage } from './word-usage';

const COMPILED_RULES = TAG_RULES.map((rule) => ({
  ...rule,
  expression: compilePattern(rule.source),
}));

/** The capital of a sentence's first word says nothing; its other occurrences and context do. */
function startsWithName(tokens: Token[], usage: WordUsage): boolean {
  const [first, second] = tokens;
  if (!first || FUNCTION_WORD_TAGS.has(first.word) || hasTag(first, 'GENITIVE', 'NUMBER', 'ADVERB'))
    return false;
  if (/^.+\p{Lu}|^\p{Lu}$/u.test(first.text)) return true;

  const capitalizedCount = usage.capitalizedCounts.get(getPhraseKey(first)) ?? 0;
  const lowerCaseCount = usage.lowerCaseCounts.get(getPhraseKey(first)) ?? 0;
  const rarity = getWordRarity(first.word);
  if (second?.tag === 'NAME')
    return (
      capitalizedCount > 0 ||
      first.entity !== null ||
      rarity === 3 ||
      listSenses(`${first.word} ${second.word}`).length > 0
    );
  if (capitalizedCount > lowerCaseCount && (capitalizedCount > 1 || rarity > 1)) return true;

  const isUnknownWord = lowerCaseCount === 0 && !isDictionaryWord(first.word);
  return isUnknownWord && (first.entity !== null || tokens.find(isFiniteVerb)?.tag === 'PAST');
}

function resolveTag(tag: TagRule['tag'], token: Token): Tag {
  if (tag === 'noun') return hasPluralEnding(token.word) ? 'PLURAL' : 'NOUN';
  if (tag === 'verb') return token.tag === 'PLURAL' ? 'PRESENT' : 'VERB';
  return tag;
}

/** Corrects the tags of a sentence in place. */
export function repairTags(sentence: Token[], usage: WordUsage): void {
  if (sentence[0] && startsWithName(sentence, usage)) sentence[0].tag = 'NAME';
  // Patterns cache the encoding of an array, so a change of tags needs a new array.
  let tokens = [...sentence];
  for (const { expression, conditions = [], tag } of COMPILED_RULES) {
    for (const token of matchAll(expression, tokens).flatMap(({ word = [] }) => word)) {
      const index = tokens.indexOf(token);
      const context = { token, previous: tokens[index - 1], next: tokens[index + 1], usage };
      if (!conditions.every((condition) => condition(context))) continue;
      token.tag = resolveTag(tag, token);
      tokens = [...sentence];
    }
  }
}

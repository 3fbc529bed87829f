import { listSenses } from '../text/lexicon';
import { isDictionaryWord } from '../text/word-rarity';
import type { KeyTerm, Material, RatedMention } from './types';

const BASE_MENTION_COUNT = 30;
const MENTIONS_PER_CLAUSE = 0.25;
/** Enough to choose a full deck from. */
const MAX_MENTION_COUNT = 160;

/** Text recognition and typing errors make short words that occur once and in no dictionary. */
function mayBeMisread({ term, mentions }: KeyTerm): boolean {
  const isUnknown = (word: string): boolean =>
    /^[A-Z]?[a-z]{1,4}$/.test(word) &&
    !isDictionaryWord(word.toLowerCase()) &&
    listSenses(word).length === 0;
  return mentions.length === 1 && term.text.split(' ').some(isUnknown);
}

/** The layout rules read a line of the form "label: value". */
function isLabel({ start, tokens, clause }: RatedMention): boolean {
  return start === 0 && clause.tokens[tokens.length]?.word === ':';
}

function shareTokens(first: RatedMention, second: RatedMention): boolean {
  return (
    first.clause === second.clause && first.tokens.some((token) => second.tokens.includes(token))
  );
}

/** Returns the mentions that most probably explain a key term, and one reading of each phrase. */
export function selectMentions({ keyTerms, clauses }: Material): RatedMention[] {
  const maxCount = Math.min(
    BASE_MENTION_COUNT + clauses.length * MENTIONS_PER_CLAUSE,
    MAX_MENTION_COUNT,
  );
  const mentions = [...keyTerms.values()]
    .filter((keyTerm) => !mayBeMisread(keyTerm))
    .flatMap((keyTerm) => keyTerm.mentions)
    .filter((mention) => !isLabel(mention))
    .sort((first, second) => second.probability - first.probability);
  const selection: RatedMention[] = [];
  for (const mention of mentions) {
    if (selection.length >= maxCount) break;
    if (!selection.some((other) => shareTokens(mention, other))) selection.push(mention);
  }
  return selection;
}

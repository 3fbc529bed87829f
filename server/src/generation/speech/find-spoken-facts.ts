import { isContentWord } from '../grammar/tokens';
import { getWordRarity } from '../text/word-rarity';
import { findSpokenDefinitions, findSpokenExplanations } from './find-spoken-definitions';
import {
  findSpokenClozes,
  findSpokenDate,
  findSpokenNaming,
  findSpokenReason,
} from './find-spoken-statements';
import { listClauses } from './list-clauses';
import type { Talk } from './talk';
import type { SpokenClause, SpokenFact, SpokenTerm } from './types';

const MIN_USE_COUNT = 2;
const MIN_COMMON_WORD_USE_COUNT = 6;

/** A blank fits almost any clause, so its term must be one to which the speaker returns. */
function isRecurring({ text, tokens, article }: SpokenTerm, talk: Talk): boolean {
  if (talk.listUses(text).some(({ wordsBefore }) => wordsBefore.includes('called'))) return true;
  const isCommonWord = tokens.length === 1 && getWordRarity(text.toLowerCase()) === 0;
  if (isCommonWord && article === 'the') return false;
  return talk.listUses(text).length >= (isCommonWord ? MIN_COMMON_WORD_USE_COUNT : MIN_USE_COUNT);
}

/** Without punctuation, a clause can seem to start at "loop" in "feedback loop". */
function isPartOfTerm({ term, clause: { lead, tokens } }: SpokenFact, talk: Talk): boolean {
  const previous = lead.at(-1);
  if (!previous || term.tokens[0] !== tokens[0] || !isContentWord(previous)) return false;
  return talk.listUses(`${previous.word} ${term.text}`).length >= MIN_USE_COUNT;
}

function findClauseFacts(clause: SpokenClause, talk: Talk): SpokenFact[] {
  const facts = [
    ...findSpokenDefinitions(clause),
    ...findSpokenExplanations(clause),
    ...findSpokenNaming(clause),
  ];
  if (facts.length > 0) return facts;
  return [
    ...findSpokenClozes(clause),
    ...findSpokenReason(clause),
    ...findSpokenDate(clause),
  ].filter(({ kind, term }) => kind !== 'statement' || isRecurring(term, talk));
}

export function findSpokenFacts(talk: Talk): SpokenFact[] {
  return talk.utterances
    .flatMap(listClauses)
    .flatMap((clause) => findClauseFacts(clause, talk))
    .filter((fact) => !isPartOfTerm(fact, talk));
}

import { askAboutAction, askAboutPredicate } from '../grammar/ask-about-predicate';
import { compilePattern, hasMatch } from '../grammar/token-pattern';
import { renderTokens } from '../grammar/tokens';
import type { Token } from '../grammar/types';
import { createCloze, shortenClause } from './cloze';
import { removeComment } from './definition-phrase';
import type { Fact, RatedMention, SentenceCandidate, Term } from './types';

/** A later verb shows that the first was a noun: "sodium channels in the axon open". */
const PREDICATE_START = compilePattern(
  '^ #ADVERB? FINITE (?! OF_PHRASE+ (#BE | #AUXILIARY | #VERB | #PRESENT | #ADJECTIVE ,))',
);

/** "What is a metal?" would ask for a definition, and "What is heated and, ...?" is cut short. */
const UNASKABLE_PREDICATE = compilePattern('^ #BE #ADVERB? (a | an | one) | #CONJUNCTION ,');

function createStatement(term: Term, subject: Token[], predicate: Token[]): Fact {
  const verb = predicate.find(({ tag }) => tag !== 'ADVERB');
  const isPlural = term.isPlural || verb?.tag === 'VERB' || verb?.word === 'are';
  return {
    kind: 'statement',
    term: { ...term, isPlural },
    predicate: renderTokens(predicate),
    reverse: askAboutPredicate(subject, predicate) ?? askAboutAction(subject, predicate),
  };
}

/** Finds what a clause says about its subject: "Levers multiply force." */
export function findStatement({ term, tokens, clause }: RatedMention): SentenceCandidate[] {
  const shortClause = shortenClause(clause.tokens, tokens) ?? [];
  const start = shortClause.findIndex((token) => token === tokens[0]);
  if (start !== (term.article ? 1 : 0)) return [];

  const end = start + tokens.length;
  const predicate = removeComment(shortClause.slice(end));
  if (!hasMatch(PREDICATE_START, predicate) || hasMatch(UNASKABLE_PREDICATE, predicate)) return [];
  const fact = createStatement(term, shortClause.slice(0, end), predicate);
  const { passage } = clause;
  return [{ concept: term.text, fact, clause, content: predicate, passage, rule: 'statement' }];
}

/** Leaves the clause as it is, with a blank for the term. */
export function findCloze({ term, tokens, clause }: RatedMention): SentenceCandidate[] {
  const cloze = createCloze(clause.tokens, tokens);
  if (!cloze) return [];
  const { before, after, content } = cloze;
  const fact = { kind: 'cloze', term, before, after, isUnambiguous: true } as const;
  return [{ concept: term.text, fact, clause, content, passage: clause.passage, rule: 'mention' }];
}

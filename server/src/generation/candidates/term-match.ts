import type { Captures } from '../grammar/token-pattern';
import type { Clause, Token } from '../grammar/types';
import type { TermPattern } from '../patterns/types';
import type { Fact, Term } from './types';

export interface TermMatch {
  pattern: TermPattern;
  captures: Captures;
  term: Term;
  clause: Clause;
}

export interface Reading {
  fact: Fact;
  /** The words that say something about the term. */
  content: Token[];
}

/** Returns null when the match would not make a sound card. */
export type ReadMatch = (match: TermMatch) => Reading | null;

import type { Fact } from '../candidates/types';
import type { Captures } from '../grammar/token-pattern';
import type { Token } from '../grammar/types';

interface SentencePattern {
  name: string;
  example: string;
  /** In the syntax of `compilePattern`. */
  source: string;
}

/** A pattern that ties a `term` to words that explain it. */
export interface TermPattern extends SentencePattern {
  /**
   * How the sentence makes the tie, from most to least certain. `announced`: it says that a
   * definition follows. `named`: it says what something is called. `equated`: it uses "is".
   * `apposed`: it sets the explanation beside the term.
   */
  construction: 'announced' | 'named' | 'equated' | 'apposed';
}

export interface QuestionPattern extends SentencePattern {
  /** The pattern captures `topic`: the words that must stand alone and that name the concept. */
  createFact: (captures: Captures, clause: Token[]) => Fact | null;
}

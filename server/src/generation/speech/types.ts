import type { Token } from '../grammar/types';
import type { Question } from '../questions/write-questions';
import type { Sentence } from '../structure/types';

/** A tagged sentence of a talk, in written wording. */
export interface Utterance {
  sentence: Sentence;
  /** The index of `sentence` in the talk. */
  index: number;
  tokens: Token[];
  previous: Utterance | null;
  /** Whether the transcript has punctuation, so that the end of the sentence is certain. */
  isPunctuated: boolean;
  /** The probability that a sentence starts at a token. Empty in a punctuated transcript. */
  boundaryProbabilities: Map<Token, number>;
}

/** The tokens from a position at which a clause may start to the end of the utterance. */
export interface SpokenClause {
  utterance: Utterance;
  tokens: Token[];
  /** The tokens of the utterance before `tokens`. */
  lead: Token[];
  /** The utterance whose term replaces an opening pronoun in `tokens`, or null. */
  antecedent: Utterance | null;
}

export interface SpokenTerm {
  text: string;
  tokens: Token[];
  /** Empty when the speaker uses none. */
  article: string;
  isPlural: boolean;
}

export interface SpokenFact {
  /** The name of the pattern that found the fact. */
  rule: string;
  kind: 'definition' | 'explanation' | 'naming' | 'statement';
  term: SpokenTerm;
  /** The words that say something about the term. */
  content: Token[];
  clause: SpokenClause;
  /** The utterance with which the excerpt starts. It ends with that of `clause`. */
  firstUtterance: Utterance;
  /** A multiple-choice question still lacks its options. */
  questions: Question[];
}

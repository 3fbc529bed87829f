import type { Passage, Sentence } from '../structure/types';

export type Tag =
  | 'ARTICLE'
  | 'DEMONSTRATIVE'
  | 'QUANTIFIER'
  | 'POSSESSIVE' // its
  | 'GENITIVE' // Newton's
  | 'NOUN'
  | 'PLURAL'
  | 'NAME'
  | 'PRONOUN'
  | 'NUMBER'
  | 'ADJECTIVE'
  | 'ADVERB'
  | 'VERB' // base form
  | 'PRESENT' // third person singular
  | 'PAST' // past tense or past participle
  | 'GERUND'
  | 'BE' // finite forms only
  | 'AUXILIARY'
  | 'NONFINITE' // be, been, being
  | 'PREPOSITION'
  | 'LINK' // a preposition inside a term: barriers to entry
  | 'CONJUNCTION'
  | 'SUBORDINATOR'
  | 'RELATIVE'
  | 'PUNCTUATION'
  | 'KEY_TERM'; // stands for all tokens of the mention that a pattern is tried on

export interface Token {
  text: string;
  /** `text` in lower case. */
  word: string;
  tag: Tag;
  /** The whitespace and opening quotation marks before `text`. */
  prefix: string;
  /** The closing quotation marks after `text`. */
  suffix: string;
  /** The content of the parentheses that follow the token. */
  aside: string | null;
  entity: 'person' | 'place' | null;
}

/** An independent clause of an English sentence, without introductory words such as "However". */
export interface Clause {
  tokens: Token[];
  /** `tokens` before a reference to the previous clause was resolved. */
  writtenTokens: Token[];
  sentence: Sentence;
  /** The sentence, or two sentences when a pronoun was replaced with the subject of the first. */
  passage: Passage;
  /** The neighbouring clauses in the same paragraph. */
  previous: Clause | null;
  next: Clause | null;
  /** Whether "whereas" or "while" opposes the clause to `previous`. */
  isContrast: boolean;
}

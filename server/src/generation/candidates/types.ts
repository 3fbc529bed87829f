import type { Analysis } from '../grammar/analyze-sentences';
import type { Clause, Token } from '../grammar/types';
import type { SpanRating } from '../network/rate-clauses';
import type { Passage, SourceDocument } from '../structure/types';
import type { ResolveConceptKey } from '../text/abbreviations';

export interface Term {
  text: string;
  /** Empty for a term that takes no article, null when the source does not show which it takes. */
  article: string | null;
  isPlural: boolean;
  category: 'common' | 'abbreviation' | 'name' | 'person' | 'place' | 'year' | 'quantity';
  /** Other names that the source gives for the term. */
  aliases: string[];
}

/** "A lever is a bar that turns on a pivot." */
interface Definition {
  kind: 'definition';
  term: Term;
  /** A noun phrase. */
  definition: string;
  /** Restricts the term: "of an object". */
  qualifier: string;
  isPast: boolean;
  /** Whether the definition omits its article, as notes do: "bar that turns on a pivot". */
  isFragment: boolean;
  /** Whether the definition singles out the term: by itself, only among options, or not at all. */
  precision: 'unique' | 'distinctive' | 'loose';
  /** The noun for the class of the term: "bar". */
  genus: string;
  /** "Which bar turns on a pivot?" */
  genusQuestion: string | null;
}

/** "Inertia: a body keeps its velocity." The description has any form and language. */
interface Description {
  kind: 'description';
  term: Term;
  description: string;
  /** The title under which the description stands, or an empty string. */
  topic: string;
  /** Set where the description may say something about the term other than what it means. */
  isRemark?: true;
}

/** "Levers multiply force." */
interface Statement {
  kind: 'statement';
  term: Term;
  predicate: string;
  /** The same fact, asked from the term: "What do levers multiply?" */
  reverse: { prompt: string; answer: string } | null;
}

/** A sentence that is split around the term. */
interface Cloze {
  kind: 'cloze';
  term: Term;
  before: string;
  after: string;
  /** Whether the sentence admits no other answer, so that the card needs no options. */
  isUnambiguous: boolean;
}

/** A question whose answer is the term. */
interface TermQuestion {
  kind: 'term-question';
  term: Term;
  prompt: string;
}

/** A question whose answer is a phrase, a list or a sentence. */
interface OpenQuestion {
  kind: 'open-question';
  prompt: string;
  answer: string;
}

/** One or two whole clauses that explain the term. */
interface Quotation {
  kind: 'quotation';
  term: Term;
  quotation: string;
  isPast: boolean;
}

export type Fact =
  Definition | Description | Statement | Cloze | TermQuestion | OpenQuestion | Quotation;

interface FoundFact {
  concept: string;
  fact: Fact;
  passage: Passage;
  /** The name of the pattern or rule that found the fact. */
  rule: string;
}

/** A fact that the layout shows, or that is in a language other than English. */
export interface LayoutCandidate extends FoundFact {
  /** From 0 to 1: how clearly the layout marks the fact. The ranking weighs it with other features. */
  confidence: number;
}

/** A fact in an English sentence. */
export interface SentenceCandidate extends FoundFact {
  clause: Clause;
  /** The words that say something about the concept. */
  content: Token[];
  /** For a rule that fits almost any mention: a pattern that also matches there, or null. */
  supportingRule?: string | null;
}

export type Candidate = LayoutCandidate | SentenceCandidate;

export interface Mention {
  term: Term;
  tokens: Token[];
  /** The index of the term's first token in the clause. */
  start: number;
}

export interface RatedMention extends Mention {
  clause: Clause;
  /** Whether the tags make `tokens` a whole compound noun. */
  isCompound: boolean;
  rating: SpanRating;
  /** The probability that the clause teaches the term, with bold type taken into account. */
  probability: number;
}

export interface KeyTerm {
  term: Term;
  /** The probability that the term belongs in a glossary of the source. */
  importance: number;
  mentions: RatedMention[];
  /** The keys of the terms with which the source lists it: "acids and bases". */
  siblingKeys: Set<string>;
}

export interface Material extends SourceDocument, Analysis {
  keyTerms: Map<string, KeyTerm>;
  resolveConceptKey: ResolveConceptKey;
}

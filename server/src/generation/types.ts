import type { CardContent, SourceKind } from '@riffle/domain';

/** Position of a passage in its source. Both fields are null for a note. */
export interface Locator {
  pageNumber: number | null;
  seconds: number | null;
}

/** The passage that starts at `offset` and ends at the next segment. */
export interface TextSegment extends Locator {
  offset: number;
}

export interface ExtractedText {
  /**
   * Markdown for documents (`#` headings, `-` lists, `**bold**`, blank lines between paragraphs).
   * For speech: one line per caption cue or utterance, and a blank line at each long pause.
   */
  text: string;
  /** Sorted by `offset`. Empty when the source has neither pages nor times. */
  segments: TextSegment[];
}

export interface GenerationRequest {
  kind: SourceKind;
  text: string;
  /** 1 for the first call, 2 for the retry after invalid or insufficient output. */
  attempt: number;
}

export interface GeneratedCard extends CardContent {
  /** A verbatim substring of `GenerationRequest.text`. */
  excerpt: string;
}

export type GenerateCards = (request: GenerationRequest) => Promise<GeneratedCard[]>;

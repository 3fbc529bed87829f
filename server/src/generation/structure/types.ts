/** A verbatim substring of the source text. */
export interface Passage {
  offset: number;
  excerpt: string;
}

export interface Sentence extends Passage {
  /** Without markup or filler. */
  text: string;
  boldTerms: string[];
  block: Block;
}

/** A node of the document's outline. */
export interface Block extends Passage {
  kind: 'heading' | 'paragraph' | 'item' | 'row';
  /** The level of a heading, or the indentation of a list item. */
  level: number;
  /** What starts a list item; null for a bullet and for other blocks. */
  marker: 'number' | 'letter' | null;
  /** Without markup. */
  text: string;
  /** The cells of a table row. */
  cells: string[];
  sentences: Sentence[];
  /** The heading, lead-in line, list item or table header that the block belongs to. */
  parent: Block | null;
  children: Block[];
}

export interface SourceDocument {
  text: string;
  blocks: Block[];
  sentences: Sentence[];
  isEnglish: boolean;
  isSpeech: boolean;
}

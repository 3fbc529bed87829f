/** One printed line, from a PDF's text layer or from text recognition. */
export interface PageLine {
  /** Bold spans are wrapped in `**`, and table cells are separated by a tab. */
  text: string;
  /** Vertical position, from 0 at the top of the page to 1 at the bottom. */
  relativeY: number;
  /** Font size divided by that of the body text. */
  fontScale: number;
  /** Distance from the left edge of the page, in multiples of the body font size. */
  indent: number;
  isMonospace: boolean;
  startsParagraph: boolean;
}

export interface DocumentPage {
  pageNumber: number;
  isSlide: boolean;
  /** In reading order. */
  lines: PageLine[];
}

export interface ParagraphLine extends PageLine {
  pageNumber: number;
}

export interface Paragraph {
  kind: 'heading' | 'text' | 'listItem' | 'tableRow' | 'code';
  isOnSlide: boolean;
  lines: [ParagraphLine, ...ParagraphLine[]];
}

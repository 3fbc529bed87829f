import type { ExtractedText } from '../../generation/types';
import { calculateShare } from '../statistics';
import { removeBackMatter } from './back-matter';
import { writeMarkdown } from './markdown';
import { removePageFurniture } from './page-furniture';
import { groupIntoParagraphs } from './paragraphs';
import type { DocumentPage } from './types';

const MIN_TYPEWRITTEN_LINE_SHARE = 0.8;

/** A monospace font marks code only where the body text is set in another font. */
function clearTypewriterFont(pages: DocumentPage[]): DocumentPage[] {
  const allLines = pages.flatMap((page) => page.lines);
  if (calculateShare(allLines, (line) => line.isMonospace) < MIN_TYPEWRITTEN_LINE_SHARE) {
    return pages;
  }
  return pages.map((page) => ({
    ...page,
    lines: page.lines.map((line) => ({ ...line, isMonospace: false })),
  }));
}

/** Turns the pages of a PDF or of a set of photos into Markdown with page locators. */
export function composeDocument(pages: DocumentPage[]): ExtractedText {
  const contentPages = removePageFurniture(clearTypewriterFont(pages));
  return writeMarkdown(removeBackMatter(groupIntoParagraphs(contentPages)));
}

import { MAX_PDF_PAGE_COUNT } from '@riffle/domain';

export interface PageRange {
  firstPage: number;
  lastPage: number;
}

export function findPageRangeIssue(
  { firstPage, lastPage }: PageRange,
  pageCount: number,
): 'outOfRange' | 'tooManyPages' | null {
  const isInside =
    [firstPage, lastPage].every(Number.isInteger) &&
    firstPage >= 1 &&
    firstPage <= lastPage &&
    lastPage <= pageCount;
  if (!isInside) return 'outOfRange';
  return lastPage - firstPage + 1 > MAX_PDF_PAGE_COUNT ? 'tooManyPages' : null;
}

import type { FeedPage } from './feed-page';

/** Bounds memory use; the user can scroll back this far. */
const MAX_VISITED_PAGE_COUNT = 30;

/**
 * The pages of a feed, addressed by pager index. The index of the current page never changes when
 * other pages are removed, so the pager does not have to move: `firstIndex` rises instead.
 */
export class PageList {
  firstIndex = 0;
  currentIndex = 0;
  /** Pages that have been on screen, oldest first. */
  visited: readonly FeedPage[] = [];
  /** A preview of the next pages. It is replaced whenever the queue changes. */
  upcoming: readonly FeedPage[] = [];

  get lastVisitedIndex(): number {
    return this.firstIndex + this.visited.length - 1;
  }

  get currentPage(): FeedPage | undefined {
    return this.visited[this.currentIndex - this.firstIndex];
  }

  /** Moves the first upcoming page to the visited pages. */
  visitNextPage(): FeedPage | undefined {
    const [page, ...remainingPages] = this.upcoming;
    if (!page) return undefined;
    this.upcoming = remainingPages;
    this.visited = [...this.visited, page];
    if (this.visited.length > MAX_VISITED_PAGE_COUNT) {
      this.visited = this.visited.slice(1);
      this.firstIndex += 1;
    }
    return page;
  }

  /** Maps each visited page; `undefined` removes it. Its successor replaces a removed current page. */
  updateVisitedPages(update: (page: FeedPage) => FeedPage | undefined): void {
    const updatedPages = this.visited.map(update);
    const earlierPages = updatedPages.slice(0, this.currentIndex - this.firstIndex);
    this.firstIndex += earlierPages.filter((page) => page === undefined).length;
    this.visited = updatedPages.filter((page) => page !== undefined);
  }

  replacePage(replacement: FeedPage): void {
    this.updateVisitedPages((page) => (page.key === replacement.key ? replacement : page));
  }

  removePages(shouldRemove: (page: FeedPage) => boolean): void {
    this.updateVisitedPages((page) => (shouldRemove(page) ? undefined : page));
  }
}

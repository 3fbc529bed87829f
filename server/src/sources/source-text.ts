import { MIN_SOURCE_TEXT_LENGTH } from '@riffle/domain';

import type { ExtractedText, Locator, TextSegment } from '../generation/types';
import { ApiError } from '../http/api-error';

export const NOT_ENOUGH_CONTENT_MESSAGE = 'Not enough content';
/** 200 densely printed pages hold about 1.2 million characters. */
export const MAX_EXTRACTED_TEXT_LENGTH = 2_000_000;

const ANCHOR_LENGTH = 40;
/** With fewer of its passages left, a text counts as replaced and loses its locators. */
const MIN_ANCHORED_SHARE = 0.5;
const MAX_ANCHOR_DISTANCE = 50_000;

export function hasEnoughContent(text: string): boolean {
  return text.trim().length >= MIN_SOURCE_TEXT_LENGTH;
}

export function requireEnoughContent(text: string): void {
  if (!hasEnoughContent(text)) throw new ApiError('not_enough_content', NOT_ENOUGH_CONTENT_MESSAGE);
}

/** Unifies line ends and removes NUL, which PostgreSQL cannot store. */
export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();
}

/** Returns the page or the time at which `excerpt` starts. */
export function locateExcerpt({ text, segments }: ExtractedText, excerpt: string): Locator {
  const offset = text.indexOf(excerpt);
  const segment = segments.findLast((candidate) => candidate.offset <= offset);
  return { pageNumber: segment?.pageNumber ?? null, seconds: segment?.seconds ?? null };
}

/**
 * Moves each segment to where its opening words are in the corrected text. A segment whose opening
 * was itself corrected keeps its distance from the segment before.
 */
export function realignSegments(original: ExtractedText, correctedText: string): TextSegment[] {
  let shift = 0;
  let searchStart = 0;
  let anchoredCount = 0;
  const segments = original.segments.map((segment) => {
    const anchor = original.text.slice(segment.offset, segment.offset + ANCHOR_LENGTH);
    const searchEnd = Math.max(searchStart, segment.offset + shift) + MAX_ANCHOR_DISTANCE;
    const distance = correctedText.slice(searchStart, searchEnd).indexOf(anchor);
    if (distance >= 0) {
      anchoredCount += 1;
      searchStart += distance;
      shift = searchStart - segment.offset;
    }
    return { ...segment, offset: segment.offset + shift };
  });
  if (segments.length === 1) return segments.map((segment) => ({ ...segment, offset: 0 }));
  if (anchoredCount < segments.length * MIN_ANCHORED_SHARE) return [];
  // The segment of a deleted passage now lies at or beyond the start of a later one.
  return segments.filter(({ offset }, index) =>
    segments.slice(index + 1).every((next) => next.offset > offset),
  );
}

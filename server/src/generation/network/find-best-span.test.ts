import { describe, expect, it } from 'vitest';

import { findBestSpan } from './find-best-span';

describe('findBestSpan', () => {
  it('joins the most probable first and last token', () => {
    expect(findBestSpan([0, 0.5, 0.25, 0], [0, 0, 0.25, 0.5], { start: 0, end: 1 })).toEqual({
      start: 1,
      end: 4,
      probability: 0.25,
    });
  });

  it('does not end before it starts', () => {
    expect(findBestSpan([0, 0.25, 0.75], [0, 0.9, 0.1], { start: 0, end: 1 })).toMatchObject({
      start: 1,
      end: 2,
    });
  });

  it('stays on one side of the term', () => {
    expect(findBestSpan([0.9, 0, 0.1], [0.2, 0, 0.8], { start: 1, end: 2 })).toMatchObject({
      start: 0,
      end: 1,
    });
  });

  it('returns null when the term fills the clause', () => {
    expect(findBestSpan([1], [1], { start: 0, end: 1 })).toBeNull();
  });
});

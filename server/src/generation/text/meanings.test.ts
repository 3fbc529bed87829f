import { describe, expect, it } from 'vitest';

import { countUses, listSenses } from './lexicon';
import { countDefiningWords, isKindOf } from './meanings';

describe('the dictionary', () => {
  it.each(["'hood", 'jet lag', 'zyrian'])('finds the entry "%s"', (phrase) => {
    expect(listSenses(phrase)).not.toEqual([]);
  });

  it.each(['', '!', 'zzzz', '雨'])('has no sense for "%s"', (phrase) => {
    expect(listSenses(phrase)).toEqual([]);
  });

  it('finds a plural under its singular', () => {
    expect(countUses('arteries', 'noun')).toBe(countUses('artery', 'noun'));
  });

  it('knows a kind of a thing', () => {
    expect(isKindOf('kidney', 'organ')).toBe(true);
  });

  it('does not take a class for a kind of its member', () => {
    expect(isKindOf('organ', 'kidney')).toBe(false);
  });

  it('finds more defining words in a definition than in a remark', () => {
    const texts = ['a slowly moving mass of ice', 'a popular stop for tourists'];

    expect(texts.map((text) => countDefiningWords('glacier', text))).toEqual([4, 0]);
  });
});

import { describe, expect, it } from 'vitest';

import { getConceptKey } from './concept-key';
import { createConceptKeyResolver } from './text/abbreviations';

describe('getConceptKey', () => {
  it.each([
    ['The Nucleus', 'nuclei'],
    ['bacterium', 'bacteria'],
    ['virus', 'viruses'],
    ['analysis', 'analyses'],
    ['antibody', 'antibodies'],
    ['reflex', 'reflexes'],
    ['barrier to entry', 'barriers to entry'],
    ['long-term memory (LTM)', 'long term memory'],
  ])('unifies "%s" and "%s"', (first, second) => {
    expect(getConceptKey(first)).toBe(getConceptKey(second));
  });

  it.each([
    ['momentum', 'moment'],
    ['C', 'C++'],
    ['mitosis', 'meiosis'],
  ])('separates "%s" and "%s"', (first, second) => {
    expect(getConceptKey(first)).not.toBe(getConceptKey(second));
  });
});

describe('createConceptKeyResolver', () => {
  it('gives an abbreviation the key of the long form that the text introduces', () => {
    const resolveConceptKey = createConceptKeyResolver(
      'Banks watch the consumer price index (CPI).',
    );

    expect(resolveConceptKey('CPI')).toBe('consumer price index');
  });
});

import fc from 'fast-check';

import { matchTypedAnswer } from './typed-answer';

describe('matchTypedAnswer', () => {
  it.each([
    ['caf\u00e9', 'cafe\u0301'],
    ["Ohm's law", 'ohm’s law '],
    ['The Golgi apparatus', '  golgi   APPARATUS.'],
    ['enzyme', 'an enzyme'],
    ['0.5', '0.50'],
    ['0.5', '.5'],
    ['1,000', '1000'],
    ['$1,250.50', '$1250.5'],
    ['−5', '-5'],
    ['A', 'a'],
    ['?', '?'],
  ])('accepts %s typed as "%s"', (expectedAnswer, typedAnswer) => {
    expect(matchTypedAnswer(typedAnswer, expectedAnswer)).toBe('exact');
  });

  it.each([
    ['Brâncuși', 'brancusi'],
    ['Łódź', 'lodz'],
    ['λόγος', 'λογος'],
    ['שָׁלוֹם', 'שלום'],
    ['كِتَاب', 'كتاب'],
    ['mitochondria', 'mitochondira'],
    ['mitochondria', 'mitocondria'],
    ['osmosis', 'ossmosis'],
    ['endoplasmic reticulum', 'endoplasmic reticulm'],
    ['Henry VIII', 'Henry 8'],
  ])('accepts %s typed as "%s" and shows the spelling', (expectedAnswer, typedAnswer) => {
    expect(matchTypedAnswer(typedAnswer, expectedAnswer)).toBe('close');
  });

  it.each([
    ['ข้าว', 'ขาว'],
    ['がき', 'かき'],
    ['мой', 'мои'],
    ['细胞膜不允许通过', '细胞膜允许通过'],
    ['5', '50'],
    ['1945', '1946'],
    ['-5', '5'],
    ['3.14', '314'],
    ['10²', '102'],
    ['0,500', '500'],
    ['12345678901234567890', '12345678901234567891'],
    ['hypertonic', 'hypotonic'],
    ['nitrate', 'nitrite'],
    ['methanol', 'ethanol'],
    ['ethanol', 'methanol'],
    ['Henry VIII', 'Henry VII'],
    ['LXXXVIII', 'LXXXVII'],
    ['VIII', '8'],
    ['enzyme', 'enzme'],
    ['mitochondria', 'mitocondira'],
    ['hydrogen+', 'hydrogen'],
    ['cell wall', 'cell'],
    ['?', '!'],
    ['osmosis', ''],
  ])('rejects %s typed as "%s"', (expectedAnswer, typedAnswer) => {
    expect(matchTypedAnswer(typedAnswer, expectedAnswer)).toBe('wrong');
  });

  it('rejects a typo that spells another answer of the deck', () => {
    expect(matchTypedAnswer('marital', 'martial', ['Marital'])).toBe('wrong');
  });

  it('accepts a typo when the deck lists only unrelated answers and its own', () => {
    expect(matchTypedAnswer('osmoiss', 'osmosis', ['osmosis', 'diffusion'])).toBe('close');
  });

  it('accepts any answer that is typed exactly', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (answer) => {
      expect(matchTypedAnswer(answer, answer)).toBe('exact');
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

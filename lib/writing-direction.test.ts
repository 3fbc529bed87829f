import { getWritingDirection } from './writing-direction';

describe('getWritingDirection', () => {
  it.each([
    ['מהו DNA?', 'rtl'],
    ['1. ما هي الخلية؟', 'rtl'],
    ['What does שלום mean?', 'ltr'],
    ['細胞', 'ltr'],
    ['1945', 'ltr'],
  ])('reads %s as %s', (text, expectedDirection) => {
    expect(getWritingDirection(text)).toBe(expectedDirection);
  });
});

import { splitTextIntoParts } from './text-parts';

it('splits after the first line break past the part length', () => {
  expect(splitTextIntoParts('one\ntwo\nthree', 5)).toEqual(['one\ntwo\n', 'three']);
});

it('returns one empty part for an empty text', () => {
  expect(splitTextIntoParts('', 5)).toEqual(['']);
});

import { findVideoLink } from './video-link';

it.each([
  [' https://video.example/w/abc ', 'https://video.example/w/abc'],
  ['video.example/watch?v=abc', 'https://video.example/watch?v=abc'],
  ['Watch "Mitosis" https://video.example/abc now', 'https://video.example/abc'],
  ['mitosis lecture', null],
])('finds the link in %j', (text, expected) => {
  expect(findVideoLink(text)).toBe(expected);
});

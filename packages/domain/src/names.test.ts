import { truncateTitle } from './names';

it('does not cut an emoji in half', () => {
  expect(truncateTitle(`${'a'.repeat(79)}😀`)).toBe('a'.repeat(79));
});

import { expect, it } from 'vitest';

import { parseConfig } from './config';

it('needs only DATABASE_URL', () => {
  expect(parseConfig({ DATABASE_URL: 'postgres://db/riffle' })).toMatchObject({
    PORT: 3000,
    SERVER_ROLE: 'all',
  });
});

it('names a missing DATABASE_URL', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL');
});

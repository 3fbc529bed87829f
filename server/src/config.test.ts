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

it('names a missing LLM_MODEL when a model server is set', () => {
  const environment = { DATABASE_URL: 'postgres://db/riffle', LLM_BASE_URL: 'http://model/v1' };

  expect(() => parseConfig(environment)).toThrow('LLM_MODEL');
});

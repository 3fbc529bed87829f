import { expect, it, vi } from 'vitest';

import { parseConfig } from '../config';
import { generateBuiltInCards } from './built-in-generator';
import { warmUpGenerator } from './warm-up';

const DATABASE_URL = 'postgres://db/riffle';

it('generates a deck from the sample note', async () => {
  const generateCards = vi.fn(generateBuiltInCards);

  await warmUpGenerator(parseConfig({ DATABASE_URL }), generateCards);

  expect(generateCards.mock.settledResults[0].value.length).toBeGreaterThanOrEqual(5);
});

it.each([
  ['runs no jobs', { SERVER_ROLE: 'api' }],
  ['uses a model server', { LLM_BASE_URL: 'http://127.0.0.1:1/v1', LLM_MODEL: 'model' }],
])('generates nothing in a process that %s', async (_description, settings) => {
  const generateCards = vi.fn();

  await warmUpGenerator(parseConfig({ DATABASE_URL, ...settings }), generateCards);

  expect(generateCards).not.toHaveBeenCalled();
});

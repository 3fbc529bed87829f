import { buildSource } from '@/test/api-fake/import';

import { describeFailure } from './source-wording';

it('names misheard words as a cause when a recording yields too few cards', () => {
  const source = buildSource({ kind: 'audio', status: 'failed', failureCode: 'generation_failed' });

  expect(describeFailure(source).message).toContain('may have misheard words');
});

it('asks for more text when a note yields too few cards', () => {
  const source = buildSource({ kind: 'note', status: 'failed', failureCode: 'generation_failed' });

  expect(describeFailure(source).message).toContain('Add more text');
});
